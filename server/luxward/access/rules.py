"""When a set of grants lets its holder in."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta, tzinfo

from luxward.access.models import DenialReason, DoorGrant
from luxward_control.time_windows import ONE_DAY, Interval, list_days, merge_intervals

ONE_WEEK = timedelta(days=7)
# Yesterday, for a window that passed midnight, then today and the week after it.
LOOKAHEAD_DAY_COUNT = 9


@dataclass(frozen=True)
class DoorAccess:
    is_allowed: bool
    until: datetime | None = None
    """When the present access ends. None if it is not allowed or lasts more than a week."""
    next_start: datetime | None = None
    next_end: datetime | None = None


def list_intervals(grant: DoorGrant, days: list[date], timezone: tzinfo) -> list[Interval]:
    """Return the occurrences of `grant` that start on one of `days`."""
    first_day, last_day = grant.valid_from or date.min, grant.valid_until or date.max
    valid_days = [day for day in days if first_day <= day <= last_day]
    occurrences = (grant.window.get_occurrence(day, timezone) for day in valid_days)
    return [occurrence for occurrence in occurrences if occurrence]


def list_remaining_intervals(grant: DoorGrant, timezone: tzinfo, now: datetime) -> list[Interval]:
    """Return the running occurrence of `grant` and at least its next one, where they exist."""
    yesterday = now.astimezone(timezone).date() - ONE_DAY
    days = list_days(max(yesterday, grant.valid_from or yesterday), LOOKAHEAD_DAY_COUNT)
    return [interval for interval in list_intervals(grant, days, timezone) if interval.end > now]


def evaluate_access(grants: Collection[DoorGrant], timezone: tzinfo, now: datetime) -> DoorAccess:
    intervals = merge_intervals(
        interval for grant in grants for interval in list_remaining_intervals(grant, timezone, now)
    )
    if not intervals:
        return DoorAccess(is_allowed=False)
    first = intervals[0]
    if now in first:
        return DoorAccess(is_allowed=True, until=first.end if first.end < now + ONE_WEEK else None)
    return DoorAccess(is_allowed=False, next_start=first.start, next_end=first.end)


def find_denial_reason(
    grants: Collection[DoorGrant], timezone: tzinfo, now: datetime
) -> DenialReason | None:
    access = evaluate_access(grants, timezone, now)
    today = now.astimezone(timezone).date()
    if access.is_allowed:
        return None
    if not grants:
        return DenialReason.NO_GRANT
    if access.next_start is None:
        return DenialReason.GRANT_EXPIRED
    if all(grant.valid_from and grant.valid_from > today for grant in grants):
        return DenialReason.GRANT_NOT_STARTED
    return DenialReason.OUTSIDE_WINDOW
