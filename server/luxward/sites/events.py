from collections.abc import Iterable
from functools import cache
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from luxward.core.camel_case import camelize_keys
from luxward.core.events import publish_event
from luxward.core.rooms import get_site_room, get_user_room
from luxward.sites.models import Membership, Site

ACCESS_UPDATE = "access:update"
MEMBERSHIP_UPDATE = "membership:update"


class SiteEventSerializer(serializers.Serializer[Any]):
    site_id = serializers.UUIDField()


class MembershipUpdateEventSerializer(SiteEventSerializer):
    """The recipient's role or rights on the site changed."""


class AccessUpdateEventSerializer(SiteEventSerializer):
    """The site's people, groups, grants or door settings changed."""


def publish_site_event(
    name: str,
    serializer_class: type[serializers.Serializer[Any]],
    instance: Any,
    *,
    site: Site,
    rooms: list[str] | None = None,
) -> None:
    """Publish `instance` in site time to `rooms`, by default to the owner and the managers."""

    def build_payload() -> Any:
        with timezone.override(site.tzinfo):
            return camelize_keys(_get_serializer(serializer_class).to_representation(instance))

    publish_event(name, build_payload, rooms=rooms or [get_site_room(site.id)])


def publish_rights_change(site: Site, memberships: Iterable[Membership] = ()) -> None:
    """Tell the managers, and the users of `memberships`, whose sockets then change rooms."""
    event = {"site_id": site.id}
    user_ids = {membership.user_id for membership in memberships}
    if rooms := [get_user_room(user_id) for user_id in user_ids if user_id]:
        publish_site_event(
            MEMBERSHIP_UPDATE, MembershipUpdateEventSerializer, event, site=site, rooms=rooms
        )
    publish_site_event(ACCESS_UPDATE, AccessUpdateEventSerializer, event, site=site)


@cache
def _get_serializer(
    serializer_class: type[serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    """Return a shared serializer: building its fields costs more than serializing an event."""
    return serializer_class()
