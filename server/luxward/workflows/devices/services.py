from collections.abc import Collection
from dataclasses import replace
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from luxward.alerts.conditions import (
    TEMPERATURE_HYSTERESIS_C,
    check_temperature,
    list_removal_conditions,
)
from luxward.alerts.services import apply_conditions
from luxward.commands.lifecycle import cancel_commands
from luxward.commands.selectors import list_pending_commands
from luxward.core.errors import FieldError
from luxward.devices.events import publish_devices
from luxward.devices.locks import lock_device
from luxward.devices.models import Device
from luxward.devices.registry import DEVICE_PROFILES
from luxward.devices.services import mark_devices_removed, save_devices


@transaction.atomic
def update_device(
    *, device_id: UUID, name: str = "", stream_url: str = "", **settings: Any
) -> Device:
    device = lock_device(device_id)
    device.name = name or device.name
    if DEVICE_PROFILES[device.type].has_stream:
        device.stream_url = stream_url or device.stream_url
    device.settings = replace(device.settings, **settings)
    # In a narrower range no temperature would clear the alert.
    if device.settings.max_temp_c - device.settings.min_temp_c < 2 * TEMPERATURE_HYSTERESIS_C:
        message = _("The highest temperature must be at least 2 °C above the lowest.")
        raise FieldError("max_temp_c", "temp_range_too_narrow", message)

    if settings:
        apply_conditions(check_temperature(device, timezone.now()))
    save_devices([device])
    publish_devices([device])
    return device


def remove_locked_devices(devices: Collection[Device]) -> None:
    now = timezone.now()
    cancel_commands(list(list_pending_commands().filter(device__in=devices)))
    apply_conditions([item for device in devices for item in list_removal_conditions(device, now)])
    mark_devices_removed(devices)
