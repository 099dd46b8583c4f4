import pytest

from tests.factories import ZoneFactory

TUESDAY = "2027-01-05"


@pytest.fixture(autouse=True)
def baseline(update_site):
    update_site(baselineKwhPerDay=96)


def test_day_before_a_silent_meters_first_reading_is_no_saving(gateway, send_counter, get_energy):
    silent_meter = gateway.add_device("meter")
    send_counter({"Tue 00:00": 0, "Wed 00:00": 48})

    send_counter({"Wed 10:00": 500, "Wed 11:00": 502}, silent_meter)

    assert get_energy(date=TUESDAY)["savingsPercent"] is None


def test_first_day_is_compared_from_the_first_reading(send_counter, get_energy):
    send_counter({"12:00": 0, "15:00": 48})

    assert get_energy()["savingsPercent"] == 50


def test_hours_without_any_meter_today_are_no_saving(
    owner_api, clock, gateway, site, zone, send_counter, get_energy
):
    send_counter({"Tue 00:00": 0, "Wed 06:00": 120})
    owner_api.delete(f"/zones/{zone.id}")
    clock.jump_to("Wed 12:00")
    new_meter = gateway.add_device("meter", zone=ZoneFactory(site=site))

    send_counter({"Wed 12:00": 0, "Wed 13:00": 4}, new_meter)

    assert get_energy()["savingsPercent"] is None


def test_use_after_the_slowest_meters_last_reading_is_not_compared(
    gateway, send_counter, send_late_counter, get_energy
):
    slow_meter = gateway.add_device("meter")
    send_counter({"Tue 00:00": 0, "Wed 00:30": 49})

    send_late_counter({"Tue 00:00": 0, "Wed 00:15": 48.5}, slow_meter)

    assert get_energy()["savingsPercent"] == 0


def test_hour_with_the_first_reading_is_partial(send_counter, get_energy):
    send_counter({"10:30": 0, "12:00": 3})

    assert [point["isPartial"] for point in get_energy()["series"][10:12]] == [True, False]


def test_hour_with_one_silent_meter_of_two_is_partial(gateway, send_counter, get_energy):
    gateway.add_device("meter")

    send_counter({"10:00": 0, "12:00": 4})

    assert get_energy()["series"][10]["isPartial"]
