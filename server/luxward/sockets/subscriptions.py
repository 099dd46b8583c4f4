"""Which rooms a phone's socket may be in."""

from collections.abc import Collection

from luxward.accounts.models import SessionToken
from luxward.core.collections import group_by
from luxward.core.rooms import get_site_room, get_user_room, get_zone_room
from luxward.sites.models import Membership
from luxward.sites.selectors import list_active_memberships


def get_rooms_by_token(token_digests: Collection[str]) -> dict[str, set[str]]:
    """Return the rooms of each digest. A token that is signed out has no entry."""
    tokens = list(SessionToken.objects.filter(key__in=token_digests))
    memberships = list_active_memberships().filter(user_id__in={token.user_id for token in tokens})
    memberships_by_user = group_by(memberships, lambda membership: membership.user_id)
    return {
        token.key: {get_user_room(token.user_id)}.union(
            *map(_list_membership_rooms, memberships_by_user[token.user_id])
        )
        for token in tokens
    }


def _list_membership_rooms(membership: Membership) -> list[str]:
    if membership.can_manage:
        return [get_site_room(membership.site_id)]
    return [get_zone_room(membership.zone_id)] if membership.zone_id else []
