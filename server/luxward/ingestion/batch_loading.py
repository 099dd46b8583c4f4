from collections.abc import Sequence
from itertools import chain
from uuid import UUID

from django.db.models import F, Q
from django.utils import timezone

from luxward.commands.models import Command
from luxward.core.collections import group_by
from luxward.devices.locks import lock_gateways
from luxward.devices.models import Device, Gateway
from luxward.devices.registry import STREAM_DEVICE_TYPES
from luxward.devices.selectors import list_installed_devices
from luxward.ingestion.batch import Batch
from luxward.ingestion.messages import ReceivedAck, ReceivedMessage, ReceivedReport
from luxward.zones.locks import lock_zones
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType
from luxward_control.messages import GatewayEvent

# A measurement reads none of these, and a sensor whose zone is locked is loaded again in full.
UNUSED_SENSOR_COLUMNS = (
    "created_at",
    "state_changed_at",
    "state_reported_at",
    "confirmed_target",
    "confirmed_command_at",
    "failure_count",
    "retry_at",
    "revision",
    "stream_url",
)


def load_batch(messages: Sequence[ReceivedMessage]) -> Batch:
    """Lock and load what `messages` refer to, with a constant number of queries."""
    gateway_ids = {message.gateway_id for message in messages}
    gateways = {gateway.id: gateway for gateway in lock_gateways(Q(id__any=gateway_ids))}
    reports = [message for message in messages if isinstance(message, ReceivedReport)]
    events = [event for report in reports for event in report.events]
    measurements = [event for event in events if _is_measurement(event)]
    zone_events = [event for event in events if not _is_measurement(event)]
    command_ids = {message.ack.id for message in messages if isinstance(message, ReceivedAck)}

    sensors = _load_sensors(gateways, measurements) if measurements else {}
    commanded_zone_ids, disarm_zone_ids = (
        _find_command_zones(command_ids) if command_ids else ([], {})
    )
    zone_ids = {
        *commanded_zone_ids,
        *chain(*disarm_zone_ids.values()),
        *(sensor.zone_id for sensor, can_affect_zone in sensors.items() if can_affect_zone),
        *_find_event_zones(gateways, zone_events),
    }
    zones, zone_devices = _lock_zones_with_devices(zone_ids, gateways) if zone_ids else ({}, [])
    devices = zone_devices + [sensor for sensor in sensors if sensor.zone_id not in zones]
    devices_by_id: dict[UUID | None, Device] = {device.id: device for device in devices}

    return Batch(
        now=timezone.now(),
        gateways=gateways,
        zones=zones,
        devices=devices_by_id,
        devices_by_key={
            (device.gateway_id, device.serial, device.type, device.endpoint): device
            for device in devices
            if device.type not in STREAM_DEVICE_TYPES
        },
        devices_by_zone=group_by(zone_devices, lambda device: device.zone_id),
        commands=_load_commands(command_ids, devices_by_id) if command_ids else {},
        disarm_zone_ids=disarm_zone_ids,
    )


def _is_measurement(event: GatewayEvent) -> bool:
    """A temperature, lux or meter reading is stored under its gateway's lock alone."""
    return event.reading is not None and event.type is not DeviceType.PIR


def _load_sensors(gateways: dict[UUID, Gateway], events: list[GatewayEvent]) -> dict[Device, bool]:
    """Return each addressed sensor, and whether its reading can affect its zone."""
    sensors = list_installed_devices().filter(serial__any={event.serial for event in events})
    rows = sensors.defer(*UNUSED_SENSOR_COLUMNS).annotate(lux_target=F("zone__lux_target"))
    return {
        sensor: not sensor.is_reported_online
        or bool(sensor.type == DeviceType.LUX and sensor.lux_target)
        for sensor in rows
        if sensor.gateway_id in gateways
    }


def _find_command_zones(command_ids: set[UUID]) -> tuple[list[UUID | None], dict[UUID, list[UUID]]]:
    """Return the zone ids of the commands' devices, and those that each unlock disarms."""
    commands = Command.objects.filter(id__any=command_ids)
    rows = commands.values_list("id", "device__zone_id", "access_event__disarm_zone_ids")
    disarm_zone_ids = {command_id: zone_ids for command_id, _, zone_ids in rows if zone_ids}
    return [zone_id for _, zone_id, _ in rows], disarm_zone_ids


def _find_event_zones(
    gateways: dict[UUID, Gateway], events: list[GatewayEvent]
) -> list[UUID | None]:
    # The end of a backlog releases the commands withheld from all of the gateway's zones.
    backlog_gateway_ids = [gateway.id for gateway in gateways.values() if gateway.has_backlog]
    if not events and not backlog_gateway_ids:
        return []
    is_addressed = Q(serial__any={event.serial for event in events})
    if backlog_gateway_ids:
        is_addressed |= Q(gateway_id__any=backlog_gateway_ids)
    rows = list_installed_devices().filter(is_addressed).values_list("gateway_id", "zone_id")
    return [zone_id for gateway_id, zone_id in rows if gateway_id in gateways]


def _lock_zones_with_devices(
    zone_ids: set[UUID | None], gateways: dict[UUID, Gateway]
) -> tuple[dict[UUID | None, Zone], list[Device]]:
    zones: dict[UUID | None, Zone] = {zone.id: zone for zone in lock_zones(Q(id__any=zone_ids))}
    devices = list(list_installed_devices().filter(Q(zone_id__any=zone_ids)))
    for device in devices:
        device.site = zones[device.zone_id].site
        if device.gateway_id in gateways:
            device.gateway = gateways[device.gateway_id]
    return zones, devices


def _load_commands(
    command_ids: set[UUID], devices: dict[UUID | None, Device]
) -> dict[UUID, Command]:
    """Return those of the commands that address one of `devices`."""
    commands = {}
    for command in Command.objects.filter(id__any=command_ids):
        if device := devices.get(command.device_id):
            command.device, command.site = device, device.site
            commands[command.id] = command
    return commands
