from luxward.alerts.models import Alert, AlertKind, AlertState
from luxward.occupancy.suggestions import build_suggestions
from luxward.zones.models import Zone


def test_alerts_cover_every_kind_and_state_without_a_push(send_pushes):
    assert {alert.kind for alert in Alert.objects.all()} == set(AlertKind)
    assert {alert.state for alert in Alert.objects.all()} == set(AlertState)
    assert send_pushes() == []


def test_store_room_has_a_timeout_and_a_schedule_suggestion():
    zone = Zone.objects.get(name="Store room")

    suggestions = build_suggestions(zone)

    assert suggestions.suggested_timeout_min > zone.vacancy_timeout_min
    assert suggestions.empty_windows
