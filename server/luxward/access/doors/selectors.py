from dataclasses import dataclass

from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from luxward.access.grants.selectors import get_grants_by_membership
from luxward.access.models import AccessEvent, DoorSettings
from luxward.access.rules import DoorAccess, SiteCalendar, evaluate_access
from luxward.commands.models import CommandStatus
from luxward.core.collections import group_by
from luxward.devices.models import Device
from luxward.devices.selectors import list_installed_devices
from luxward.sites.models import Membership
from luxward_control.devices import AccessResult, DeviceType


@dataclass(frozen=True)
class DoorOverview:
    """A door as one member sees it."""

    device: Device
    access: DoorAccess
    last_opening: AccessEvent | None = None

    @property
    def settings(self) -> DoorSettings:
        return get_door_settings(self.device)


def list_doors() -> QuerySet[Device]:
    doors = list_installed_devices().filter(type=DeviceType.DOOR)
    return doors.select_related("door_settings").order_by("created_at", "id")


def get_door_settings(door: Device) -> DoorSettings:
    return door.door_settings if hasattr(door, "door_settings") else DoorSettings(device=door)


def list_permitted_doors(membership: Membership) -> list[DoorOverview]:
    """Return the doors that the member can open now or at a later time."""
    doors = list_doors().filter(site=membership.site)
    if membership.can_manage:
        return list_managed_doors(doors)

    now, calendar = timezone.now(), SiteCalendar.from_site(membership.site)
    grants = get_grants_by_membership([membership])[membership.id]
    access_by_door = {
        door_id: evaluate_access(door_grants, calendar, now)
        for door_id, door_grants in group_by(grants, lambda grant: grant.device_id).items()
    }
    return [
        DoorOverview(door, access)
        for door in doors.filter(id__in=access_by_door)
        if (access := access_by_door[door.id]).is_allowed or access.next_start
    ]


def list_managed_doors(doors: QuerySet[Device]) -> list[DoorOverview]:
    has_opened = Q(command=None) | Q(command__status=CommandStatus.DONE)
    openings = AccessEvent.objects.filter(has_opened).exclude(result=AccessResult.DENIED)
    latest_id = Subquery(openings.filter(device=OuterRef("id")).order_by("-at").values("id")[:1])
    # With a subquery in place of this list, PostgreSQL can choose to scan the whole log.
    latest_ids = list(doors.values_list(latest_id, flat=True))
    latest_openings = AccessEvent.objects.filter(id__in=latest_ids)
    openings_by_door = {event.device_id: event for event in latest_openings}
    access = DoorAccess(is_allowed=True)
    return [DoorOverview(door, access, openings_by_door.get(door.id)) for door in doors]
