"""Intervals as wall-clock minutes of one day, for drawing."""

from dataclasses import dataclass
from datetime import date, datetime, tzinfo

from luxward_control.time_windows import (
    MINUTES_PER_DAY,
    Interval,
    get_day_span,
    get_minute_of_day,
)


@dataclass(frozen=True)
class DaySegment:
    start_minute: int
    end_minute: int


def clip_to_day(intervals: list[Interval], day: date, timezone: tzinfo) -> list[DaySegment]:
    span = get_day_span(day, timezone)

    def get_minute(at: datetime) -> int:
        if at >= span.end:
            return MINUTES_PER_DAY
        return get_minute_of_day(max(at, span.start).astimezone(timezone).time())

    return [
        DaySegment(get_minute(interval.start), get_minute(interval.end))
        for interval in intervals
        if interval.start < span.end and interval.end > span.start
    ]
