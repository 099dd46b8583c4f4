"""Weekly time windows on a site's wall clock, for door grants and schedules."""

from bisect import bisect_left
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from itertools import product

ONE_DAY = timedelta(days=1)
MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
# Yesterday, for a window that passed midnight, then today and the week after it.
LOOKAHEAD_DAY_COUNT = 9


@dataclass(frozen=True, order=True)
class Interval:
    """Includes `start` and excludes `end`."""

    start: datetime
    end: datetime

    def __contains__(self, at: datetime) -> bool:
        return self.start <= at < self.end

    @property
    def duration(self) -> timedelta:
        return self.end - self.start


@dataclass(frozen=True)
class TimeWindow:
    days: frozenset[int]
    """The days on which the window starts. 0 is Sunday."""
    start: time
    end: time
    ends_next_day: bool = False

    @property
    def duration_minutes(self) -> int:
        """The wall-clock duration. A valid window has 1 to `MINUTES_PER_DAY`."""
        end_minute = get_minute_of_day(self.end) + MINUTES_PER_DAY * self.ends_next_day
        return end_minute - get_minute_of_day(self.start)

    def get_occurrence(self, day: date, timezone: tzinfo) -> Interval | None:
        """Return the occurrence that starts on `day`, unless daylight saving skips all of it."""
        if get_day_index(day) not in self.days:
            return None
        start = resolve_wall_time(day, self.start, timezone)
        end = resolve_wall_time(day + ONE_DAY * self.ends_next_day, self.end, timezone)
        return Interval(start, end) if start < end else None


def get_day_index(day: date) -> int:
    return day.isoweekday() % 7


def get_week_start(day: date) -> date:
    """Return the Monday of the week that contains `day`."""
    return day - ONE_DAY * day.weekday()


def get_minute_of_day(clock_time: time) -> int:
    return clock_time.hour * 60 + clock_time.minute


def list_days(first_day: date, day_count: int) -> list[date]:
    return [first_day + ONE_DAY * offset for offset in range(day_count)]


def get_day_start(day: date, timezone: tzinfo) -> datetime:
    return resolve_wall_time(day, time(), timezone)


def get_day_span(day: date, timezone: tzinfo) -> Interval:
    return Interval(get_day_start(day, timezone), get_day_start(day + ONE_DAY, timezone))


def resolve_wall_time(day: date, clock_time: time, timezone: tzinfo) -> datetime:
    """Return, in UTC, the first instant at which the wall clock shows this time or a later one.

    A repeated time resolves to its first occurrence, and a skipped time to the end of the gap.
    """
    wall_time = datetime.combine(day, clock_time)
    first, second = (
        wall_time.replace(tzinfo=timezone, fold=fold).astimezone(UTC) for fold in (0, 1)
    )
    if first <= second:
        return first
    # In a gap the two folds swap order, and the transition lies between them.
    minute = timedelta(minutes=1)
    instants = [second + minute * index for index in range((first - second) // minute + 1)]
    wall_times = [instant.astimezone(timezone).replace(tzinfo=None) for instant in instants]
    return instants[bisect_left(wall_times, wall_time)]


def merge_intervals(
    intervals: Iterable[Interval], max_gap: timedelta = timedelta()
) -> list[Interval]:
    """Return `intervals` in order, joining those that are at most `max_gap` apart."""
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end + max_gap:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def find_overlap_day(window: TimeWindow, other: TimeWindow) -> int | None:
    """Return a day of `other` whose occurrence overlaps `window`, or None if none does."""
    for other_day, day in product(sorted(other.days), window.days):
        start = day * MINUTES_PER_DAY + get_minute_of_day(window.start)
        other_start = other_day * MINUTES_PER_DAY + get_minute_of_day(other.start)
        other_starts_inside = (other_start - start) % MINUTES_PER_WEEK < window.duration_minutes
        starts_inside_other = (start - other_start) % MINUTES_PER_WEEK < other.duration_minutes
        if other_starts_inside or starts_inside_other:
            return other_day
    return None


def sum_durations(intervals: Iterable[Interval]) -> timedelta:
    return sum((interval.duration for interval in intervals), timedelta())
