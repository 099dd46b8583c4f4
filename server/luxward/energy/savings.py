"""Compares use with the baseline, only for times that every meter covered."""

from dataclasses import dataclass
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
    if not today.is_covered_until(cutoff):
        return None
    buckets = list_buckets(today.meters, today.span).filter(start__lte=cutoff)
    actual_kwh = sum(sum_by_bucket(buckets).values())
    return Comparison(kwh_per_day * _find_daily_share(site, today, cutoff), actual_kwh)


def _find_daily_share(site: Site, today: DayUse, cutoff: datetime) -> float:
    """Return the share of a day's use that recent complete days had reached by this clock time."""
    days = list_days(today.day - REFERENCE_DAY_COUNT * ONE_DAY, REFERENCE_DAY_COUNT)
    complete_days = [use for use in load_daily_use(site, today.meters, days) if use.is_complete]
    same_weekdays = [use for use in complete_days if use.day.weekday() == today.day.weekday()]
    reference_days = same_weekdays or complete_days
    total_kwh = sum(use.kwh or 0 for use in reference_days)
    if not total_kwh:
        return 1

    clock_time = cutoff.astimezone(site.tzinfo).time()
    cutoffs = {
        use.day: resolve_wall_time(use.day, clock_time, site.tzinfo) for use in reference_days
    }
    span = Interval(reference_days[0].span.start, reference_days[-1].span.end)
    reached_kwh = 0.0
    for start, kwh in sum_by_bucket(list_buckets(today.meters, span)).items():
        day_cutoff = cutoffs.get(start.astimezone(site.tzinfo).date(), start)
        reached_kwh += kwh * min(max((day_cutoff - start) / BUCKET_DURATION, 0), 1)
    return reached_kwh / total_kwh
