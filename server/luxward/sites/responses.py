from typing import Any

from django.utils import timezone
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.status import HTTP_200_OK

from luxward.sites.models import Site


class SiteResponse(Response):
    """The data of `serializer`, with every timestamp at the UTC offset of `site`."""

    def __init__(
        self, serializer: BaseSerializer[Any], site: Site, status_code: int = HTTP_200_OK
    ) -> None:
        with timezone.override(site.tzinfo):
            super().__init__(serializer.data, status_code)
