from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from math import ceil
from uuid import UUID

from django.db.models import Sum
from django.utils import timezone
from rest_framework.exceptions import NotFound

from luxward.core.collections import group_by
from luxward.energy.baseline import Baseline, get_baseline
from luxward.energy.daily_use import (
    DayUse,
    Meter,
    list_buckets,
    list_meters,
    load_daily_use,
    select_main_meters,
)
from luxward.energy.periods import EnergyPeriod, list_period_days
from luxward.energy.savings import Comparison, compare_days
from luxward.sites.models import Site
from luxward_control.time_windows import ONE_DAY, Interval

ONE_HOUR = timedelta(hours=1)
MAX_HOURLY_GAP = timedelta(minutes=1)


@dataclass(frozen=True)
class EnergyPoint:
    start: datetime
    kwh: float | None
    is_partial: bool
    baseline_kwh: float | None = None
    compared_kwh: float | None = None


@dataclass(frozen=True)
class MeterUse:
    meter: Meter
    kwh: float | None
    share_percent: float | None


@dataclass(kw_only=True)
class EnergyReport:
    first_date: date
    last_date: date
    previous_date: date | None
    next_date: date | None
    is_so_far: bool
    baseline: Baseline
    series: list[EnergyPoint]
    meters: list[MeterUse]
    actual_kwh: float | None
    currency: str
    meter_name: str
    """Blank for the whole site."""
    compared_day_count: int = 0
    compared_kwh: float | None = None
    baseline_kwh: float | None = None
    saved_kwh: float | None = None
    savings_percent: float | None = None
    saved_amount: float | None = None


def build_energy_report(
    site: Site, *, period: str, day: date, meter_id: UUID | None
) -> EnergyReport:
    """Report on the site's main meters, or on one meter, which has no baseline of its own."""
    now = timezone.now()
    all_meters = list_meters(site)
    meters = (
        [meter for meter in all_meters if meter.id == meter_id]
        if meter_id
        else select_main_meters(all_meters)
    )
    if meter_id and not meters:
        raise NotFound

    all_use = load_daily_use(site, all_meters, list_period_days(period, day))
    days = [use.select_meters(meters) for use in all_use]
    baseline = get_baseline(site)
    comparisons = {}
    if baseline.kwh_per_day and not meter_id:
        comparisons = compare_days(site, days, baseline.kwh_per_day, now)

    has_earlier_data = any(meter.installed_at < days[0].span.start for meter in meters)
    report = EnergyReport(
        first_date=days[0].day,
        last_date=days[-1].day,
        previous_date=days[0].day - ONE_DAY if has_earlier_data else None,
        next_date=days[-1].day + ONE_DAY if days[-1].span.end <= now else None,
        is_so_far=days[0].span.start <= now < days[-1].span.end,
        baseline=baseline,
        series=_list_hours(days[0])
        if period == EnergyPeriod.DAY
        else _list_days(days, comparisons),
        meters=_list_meter_use(all_meters, all_use),
        actual_kwh=_sum_use(days),
        currency=site.currency,
        meter_name=meters[0].name if meter_id else "",
    )
    _add_savings(report, list(comparisons.values()), site.tariff_per_kwh)
    return report


def _add_savings(report: EnergyReport, comparisons: list[Comparison], tariff: float | None) -> None:
    baseline_kwh = sum(comparison.baseline_kwh for comparison in comparisons)
    if not baseline_kwh:
        return
    report.compared_day_count = len(comparisons)
    report.baseline_kwh = baseline_kwh
    report.compared_kwh = sum(comparison.actual_kwh for comparison in comparisons)
    report.saved_kwh = baseline_kwh - report.compared_kwh
    report.savings_percent = report.saved_kwh / baseline_kwh * 100
    report.saved_amount = report.saved_kwh * tariff if tariff else None


def _sum_use(days: list[DayUse]) -> float | None:
    values = [use.kwh for use in days if use.kwh is not None]
    return sum(values) if values else None


def _list_days(days: list[DayUse], comparisons: dict[date, Comparison]) -> list[EnergyPoint]:
    points = []
    for use in days:
        point = EnergyPoint(
            use.span.start, use.kwh, is_partial=use.kwh is not None and not use.is_complete
        )
        if comparison := comparisons.get(use.day):
            point = replace(
                point, baseline_kwh=comparison.baseline_kwh, compared_kwh=comparison.actual_kwh
            )
        points.append(point)
    return points


def _list_hours(use: DayUse) -> list[EnergyPoint]:
    buckets = list_buckets(use.meters, use.span)
    rows = buckets.values_list("start").annotate(Sum("kwh"), Sum("covered_seconds"))
    rows_by_hour = group_by(rows, lambda row: (row[0] - use.span.start) // ONE_HOUR)
    points = []
    for index in range(ceil(use.span.duration / ONE_HOUR)):
        start, hour_rows = use.span.start + index * ONE_HOUR, rows_by_hour[index]
        hour = Interval(start, min(start + ONE_HOUR, use.span.end))
        service_time = sum((meter.get_service_time(hour) for meter in use.meters), timedelta())
        covered_duration = timedelta(seconds=sum(seconds for _, _, seconds in hour_rows))
        has_gap = max(service_time, hour.duration) - covered_duration > MAX_HOURLY_GAP
        hour_kwh = sum(kwh for _, kwh, _ in hour_rows) if hour_rows else None
        points.append(EnergyPoint(start, hour_kwh, is_partial=hour_kwh is not None and has_gap))
    return points


def _list_meter_use(meters: list[Meter], days: list[DayUse]) -> list[MeterUse]:
    def sum_meters(selection: list[Meter]) -> float | None:
        return _sum_use([use.select_meters(selection) for use in days])

    site_kwh = sum_meters(select_main_meters(meters))
    totals = {meter: sum_meters([meter]) for meter in meters}
    return [
        MeterUse(meter, kwh, kwh / site_kwh * 100 if kwh is not None and site_kwh else None)
        for meter, kwh in totals.items()
        if kwh is not None or not meter.removed_at
    ]
