"""The daily use that savings are measured against."""

from dataclasses import dataclass, replace
from datetime import datetime
from enum import StrEnum
from statistics import fmean

from django.db.models import OuterRef, Subquery

from luxward.energy.daily_use import list_meters, load_daily_use, select_main_meters
from luxward.energy.models import BaselineDay
from luxward.sites.models import Site
from luxward.zones.models import ActivityKind, ZoneActivity
from luxward_control.modes import ZoneMode
from luxward_control.time_windows import ONE_DAY, Interval, list_days

REQUIRED_DAY_COUNT = 7


class BaselineOrigin(StrEnum):
    ENTERED = "entered"
    MEASURED = "measured"


@dataclass(frozen=True, kw_only=True)
class Baseline:
    kwh_per_day: float | None = None
    origin: BaselineOrigin | None = None
    measured_day_count: int
    is_measuring: bool = False
    required_day_count: int = REQUIRED_DAY_COUNT


def get_baseline(site: Site) -> Baseline:
    measured = list(site.baseline_days.values_list("kwh", flat=True))
    baseline = Baseline(measured_day_count=len(measured))
    if site.baseline_kwh_per_day:
        return replace(
            baseline, kwh_per_day=site.baseline_kwh_per_day, origin=BaselineOrigin.ENTERED
        )
    if len(measured) == REQUIRED_DAY_COUNT:
        return replace(baseline, kwh_per_day=fmean(measured), origin=BaselineOrigin.MEASURED)
    modes = {memory.mode for memory in site.zones.values_list("memory", flat=True)}
    return replace(baseline, is_measuring=modes == {ZoneMode.MANUAL})


def record_baseline_days(site: Site, since: datetime, now: datetime) -> None:
    """Record the qualifying days that data from `since` can have completed, up to seven in all.

    A recorded day whose use has changed is updated.
    """
    recorded_dates = set(site.baseline_days.values_list("date", flat=True))
    missing_count = REQUIRED_DAY_COUNT - len(recorded_dates)
    first_day = since.astimezone(site.tzinfo).date() - ONE_DAY
    if not missing_count and max(recorded_dates) < first_day:
        return
    days = list_days(first_day, (now.astimezone(site.tzinfo).date() - first_day).days)
    daily_use = load_daily_use(site, select_main_meters(list_meters(site)), days)
    new_dates = [
        use.day
        for use in daily_use
        if use.day not in recorded_dates
        and use.kwh
        and use.is_complete
        and _was_manual(site, use.span)
    ]
    dates = recorded_dates.union(new_dates[:missing_count])
    BaselineDay.objects.bulk_create(
        (
            BaselineDay(site=site, date=use.day, kwh=use.kwh)
            for use in daily_use
            if use.day in dates and use.kwh
        ),
        update_conflicts=True,
        update_fields=["kwh"],
        unique_fields=["site", "date"],
    )


def _was_manual(site: Site, span: Interval) -> bool:
    changes = ZoneActivity.objects.filter(kind=ActivityKind.MODE_CHANGED)
    earlier = changes.filter(zone=OuterRef("id"), at__lte=span.start).order_by("-at")
    zones = site.zones.filter(created_at__lt=span.end)
    first_modes = zones.values_list(Subquery(earlier.values("mode")[:1]), flat=True)
    later = changes.filter(zone__site=site, at__gt=span.start, at__lt=span.end)
    return set(first_modes) == {ZoneMode.MANUAL} and not later.exists()
