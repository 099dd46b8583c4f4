from typing import Any

from rest_framework.serializers import Serializer


def validate_input(
    serializer_class: type[Serializer[Any]], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    """Return `data` as validated by `serializer_class`, or raise its `ValidationError`."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
