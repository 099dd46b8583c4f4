from django.utils.translation import gettext_lazy as _
from rest_framework import exceptions, status


class FieldError(exceptions.ValidationError):
    """A 400 response whose message belongs beside the input `field`.

    `params` holds the values in `message`, for a client that writes its own text.
    """

    def __init__(
        self, field: str, code: str, message: str, params: dict[str, str] | None = None
    ) -> None:
        super().__init__({field: [message]}, code=code)
        self.params = params


class ConflictError(exceptions.APIException):
    status_code = status.HTTP_409_CONFLICT


class RequestTooLargeError(exceptions.APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"
    default_detail = _("The request is too large.")
