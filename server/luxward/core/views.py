from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe
from rest_framework import exceptions, status

from luxward.core.error_format import build_error_body
from luxward.core.health import check_health


@require_safe
def get_health(request: HttpRequest) -> JsonResponse:
    health = check_health()
    code = status.HTTP_200_OK if health["healthy"] else status.HTTP_503_SERVICE_UNAVAILABLE
    return JsonResponse(health, status=code)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body(exceptions.NotFound()), status=status.HTTP_404_NOT_FOUND)
