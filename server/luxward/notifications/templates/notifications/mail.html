<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f2f4f7; color: #16181d; font: 16px/1.5 Inter, Helvetica, Arial, sans-serif">
    <div style="max-width: 420px; margin: auto; padding: 28px 24px; border-radius: 24px; background: #ffffff">
      <p style="margin: 0; font-weight: 700; color: #3f6f0a">Luxward</p>
      <h1 style="margin: 8px 0; font-size: 22px; line-height: 1.25">{{ subject }}</h1>
      <p>{{ introduction }}</p>
      {% if code %}
      <p id="code" style="padding: 16px; border-radius: 16px; background: #ebeef3; font-size: 22px; font-weight: 700; letter-spacing: 2px; text-align: center">{{ code }}</p>
      {% endif %}
      {% if link %}
      <a id="link" href="{{ link }}" style="display: block; padding: 14px; border-radius: 26px; background: #a3e635; color: #131a05; font-weight: 600; text-align: center; text-decoration: none">{{ link_label }}</a>
      {% endif %}
      <p style="margin-bottom: 0; font-size: 14px; color: #5f6672">{{ footnote }}</p>
    </div>
    {% block script %}{% endblock %}
  </body>
</html>
