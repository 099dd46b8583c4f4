from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, strategies

from luxward_control.time_windows import Interval, TimeWindow, merge_intervals, resolve_wall_time

BERLIN = ZoneInfo("Europe/Berlin")
SUNDAY = frozenset({0})
TRANSITION_DAYS = [
    ("Europe/Berlin", date(2027, 3, 28)),
    ("Europe/Berlin", date(2027, 10, 31)),
    ("America/Santiago", date(2027, 9, 5)),
    ("Australia/Lord_Howe", date(2027, 10, 3)),
    ("Australia/Lord_Howe", date(2027, 4, 4)),
]


@pytest.mark.parametrize(
    ("wall_time", "expected_utc"),
    [
        ("2027-03-27 07:00", "2027-03-27 06:00Z"),
        ("2027-03-28 07:00", "2027-03-28 05:00Z"),
        ("2027-03-28 02:30", "2027-03-28 01:00Z"),
        ("2027-10-31 02:30", "2027-10-31 00:30Z"),
    ],
    ids=["winter", "summer", "skipped time starts at 03:00", "repeated time starts once"],
)
def test_wall_time_follows_daylight_saving(wall_time, expected_utc):
    local = datetime.fromisoformat(wall_time)

    resolved = resolve_wall_time(local.date(), local.time(), BERLIN)

    assert resolved == datetime.fromisoformat(expected_utc)


@given(strategies.sampled_from(TRANSITION_DAYS), strategies.integers(0, 239))
def test_resolved_time_is_the_first_instant_that_reaches_the_wall_time(transition, minute):
    timezone, day = ZoneInfo(transition[0]), transition[1]
    clock_time = time(*divmod(minute, 60))

    resolved = resolve_wall_time(day, clock_time, timezone)

    before, after = (
        instant.astimezone(timezone).replace(tzinfo=None)
        for instant in (resolved - timedelta(seconds=1), resolved)
    )
    assert before < datetime.combine(day, clock_time) <= after


def test_window_inside_a_skipped_hour_does_not_occur():
    window = TimeWindow(SUNDAY, time(2, 10), time(2, 50))

    assert window.get_occurrence(date(2027, 3, 28), BERLIN) is None


def test_all_day_window_covers_a_25_hour_day():
    window = TimeWindow(SUNDAY, time(0), time(0), ends_next_day=True)

    occurrence = window.get_occurrence(date(2027, 10, 31), BERLIN)

    assert occurrence.end - occurrence.start == timedelta(hours=25)


def test_touching_and_nested_intervals_merge():
    def build_intervals(*hour_pairs):
        return [
            Interval(*(datetime(2027, 1, 4, hour, tzinfo=UTC) for hour in pair))
            for pair in hour_pairs
        ]

    merged = merge_intervals(build_intervals((14, 15), (8, 10), (10, 13), (11, 12)))

    assert merged == build_intervals((8, 13), (14, 15))
