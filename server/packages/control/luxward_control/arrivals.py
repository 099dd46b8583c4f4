"""Predicts from past weeks when people arrive, so that the air-con is ready for them."""

from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta, tzinfo

from luxward_control.time_windows import Interval, resolve_wall_time

HISTORY_WEEK_COUNT = 4
MIN_OCCUPIED_WEEK_COUNT = 3
LEAD_TIME = timedelta(minutes=20)
ARRIVAL_TIMEOUT = timedelta(minutes=30)


def predict_arrivals(
    history: Sequence[Interval], timezone: tzinfo, span: Interval
) -> list[datetime]:
    """Return when, in `span`, each period begins that was in `history` in 3 of the last 4 weeks."""
    changes: Counter[datetime] = Counter()
    for week_count in range(1, HISTORY_WEEK_COUNT + 1):
        for interval in history:
            changes[_add_weeks(interval.start, week_count, timezone)] += 1
            changes[_add_weeks(interval.end, week_count, timezone)] -= 1

    arrivals = []
    occupied_week_count = 0
    for at, change in sorted(changes.items()):
        if occupied_week_count < MIN_OCCUPIED_WEEK_COUNT <= occupied_week_count + change:
            arrivals.append(at)
        occupied_week_count += change
    return [arrival for arrival in arrivals if arrival in span]


def find_arrival_interval(arrivals: Iterable[datetime], now: datetime) -> Interval | None:
    """Return the running or next interval in which the air-con is held ready for an arrival."""
    intervals = (Interval(arrival - LEAD_TIME, arrival + ARRIVAL_TIMEOUT) for arrival in arrivals)
    return min((interval for interval in intervals if interval.end > now), default=None)


def _add_weeks(at: datetime, week_count: int, timezone: tzinfo) -> datetime:
    local = at.astimezone(timezone)
    return resolve_wall_time(local.date() + timedelta(weeks=week_count), local.time(), timezone)
