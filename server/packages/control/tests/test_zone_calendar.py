from datetime import UTC, datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from hypothesis import given, strategies

from luxward_control.modes import ZoneMode
from luxward_control.time_windows import MINUTES_PER_DAY, TimeWindow, find_overlap_day
from luxward_control.zone_calendar import Calendar, CalendarPosition, ScheduleRule, advance_calendar

MINUTE = timedelta(minutes=1)
# Each instant is two days before a daylight saving transition, where the timezone has one.
STARTS = [
    ("Europe/Berlin", datetime(2027, 3, 26, tzinfo=UTC)),
    ("Europe/Berlin", datetime(2027, 10, 29, tzinfo=UTC)),
    ("America/Santiago", datetime(2027, 4, 2, tzinfo=UTC)),
    ("America/Santiago", datetime(2027, 9, 3, tzinfo=UTC)),
    ("Australia/Lord_Howe", datetime(2027, 10, 1, tzinfo=UTC)),
    ("Asia/Kathmandu", datetime(2027, 1, 1, tzinfo=UTC)),
]


@strategies.composite
def draw_window(draw):
    days = draw(strategies.frozensets(strategies.integers(0, 6), min_size=1))
    start, end = (time(*divmod(draw(strategies.integers(0, 47)) * 30, 60)) for _ in range(2))
    return TimeWindow(days, start, end, ends_next_day=end <= start)


def list_week_minutes(window):
    start = window.start.hour * 60 + window.start.minute
    return {
        (day * MINUTES_PER_DAY + start + offset) % (7 * MINUTES_PER_DAY)
        for day in window.days
        for offset in range(window.duration_minutes)
    }


def build_calendar(timezone_name, window):
    rule = ScheduleRule(id=uuid4(), revision=1, window=window, mode=ZoneMode.OFF)
    return Calendar(ZoneInfo(timezone_name), (rule,))


@given(draw_window(), draw_window())
def test_windows_overlap_exactly_when_they_share_a_minute(window, other):
    shares_a_minute = bool(list_week_minutes(window) & list_week_minutes(other))

    assert (find_overlap_day(window, other) is not None) == shares_a_minute


@given(strategies.sampled_from(STARTS), draw_window())
def test_schedule_follows_the_furthest_time_that_the_wall_clock_has_shown(start, window):
    calendar, now = build_calendar(start[0], window), start[1]
    week_minutes = list_week_minutes(window)
    wall_times = []

    for _ in range(4 * 48):
        wall_times.append(now.astimezone(calendar.timezone).replace(tzinfo=None))
        latest = max(wall_times)
        minute = latest.isoweekday() % 7 * MINUTES_PER_DAY + latest.hour * 60 + latest.minute
        position, _ = advance_calendar(calendar, CalendarPosition(), now)
        assert bool(position.schedule_id) == (minute in week_minutes)
        now += 30 * MINUTE


@given(strategies.sampled_from(STARTS), strategies.integers(0, 4 * MINUTES_PER_DAY), draw_window())
def test_period_changes_at_the_next_boundary_and_not_before(start, minute_offset, window):
    calendar, now = build_calendar(start[0], window), start[1] + minute_offset * MINUTE
    position, _ = advance_calendar(calendar, CalendarPosition(), now)

    before, _ = advance_calendar(calendar, position, position.next_boundary_at - MINUTE)
    after, _ = advance_calendar(calendar, position, position.next_boundary_at)

    assert before.period_key == position.period_key != after.period_key


def test_next_boundary_follows_an_occurrence_that_daylight_saving_skips():
    calendar = build_calendar("Europe/Berlin", TimeWindow(frozenset({0}), time(2), time(3)))

    position, _ = advance_calendar(
        calendar, CalendarPosition(), datetime(2027, 3, 21, 2, tzinfo=UTC)
    )

    assert position.next_boundary_at == datetime(2027, 4, 4, tzinfo=UTC)
