"""Finds the hours of the week in which a zone was always empty."""

from collections.abc import Iterable
from datetime import time, timedelta, tzinfo
from itertools import product, takewhile

from luxward_control.time_windows import Interval, TimeWindow, get_day_index, merge_intervals

MIN_HOUR_COUNT = 4
MARGIN = timedelta(minutes=30)
ALL_DAYS = frozenset(range(7))


def find_empty_windows(
    occupied: Iterable[Interval], empty: Iterable[Interval], timezone: tzinfo
) -> list[TimeWindow]:
    """Return the longest window that was empty every day, and the rest of the unused weekdays."""
    used_hours = _find_hours(occupied, timezone)
    observed_hours = _find_hours(empty, timezone)
    used_hours |= set(product(ALL_DAYS, range(24))) - observed_hours
    unused_days = ALL_DAYS - {day for day, _ in used_hours}
    start_hour, hour_count = _find_longest_unused_run({hour for _, hour in used_hours})
    if hour_count < MIN_HOUR_COUNT or unused_days == ALL_DAYS:
        return [_build_window(unused_days, 0, 0)] if unused_days else []

    end_hour = (start_hour + hour_count) % 24
    windows = [_build_window(ALL_DAYS, start_hour, end_hour)]
    if unused_days:
        # It stops at midnight at the latest, since the following day may be in use.
        windows.append(
            _build_window(unused_days, end_hour, start_hour if start_hour > end_hour else 0)
        )
    return windows


def _find_hours(intervals: Iterable[Interval], timezone: tzinfo) -> set[tuple[int, int]]:
    # The margins cover a gap of this length, so merging changes nothing but the amount of work.
    merged = merge_intervals(intervals, max_gap=2 * MARGIN)
    return {key for interval in merged for key in _list_hours(interval, timezone)}


def _list_hours(interval: Interval, timezone: tzinfo) -> list[tuple[int, int]]:
    """Return the weekdays and hours within `MARGIN` of `interval`."""
    start, end = interval.start - MARGIN, interval.end + MARGIN
    instants = [start + MARGIN * index for index in range((end - start) // MARGIN + 1)]
    local_times = [instant.astimezone(timezone) for instant in [*instants, end]]
    return [(get_day_index(local), local.hour) for local in local_times]


def _find_longest_unused_run(used_hours: set[int]) -> tuple[int, int]:
    """Return the first hour and the length of the longest run, which may pass midnight."""

    def count_unused_hours(start: int) -> int:
        return len(
            list(takewhile(lambda hour: hour % 24 not in used_hours, range(start, start + 24)))
        )

    start_hour = max(range(24), key=count_unused_hours)
    return start_hour, count_unused_hours(start_hour)


def _build_window(days: frozenset[int], start_hour: int, end_hour: int) -> TimeWindow:
    return TimeWindow(days, time(start_hour), time(end_hour), ends_next_day=end_hour <= start_hour)
