from datetime import timedelta
from itertools import permutations

import pytest

from luxward.core.buckets import EPOCH
from tests.helpers import parse_site_time, roll_back_changes


@pytest.mark.parametrize("is_read_after_each", [False, True])
@pytest.mark.parametrize(
    ("values", "expected_kwh"),
    [
        ([500, 501, 0, 502], 2),
        ([500, 501, 0, 0, 0, 502], 2),
        ([500, 501, 0, 1, 2], 3),
        ([100, 9000, 101], 1),
        ([100, 9000], None),
        ([100, 9000, 9001], 8901),
        ([48210, 12, 15], 3),
    ],
)
def test_glitches_are_distinguished_from_resets(
    clock, gateway, meter, get_energy, values, expected_kwh, is_read_after_each
):
    for value in values:
        clock.advance_by(minutes=20 if is_read_after_each else 1)
        gateway.send_reading(meter, value)
        if is_read_after_each:
            get_energy()

    assert get_energy()["actualKwh"] == expected_kwh


def test_use_is_spread_evenly_across_midnight(send_counter, get_energy):
    send_counter({"Mon 23:00": 100, "Tue 01:00": 108})

    assert [point["kwh"] for point in get_energy(period="week")["series"][:3]] == [4, 4, None]


def test_late_reading_redistributes_a_gap(send_counter, send_late_counter, get_energy):
    send_counter({"Mon 23:00": 100, "Tue 01:00": 108})
    get_energy()

    send_late_counter({"Tue 00:00": 107})

    assert [point["kwh"] for point in get_energy(period="week")["series"][:2]] == [7, 1]


def test_every_order_of_arrival_gives_the_same_hours(clock, send_late_counter, get_energy):
    readings = {"09:05": 10, "09:50": 13, "10:20": 0, "11:05": 18}
    clock.jump_to("12:00")

    results = set()
    for order in permutations(readings):
        with roll_back_changes():
            for at in order:
                send_late_counter({at: readings[at]})
                series = get_energy()["series"]
        results.add(tuple(point["kwh"] for point in series[9:12]))

    assert results == {(3.667, 4, 0.333)}


def test_replayed_readings_add_nothing(send_counter, send_late_counter, get_energy):
    values = {"10:00": 100, "11:00": 104}
    send_counter(values)

    send_late_counter(values)

    assert get_energy()["actualKwh"] == 4


@pytest.mark.parametrize("offset", [timedelta(), timedelta(milliseconds=5)])
def test_replayed_spike_does_not_confirm_itself(gateway, meter, send_counter, get_energy, offset):
    send_counter({"10:00": 100, "10:01": 9000, "10:02": 101})

    gateway.send_reading(meter, 9000, at=parse_site_time("10:01") + offset)

    assert get_energy()["actualKwh"] == 1


def test_first_quarter_hour_is_in_the_new_day_in_kolkata(update_site, send_counter, get_energy):
    update_site(timezone="Asia/Kolkata")

    send_counter({"Tue 02:30": 5, "Tue 02:45": 6})

    first_hour = get_energy()["series"][0]
    assert (first_hour["start"], first_hour["kwh"]) == ("2027-01-05T00:00:00+05:30", 1)


@pytest.mark.parametrize(("date", "expected_count"), [("2027-03-28", 23), ("2027-10-31", 25)])
def test_day_has_the_hours_that_daylight_saving_leaves(
    update_site, get_energy, date, expected_count
):
    update_site(timezone="Europe/Berlin")

    assert len(get_energy(date=date)["series"]) == expected_count


def test_reading_from_an_unset_clock_adds_no_use(gateway, meter, send_counter, get_energy):
    gateway.send_reading(meter, 50, at=EPOCH)

    send_counter({"10:00": 100, "11:00": 104})

    assert (get_energy()["actualKwh"], meter.energy_buckets.count()) == (4, 4)
