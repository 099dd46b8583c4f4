from typing import Any
from uuid import UUID

from djangorestframework_camel_case.util import camelize
from rest_framework import serializers

from luxward.core.events import publish_event
from luxward.core.rooms import get_site_room, get_user_room
from luxward.sites.models import Site
from luxward.sites.site_time import serialize_in_site_time

MEMBERSHIP_UPDATE = "membership:update"


class SiteEventSerializer(serializers.Serializer[Any]):
    site_id = serializers.UUIDField()


class MembershipUpdateEventSerializer(SiteEventSerializer):
    """The recipient's role or rights on the site changed."""


def publish_site_event(
    name: str,
    serializer: serializers.BaseSerializer[Any],
    *,
    site: Site,
    rooms: list[str] | None = None,
) -> None:
    """Publish the data of `serializer` to `rooms`, by default to the owner and the managers."""
    publish_event(
        name,
        lambda: camelize(serialize_in_site_time(serializer, site)),
        rooms=rooms or [get_site_room(site.id)],
    )


def publish_membership_update(*, site: Site, user_id: UUID) -> None:
    """Tell the user's phones. Each server process reassigns their rooms before delivery."""
    serializer = MembershipUpdateEventSerializer({"site_id": site.id})
    publish_site_event(MEMBERSHIP_UPDATE, serializer, site=site, rooms=[get_user_room(user_id)])
