from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db import DataError
from django.db.models import QuerySet
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request

PAGE_SIZE = 50


class PageQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField(required=False, help_text="A page's `nextCursor`.")


class PageSerializer(serializers.Serializer[Any]):
    next = serializers.CharField(allow_null=True, help_text="URL of the next page.")
    next_cursor = serializers.CharField(allow_null=True)


def paginate_rows(rows: QuerySet[Any], request: Request, *ordering: str) -> dict[str, Any]:
    """Return the page that the request's `cursor` selects, as data for a `PageSerializer`."""
    paginator = CursorPagination()
    paginator.page_size = PAGE_SIZE
    paginator.ordering = ordering
    try:
        results = paginator.paginate_queryset(rows, request)
    except (ValidationError, DataError) as error:
        raise NotFound(paginator.invalid_cursor_message) from error
    next_url = paginator.get_next_link()
    next_cursor = parse_qs(urlsplit(next_url).query)["cursor"][0] if next_url else None
    return {"results": results, "next": next_url, "next_cursor": next_cursor}
