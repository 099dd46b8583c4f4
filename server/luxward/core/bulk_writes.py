"""Writes many locked rows in one query, several times faster than `bulk_update`."""

import json
from collections.abc import Collection

from django.db.models import Func, JSONField, TextField, Value
from django.db.models.functions import Cast

from luxward.core.models import ModelT


def save_locked_rows(model: type[ModelT], rows: Collection[ModelT]) -> None:
    """Insert or replace whole `rows`. The caller must have read the existing ones under a lock."""
    fields = [field.name for field in model._meta.concrete_fields if not field.primary_key]
    model._default_manager.bulk_create(
        rows, update_conflicts=True, unique_fields=["id"], update_fields=fields
    )


def update_columns(model: type[ModelT], rows: Collection[ModelT], names: Collection[str]) -> None:
    """Write only the columns `names`, whose values must be JSON data or timestamps."""
    if not rows:
        return
    ids = [str(row.pk) for row in rows]
    columns = {}
    for field in model._meta.concrete_fields:
        if (name := field.name) not in names:
            continue
        values = [getattr(row, name) for row in rows]
        if values.count(values[0]) == len(values):
            columns[name] = values[0]
        else:
            text = _select_by_row_id(dict(zip(ids, values, strict=True)))
            columns[name] = Cast(text, field)
    model._base_manager.filter(pk__any=[row.pk for row in rows]).update(**columns)


def _select_by_row_id(values_by_id: dict[str, object]) -> Func:
    """Return `values_by_id ->> id`: one query parameter, where CASE needs two for each row."""
    mapping = Cast(Value(json.dumps(values_by_id, default=str)), JSONField())
    row_id = Cast("id", TextField())
    return Func(
        mapping, row_id, template="(%(expressions)s)", arg_joiner=" ->> ", output_field=TextField()
    )
