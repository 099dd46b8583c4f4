"""24 hours of motion, lux and temperature readings that follow the seeded history and alerts."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from django.utils import timezone

from dev.demo.description import DemoZone
from dev.demo.seed_energy import build_room
from dev.demo.sites import DEMO_SITES
from luxward.alerts.conditions import TEMPERATURE_HYSTERESIS_C
from luxward.alerts.models import Alert, AlertKind
from luxward.devices.models import Device
from luxward.occupancy.history import load_intervals
from luxward.occupancy.models import Signal
from luxward.readings.models import Reading
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType, ReadingKind
from luxward_control.light_rules import STEALTH_STANDBY_LEVEL
from luxward_control.time_windows import ONE_DAY, Interval

SAMPLE_INTERVAL = timedelta(minutes=10)

LightLevels = dict[datetime, int]


def seed_sensors() -> None:
    now = timezone.now()
    span = Interval(now - ONE_DAY, now)
    for demo_site in DEMO_SITES:
        for demo_zone in demo_site.zones:
            zone = Zone.objects.get(site__name=demo_site.name, name=demo_zone.name)
            Reading.objects.bulk_create(_generate_readings(zone, demo_zone, span))


def _generate_readings(zone: Zone, demo_zone: DemoZone, span: Interval) -> Iterator[Reading]:
    occupancy = load_intervals(zone, Signal.OCCUPIED, span)
    levels = _sample_light_levels(zone, occupancy[True], span)
    for device in zone.devices.all():
        if device.type == DeviceType.PIR:
            yield from (
                Reading(device=device, kind=ReadingKind.OCCUPANCY, value=value, at=interval.start)
                for value in (True, False)
                for interval in occupancy[value]
            )
        elif device.type == DeviceType.LUX:
            yield from _generate_lux_readings(device, demo_zone, levels)
        elif device.type == DeviceType.TEMP:
            yield from _generate_temperature_readings(device, demo_zone, levels)


def _sample_light_levels(zone: Zone, visits: list[Interval], span: Interval) -> LightLevels:
    """Return the zone's light level by local time, once per `SAMPLE_INTERVAL` of `span`."""
    lit = load_intervals(zone, Signal.LIT, span)[True]
    in_use = [Interval(visit.start, visit.end + zone.vacancy_timeout) for visit in visits]

    def get_level(at: datetime) -> int:
        if not any(at in interval for interval in lit):
            return 0
        return 100 if any(at in interval for interval in in_use) else STEALTH_STANDBY_LEVEL

    sample_count = span.duration // SAMPLE_INTERVAL
    times = (span.start + index * SAMPLE_INTERVAL for index in range(sample_count))
    return {at.astimezone(zone.site.tzinfo): get_level(at) for at in times}


def _generate_lux_readings(
    device: Device, demo_zone: DemoZone, levels: LightLevels
) -> Iterator[Reading]:
    for at, level in levels.items():
        lux = build_room(demo_zone, at, level).get_lux()
        if demo_zone.lux_target and lux > demo_zone.lux_target:
            lux = max(demo_zone.lux_target, build_room(demo_zone, at, level=0).get_lux())
        yield Reading(device=device, kind=ReadingKind.LUX, value=round(lux), at=at)


def _generate_temperature_readings(
    device: Device, demo_zone: DemoZone, levels: LightLevels
) -> Iterator[Reading]:
    """The readings exceed `max_temp_c` only during the device's seeded alert."""
    alert = Alert.objects.filter(source_id=device.id, kind=AlertKind.TEMP_RANGE).first()
    max_normal_c = device.settings.max_temp_c - TEMPERATURE_HYSTERESIS_C
    for at, level in levels.items():
        value = min(build_room(demo_zone, at, level).temperature_c, max_normal_c)
        if alert and alert.value and alert.at <= at <= (alert.cleared_at or at):
            value = alert.value
        yield Reading(device=device, kind=ReadingKind.TEMP, value=round(value, 1), at=at)
