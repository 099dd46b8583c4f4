"""A vacancy timeout and schedules that suit a zone's history, with the evidence for them."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from django.utils import timezone

from luxward.occupancy.empty_hours import find_empty_windows
from luxward.occupancy.history import load_intervals
from luxward.occupancy.models import Signal
from luxward.zones.models import Zone
from luxward_control.replay import MotionSample, replay_motion
from luxward_control.time_windows import (
    ONE_DAY,
    Interval,
    TimeWindow,
    find_overlap_day,
    merge_intervals,
    sum_durations,
)

HISTORY_DURATION = timedelta(days=28)
MIN_HISTORY_DAYS = 7
CANDIDATE_TIMEOUTS_MIN = (5, 10, 15, 20)
# The cost of one retrigger, in lit hours.
RETRIGGER_COST_HOURS = 1


@dataclass(frozen=True)
class TimeoutOption:
    timeout_min: int
    lit_hours: float
    retrigger_count: int


@dataclass(frozen=True)
class Suggestions:
    history_days: int
    timeout_options: list[TimeoutOption] = field(default_factory=list)
    empty_windows: list[TimeWindow] = field(default_factory=list)
    min_history_days: int = MIN_HISTORY_DAYS

    @property
    def suggested_timeout_min(self) -> int | None:
        def get_cost(option: TimeoutOption) -> float:
            return option.lit_hours + option.retrigger_count * RETRIGGER_COST_HOURS

        return min(self.timeout_options, key=get_cost).timeout_min if self.timeout_options else None


def build_suggestions(zone: Zone) -> Suggestions:
    now = timezone.now()
    intervals = load_intervals(zone, Signal.OCCUPIED, Interval(now - HISTORY_DURATION, now))
    occupied = intervals[True]
    history_days = sum_durations(occupied + intervals[False]) // ONE_DAY
    if history_days < MIN_HISTORY_DAYS:
        return Suggestions(history_days)

    # Joining the shortest pauses once leaves fewer intervals for each step below.
    visits = merge_intervals(occupied, max_gap=timedelta(minutes=min(CANDIDATE_TIMEOUTS_MIN)))
    options = [
        _replay_timeout(visits, minutes, now) for minutes in CANDIDATE_TIMEOUTS_MIN if visits
    ]
    scheduled_windows = [schedule.window for schedule in zone.schedules.filter(enabled=True)]
    empty_windows = [
        window
        for window in find_empty_windows(visits, intervals[False], zone.site.tzinfo)
        if all(find_overlap_day(window, other) is None for other in scheduled_windows)
    ]
    return Suggestions(history_days, options, empty_windows)


def _replay_timeout(occupied: list[Interval], timeout_min: int, end: datetime) -> TimeoutOption:
    samples: list[MotionSample] = []
    timeout = timedelta(minutes=timeout_min)
    # A pause within the timeout switches nothing, and most pauses are that short.
    for interval in merge_intervals(occupied, max_gap=timeout):
        samples += [(interval.start, (True,)), (interval.end, (False,))]
    result = replay_motion(samples, timeout, end)
    lit_hours = round(result.lit_duration / timedelta(hours=1), 1)
    return TimeoutOption(timeout_min, lit_hours, result.retrigger_count)
