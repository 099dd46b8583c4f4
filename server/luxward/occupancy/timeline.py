from dataclasses import dataclass
from datetime import date, timedelta

from django.utils import timezone

from luxward.occupancy.history import load_intervals
from luxward.occupancy.models import Signal
from luxward.zones.models import Zone
from luxward_control.day_segments import DaySegment, clip_to_day
from luxward_control.time_windows import (
    Interval,
    get_day_span,
    sum_durations,
)


@dataclass(frozen=True)
class TimelineTrack:
    total_minutes: int
    segments: list[DaySegment]


def build_track(zone: Zone, signal: Signal, day: date) -> TimelineTrack:
    tzinfo = zone.site.tzinfo
    span = get_day_span(day, tzinfo)
    elapsed_span = Interval(span.start, min(span.end, timezone.now()))
    intervals = load_intervals(zone, signal, elapsed_span)[True]
    total_minutes = round(sum_durations(intervals) / timedelta(minutes=1))
    return TimelineTrack(total_minutes, clip_to_day(intervals, day, tzinfo))
