from typing import Any, Generic, TypeVar

from django.db import models
from pydantic import TypeAdapter

ValueT = TypeVar("ValueT")


class DataclassField(models.Field[ValueT, ValueT], Generic[ValueT]):
    """Stores a frozen dataclass as JSON. A member that the JSON lacks gets its default."""

    def __init__(self, schema: type[ValueT], **options: Any) -> None:
        self.schema = schema
        self.adapter = TypeAdapter(schema)
        super().__init__(**options)

    def deconstruct(self) -> Any:
        name, path, args, options = super().deconstruct()
        return name, path, args, options | {"schema": self.schema}

    def db_type(self, connection: Any) -> str:
        return "jsonb"

    def from_db_value(self, value: str | None, expression: Any, connection: Any) -> ValueT | None:
        return None if value is None else self.adapter.validate_json(value)

    def get_prep_value(self, value: Any) -> str:
        return self.adapter.dump_json(value).decode()

    def to_python(self, value: Any) -> Any:
        return self.adapter.validate_json(value) if isinstance(value, str) else value

    def value_to_string(self, obj: models.Model) -> str:
        return self.get_prep_value(self.value_from_object(obj))
