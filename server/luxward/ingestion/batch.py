"""The rows that one group of gateway messages reads and changes."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cached_property
from itertools import chain
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from luxward.access.models import AccessEvent
from luxward.alerts.conditions import Condition
from luxward.commands.models import Command
from luxward.core.collections import group_by
from luxward.devices.locks import lock_gateways
from luxward.devices.models import Device, Gateway
from luxward.devices.selectors import list_gateway_devices
from luxward.ingestion.messages import ReceivedAck, ReceivedMessage, ReceivedReport
from luxward.occupancy.models import ZoneTransition
from luxward.readings.models import Reading
from luxward.zones.locks import lock_zones
from luxward.zones.models import ActivityKind, Zone, ZoneActivity
from luxward_control.devices import DeviceType
from luxward_control.messages import GatewayEvent

MODE_HISTORY_DURATION = timedelta(days=60)

DeviceKey = tuple[UUID, str, str, str]
"""Gateway id, serial, type and endpoint."""


@dataclass(kw_only=True)
class Batch:
    now: datetime
    gateways: dict[UUID, Gateway]
    zones: dict[UUID | None, Zone]
    devices: dict[UUID | None, Device]
    devices_by_key: dict[DeviceKey, Device]
    devices_by_zone: defaultdict[UUID | None, list[Device]]
    """Holds every motion sensor of a zone if the messages address one of them."""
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

    @cached_property
    def mode_changes(self) -> defaultdict[UUID, list[ZoneActivity]]:
        """The zones' recent mode changes in order, loaded only for a late motion reading."""
        changes = ZoneActivity.objects.filter(
            zone__in=self.zones.values(),
            kind=ActivityKind.MODE_CHANGED,
            at__gte=self.now - MODE_HISTORY_DURATION,
        )
        return group_by(changes.order_by("at"), lambda change: change.zone_id)


def load_batch(messages: Sequence[ReceivedMessage]) -> Batch:
    """Lock and load what `messages` refer to, with a constant number of queries."""
    gateways = lock_gateways(Q(id__in={message.gateway_id for message in messages}))
    events = [
        event
        for message in messages
        if isinstance(message, ReceivedReport)
        for event in message.events
    ]
    command_ids = {message.ack.id for message in messages if isinstance(message, ReceivedAck)}

    device_ids, disarm_zone_ids = _find_command_targets(command_ids) if command_ids else ([], {})
    is_addressed = _match_addressed_devices(gateways, events, device_ids)
    addressed_devices = list_gateway_devices().filter(is_addressed, gateway__in=gateways)
    is_affected = Q(id__in=addressed_devices.values("zone_id"))
    if disarm_zone_ids:
        is_affected |= Q(id__in=list(chain(*disarm_zone_ids.values())))
    zone_rows = lock_zones(is_affected)
    zones: dict[UUID | None, Zone] = {zone.id: zone for zone in zone_rows}

    devices = _add_other_motion_sensors(list(addressed_devices))
    for device in devices:
        device.site = zones[device.zone_id].site

    return Batch(
        now=timezone.now(),
        gateways={gateway.id: gateway for gateway in gateways},
        zones=zones,
        devices={device.id: device for device in devices},
        devices_by_key={
            (device.gateway_id, device.serial, device.type, device.endpoint): device
            for device in devices
        },
        devices_by_zone=group_by(devices, lambda device: device.zone_id),
        commands=Command.objects.in_bulk(command_ids),
        disarm_zone_ids=disarm_zone_ids,
    )


def _find_command_targets(command_ids: set[UUID]) -> tuple[list[UUID], dict[UUID, list[UUID]]]:
    """Return the commands' device ids, and the ids of the zones that each unlock disarms."""
    commands = Command.objects.filter(id__in=command_ids)
    rows = commands.values_list("id", "device_id", "access_event__disarm_zone_ids")
    device_ids = [device_id for _, device_id, _ in rows if device_id]
    return device_ids, {command_id: zone_ids for command_id, _, zone_ids in rows if zone_ids}


def _match_addressed_devices(
    gateways: list[Gateway], events: list[GatewayEvent], device_ids: list[UUID]
) -> Q:
    condition = Q(serial__in={event.serial for event in events})
    if device_ids:
        condition |= Q(id__in=device_ids)
    # The end of a backlog releases the commands withheld from all of the gateway's zones.
    if gateways_with_backlog := [gateway for gateway in gateways if gateway.has_backlog]:
        condition |= Q(gateway__in=gateways_with_backlog)
    return condition


def _add_other_motion_sensors(devices: list[Device]) -> list[Device]:
    """Return `devices` and the motion sensors that share a zone with one among them."""
    zone_ids = {device.zone_id for device in devices if device.type == DeviceType.PIR}
    if not zone_ids:
        return devices
    sensors = list_gateway_devices().filter(Q(zone_id__in=zone_ids, type=DeviceType.PIR))
    return [*devices, *(set(sensors) - set(devices))]
