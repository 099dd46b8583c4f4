"""The effect of a sensor reading on its device and zone."""

from datetime import datetime

from luxward.alerts.conditions import check_temperature
from luxward.devices.models import Device
from luxward.ingestion.batch import Batch
from luxward.ingestion.motion import apply_motion_change
from luxward.ingestion.states import apply_state, is_outdated, record_contact
from luxward.readings.models import Reading
from luxward_control import messages
from luxward_control.devices import DeviceType
from luxward_control.modes import ZoneMode
from luxward_control.zone_state import StatusCode

READING_COLUMNS = (
    "last_reading",
    "last_seen_at",
    "reading_at",
    "reading_changed_at",
    "is_out_of_range",
    "alert_due_at",
)


def apply_reading(batch: Batch, device: Device, reading: messages.Reading, at: datetime) -> None:
    """Store `reading`, and make it the device's latest unless a newer one is known."""
    batch.new_readings.append(
        Reading(device_id=device.id, kind=reading.kind, value=reading.value, at=at)
    )
    if not is_outdated(at, device.reading_at):
        _apply_latest_reading(batch, device, reading, at)


def _apply_latest_reading(
    batch: Batch, device: Device, reading: messages.Reading, at: datetime
) -> None:
    has_changed = device.last_reading.get(reading.kind) != reading.value
    device.last_reading[reading.kind] = reading.value
    device.reading_at = at
    if has_changed:
        device.reading_changed_at = at
    record_contact(device, at)
    batch.devices_with_new_reading.add(device)

    if not device.is_reported_online and not is_outdated(at, device.state_reported_at):
        apply_state(batch, device, messages.DeviceState(online=True), at)
    if has_changed and device.type == DeviceType.PIR:
        apply_motion_change(batch, device, at)
    elif device.type == DeviceType.LUX:
        _apply_lux_reading(batch, device)
    elif device.type == DeviceType.TEMP:
        batch.conditions += check_temperature(device, at)


def _apply_lux_reading(batch: Batch, sensor: Device) -> None:
    zone = batch.zones.get(sensor.zone_id)
    if zone is None or zone.lux_settings is None:
        return
    lux = batch.get_live_zone(zone).lux
    needs_adjustment = zone.memory.lux_loop.is_running and not zone.lux_settings.is_met_by(lux or 0)
    # With a target, this status means that the loop was waiting for a reading.
    can_start = zone.mode is ZoneMode.AUTO and zone.status_code == StatusCode.OCCUPIED
    if needs_adjustment or can_start:
        batch.zones_to_evaluate.add(zone)
