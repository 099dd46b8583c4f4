"""The rows that a scenario starts from, and those that it leaves."""

from dataclasses import dataclass
from uuid import UUID

from benchmarks.sites import create_site_setup
from luxward.accounts.services import create_session_token
from luxward.commands.models import Command
from luxward.commands.selectors import list_pending_commands
from luxward.readings.models import Reading
from luxward.zones.models import Zone
from luxward_control.modes import ZoneMode
from luxward_control.zone_state import ZoneMemory
from tests.factories import MembershipFactory

GATEWAY_COUNT = 4
# Each unlock request has its own door, because a driver does not see command ids.
DEVICE_TYPES = ["light", "pir", "lux"] + ["door"] * 12


@dataclass(frozen=True)
class Member:
    membership_id: UUID
    token: str


@dataclass(frozen=True)
class StoredRows:
    readings: list
    card_swipes: list
    logged_unlock_ids: list
    unlocks_by_serial: dict
    intrusion_zone_ids: list
    pending_commands: list


def create_site():
    """Create a site where each gateway's first zone is in Auto and its second in Anti-theft."""
    setup = create_site_setup(GATEWAY_COUNT, DEVICE_TYPES)
    for gateway in setup.gateways:
        zone_id = gateway.devices[-1].zone_id
        memory = ZoneMemory(mode=ZoneMode.ANTITHEFT)
        # The name identifies the zone in a push.
        Zone.objects.filter(id=zone_id).update(name=zone_id.hex, memory=memory)
    return setup


def create_manager(site):
    membership = MembershipFactory(site=site, role="manager")
    return Member(membership.id, create_session_token(user=membership.user))


def list_readings(sites):
    rows = Reading.objects.filter(device__site__in=sites, kind="lux")
    return list(rows.values_list("device_id", "value"))


def load_rows(site):
    events = site.access_events
    unlocks = Command.objects.filter(site=site, action="open_door").select_related("device")
    intrusions = site.alerts.filter(kind="intrusion")
    return StoredRows(
        readings=list_readings([site]),
        card_swipes=list(events.filter(method="card").values_list("device_id", "at")),
        logged_unlock_ids=list(events.filter(method="app").values_list("command_id", flat=True)),
        unlocks_by_serial={command.device.serial: command for command in unlocks},
        intrusion_zone_ids=list(intrusions.values_list("zone_id", flat=True)),
        pending_commands=list(list_pending_commands().filter(site=site)),
    )
