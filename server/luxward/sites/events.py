from functools import cache
from typing import Any
from uuid import UUID

from django.utils import timezone
from djangorestframework_camel_case.util import camelize
from rest_framework import serializers

from luxward.core.events import publish_event
from luxward.core.rooms import get_site_room, get_user_room
from luxward.sites.models import Site

MEMBERSHIP_UPDATE = "membership:update"


class SiteEventSerializer(serializers.Serializer[Any]):
    site_id = serializers.UUIDField()


class MembershipUpdateEventSerializer(SiteEventSerializer):
    """The recipient's role or rights on the site changed."""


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
            return camelize(_get_serializer(serializer_class).to_representation(instance))

    publish_event(name, build_payload, rooms=rooms or [get_site_room(site.id)])


def publish_membership_update(*, site: Site, user_id: UUID) -> None:
    """Tell the user's phones. Each server process reassigns their rooms before delivery."""
    event = {"site_id": site.id}
    publish_site_event(
        MEMBERSHIP_UPDATE,
        MembershipUpdateEventSerializer,
        event,
        site=site,
        rooms=[get_user_room(user_id)],
    )


@cache
def _get_serializer(
    serializer_class: type[serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    """Return a shared serializer: building its fields costs more than serializing an event."""
    return serializer_class()
