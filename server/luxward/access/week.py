"""The hours of this week in which a member can open at least one door."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date

from django.utils.timezone import localdate

from luxward.access.models import DoorGrant
from luxward.access.rules import SiteCalendar, list_intervals
from luxward.sites.models import Membership
from luxward_control.day_segments import DaySegment, clip_to_day
from luxward_control.time_windows import (
    MINUTES_PER_DAY,
    get_day_start,
    get_week_start,
    list_days,
)


@dataclass(frozen=True)
class AccessDay:
    date: date
    segments: list[DaySegment]


def build_access_week(membership: Membership, grants: Collection[DoorGrant]) -> list[AccessDay]:
    timezone = membership.site.tzinfo
    today = localdate(timezone=timezone)
    days = list_days(get_week_start(today), 7)
    if membership.can_manage:
        return [AccessDay(day, [DaySegment(0, MINUTES_PER_DAY)]) for day in days]

    calendar = SiteCalendar.from_site(membership.site)
    intervals = list_intervals(grants, calendar, after=get_day_start(days[0], timezone))
    return [AccessDay(day, clip_to_day(intervals, day, timezone)) for day in days]
