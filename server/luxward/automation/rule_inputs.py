"""Conversion of database rows to the inputs of the zone rules."""

from dataclasses import replace
from datetime import datetime

from luxward.automation.live_zone import LiveZone
from luxward.devices.models import Device
from luxward.occupancy.history import list_occupancy_transitions
from luxward.occupancy.models import ZoneTransition
from luxward.zones.models import Zone
from luxward_control.constant_lux import LuxReading
from luxward_control.devices import DeviceType, ReadingKind
from luxward_control.occupancy import MotionSensor, update_occupancy
from luxward_control.zone_calendar import Calendar
from luxward_control.zone_state import ZoneSettings, ZoneState


def build_zone_state(live_zone: LiveZone, calendar: Calendar | None) -> ZoneState:
    lights = live_zone.lights
    return ZoneState(
        settings=build_zone_settings(live_zone.zone),
        memory=live_zone.zone.memory,
        light_level=lights.level if lights.count else None,
        motion_sensors=_build_motion_sensors(live_zone),
        lux_reading=_build_lux_reading(live_zone),
        calendar=calendar,
    )


def build_zone_settings(zone: Zone) -> ZoneSettings:
    return ZoneSettings(
        vacancy_timeout=zone.vacancy_timeout,
        max_light_level=zone.site.max_light_level,
        lux=zone.lux_settings,
        aircon=zone.aircon_settings if zone.enabled_aircon_ids else None,
        expected_arrivals=tuple(zone.expected_arrivals) if zone.learn_from_occupancy else (),
    )


def track_occupancy(live_zone: LiveZone, at: datetime) -> list[ZoneTransition]:
    """Update the zone's occupancy for a change of one of its motion sensors at `at`."""
    zone = live_zone.zone
    sensors = _build_motion_sensors(live_zone)
    previous = zone.memory.occupancy
    occupancy = update_occupancy(previous, sensors, zone.vacancy_timeout, at)
    zone.memory = replace(zone.memory, occupancy=occupancy)
    # The history stays in order when a backlog follows another gateway's newer readings.
    return list_occupancy_transitions(zone, previous, max(at, occupancy.motion_ended_at or at))


def _build_lux_reading(live_zone: LiveZone) -> LuxReading | None:
    lux = live_zone.lux
    sensors = live_zone.list_confirmed_devices(DeviceType.LUX)
    if lux is None:
        return None
    return LuxReading(lux, max(sensor.reading_at or sensor.created_at for sensor in sensors))


def _build_motion_sensors(live_zone: LiveZone) -> tuple[MotionSensor, ...]:
    return tuple(map(_build_motion_sensor, live_zone.list_confirmed_devices(DeviceType.PIR)))


def _build_motion_sensor(device: Device) -> MotionSensor:
    value = device.last_reading.get(ReadingKind.OCCUPANCY)
    has_motion = None if value is None else bool(value)
    return MotionSensor(device.is_online, has_motion, device.reading_changed_at)
