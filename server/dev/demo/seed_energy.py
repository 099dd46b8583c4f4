"""Hourly meter readings that follow the seeded lit history, at the simulator's loads."""

import random
from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime, timedelta
from functools import cache
from typing import NamedTuple

from django.utils import timezone

from dev.demo.description import DemoSite, DemoZone
from dev.demo.seed_occupancy import HISTORY_DAY_COUNT
from dev.demo.sites import DEMO_SITES
from dev.simulator.devices import SimulatedDevice
from dev.simulator.layout import DeviceLayout
from dev.simulator.rooms import SimulatedRoom
from luxward.core.buckets import split_into_buckets
from luxward.energy.rollup import request_late_rollups, roll_up_site
from luxward.occupancy.history import load_intervals
from luxward.occupancy.models import Signal
from luxward.readings.models import Reading
from luxward.sites.models import Site
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType, ReadingKind
from luxward_control.light_rules import STEALTH_STANDBY_LEVEL
from luxward_control.time_windows import ONE_DAY, Interval, get_day_start, merge_intervals

ONE_HOUR = timedelta(hours=1)
# The weather makes a day's load this much lower or higher.
MAX_DAILY_VARIATION = 0.08


class ZoneShares(NamedTuple):
    """Shares of each hour, by its index. Outside `in_use`, a lit zone is dimmed by Stealth."""

    lit: defaultdict[int, float]
    in_use: defaultdict[int, float]


def seed_energy() -> None:
    generator, now = random.Random(0), timezone.now()
    for demo_site in DEMO_SITES:
        site = Site.objects.get(name=demo_site.name)
        _set_policy(site, demo_site)
        first_day = timezone.localdate(now, site.tzinfo) - ONE_DAY * HISTORY_DAY_COUNT
        span = Interval(get_day_start(first_day, site.tzinfo), now)
        shares = {zone.name: _load_zone_shares(zone, span) for zone in site.zones.all()}
        for meter in _list_meters(demo_site):
            loads_by_zone = [
                _list_hourly_loads(zone, meter.metered_types, shares[zone.name], site, span)
                for zone in demo_site.zones
            ]
            loads_kw = [sum(loads) for loads in zip(*loads_by_zone, strict=True)]
            _insert_readings(site, meter, loads_kw, span, generator)
        request_late_rollups([(site.id, span.start)], now)
        roll_up_site(site.id)


def _set_policy(site: Site, demo_site: DemoSite) -> None:
    site.baseline_kwh_per_day = demo_site.baseline_kwh_per_day
    site.tariff_per_kwh = demo_site.tariff_per_kwh
    site.currency = demo_site.currency
    site.save()


def _list_meters(demo_site: DemoSite) -> list[DeviceLayout]:
    devices = (device for zone in demo_site.zones for device in zone.devices)
    return [device for device in devices if device.type is DeviceType.METER]


def _load_zone_shares(zone: Zone, span: Interval) -> ZoneShares:
    visits = load_intervals(zone, Signal.OCCUPIED, span)[True]
    in_use = [Interval(visit.start, visit.end + zone.vacancy_timeout) for visit in visits]
    return ZoneShares(
        lit=_sum_hourly_shares(load_intervals(zone, Signal.LIT, span)[True], span),
        in_use=_sum_hourly_shares(merge_intervals(in_use), span),
    )


def _sum_hourly_shares(intervals: Iterable[Interval], span: Interval) -> defaultdict[int, float]:
    shares: defaultdict[int, float] = defaultdict(float)
    for interval in intervals:
        for start, part in split_into_buckets(interval):
            shares[(start - span.start) // ONE_HOUR] += part.duration / ONE_HOUR
    return shares


def _list_hourly_loads(
    zone: DemoZone,
    device_types: Collection[DeviceType],
    shares: ZoneShares,
    site: Site,
    span: Interval,
) -> list[float]:
    """Return the zone's mean load in kW for each hour of `span`."""

    @cache
    def get_load_kw(hour: int, level: int) -> float:
        local_time = span.start.astimezone(site.tzinfo).replace(hour=hour, minute=30)
        return build_room(zone, local_time, level).get_load_kw(device_types)

    loads_kw = []
    for index in range(span.duration // ONE_HOUR + 1):
        hour = (span.start + index * ONE_HOUR).astimezone(site.tzinfo).hour
        lit_share = shares.lit[index]
        full_share = min(lit_share, shares.in_use[index])
        shares_by_level = {
            0: 1 - lit_share,
            STEALTH_STANDBY_LEVEL: lit_share - full_share,
            100: full_share,
        }
        loads_kw.append(
            sum(share * get_load_kw(hour, level) for level, share in shares_by_level.items())
        )
    return loads_kw


def build_room(zone: DemoZone, local_time: datetime, level: int) -> SimulatedRoom:
    devices = [SimulatedDevice(layout, "00124B0000000000") for layout in zone.devices]
    for device in devices:
        if device.layout.type is DeviceType.AIRCON:
            device.update_state({"on": zone.is_always_cooled or level > STEALTH_STANDBY_LEVEL})
        elif device.layout.type is DeviceType.LIGHT and not device.layout.is_spare:
            device.update_state({"level": level})
    return SimulatedRoom(zone, devices, local_time, random.Random(0))


def _insert_readings(
    site: Site,
    meter: DeviceLayout,
    loads_kw: list[float],
    span: Interval,
    generator: random.Random,
) -> None:
    device = site.devices.get(name=meter.name)
    factors = [1 + MAX_DAILY_VARIATION * generator.uniform(-1, 1) for _ in loads_kw[::24]]
    readings = [Reading(device=device, kind=ReadingKind.KWH, value=0, at=span.start)]
    for index, load_kw in enumerate(loads_kw):
        previous = readings[-1]
        at = min(previous.at + ONE_HOUR, span.end)
        kwh = load_kw * factors[index // 24] * ((at - previous.at) / ONE_HOUR)
        value = round(previous.value + kwh, 3)
        readings.append(Reading(device=device, kind=ReadingKind.KWH, value=value, at=at))
    Reading.objects.bulk_create(readings)

    # The simulator's counter continues from `last_reading`.
    device.last_reading = {ReadingKind.KWH: readings[-1].value}
    device.save(update_fields=["last_reading"])
