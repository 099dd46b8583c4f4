from collections.abc import Collection
from itertools import chain
from uuid import UUID

from django.db.models import Count, Q, QuerySet
from django.db.models.functions import Lower
from django.utils import timezone

from luxward.access.models import AccessGroup, DoorGrant
from luxward.access.rules import SiteCalendar, list_intervals
from luxward.core.collections import group_by
from luxward.devices.models import DeviceState
from luxward.sites.models import Membership


def list_groups() -> QuerySet[AccessGroup]:
    return AccessGroup.objects.annotate(member_count=Count("members")).order_by(Lower("name"))


def list_grants() -> QuerySet[DoorGrant]:
    grants = DoorGrant.objects.exclude(device__state=DeviceState.REMOVED)
    return grants.select_related("site", "device", "group").order_by("created_at", "id")


def list_grant_holders(grants: Collection[DoorGrant]) -> list[Membership]:
    """Return the members who hold one of `grants`, directly or through a group."""
    membership_ids = {grant.membership_id for grant in grants}
    group_ids = {grant.group_id for grant in grants}
    return list(Membership.objects.filter(Q(id__in=membership_ids) | Q(groups__in=group_ids)))


def get_grants_by_membership(memberships: Collection[Membership]) -> dict[UUID, list[DoorGrant]]:
    """Return each member's own grants and those of their groups, by membership id."""
    links = AccessGroup.objects.filter(members__in=memberships).values_list("members", "id")
    links_by_membership = group_by(links, lambda link: link[0])
    is_held = Q(membership__in=memberships) | Q(group_id__in={group_id for _, group_id in links})
    grants = group_by(list_grants().filter(is_held), lambda row: row.membership_id or row.group_id)
    return {
        member.id: grants[member.id]
        + [grant for _, group_id in links_by_membership[member.id] for grant in grants[group_id]]
        for member in memberships
    }


def get_permitted_door_ids(memberships: Collection[Membership]) -> dict[UUID, set[UUID]]:
    """Return the doors that each member's grants open now or later, by membership id."""
    now = timezone.now()
    grants_by_membership = get_grants_by_membership(memberships)
    unexpired_grants = {
        grant
        for grant in set(chain(*grants_by_membership.values()))
        if list_intervals([grant], SiteCalendar(grant.site.tzinfo), now)
    }
    return {
        membership_id: {grant.device_id for grant in grants if grant in unexpired_grants}
        for membership_id, grants in grants_by_membership.items()
    }
