from collections.abc import Collection
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import NotFound

from luxward.core.models import ModelT


def get_objects_or_404(rows: QuerySet[ModelT], ids: Collection[UUID]) -> list[ModelT]:
    """Return the row for each distinct id in order, or raise `NotFound` if one is not in `rows`."""
    rows_by_id = rows.in_bulk(ids)
    if len(rows_by_id) != len(set(ids)):
        raise NotFound
    return [rows_by_id[id] for id in dict.fromkeys(ids)]
