from collections.abc import Mapping
from enum import StrEnum
from typing import TypeVar
from uuid import uuid4

from django.db import models
from django.utils import timezone

MAX_NAME_LENGTH = 60

ModelT = TypeVar("ModelT", bound=models.Model)


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


def list_choices(enum_class: type[StrEnum]) -> list[tuple[str, str]]:
    return [(member.value, member.name) for member in enum_class]


def assign_fields(row: models.Model, values: Mapping[str, object]) -> None:
    for field, value in values.items():
        setattr(row, field, value)
