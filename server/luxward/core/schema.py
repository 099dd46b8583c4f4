from typing import Any

from drf_spectacular.openapi import AutoSchema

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
