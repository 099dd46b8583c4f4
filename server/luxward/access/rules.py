"""The intervals in which a set of grants allows access, and the reason for a denial."""

from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta, tzinfo
from itertools import islice
from typing import Self

from luxward.access.models import DenialReason, DoorGrant
from luxward.sites.models import Site
from luxward.zones.selectors import list_recent_closed_days
from luxward_control.time_windows import LOOKAHEAD_DAY_COUNT, ONE_DAY, Interval, merge_intervals

ONE_WEEK = timedelta(days=7)


@dataclass(frozen=True)
class SiteCalendar:
    timezone: tzinfo
    closed_ranges: Iterable[tuple[date, date]] = ()

    @classmethod
    def from_site(cls, site: Site) -> Self:
        closed_days = list_recent_closed_days().filter(site=site)
        return cls(site.tzinfo, list(closed_days.values_list("first_date", "last_date")))

    def is_closed(self, day: date) -> bool:
        return any(first_day <= day <= last_day for first_day, last_day in self.closed_ranges)


@dataclass(frozen=True)
class DoorAccess:
    is_allowed: bool
    until: datetime | None = None
    """When the present access ends. None if it is not allowed or lasts more than a week."""
    next_start: datetime | None = None
    next_end: datetime | None = None


def list_intervals(
    grants: Collection[DoorGrant], calendar: SiteCalendar, after: datetime
) -> list[Interval]:
    """Return the access that ends later than `after`: a week of it, or at least the next one."""
    previous_day = after.astimezone(calendar.timezone).date() - ONE_DAY
    return merge_intervals(
        occurrence
        for grant in grants
        for occurrence in islice(
            _generate_occurrences(grant, calendar, previous_day), LOOKAHEAD_DAY_COUNT
        )
        if occurrence.end > after
    )


def evaluate_access(
    grants: Collection[DoorGrant], calendar: SiteCalendar, now: datetime
) -> DoorAccess:
    intervals = list_intervals(grants, calendar, now)
    if not intervals:
        return DoorAccess(is_allowed=False)
    first = intervals[0]
    if now in first:
        return DoorAccess(is_allowed=True, until=first.end if first.end < now + ONE_WEEK else None)
    return DoorAccess(is_allowed=False, next_start=first.start, next_end=first.end)


def find_denial_reason(
    grants: Collection[DoorGrant], calendar: SiteCalendar, now: datetime
) -> DenialReason | None:
    if not grants:
        return DenialReason.NO_GRANT
    if evaluate_access(grants, calendar, now).is_allowed:
        return None
    access_if_open = evaluate_access(grants, SiteCalendar(calendar.timezone), now)
    if access_if_open.is_allowed:
        return DenialReason.CLOSED_DAY
    if access_if_open.next_start is None:
        return DenialReason.GRANT_EXPIRED
    today = now.astimezone(calendar.timezone).date()
    unexpired_grants = [grant for grant in grants if (grant.valid_until or today) >= today]
    if all(grant.valid_from and grant.valid_from > today for grant in unexpired_grants):
        return DenialReason.GRANT_NOT_STARTED
    return DenialReason.OUTSIDE_WINDOW


def _generate_occurrences(
    grant: DoorGrant, calendar: SiteCalendar, first_day: date
) -> Iterator[Interval]:
    """Validity dates and closed days apply to the day on which an occurrence starts."""
    window = grant.window
    day = max(first_day, grant.valid_from or first_day)
    while day <= (grant.valid_until or date.max):
        occurrence = window.get_occurrence(day, calendar.timezone)
        if occurrence and (grant.valid_on_closed_days or not calendar.is_closed(day)):
            yield occurrence
        day += ONE_DAY
