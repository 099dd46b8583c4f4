"""Which rooms a phone's socket may be in."""

from collections.abc import Collection
from typing import cast
from uuid import UUID

from luxward.access.grants.selectors import get_permitted_door_ids
from luxward.accounts.models import SessionToken
from luxward.alerts.models import Alert
from luxward.core import rooms
from luxward.sites.selectors import list_active_memberships, list_managers


def get_rooms_by_token(token_digests: Collection[str]) -> dict[str, set[str]]:
    """Return the rooms of each digest. A token that is signed out has no entry."""
    tokens = list(SessionToken.objects.filter(key__in=token_digests))
    rooms_by_user = {token.user_id: {rooms.get_user_room(token.user_id)} for token in tokens}
    memberships = list(list_active_memberships().filter(user_id__in=rooms_by_user))
    door_ids = get_permitted_door_ids([row for row in memberships if not row.can_manage])

    for membership in memberships:
        user_id = cast(UUID, membership.user_id)
        user_rooms = rooms_by_user[user_id]
        user_rooms.add(rooms.get_member_room(membership.site_id, user_id))
        if membership.can_manage:
            user_rooms.add(rooms.get_site_room(membership.site_id))
            continue
        user_rooms.update(map(rooms.get_door_room, door_ids[membership.id]))
        if membership.zone_id:
            user_rooms.add(rooms.get_zone_room(membership.zone_id))
    return {token.key: rooms_by_user[token.user_id] for token in tokens}


def filter_push_rooms(alert_id: str, user_rooms: Collection[str]) -> list[str]:
    """Return those of `user_rooms` whose user still manages the alert's site."""
    site_ids = Alert.objects.filter(id=alert_id).values("site_id")
    user_ids = list_managers().filter(site_id__in=site_ids).values_list("user_id", flat=True)
    return [room for room in map(rooms.get_user_room, user_ids) if room in user_rooms]
