from typing import Any

from django.utils import timezone
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.status import HTTP_200_OK

from luxward.sites.models import Site


def serialize_in_site_time(serializer: BaseSerializer[Any], site: Site) -> Any:
    """Return the data of `serializer` with every timestamp at the UTC offset of `site`."""
    with timezone.override(site.tzinfo):
        return serializer.data


class SiteResponse(Response):
    def __init__(
        self, serializer: BaseSerializer[Any], site: Site, status_code: int = HTTP_200_OK
    ) -> None:
        super().__init__(serialize_in_site_time(serializer, site), status_code)
