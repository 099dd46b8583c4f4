import csv
from datetime import timedelta

import pytest

from luxward.energy.tasks import roll_up_buckets
from tests.helpers import count_queries, parse_site_time

TUESDAY = "2027-01-05"


@pytest.fixture(autouse=True)
def baseline(update_site):
    update_site(baselineKwhPerDay=100, tariffPerKwh="0,25", currency="sgd")


def test_acceptance_check_9_savings_figure(send_counter, get_energy):
    send_counter({"09:00": 1000, "15:00": 1060})

    energy = get_energy(period="day")

    assert (energy["savingsPercent"], energy["isSoFar"]) == (40, True)


@pytest.mark.parametrize(("kwh", "expected"), [(60, (40, 40, 10)), (120, (-20, -20, -5))])
def test_complete_day_shows_percent_kwh_and_money(send_counter, get_energy, kwh, expected):
    send_counter({"Tue 00:00": 0, "Wed 00:00": kwh})

    energy = get_energy(date=TUESDAY)

    assert (energy["savingsPercent"], energy["savedKwh"], energy["savedAmount"]) == expected


def test_flat_use_at_the_baseline_saves_nothing_at_six_in_the_morning(send_counter, get_energy):
    start = parse_site_time("Tue 00:00")

    send_counter({start: 0, start + timedelta(days=7, hours=6): 725})

    assert get_energy()["savingsPercent"] == 0


def test_todays_baseline_follows_the_same_weekday(send_counter, get_energy):
    start, hour = parse_site_time("Tue 00:00"), timedelta(hours=1)
    next_week = start + timedelta(weeks=1)

    send_counter({start: 0, start + 6 * hour: 10, start + 24 * hour: 100})
    send_counter({next_week: 700, next_week + 6 * hour: 705})

    assert get_energy()["baselineKwh"] == 10


def test_days_after_a_meters_last_reading_are_not_compared(clock, send_counter, get_energy):
    send_counter({"Tue 00:00": 0, "Wed 00:00": 100, "Wed 06:00": 125})
    clock.jump_to("Sun 12:00")

    energy = get_energy(period="week")

    assert (energy["savingsPercent"], energy["comparedDayCount"]) == (0, 1)


@pytest.mark.parametrize("date", [TUESDAY, "2027-01-06"])
def test_one_silent_meter_of_two_is_no_saving(gateway, send_counter, get_energy, date):
    gateway.add_device("meter")
    send_counter({"Tue 00:00": 0, "Wed 00:00": 50, "Wed 12:00": 75})

    assert get_energy(date=date)["savingsPercent"] is None


def test_sub_meter_has_a_share_but_is_not_in_the_total(
    gateway, update_site, send_counter, send_late_counter, get_energy
):
    sub_meter = gateway.add_device("meter", name="Lights")
    update_site(subMeterIds=[sub_meter.id])
    send_counter({"10:00": 0, "11:00": 60})
    send_late_counter({"10:00": 0, "11:00": 15}, sub_meter)

    energy = get_energy()

    shares = {meter["name"]: meter["sharePercent"] for meter in energy["meters"]}
    assert (energy["actualKwh"], shares) == (60, {"Main meter": 100, "Lights": 25})


def test_single_meter_is_not_compared_with_the_sites_baseline(meter, send_counter, get_energy):
    send_counter({"10:00": 0, "11:00": 60})

    energy = get_energy(meterId=meter.id)

    assert (energy["actualKwh"], energy["savingsPercent"]) == (60, None)


def test_removed_meter_keeps_its_history(owner_api, zone, send_counter, get_energy):
    send_counter({"Tue 00:00": 0, "Wed 00:00": 60})

    owner_api.delete(f"/zones/{zone.id}")

    assert get_energy(date=TUESDAY)["savingsPercent"] == 40


def test_site_list_shows_todays_use(owner_api, send_counter):
    send_counter({"Mon 23:00": 100, "Tue 01:00": 108})

    roll_up_buckets()

    assert owner_api.get("/sites").json()[0]["summary"]["todayKwh"] == 4


def test_export_marks_missing_days_and_totals_the_rest(owner_api, site, send_counter):
    send_counter({"Tue 00:00": 0, "Wed 00:00": 120})

    response = owner_api.get(f"/sites/{site.id}/energy/export", {"period": "week"})

    _, monday, tuesday, *_, total = csv.reader(response.content.decode("utf-8-sig").splitlines())
    assert monday[:7] == ["2027-01-04 00:00", "", "", "", "", "", "No data"]
    assert tuesday[1:6] == total[1:6] == ["120.0", "120.0", "100.0", "-20.0", "-5.0"]


def test_query_count_is_independent_of_the_meter_count(
    clock, gateway, send_late_counter, get_energy
):
    clock.jump_to("Thu 12:00")
    values = {"Tue 00:00": 0, "Thu 11:00": 50}
    send_late_counter(values)
    expected_count = count_queries(lambda: get_energy(period="month"))
    for _ in range(5):
        send_late_counter(values, gateway.add_device("meter"))

    assert count_queries(lambda: get_energy(period="month")) == expected_count


def test_export_of_one_meter_names_it_and_ends_at_the_present_hour(owner_api, site, meter):
    response = owner_api.get(f"/sites/{site.id}/energy/export", {"meterId": meter.id})

    *_, last_hour, _ = csv.reader(response.content.decode("utf-8-sig").splitlines())
    assert (last_hour[0], last_hour[-1]) == ("2027-01-04 09:00", "Main meter")
