from django.db import connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


@require_safe
def get_health(request: HttpRequest) -> JsonResponse:
    """Answer 200 when this process can reach PostgreSQL."""
    connection.ensure_connection()
    return JsonResponse({"status": "ok"})
