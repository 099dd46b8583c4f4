from datetime import timedelta

import pytest

from tests.factories import ZoneFactory
from tests.helpers import parse_site_time


@pytest.fixture
def measure_days(owner_api, zone, send_counter, get_energy):
    """Put the zone in Manual, then use each of `daily_kwh` on one day from Tuesday."""
    owner_api.send_command(zone, "mode", mode="manual")

    def send_days(*daily_kwh):
        for day_count in range(len(daily_kwh) + 1):
            midnight = parse_site_time("Tue 00:00") + timedelta(days=day_count)
            send_counter({midnight: sum(daily_kwh[:day_count])})
        return get_energy()["baseline"]

    return send_days


def test_site_without_a_baseline_shows_no_savings(send_counter, get_energy):
    send_counter({"09:00": 0, "10:00": 5})

    energy = get_energy()

    assert (energy["baselineKwh"], energy["savingsPercent"]) == (None, None)


def test_progress_counts_complete_manual_days(measure_days):
    baseline = measure_days(10, 10, 10)

    assert (baseline["measuredDayCount"], baseline["isMeasuring"], baseline["kwhPerDay"]) == (
        3,
        True,
        None,
    )


def test_measured_baseline_is_the_average_of_the_first_seven_days(measure_days):
    assert measure_days(10, 20, 30, 40, 50, 60, 70, 900)["kwhPerDay"] == 40


def test_entered_baseline_takes_precedence_over_the_measured_one(update_site, measure_days):
    update_site(baselineKwhPerDay=180)

    assert measure_days(*[10] * 7)["kwhPerDay"] == 180


def test_days_with_one_zone_in_auto_do_not_count(site, measure_days):
    ZoneFactory(site=site)

    assert measure_days(10, 10)["measuredDayCount"] == 0


def test_day_with_an_hour_of_auto_does_not_count(owner_api, clock, zone, measure_days):
    for at, mode in (("Tue 10:00", "auto"), ("Tue 11:00", "manual")):
        clock.jump_to(at)
        owner_api.send_command(zone, "mode", mode=mode)

    assert measure_days(10, 10)["measuredDayCount"] == 1


def test_reading_after_midnight_completes_a_measured_day(
    clock, measure_days, send_counter, get_energy
):
    measure_days(*[10] * 6)
    midnight = parse_site_time("Tue 00:00") + timedelta(days=7)
    send_counter({midnight - timedelta(minutes=10): 70})
    clock.jump_to(midnight)
    get_energy()

    send_counter({midnight + timedelta(minutes=10): 84})

    assert get_energy()["baseline"]["kwhPerDay"] == 11
