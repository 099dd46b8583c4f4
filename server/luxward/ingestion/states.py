"""The effect of a reported state on its device and zone."""

from datetime import datetime

from luxward.alerts.conditions import Condition, check_battery
from luxward.alerts.models import AlertKind
from luxward.automation.manual_changes import adopt_new_aircon
from luxward.automation.retries import reset_backoff
from luxward.devices.availability import update_availability
from luxward.devices.models import Device, DeviceState
from luxward.devices.registry import DEVICE_PROFILES
from luxward.ingestion.batch import Batch
from luxward.ingestion.motion import apply_motion_change
from luxward.ingestion.zone_effects import DeviceChange, apply_change_to_zone
from luxward.zones.models import Cause
from luxward_control import messages
from luxward_control.devices import DeviceType, ReadingKind, StateSource


def apply_state(batch: Batch, device: Device, state: messages.DeviceState, at: datetime) -> None:
    zone = batch.zones[device.zone_id]
    state_fields = set(DEVICE_PROFILES[device.type].state_fields)
    values = state.model_dump(mode="json", include=state_fields, exclude_none=True)
    is_first_report = "on" not in device.last_reading
    changes = dict(values.items() - device.last_reading.items())
    device.last_reading |= values
    if state.battery_percent is not None:
        batch.conditions += check_battery(device, state.battery_percent, at)
        device.last_reading["battery_percent"] = state.battery_percent
    device.state_reported_at = max(at, device.state_reported_at or at)
    _apply_availability(batch, device, state, at)

    if changes and state.source is not StateSource.COMMAND:
        device.confirmed_target = None
    if device.type == DeviceType.AIRCON and is_first_report and "on" in values:
        adopt_new_aircon(zone, device)
    if changes and state.source is StateSource.MANUAL:
        change = DeviceChange(device=device, values=changes, at=at, cause=Cause.WALL_SWITCH)
        apply_change_to_zone(batch, change)
    if device.type == DeviceType.PIR:
        apply_motion_change(batch, device, at)

    batch.devices_with_new_state.add(device)
    batch.zones_to_evaluate.add(zone)


def is_outdated(at: datetime, latest_at: datetime | None) -> bool:
    return latest_at is not None and at < latest_at


def record_contact(device: Device, at: datetime) -> None:
    device.last_seen_at = max(at, device.last_seen_at or at)


def _apply_availability(
    batch: Batch, device: Device, state: messages.DeviceState, at: datetime
) -> None:
    if state.online:
        record_contact(device, at)
        if not device.is_reported_online or state.source is StateSource.REJOIN:
            reset_backoff(device)
    elif device.last_reading.get(ReadingKind.OCCUPANCY):
        # Motion from before an outage must not count again when the sensor returns.
        device.last_reading[ReadingKind.OCCUPANCY] = 0
    if device.is_reported_online != state.online and device.state != DeviceState.PENDING:
        batch.conditions.append(
            Condition(AlertKind.OFFLINE, device, at, is_present=not state.online)
        )
    device.is_reported_online = state.online
    update_availability(device, batch.gateways[device.gateway_id], at)
