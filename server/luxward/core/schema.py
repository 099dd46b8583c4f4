import re
from typing import Any

from drf_spectacular.openapi import AutoSchema
from pydantic.alias_generators import to_camel

from luxward.core.error_format import ErrorResponseSerializer


class ApiSchema(AutoSchema):
    """Adds the shared error shape to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            component = self.resolve_serializer(ErrorResponseSerializer(), "response")
            operation["responses"]["4XX"] = {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation


def camelize_path_parameters(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Rename `{site_id}` in each path to `{siteId}`, which is the parameter's name."""
    result["paths"] = {
        re.sub(r"(?<={)\w+(?=})", lambda match: to_camel(match[0]), path): operations
        for path, operations in result["paths"].items()
    }
    return result
