from datetime import timedelta

import pytest
from django.utils import timezone

TWO_WEEKS = range(1, 15)
WEEKDAY_OFFSETS = [offset for offset in TWO_WEEKS if offset % 7 not in (1, 2)]


@pytest.fixture
def get_suggestions(owner_api, zone):
    return lambda: owner_api.get(f"/zones/{zone.id}/suggestions").json()


def test_six_days_of_history_give_no_suggestion(record_visits, get_suggestions):
    record_visits(range(1, 7), ("09:00", "17:00"))

    suggestions = get_suggestions()

    assert (suggestions["suggestedTimeoutMin"], suggestions["emptyWindows"]) == (None, [])


def test_uninterrupted_visits_suggest_the_shortest_timeout(record_visits, get_suggestions):
    record_visits(TWO_WEEKS, ("09:00", "17:00"))

    assert get_suggestions()["suggestedTimeoutMin"] == 5


def test_suggested_timeout_exceeds_the_recurring_pauses(record_visits, get_suggestions):
    record_visits(TWO_WEEKS, ("09:00", "10:00"), ("10:06", "11:00"), ("11:11", "12:00"))

    assert get_suggestions()["suggestedTimeoutMin"] == 15


def test_evidence_has_lit_hours_and_retriggers(record_visits, get_suggestions):
    record_visits(range(1, 11), ("09:00", "10:00"), ("10:06", "10:56"))

    expected = {"timeoutMin": 5, "litHours": 20, "retriggerCount": 10}
    assert get_suggestions()["timeoutOptions"][0] == expected


def test_office_hours_leave_nights_and_weekends_empty(record_visits, get_suggestions):
    record_visits(WEEKDAY_OFFSETS, ("08:45", "18:10"))

    assert get_suggestions()["emptyWindows"] == [
        {"days": [0, 1, 2, 3, 4, 5, 6], "start": "19:00", "end": "08:00", "endsNextDay": True},
        {"days": [0, 6], "start": "08:00", "end": "19:00", "endsNextDay": False},
    ]


def test_applied_windows_are_no_longer_suggested(owner_api, zone, record_visits, get_suggestions):
    record_visits(WEEKDAY_OFFSETS, ("08:45", "18:10"))

    for window in get_suggestions()["emptyWindows"]:
        owner_api.post(f"/zones/{zone.id}/schedules", window | {"targetMode": "off"})

    assert get_suggestions()["emptyWindows"] == []


def test_unobserved_hours_are_not_suggested(owner_api, zone):
    for day in range(1, 28):
        start = timezone.now() - timedelta(days=day)
        zone.transitions.create(signal="occupied", value=True, at=start)
        zone.transitions.create(signal="occupied", value=None, at=start + timedelta(hours=9))

    assert owner_api.get(f"/zones/{zone.id}/suggestions").json()["emptyWindows"] == []
