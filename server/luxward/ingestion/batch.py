"""The rows that one group of gateway messages reads and changes."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cached_property
from uuid import UUID

from luxward.access.models import AccessEvent
from luxward.alerts.conditions import Condition
from luxward.automation.live_zone import LiveZone
from luxward.commands.models import Command
from luxward.core.collections import group_by
from luxward.devices.models import Device, Gateway
from luxward.occupancy.models import ZoneTransition
from luxward.readings.models import Reading
from luxward.zones.models import ActivityKind, Zone, ZoneActivity

MODE_HISTORY_DURATION = timedelta(days=60)

DeviceKey = tuple[UUID, str, str, str]
"""Gateway id, serial, type and endpoint."""


@dataclass(kw_only=True)
class Batch:
    now: datetime
    gateways: dict[UUID, Gateway]
    zones: dict[UUID | None, Zone]
    """The zones that the messages can affect. Most sensor readings affect none."""
    devices: dict[UUID | None, Device]
    devices_by_key: dict[DeviceKey, Device]
    devices_by_zone: defaultdict[UUID | None, list[Device]]
    """Complete for each of `zones`."""
    commands: dict[UUID, Command]
    disarm_zone_ids: dict[UUID, list[UUID]]
    """By the id of the unlock command."""

    new_readings: list[Reading] = field(default_factory=list)
    new_access_events: list[AccessEvent] = field(default_factory=list)
    new_activity: list[ZoneActivity] = field(default_factory=list)
    new_transitions: list[ZoneTransition] = field(default_factory=list)
    conditions: list[Condition] = field(default_factory=list)
    changed_commands: set[Command] = field(default_factory=set)
    devices_with_new_state: set[Device] = field(default_factory=set)
    devices_with_new_reading: set[Device] = field(default_factory=set)
    zones_to_evaluate: set[Zone] = field(default_factory=set)
    resumed_gateway_ids: set[UUID] = field(default_factory=set)
    """The gateways whose backlog ends in this batch."""

    def get_live_zone(self, zone: Zone) -> LiveZone:
        return LiveZone(zone, self.devices_by_zone[zone.id])

    @cached_property
    def mode_changes(self) -> defaultdict[UUID, list[ZoneActivity]]:
        """The zones' recent mode changes in order, loaded only for a late motion reading."""
        changes = ZoneActivity.objects.filter(
            zone__in=self.zones.values(),
            kind=ActivityKind.MODE_CHANGED,
            at__gte=self.now - MODE_HISTORY_DURATION,
        )
        return group_by(changes.order_by("at"), lambda change: change.zone_id)
