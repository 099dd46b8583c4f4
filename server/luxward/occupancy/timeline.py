from dataclasses import dataclass
from datetime import date, timedelta

from django.utils import timezone

from luxward.occupancy.history import load_intervals
from luxward.occupancy.models import Signal
from luxward.zones.models import Zone
from luxward_control.day_segments import DaySegment, clip_to_day
from luxward_control.time_windows import ONE_DAY, Interval, get_day_start, sum_durations


@dataclass(frozen=True)
class TimelineTrack:
    total_minutes: int
    segments: list[DaySegment]


def build_track(zone: Zone, signal: Signal, day: date) -> TimelineTrack:
    tzinfo = zone.site.tzinfo
    end = min(get_day_start(day + ONE_DAY, tzinfo), timezone.now())
    intervals = load_intervals(zone, signal, Interval(get_day_start(day, tzinfo), end))[True]
    total_minutes = round(sum_durations(intervals) / timedelta(minutes=1))
    return TimelineTrack(total_minutes, clip_to_day(intervals, day, tzinfo))
