"""Six weeks of the times at which each zone was occupied and lit."""

import math
import random
from collections.abc import Iterable, Iterator
from datetime import date, time, timedelta

from django.utils import timezone

from dev.demo.sites import DEMO_SITES
from dev.simulator.layout import OccupancyPattern
from luxward.alerts.models import Alert, AlertKind
from luxward.occupancy.models import Signal, ZoneTransition
from luxward.sites.models import SiteType
from luxward.zones.models import Zone
from luxward_control.modes import ZoneMode
from luxward_control.time_windows import (
    ONE_DAY,
    Interval,
    get_day_index,
    get_day_start,
    list_days,
    merge_intervals,
    resolve_wall_time,
)

HISTORY_DAY_COUNT = 42
MIN_MEAN_VISIT_MINUTES = 4
# For the zones that nobody enters in the simulator.
RARE_VISITS = OccupancyPattern(range(8, 18), peak_share=0.1, off_peak_share=0, mean_visit_minutes=5)
# By day index, from Sunday.
OFFICE_ATTENDANCE = (0, 0.92, 1, 1, 0.96, 0.8, 0.12)
PUBLIC_ATTENDANCE = (0.85, 0.75, 0.75, 0.8, 0.85, 0.95, 1)


def seed_occupancy() -> None:
    generator = random.Random(0)
    for demo_site in DEMO_SITES:
        for demo_zone in demo_site.zones:
            zone = Zone.objects.get(site__name=demo_site.name, name=demo_zone.name)
            seed_zone_history(zone, demo_zone.occupancy or RARE_VISITS, generator)


def seed_zone_history(zone: Zone, pattern: OccupancyPattern, generator: random.Random) -> None:
    first_day = timezone.localdate(timezone=zone.site.tzinfo) - ONE_DAY * HISTORY_DAY_COUNT
    days = list_days(first_day, HISTORY_DAY_COUNT + 1)
    span = Interval(get_day_start(first_day, zone.site.tzinfo), timezone.now())

    armed = _list_scheduled_intervals(zone, ZoneMode.ANTITHEFT, days)
    occupied = [
        visit
        for day in days
        for visit in _generate_visits(zone, pattern, day, generator)
        if not any(visit.start in interval for interval in armed)
    ]
    intrusions = Alert.objects.filter(zone=zone, kind=AlertKind.INTRUSION)
    occupied += [Interval(alert.at, alert.last_at) for alert in intrusions]
    lit = [Interval(visit.start, visit.end + zone.vacancy_timeout) for visit in occupied]
    lit += _list_scheduled_intervals(zone, ZoneMode.STEALTH, days)

    _insert_transitions(zone, Signal.OCCUPIED, occupied, span)
    _insert_transitions(zone, Signal.LIT, lit, span)


def _generate_visits(
    zone: Zone, pattern: OccupancyPattern, day: date, generator: random.Random
) -> Iterator[Interval]:
    """Alternate gaps and visits through the peak hours, with the shortest gaps in their middle."""
    attendances = OFFICE_ATTENDANCE if zone.site.type == SiteType.OFFICE else PUBLIC_ATTENDANCE
    day_share = pattern.peak_share * attendances[get_day_index(day)]
    mean_visit = timedelta(minutes=max(pattern.mean_visit_minutes, MIN_MEAN_VISIT_MINUTES))
    at = opening = resolve_wall_time(day, time(pattern.peak_hours.start), zone.site.tzinfo)
    closing = opening + timedelta(hours=len(pattern.peak_hours))
    while day_share and at < closing:
        share = day_share * (1 + math.sin(math.pi * (at - opening) / (closing - opening))) / 2
        start = at + mean_visit * generator.expovariate(share / (1 - share))
        at = start + mean_visit * generator.uniform(0.2, 1.8)
        if start < closing:
            yield Interval(start, at)


def _list_scheduled_intervals(zone: Zone, mode: ZoneMode, days: list[date]) -> list[Interval]:
    return [
        occurrence
        for schedule in zone.schedules.filter(enabled=True, target_mode=mode)
        for day in days
        if (occurrence := schedule.window.get_occurrence(day, zone.site.tzinfo))
    ]


def _insert_transitions(
    zone: Zone, signal: Signal, intervals: Iterable[Interval], span: Interval
) -> None:
    changes = [(span.start - ONE_DAY, False)]
    for interval in merge_intervals(intervals):
        if interval.start < span.end:
            changes += [(interval.start, True), (min(interval.end, span.end), False)]
    ZoneTransition.objects.bulk_create(
        ZoneTransition(zone_id=zone.id, signal=signal, value=value, at=at) for at, value in changes
    )
