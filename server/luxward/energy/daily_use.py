"""Energy use for each day in site time, and whether the meters covered all of it."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import Max, OuterRef, QuerySet, Subquery, Sum
from django.db.models.functions import TruncDate

from luxward.devices.models import DeviceState
from luxward.energy.models import EnergyBucket
from luxward.sites.models import Site
from luxward.sites.timezones import get_database_timezone
from luxward_control.devices import DeviceType
from luxward_control.time_windows import Interval, get_day_span

MAX_UNCOVERED_DURATION = timedelta(minutes=15)


@dataclass(frozen=True)
class Meter:
    id: UUID
    name: str
    is_sub_meter: bool
    installed_at: datetime
    first_reading_at: datetime | None
    removed_at: datetime | None

    def get_service_time(self, span: Interval) -> timedelta:
        start, end = max(span.start, self.installed_at), min(span.end, self.removed_at or span.end)
        return max(end - start, timedelta())


@dataclass(frozen=True)
class MeterDay:
    kwh: float
    covered_duration: timedelta
    covered_until: datetime


@dataclass(frozen=True)
class DayUse:
    day: date
    span: Interval
    meters: Collection[Meter]
    meter_days: dict[UUID, MeterDay]

    @property
    def kwh(self) -> float | None:
        return sum(item.kwh for item in self.meter_days.values()) if self.meter_days else None

    @property
    def is_complete(self) -> bool:
        return self.is_complete_until(self.span.end)

    def is_complete_until(self, end: datetime) -> bool:
        """As `is_covered_until`, and also false if the site had no meter for part of that time."""
        covered = sum((item.covered_duration for item in self.meter_days.values()), timedelta())
        is_metered = covered >= end - self.span.start - MAX_UNCOVERED_DURATION
        # Meters installed together during the day overlap, so `covered` can exceed the day.
        latest_start = self.span.start + MAX_UNCOVERED_DURATION
        has_meter_at_start = any(meter.installed_at <= latest_start for meter in self.meters)
        return is_metered and has_meter_at_start and self.is_covered_until(end)

    def is_covered_until(self, end: datetime) -> bool:
        """Return whether no meter in service was silent between the day's start and `end`."""
        for meter in self.meters:
            meter_day = self.meter_days.get(meter.id)
            covered = meter_day.covered_duration if meter_day else timedelta()
            if (
                meter.get_service_time(Interval(self.span.start, end)) - covered
                > MAX_UNCOVERED_DURATION
            ):
                return False
        return True

    def select_meters(self, meters: Collection[Meter]) -> "DayUse":
        ids = self.meter_days.keys() & {meter.id for meter in meters}
        return DayUse(self.day, self.span, meters, {id: self.meter_days[id] for id in ids})


def list_meters(site: Site) -> list[Meter]:
    """Return the confirmed meters, and the removed ones that have history."""
    first_bucket = EnergyBucket.objects.filter(meter=OuterRef("id")).order_by("start")
    devices = site.devices.filter(type=DeviceType.METER).exclude(state=DeviceState.PENDING)
    rows = devices.annotate(first_reading_at=Subquery(first_bucket.values("anchor_at")[:1]))
    return [
        Meter(
            id=row.id,
            name=row.name,
            is_sub_meter=row.id in site.sub_meter_ids,
            installed_at=min(row.created_at, row.first_reading_at or row.created_at),
            first_reading_at=row.first_reading_at,
            removed_at=row.state_changed_at if row.state == DeviceState.REMOVED else None,
        )
        for row in rows.order_by("created_at", "id")
        if row.first_reading_at or row.state != DeviceState.REMOVED
    ]


def select_main_meters(meters: Collection[Meter]) -> list[Meter]:
    return [meter for meter in meters if not meter.is_sub_meter]


def list_buckets(meters: Collection[Meter], span: Interval) -> QuerySet[EnergyBucket]:
    meter_ids = [meter.id for meter in meters]
    return EnergyBucket.objects.filter(
        meter_id__in=meter_ids, start__gte=span.start, start__lt=span.end
    )


def load_daily_use(site: Site, meters: Collection[Meter], days: list[date]) -> list[DayUse]:
    """Return one entry for each of the consecutive `days`."""
    spans = {day: get_day_span(day, site.tzinfo) for day in days}
    buckets = list_buckets(meters, Interval(spans[days[0]].start, spans[days[-1]].end))
    site_date = TruncDate("start", tzinfo=get_database_timezone(site.timezone))
    rows = buckets.values_list(site_date, "meter_id").annotate(
        Sum("kwh"), Sum("covered_seconds"), Max("covered_until")
    )
    meter_days: defaultdict[date, dict[UUID, MeterDay]] = defaultdict(dict)
    for day, meter_id, kwh, seconds, covered_until in rows:
        meter_days[day][meter_id] = MeterDay(kwh, timedelta(seconds=seconds), covered_until)
    return [DayUse(day, span, meters, meter_days[day]) for day, span in spans.items()]


def sum_by_bucket(buckets: QuerySet[EnergyBucket]) -> dict[datetime, float]:
    return dict(buckets.values_list("start").annotate(Sum("kwh")))
