from collections.abc import Collection, Mapping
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


def save_locked_rows(model: type[ModelT], rows: Collection[ModelT]) -> None:
    """Write `rows` in one query, several times faster than `bulk_update`.

    The query is an upsert of whole rows, so the caller must have read them under a lock.
    """
    fields = [field.name for field in model._meta.concrete_fields if not field.primary_key]
    model._default_manager.bulk_create(
        rows, update_conflicts=True, unique_fields=["id"], update_fields=fields
    )


def assign_fields(row: models.Model, values: Mapping[str, object]) -> None:
    for field, value in values.items():
        setattr(row, field, value)
