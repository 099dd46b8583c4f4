"""The `config` message, which tells a gateway its devices and zones."""

from dataclasses import replace
from uuid import UUID

from django.db import transaction

from luxward.automation.rule_inputs import build_zone_settings
from luxward.core.collections import group_by
from luxward.core.events import publish_event
from luxward.core.rooms import get_gateway_room
from luxward.devices.models import ConfigRefresh, Device
from luxward.devices.selectors import list_gateway_devices
from luxward.schedules.selectors import load_calendars
from luxward.sites.models import Site
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType
from luxward_control.messages import (
    GATEWAY_NAMESPACE,
    ConfigDevice,
    ConfigZone,
    DeviceAddress,
    GatewayConfig,
)
from luxward_control.zone_calendar import Calendar


def send_config(gateway_id: UUID) -> None:
    publish_event(
        "config",
        lambda: build_config(gateway_id).to_payload(),
        rooms=[get_gateway_room(gateway_id)],
        namespace=GATEWAY_NAMESPACE,
    )


@transaction.atomic
def send_requested_configs() -> None:
    refreshes = list(ConfigRefresh.objects.select_for_update(skip_locked=True))
    for gateway_id in {refresh.gateway_id for refresh in refreshes}:
        send_config(gateway_id)
    ConfigRefresh.objects.filter(id__in=[refresh.id for refresh in refreshes]).delete()


def build_config(gateway_id: UUID) -> GatewayConfig:
    site = Site.objects.get(gateways=gateway_id)
    zone_ids = list_gateway_devices().filter(gateway_id=gateway_id).values("zone_id")
    zones = list(site.zones.filter(id__in=zone_ids).order_by("created_at"))
    devices = list(list_gateway_devices().filter(zone__in=zones).order_by("created_at"))
    devices_by_zone = group_by(devices, lambda device: device.zone_id)
    calendars = load_calendars(zones)
    return GatewayConfig(
        site_id=site.id,
        timezone=site.timezone,
        devices=[_build_device(device) for device in devices if device.gateway_id == gateway_id],
        zones=[
            _build_zone(zone, calendars[zone.id], devices_by_zone[zone.id], gateway_id)
            for zone in zones
        ],
    )


def get_config_fingerprint(zone: Zone) -> tuple[object, ...]:
    """Return the values that reports and acknowledgements change and that need a new config.

    Occupancy, intrusions and the lux loop are omitted, since a gateway derives them itself.
    """
    return (
        zone.memory.mode,
        zone.memory.override_started_at,
        zone.memory.disarmed_at,
        frozenset(zone.enabled_aircon_ids),
        zone.aircon_settings,
    )


def _build_device(device: Device) -> ConfigDevice:
    return ConfigDevice(
        serial=device.serial,
        type=device.type,
        endpoint=device.endpoint,
        zone_id=device.zone_id,
        contact_serial=device.settings.contact_serial,
    )


def _build_zone(
    zone: Zone, calendar: Calendar, devices: list[Device], gateway_id: UUID
) -> ConfigZone:
    return ConfigZone(
        id=zone.id,
        # Always with `aircon`, since a remote control can enable a unit during an outage.
        settings=replace(build_zone_settings(zone), aircon=zone.aircon_settings),
        memory=zone.memory,
        calendar=calendar,
        enabled_aircon_units=[
            DeviceAddress.model_validate(device, from_attributes=True)
            for device in devices
            if device.gateway_id == gateway_id and device.id in zone.enabled_aircon_ids
        ],
        has_remote_motion_sensors=any(
            device.type == DeviceType.PIR and device.gateway_id != gateway_id for device in devices
        ),
    )
