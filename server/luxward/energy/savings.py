"""Compares use with the baseline, only for times that every meter covered."""

from dataclasses import dataclass, replace
from datetime import date, datetime

from luxward.core.buckets import BUCKET_DURATION
from luxward.energy.daily_use import DayUse, list_buckets, load_daily_use, sum_by_bucket
from luxward.sites.models import Site
from luxward_control.time_windows import ONE_DAY, Interval, list_days, resolve_wall_time

REFERENCE_DAY_COUNT = 28


@dataclass(frozen=True)
class Comparison:
    baseline_kwh: float
    actual_kwh: float


def compare_days(
    site: Site, days: list[DayUse], kwh_per_day: float, now: datetime
) -> dict[date, Comparison]:
    comparisons = {}
    for use in days:
        if now in use.span:
            if comparison := _compare_today(site, use, kwh_per_day):
                comparisons[use.day] = comparison
        elif use.is_complete:
            comparisons[use.day] = Comparison(kwh_per_day, use.kwh or 0)
    return comparisons


def _compare_today(site: Site, today: DayUse, kwh_per_day: float) -> Comparison | None:
    """Compare up to the last reading of the meter that has been silent the longest."""
    meter_days = [today.meter_days.get(meter.id) for meter in today.meters if not meter.removed_at]
    if not meter_days or None in meter_days:
        return None
    cutoff = min(meter_day.covered_until for meter_day in meter_days if meter_day)
    reference_days = _list_reference_days(site, today)
    if reference_days:
        is_comparable = today.is_complete_until(cutoff)
    else:
        is_comparable = _start_at_first_readings(today).is_covered_until(cutoff)
    if not is_comparable:
        return None
    share = _find_daily_share(site, reference_days, cutoff)
    return Comparison(kwh_per_day * share, _sum_use_until(today, cutoff))


def _start_at_first_readings(use: DayUse) -> DayUse:
    """Ignore the time before each meter's first reading, so that a site's first day counts."""
    meters = [
        replace(meter, installed_at=meter.first_reading_at or meter.installed_at)
        for meter in use.meters
    ]
    return replace(use, meters=meters)


def _sum_use_until(use: DayUse, cutoff: datetime) -> float:
    """Prorate the buckets that extend past `cutoff`."""
    buckets = list_buckets(use.meters, use.span).filter(start__lte=cutoff)
    return sum(
        kwh if end <= cutoff else kwh * ((cutoff - start) / (end - start))
        for start, end, kwh in buckets.values_list("start", "covered_until", "kwh")
    )


def _list_reference_days(site: Site, today: DayUse) -> list[DayUse]:
    days = list_days(today.day - REFERENCE_DAY_COUNT * ONE_DAY, REFERENCE_DAY_COUNT)
    complete_days = [use for use in load_daily_use(site, today.meters, days) if use.is_complete]
    same_weekdays = [use for use in complete_days if use.day.weekday() == today.day.weekday()]
    return same_weekdays or complete_days


def _find_daily_share(site: Site, reference_days: list[DayUse], cutoff: datetime) -> float:
    """Return the share of their use that `reference_days` had reached by `cutoff`'s clock time."""
    total_kwh = sum(use.kwh or 0 for use in reference_days)
    if not total_kwh:
        return 1

    clock_time = cutoff.astimezone(site.tzinfo).time()
    cutoffs = {
        use.day: resolve_wall_time(use.day, clock_time, site.tzinfo) for use in reference_days
    }
    span = Interval(reference_days[0].span.start, reference_days[-1].span.end)
    reached_kwh = 0.0
    for start, kwh in sum_by_bucket(list_buckets(reference_days[0].meters, span)).items():
        day_cutoff = cutoffs.get(start.astimezone(site.tzinfo).date(), start)
        reached_kwh += kwh * min(max((day_cutoff - start) / BUCKET_DURATION, 0), 1)
    return reached_kwh / total_kwh
