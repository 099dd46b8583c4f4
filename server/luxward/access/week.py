"""The hours of this week in which a member can open at least one door."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, tzinfo

from django.utils.timezone import localdate

from luxward.access.models import DoorGrant
from luxward.access.rules import SiteCalendar, list_intervals
from luxward.sites.models import Membership
from luxward_control.time_windows import (
    MINUTES_PER_DAY,
    ONE_DAY,
    Interval,
    get_day_start,
    get_minute_of_day,
    list_days,
)


@dataclass(frozen=True)
class DaySegment:
    start_minute: int
    end_minute: int


@dataclass(frozen=True)
class AccessDay:
    date: date
    segments: list[DaySegment]


def build_access_week(membership: Membership, grants: Collection[DoorGrant]) -> list[AccessDay]:
    timezone = membership.site.tzinfo
    today = localdate(timezone=timezone)
    days = list_days(today - ONE_DAY * today.weekday(), 7)
    if membership.can_manage:
        return [AccessDay(day, [DaySegment(0, MINUTES_PER_DAY)]) for day in days]

    calendar = SiteCalendar.from_site(membership.site)
    intervals = list_intervals(grants, calendar, after=get_day_start(days[0], timezone))
    return [AccessDay(day, _clip_to_day(intervals, day, timezone)) for day in days]


def _clip_to_day(intervals: list[Interval], day: date, timezone: tzinfo) -> list[DaySegment]:
    day_start, day_end = get_day_start(day, timezone), get_day_start(day + ONE_DAY, timezone)

    def get_minute(at: datetime) -> int:
        if at >= day_end:
            return MINUTES_PER_DAY
        return get_minute_of_day(max(at, day_start).astimezone(timezone).time())

    return [
        DaySegment(get_minute(interval.start), get_minute(interval.end))
        for interval in intervals
        if interval.start < day_end and interval.end > day_start
    ]
