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


def load_batch(messages: Sequence[ReceivedMessage]) -> Batch:
    """Lock and load what `messages` refer to, with a constant number of queries."""
    gateways = lock_gateways(Q(id__in={message.gateway_id for message in messages}))
    reports = [message for message in messages if isinstance(message, ReceivedReport)]
    events = group_by(chain(*(report.events for report in reports)), _is_measurement)
    command_ids = {message.ack.id for message in messages if isinstance(message, ReceivedAck)}

    sensors = _load_sensors(gateways, events[True]) if events[True] else {}
    commanded_zone_ids, disarm_zone_ids = (
        _find_command_zones(command_ids) if command_ids else ([], {})
    )
    zone_ids = {
        *commanded_zone_ids,
        *chain(*disarm_zone_ids.values()),
        *_find_event_zones(gateways, events[False]),
        *(sensor.zone_id for sensor, can_affect_zone in sensors.items() if can_affect_zone),
    }
    zones, zone_devices = _lock_zones_with_devices(zone_ids) if zone_ids else ({}, [])
    devices = zone_devices + [sensor for sensor in sensors if sensor.zone_id not in zones]

    return Batch(
        now=timezone.now(),
        gateways={gateway.id: gateway for gateway in gateways},
        zones=zones,
        devices={device.id: device for device in devices},
        devices_by_key={
            (device.gateway_id, device.serial, device.type, device.endpoint): device
            for device in devices
            if device.type not in STREAM_DEVICE_TYPES
        },
        devices_by_zone=group_by(zone_devices, lambda device: device.zone_id),
        commands=Command.objects.in_bulk(command_ids),
        disarm_zone_ids=disarm_zone_ids,
    )


def _is_measurement(event: GatewayEvent) -> bool:
    """A temperature, lux or meter reading is stored under its gateway's lock alone."""
    return event.reading is not None and event.type is not DeviceType.PIR


def _load_sensors(gateways: list[Gateway], events: list[GatewayEvent]) -> dict[Device, bool]:
    """Return each addressed sensor, and whether its reading can affect its zone."""
    gateway_ids = {gateway.id for gateway in gateways}
    sensors = list_installed_devices().filter(serial__in={event.serial for event in events})
    return {
        sensor: not sensor.is_reported_online
        or bool(sensor.type == DeviceType.LUX and sensor.lux_target)
        for sensor in sensors.annotate(lux_target=F("zone__lux_target"))
        if sensor.gateway_id in gateway_ids
    }


def _find_command_zones(command_ids: set[UUID]) -> tuple[list[UUID | None], dict[UUID, list[UUID]]]:
    """Return the zone ids of the commands' devices, and those that each unlock disarms."""
    commands = Command.objects.filter(id__in=command_ids)
    rows = commands.values_list("id", "device__zone_id", "access_event__disarm_zone_ids")
    disarm_zone_ids = {command_id: zone_ids for command_id, _, zone_ids in rows if zone_ids}
    return [zone_id for _, zone_id, _ in rows], disarm_zone_ids


def _find_event_zones(gateways: list[Gateway], events: list[GatewayEvent]) -> list[UUID | None]:
    # The end of a backlog releases the commands withheld from all of the gateway's zones.
    backlog_gateway_ids = [gateway.id for gateway in gateways if gateway.has_backlog]
    if not events and not backlog_gateway_ids:
        return []
    is_addressed = Q(serial__in={event.serial for event in events})
    if backlog_gateway_ids:
        is_addressed |= Q(gateway_id__in=backlog_gateway_ids)
    gateway_ids = {gateway.id for gateway in gateways}
    rows = list_installed_devices().filter(is_addressed).values_list("gateway_id", "zone_id")
    return [zone_id for gateway_id, zone_id in rows if gateway_id in gateway_ids]


def _lock_zones_with_devices(
    zone_ids: set[UUID | None],
) -> tuple[dict[UUID | None, Zone], list[Device]]:
    zones: dict[UUID | None, Zone] = {zone.id: zone for zone in lock_zones(Q(id__in=zone_ids))}
    devices = list(list_installed_devices().filter(Q(zone_id__in=zone_ids)))
    for device in devices:
        device.site = zones[device.zone_id].site
    return zones, devices
