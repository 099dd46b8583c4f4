"""Conversion of database rows to the inputs of the zone rules."""

from datetime import datetime

from luxward.automation.live_zone import LiveZone
from luxward.devices.models import Device
from luxward_control.devices import DeviceType, ReadingKind
from luxward_control.occupancy import MotionSensor, update_occupancy
from luxward_control.zone_state import ZoneMode, ZoneState


def build_zone_state(live_zone: LiveZone) -> ZoneState:
    zone = live_zone.zone
    return ZoneState(
        mode=ZoneMode(zone.mode),
        vacancy_timeout=zone.vacancy_timeout,
        has_lights=bool(live_zone.list_confirmed_devices(DeviceType.LIGHT)),
        motion_sensors=_build_motion_sensors(live_zone),
        occupancy=zone.occupancy,
        override_started_at=zone.override_started_at,
    )


def track_occupancy(live_zone: LiveZone, at: datetime) -> None:
    """Update the zone's occupancy for a change of one of its motion sensors at `at`."""
    zone = live_zone.zone
    sensors = _build_motion_sensors(live_zone)
    zone.occupancy = update_occupancy(zone.occupancy, sensors, zone.vacancy_timeout, at)


def _build_motion_sensors(live_zone: LiveZone) -> tuple[MotionSensor, ...]:
    return tuple(map(_build_motion_sensor, live_zone.list_confirmed_devices(DeviceType.PIR)))


def _build_motion_sensor(device: Device) -> MotionSensor:
    value = device.last_reading.get(ReadingKind.OCCUPANCY)
    has_motion = None if value is None else bool(value)
    return MotionSensor(device.is_online, has_motion, device.reading_changed_at)
