"""Intervals as wall-clock minutes of one day, for drawing."""

from dataclasses import dataclass
from datetime import date, datetime, tzinfo

from luxward_control.time_windows import (
    MINUTES_PER_DAY,
    ONE_DAY,
    Interval,
    get_day_start,
    get_minute_of_day,
)


@dataclass(frozen=True)
class DaySegment:
    start_minute: int
    end_minute: int


def clip_to_day(intervals: list[Interval], day: date, timezone: tzinfo) -> list[DaySegment]:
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
