"""The one shape of every HTTP error."""

from enum import StrEnum
from typing import Any

from django.core.exceptions import RequestDataTooBig
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.handler import ExceptionHandler
from drf_standardized_errors.types import Error
from pydantic.alias_generators import to_camel
from rest_framework import serializers
from rest_framework.exceptions import APIException, ParseError
from rest_framework.settings import api_settings

from luxward.core.errors import FieldError, RequestTooLargeError
from luxward.core.fields import EnumField


class ErrorType(StrEnum):
    VALIDATION_ERROR = "validation_error"
    CLIENT_ERROR = "client_error"
    SERVER_ERROR = "server_error"


class ErrorHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, RequestDataTooBig):
            return RequestTooLargeError()
        if isinstance(exc, RecursionError):
            return ParseError("The request body is nested too deeply.")
        return super().convert_known_exceptions(exc)


class ErrorFormatter(ExceptionFormatter):
    """Names fields in camelCase, as the request did, and uses null for non-field errors."""

    def get_errors(self) -> list[Error]:
        errors = super().get_errors()
        for error in errors:
            # `detail` can quote the input, and UTF-8 cannot encode a lone surrogate.
            error.detail = error.detail.encode(errors="replace").decode()
            if error.attr is None or error.attr == api_settings.NON_FIELD_ERRORS_KEY:
                error.attr = None
            else:
                error.attr = ".".join(map(to_camel, error.attr.split(".")))
        return errors

    def run(self) -> Any:
        response = super().run()
        if isinstance(self.exc, FieldError) and self.exc.params:
            response["params"] = self.exc.params
        return response


def build_error_body(error: APIException) -> dict[str, Any]:
    """Return the error shape for a refusal that happens outside a DRF view."""
    detail = {"code": error.get_codes(), "detail": str(error.detail), "attr": None}
    return {"type": ErrorType.CLIENT_ERROR, "errors": [detail]}


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="Stable. Clients translate it.")
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True, help_text="The input field, if any.")


class ErrorResponseSerializer(serializers.Serializer[Any]):
    type = EnumField(ErrorType)
    errors = ErrorDetailSerializer(many=True)  # type: ignore[assignment]
    params = serializers.DictField(
        child=serializers.CharField(), required=False, help_text="The values named in `detail`."
    )
