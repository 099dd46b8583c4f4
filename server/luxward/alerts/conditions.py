"""Observations that raise or clear an alert."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from luxward.alerts.models import AlertKind
from luxward.devices.models import Device, Gateway
from luxward.zones.models import Zone
from luxward_control.devices import ReadingKind

LOW_BATTERY_PERCENT = 15
RECOVERED_BATTERY_PERCENT = 25
TEMPERATURE_HYSTERESIS_C = 1
SELF_CLEARING_KINDS = (AlertKind.OFFLINE, AlertKind.TEMP_RANGE, AlertKind.LOW_BATTERY)

AlertSource = Device | Gateway | Zone


@dataclass(frozen=True)
class Condition:
    kind: AlertKind
    source: AlertSource
    at: datetime
    is_present: bool = True
    value: float | None = None
    episode_started_at: datetime | None = None
    """An alert whose last occurrence is before this does not count the condition as a repeat."""


def check_battery(device: Device, percent: int, at: datetime) -> list[Condition]:
    """Call this before `percent` replaces the device's previous value."""
    previous_percent = device.last_reading.get("battery_percent", 100)
    is_low = percent <= LOW_BATTERY_PERCENT and percent != previous_percent
    has_recovered = previous_percent < RECOVERED_BATTERY_PERCENT <= percent
    if is_low or has_recovered:
        return [Condition(AlertKind.LOW_BATTERY, device, at, is_present=is_low, value=percent)]
    return []


def check_temperature(sensor: Device, at: datetime) -> list[Condition]:
    """Compare the sensor's latest temperature with its limits, and update its range columns."""
    value, limits = sensor.last_reading.get(ReadingKind.TEMP), sensor.settings
    if value is None:
        return []
    is_alerting = sensor.is_out_of_range and sensor.alert_due_at is None
    margin = TEMPERATURE_HYSTERESIS_C if is_alerting else 0

    if limits.min_temp_c + margin <= value <= limits.max_temp_c - margin:
        sensor.is_out_of_range, sensor.alert_due_at = False, None
        return (
            [Condition(AlertKind.TEMP_RANGE, sensor, at, is_present=False)] if is_alerting else []
        )
    if not sensor.is_out_of_range:
        sensor.is_out_of_range = True
        sensor.alert_due_at = at + timedelta(minutes=limits.temp_delay_min)
    if sensor.alert_due_at and at < sensor.alert_due_at:
        return []
    sensor.alert_due_at = None
    is_beyond_limits = not limits.min_temp_c <= value <= limits.max_temp_c
    return [Condition(AlertKind.TEMP_RANGE, sensor, at, value=value)] if is_beyond_limits else []


def list_removal_conditions(source: AlertSource, at: datetime) -> list[Condition]:
    """Clear the alerts that a removed `source` can no longer clear by itself."""
    return [Condition(kind, source, at, is_present=False) for kind in SELF_CLEARING_KINDS]
