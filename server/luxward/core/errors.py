from rest_framework import exceptions, status


class FieldError(exceptions.ValidationError):
    """A 400 response whose message belongs beside the input `field`."""

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__({field: [message]}, code=code)


class ConflictError(exceptions.APIException):
    status_code = status.HTTP_409_CONFLICT
