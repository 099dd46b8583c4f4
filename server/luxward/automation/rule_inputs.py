"""Conversion of database rows to the inputs of the zone rules."""

from luxward.automation.live_zone import LiveZone
from luxward.devices.models import Device
from luxward.zones.models import Zone
from luxward_control.constant_lux import LuxReading
from luxward_control.devices import DeviceType, ReadingKind
from luxward_control.occupancy import MotionSensor
from luxward_control.zone_calendar import Calendar
from luxward_control.zone_state import ZoneSettings, ZoneState


def build_zone_state(live_zone: LiveZone, calendar: Calendar | None) -> ZoneState:
    lights = live_zone.lights
    return ZoneState(
        settings=build_zone_settings(live_zone.zone),
        memory=live_zone.zone.memory,
        light_level=lights.level if lights.count else None,
        motion_sensors=build_motion_sensors(live_zone),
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


def build_motion_sensors(live_zone: LiveZone) -> tuple[MotionSensor, ...]:
    return tuple(map(_build_motion_sensor, live_zone.list_confirmed_devices(DeviceType.PIR)))


def _build_lux_reading(live_zone: LiveZone) -> LuxReading | None:
    lux = live_zone.lux
    sensors = live_zone.list_confirmed_devices(DeviceType.LUX)
    if lux is None:
        return None
    return LuxReading(lux, max(sensor.reading_at or sensor.created_at for sensor in sensors))


def _build_motion_sensor(device: Device) -> MotionSensor:
    value = device.last_reading.get(ReadingKind.OCCUPANCY)
    has_motion = None if value is None else bool(value)
    return MotionSensor(device.is_online, has_motion, device.reading_changed_at)
