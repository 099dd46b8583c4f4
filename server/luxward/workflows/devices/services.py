from collections.abc import Collection
from dataclasses import replace
from itertools import product
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import NotFound

from luxward.alerts.conditions import (
    TEMPERATURE_HYSTERESIS_C,
    check_temperature,
    list_removal_conditions,
)
from luxward.alerts.services import apply_conditions
from luxward.automation.evaluation import evaluate_zones
from luxward.automation.manual_changes import set_aircon_enabled, transfer_aircon
from luxward.commands.lifecycle import cancel_commands
from luxward.commands.selectors import list_pending_commands
from luxward.core.errors import FieldError
from luxward.devices.events import publish_devices, publish_gateway_removal, publish_gateways
from luxward.devices.locks import lock_device_for_change, lock_gateways
from luxward.devices.models import Device, Gateway
from luxward.devices.registry import DEVICE_PROFILES
from luxward.devices.selectors import list_installed_devices
from luxward.devices.services import (
    mark_devices_removed,
    request_config_refresh,
    request_zone_config_refresh,
    save_devices,
)
from luxward.zones.locks import lock_zones
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType


@transaction.atomic
def update_device(
    *, device_id: UUID, name: str = "", stream_url: str = "", **settings: Any
) -> Device:
    device = lock_device_for_change(device_id)
    device.name = name or device.name
    if DEVICE_PROFILES[device.type].has_stream:
        device.stream_url = stream_url or device.stream_url
    if "contact_serial" in settings:
        if device.type != DeviceType.DOOR:
            message = _("Only a door can have a door sensor.")
            raise FieldError("contact_serial", "contact_sensor_unsupported", message)
        request_config_refresh([device.gateway_id])
    device.settings = replace(device.settings, **settings)
    # In a narrower range no temperature would clear the alert.
    range_c = round(device.settings.max_temp_c - device.settings.min_temp_c, 6)
    if range_c < 2 * TEMPERATURE_HYSTERESIS_C:
        message = _("The highest temperature must be at least 2 °C above the lowest.")
        raise FieldError("max_temp_c", "temp_range_too_narrow", message)

    if settings:
        apply_conditions(check_temperature(device, timezone.now()))
    save_devices([device])
    publish_devices([device])
    return device


@transaction.atomic
def move_device(*, device: Device, zone_id: UUID) -> None:
    lock_gateways(Q(id=device.gateway_id))
    devices = list_installed_devices().filter(id=device.id)
    source_id = get_object_or_404(devices).zone_id
    if source_id == zone_id:
        return
    zones = lock_zones(Q(id__in=[source_id, zone_id], site=device.site))
    move_locked_devices(list(devices), zones=zones, target_id=zone_id)
    evaluate_zones(zones, timezone.now())


@transaction.atomic
def remove_device(device: Device) -> None:
    lock_gateways(Q(id=device.gateway_id))
    _remove_and_evaluate(list_installed_devices().filter(id=device.id))


@transaction.atomic
def rename_gateway(*, gateway: Gateway, name: str) -> None:
    gateway.name = name
    gateway.save(update_fields=["name"])
    publish_gateways([gateway])


@transaction.atomic
def remove_gateway(gateway: Gateway) -> None:
    """Remove the gateway and its devices. Its server process then disconnects it."""
    now = timezone.now()
    Gateway.objects.filter(id=gateway.id).update(removed_at=now)
    _remove_and_evaluate(list_installed_devices().filter(gateway=gateway))
    apply_conditions(list_removal_conditions(gateway, now))
    publish_gateway_removal(gateway)


def move_locked_devices(devices: Collection[Device], *, zones: list[Zone], target_id: UUID) -> None:
    """Move `devices` between the locked `zones`. Raise `NotFound` unless there are two."""
    if len(zones) != 2:
        raise NotFound
    source, target = sorted(zones, key=lambda zone: zone.id == target_id)
    cancel_commands(list(list_pending_commands().filter(device__in=devices)))
    for device in devices:
        device.zone = target
        if device.type == DeviceType.AIRCON:
            transfer_aircon(device, source=source, target=target)
    save_devices(devices)
    request_zone_config_refresh(zones)
    publish_devices(devices)


def remove_locked_devices(devices: Collection[Device]) -> None:
    now = timezone.now()
    cancel_commands(list(list_pending_commands().filter(device__in=devices)))
    apply_conditions([item for device in devices for item in list_removal_conditions(device, now)])
    mark_devices_removed(devices)


def _remove_and_evaluate(devices: QuerySet[Device]) -> None:
    """Remove `devices`, whose gateways are locked."""
    zones = lock_zones(Q(id__in=devices.values("zone_id")))
    for zone, unit in product(zones, devices.filter(type=DeviceType.AIRCON)):
        set_aircon_enabled(zone, unit, is_enabled=False)
    remove_locked_devices(list(devices.select_related("site")))
    evaluate_zones(zones, timezone.now())
