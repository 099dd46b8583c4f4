"""The effect of a reported state or reading on a device and its zone."""

from datetime import datetime

from luxward.automation.live_zone import LiveZone
from luxward.automation.manual_changes import adopt_aircon_state
from luxward.automation.retries import reset_backoff
from luxward.automation.rule_inputs import track_occupancy
from luxward.devices.availability import update_availability
from luxward.devices.models import Device
from luxward.devices.registry import DEVICE_PROFILES
from luxward.ingestion.batch import Batch
from luxward.ingestion.zone_effects import DeviceChange, apply_change_to_zone
from luxward.readings.models import Reading
from luxward.zones.models import Cause
from luxward_control import messages
from luxward_control.devices import DeviceType, ReadingKind, StateSource


def apply_reading(batch: Batch, device: Device, reading: messages.Reading, at: datetime) -> None:
    """Store `reading`, and make it the device's latest unless a newer one is known."""
    batch.new_readings.append(
        Reading(device_id=device.id, kind=reading.kind, value=reading.value, at=at)
    )
    if is_outdated(at, device.reading_at):
        return

    has_changed = device.last_reading.get(reading.kind) != reading.value
    device.last_reading[reading.kind] = reading.value
    device.reading_at = at
    if has_changed:
        device.reading_changed_at = at
    _record_contact(device, at)
    batch.devices_with_new_reading.add(device)

    if not device.is_reported_online and not is_outdated(at, device.state_reported_at):
        apply_state(batch, device, messages.DeviceState(online=True), at)
    elif has_changed and device.type == DeviceType.PIR:
        _apply_motion_change(batch, device, at)
    elif device.type == DeviceType.LUX:
        _apply_lux_reading(batch, device, reading.value)


def apply_state(batch: Batch, device: Device, state: messages.DeviceState, at: datetime) -> None:
    zone = batch.zones[device.zone_id]
    state_fields = set(DEVICE_PROFILES[device.type].state_fields)
    values = state.model_dump(mode="json", include=state_fields, exclude_none=True)
    changes = dict(values.items() - device.last_reading.items())
    device.last_reading |= values
    if state.battery_percent is not None:
        device.last_reading["battery_percent"] = state.battery_percent
    device.state_reported_at = max(at, device.state_reported_at or at)
    _apply_availability(batch, device, state, at)

    if changes and state.source is not StateSource.COMMAND:
        device.confirmed_target = None
    if device.type == DeviceType.AIRCON and zone.setpoint_c is None and values:
        adopt_aircon_state(zone, values)
    if changes and state.source is StateSource.MANUAL:
        change = DeviceChange(device=device, values=changes, at=at, cause=Cause.WALL_SWITCH)
        apply_change_to_zone(batch, change)
    if device.type == DeviceType.PIR:
        _apply_motion_change(batch, device, at)

    batch.devices_with_new_state.add(device)
    batch.zones_to_evaluate.add(zone)


def is_outdated(at: datetime, latest_at: datetime | None) -> bool:
    return latest_at is not None and at < latest_at


def _apply_availability(
    batch: Batch, device: Device, state: messages.DeviceState, at: datetime
) -> None:
    if state.online:
        _record_contact(device, at)
        if not device.is_reported_online or state.source is StateSource.REJOIN:
            reset_backoff(device)
    elif device.last_reading.get(ReadingKind.OCCUPANCY):
        # Motion from before an outage must not count again when the sensor returns.
        device.last_reading[ReadingKind.OCCUPANCY] = 0
    device.is_reported_online = state.online
    update_availability(device, batch.gateways[device.gateway_id], at)


def _record_contact(device: Device, at: datetime) -> None:
    device.last_seen_at = max(at, device.last_seen_at or at)


def _apply_motion_change(batch: Batch, sensor: Device, at: datetime) -> None:
    zone = batch.zones[sensor.zone_id]
    track_occupancy(LiveZone(zone, batch.devices_by_zone[zone.id]), at)
    batch.zones_to_evaluate.add(zone)


def _apply_lux_reading(batch: Batch, sensor: Device, lux: float) -> None:
    zone = batch.zones[sensor.zone_id]
    if (
        zone.memory.lux_loop.is_running
        and zone.lux_settings
        and not zone.lux_settings.is_met_by(lux)
    ):
        batch.zones_to_evaluate.add(zone)
