{% extends "notifications/mail.html" %}

{% block script %}
<script>
  const code = location.hash.slice(1);
  document.getElementById('code').textContent = code;
  document.getElementById('link').href += encodeURIComponent(code);
</script>
{% endblock %}
