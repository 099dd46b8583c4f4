from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound

from luxward.access.doors.selectors import get_door_settings, list_doors
from luxward.access.grants.selectors import get_grants_by_membership, list_grant_holders
from luxward.access.log.services import record_access_events
from luxward.access.models import AccessEvent, DenialReason
from luxward.access.rules import SiteCalendar, evaluate_access, find_denial_reason
from luxward.accounts.models import User
from luxward.commands.dispatch import dispatch_commands
from luxward.commands.idempotency import is_repeated_command
from luxward.commands.models import CommandAction
from luxward.commands.origin import CommandOrigin
from luxward.core.models import assign_fields
from luxward.devices.events import publish_devices
from luxward.devices.locks import lock_device, lock_device_for_change
from luxward.devices.models import Device
from luxward.devices.services import save_devices
from luxward.sites.events import publish_rights_change
from luxward.sites.models import Membership, MembershipStatus
from luxward_control.devices import AccessMethod, AccessResult


@transaction.atomic
def open_door(*, user: User, door_id: UUID, command_id: UUID) -> AccessEvent:
    """Log the attempt, and unlock if it is granted.

    A denial is returned, not raised, because an exception would roll back its log row.
    """
    membership = _lock_latest_membership(user, door_id)
    door = lock_device(door_id, list_doors())
    value = {"unlock_seconds": get_door_settings(door).unlock_seconds}
    origin = CommandOrigin.from_user(user)
    command = origin.build_device_command(door, CommandAction.OPEN_DOOR, value, id=command_id)
    if is_repeated_command(command):
        return AccessEvent.objects.get(command_id=command_id)

    reason, disarm_zone_ids = _decide_access(membership, door)
    event = AccessEvent(
        site=membership.site,
        device=door,
        user=user,
        person_name=user.display_name,
        method=AccessMethod.APP,
        result=AccessResult.DENIED if reason else AccessResult.GRANTED,
        reason=reason or "",
        disarm_zone_ids=list(disarm_zone_ids),
        at=timezone.now(),
    )
    if reason is None:
        dispatch_commands([command])
        event.command = command
    record_access_events([event])
    return event


@transaction.atomic
def update_door(*, door_id: UUID, name: str = "", **changes: Any) -> None:
    door = lock_device_for_change(door_id)
    door.name = name or door.name
    save_devices([door])
    settings = get_door_settings(door)
    assign_fields(settings, changes)
    settings.save()
    publish_devices([door])
    publish_rights_change(door.site, list_grant_holders(door.grants.all()))


def _lock_latest_membership(user: User, door_id: UUID) -> Membership:
    """The lock orders this attempt either before a revocation, which cancels it, or after."""
    memberships = user.memberships.filter(site__devices=door_id).select_related("site")
    locked_memberships = memberships.select_for_update(of=["self"], no_key=True)
    membership = locked_memberships.order_by("created_at").last()
    if membership is None:
        raise NotFound
    return membership


def _decide_access(membership: Membership, door: Device) -> tuple[DenialReason | None, set[UUID]]:
    """Return the reason for a denial, and the zones that the matching grants disarm."""
    if membership.status != MembershipStatus.ACTIVE:
        return DenialReason.ACCESS_REVOKED, set()
    now, calendar = timezone.now(), SiteCalendar.from_site(membership.site)
    grants = get_grants_by_membership([membership])[membership.id]
    door_grants = [grant for grant in grants if grant.device_id == door.id]
    reason = None if membership.can_manage else find_denial_reason(door_grants, calendar, now)
    return reason, {
        zone_id
        for grant in door_grants
        if grant.disarm_zone_ids and evaluate_access([grant], calendar, now).is_allowed
        for zone_id in grant.disarm_zone_ids
    }
