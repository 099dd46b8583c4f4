from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import Q
from rest_framework import serializers

from luxward.core.collections import group_by
from luxward.core.fields import EnumField
from luxward.core.rooms import get_zone_room
from luxward.devices.models import Device
from luxward.devices.registry import DEVICE_PROFILES
from luxward.devices.selectors import list_installed_devices
from luxward.readings.averages import average_last_readings
from luxward.sites.events import SiteEventSerializer, publish_site_event
from luxward.sites.models import Site
from luxward.sites.selectors import list_active_memberships
from luxward_control.devices import DeviceType, ReadingKind

READING = "reading"


class DeviceReadingSerializer(serializers.Serializer[Any]):
    device_id = serializers.UUIDField()
    kind = EnumField(ReadingKind)
    value = serializers.FloatField()
    at = serializers.DateTimeField()


class ZoneReadingSerializer(serializers.Serializer[Any]):
    zone_id = serializers.UUIDField()
    temperature_c = serializers.FloatField(allow_null=True)
    lux = serializers.FloatField(allow_null=True)


class ReadingEventSerializer(SiteEventSerializer):
    readings = DeviceReadingSerializer(many=True, help_text="Empty for an occupant.")
    zones = ZoneReadingSerializer(many=True)


def publish_readings(device_ids: Collection[UUID]) -> None:
    """Publish the latest reading of each device, and its zone's averages, as one event per site."""
    zone_ids = list_installed_devices().filter(id__any=device_ids).values("zone_id")
    is_needed = Q(id__any=device_ids) | Q(type__in=[DeviceType.TEMP, DeviceType.LUX])
    sensors = list_installed_devices().filter(is_needed, zone_id__in=zone_ids)
    rows = list(sensors.only("site_id", "zone_id", "type", "state", "last_reading", "reading_at"))
    memberships = list_active_memberships().filter(zone_id__any={row.zone_id for row in rows})
    assigned_zone_ids = set(memberships.values_list("zone_id", flat=True).distinct())

    devices_by_site = group_by(rows, lambda device: device.site_id)
    for site in Site.objects.filter(id__any=devices_by_site).only("timezone"):
        devices = devices_by_site[site.id]
        readings = [_build_device_reading(device) for device in devices if device.id in device_ids]
        zones = _build_zone_readings(devices)
        event = {"site_id": site.id, "readings": readings, "zones": zones}
        publish_site_event(READING, ReadingEventSerializer, event, site=site)

        for zone in zones:
            if zone["zone_id"] in assigned_zone_ids:
                event = {"site_id": site.id, "readings": [], "zones": [zone]}
                rooms = [get_zone_room(zone["zone_id"])]
                publish_site_event(READING, ReadingEventSerializer, event, site=site, rooms=rooms)


def _build_device_reading(device: Device) -> dict[str, Any]:
    kind = DEVICE_PROFILES[device.type].reading_kind
    value = device.last_reading[kind]
    return {"device_id": device.id, "kind": kind, "value": value, "at": device.reading_at}


def _build_zone_readings(devices: list[Device]) -> list[dict[str, Any]]:
    return [
        {
            "zone_id": zone_id,
            "temperature_c": average_last_readings(sensors, ReadingKind.TEMP),
            "lux": average_last_readings(sensors, ReadingKind.LUX),
        }
        for zone_id, sensors in group_by(devices, lambda device: device.zone_id).items()
    ]
