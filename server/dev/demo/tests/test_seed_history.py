import pytest
from django.utils.timezone import localdate

from luxward.alerts.models import Alert, AlertKind, AlertState
from luxward.devices.models import Device
from luxward.energy.report import build_energy_report
from luxward.occupancy.suggestions import build_suggestions
from luxward.sites.models import Site
from luxward.zones.models import Zone
from luxward_control.time_windows import ONE_DAY


def test_alerts_cover_every_kind():
    assert {alert.kind for alert in Alert.objects.all()} == set(AlertKind)


def test_alerts_cover_every_state():
    assert {alert.state for alert in Alert.objects.all()} == set(AlertState)


def test_alerts_send_no_push(send_pushes):
    assert send_pushes() == []


def test_store_room_has_a_timeout_and_a_schedule_suggestion():
    zone = Zone.objects.get(name="Store room")

    suggestions = build_suggestions(zone)

    assert suggestions.suggested_timeout_min > zone.vacancy_timeout_min
    assert suggestions.empty_windows


@pytest.mark.parametrize("site_name", ["Harbour Point Office", "Green Basket Market"])
def test_last_week_is_complete_and_below_the_baseline(site_name):
    site = Site.objects.get(name=site_name)
    site.devices.update(state="online")
    day = localdate(timezone=site.tzinfo) - 7 * ONE_DAY

    report = build_energy_report(site, period="week", day=day, meter_id=None)

    assert report.compared_day_count == 7
    assert 0 < report.savings_percent < 50


def test_last_reading_of_each_meter_is_the_end_of_its_history():
    meters = Device.objects.filter(type="meter")

    expected_values = [meter.readings.latest("at").value for meter in meters]

    assert [meter.last_reading["kwh"] for meter in meters] == expected_values
