"""Which schedule or closed day applies to a zone, and when that next changes."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from luxward_control.modes import ZoneMode
from luxward_control.time_windows import (
    LOOKAHEAD_DAY_COUNT,
    ONE_DAY,
    Interval,
    TimeWindow,
    get_day_start,
    list_days,
)


@dataclass(frozen=True, kw_only=True)
class ScheduleRule:
    id: UUID
    revision: int
    window: TimeWindow
    mode: ZoneMode
    """Auto for a schedule that runs a scene."""
    scene_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class ClosedDayRule:
    id: UUID
    revision: int
    first_day: date
    last_day: date
    mode: ZoneMode


@dataclass(frozen=True)
class Calendar:
    timezone: ZoneInfo
    schedules: tuple[ScheduleRule, ...] = ()
    closed_days: tuple[ClosedDayRule, ...] = ()


@dataclass(frozen=True, kw_only=True)
class CalendarPosition:
    period_key: str = ""
    """Identifies one occurrence of one revision of a rule. Blank between periods."""
    schedule_id: UUID | None = None
    closed_day_id: UUID | None = None
    next_boundary_at: datetime | None = None

    def is_boundary_due(self, now: datetime) -> bool:
        return self.next_boundary_at is not None and self.next_boundary_at <= now


@dataclass(frozen=True)
class Boundary:
    mode: ZoneMode = ZoneMode.AUTO
    scene_id: UUID | None = None


@dataclass(frozen=True)
class Period:
    rule: ScheduleRule | ClosedDayRule
    first_day: date
    interval: Interval


def advance_calendar(
    calendar: Calendar, previous: CalendarPosition, now: datetime
) -> tuple[CalendarPosition, Boundary | None]:
    """Return the position at `now`, and what to apply if a boundary lies after `previous`.

    After several boundaries, as across an outage, only the last one applies.
    """
    periods = _list_periods_by_priority(calendar, now)
    period = _find_period(periods, now)
    rule = period.rule if period else None
    position = CalendarPosition(
        period_key=f"{period.rule.id}/{period.rule.revision}/{period.first_day}" if period else "",
        schedule_id=rule.id if isinstance(rule, ScheduleRule) else None,
        closed_day_id=rule.id if isinstance(rule, ClosedDayRule) else None,
        next_boundary_at=_find_next_boundary(periods, now),
    )
    if position.period_key == previous.period_key and not previous.is_boundary_due(now):
        return position, None
    if rule is None:
        return position, Boundary()
    return position, Boundary(rule.mode, rule.scene_id if isinstance(rule, ScheduleRule) else None)


def find_boundary_time(calendar: Calendar, previous: CalendarPosition, now: datetime) -> datetime:
    """Return when the last boundary after `previous` occurred, or `now` if an edit caused it."""
    due_at = previous.next_boundary_at
    if due_at is None or due_at > now:
        return now
    periods = _list_periods_by_priority(calendar, now)
    while (next_at := _find_next_boundary(periods, due_at)) and next_at <= now:
        due_at = next_at
    return due_at


def _list_periods_by_priority(calendar: Calendar, now: datetime) -> list[Period]:
    timezone = calendar.timezone
    periods = []
    for closure in calendar.closed_days:
        start = get_day_start(closure.first_day, timezone)
        end = get_day_start(closure.last_day + ONE_DAY, timezone)
        periods.append(Period(closure, closure.first_day, Interval(start, end)))
    # A second week, since daylight saving can skip the only occurrence in the first.
    for day in list_days(now.astimezone(timezone).date() - ONE_DAY, LOOKAHEAD_DAY_COUNT + 7):
        for schedule in calendar.schedules:
            if occurrence := schedule.window.get_occurrence(day, timezone):
                periods.append(Period(schedule, day, occurrence))
    # Priority: Anti-theft, then a closed day, then every other schedule.
    return sorted(periods, key=lambda period: period.rule.mode is not ZoneMode.ANTITHEFT)


def _find_period(periods: list[Period], at: datetime) -> Period | None:
    return next((period for period in periods if at in period.interval), None)


def _find_next_boundary(periods: list[Period], now: datetime) -> datetime | None:
    present_period = _find_period(periods, now)
    edges = {edge for period in periods for edge in (period.interval.start, period.interval.end)}
    later_edges = sorted(edge for edge in edges if edge > now)
    return next(
        (edge for edge in later_edges if _find_period(periods, edge) != present_period), None
    )
