import pytest

from luxward.energy.rollup import roll_up_site


@pytest.fixture
def thermometer(gateway):
    return gateway.add_device("temp")


def list_values(api, device):
    return [point["value"] for point in api.get(f"/devices/{device.id}/history").json()]


def test_readings_are_weighted_by_their_duration(owner_api, clock, gateway, thermometer):
    gateway.send_reading(thermometer, 20)
    clock.advance_to("09:10")
    gateway.send_reading(thermometer, 23)
    clock.advance_to("09:20")

    assert list_values(owner_api, thermometer) == [None] * 94 + [21, 23]


def test_history_ends_when_the_sensor_goes_offline(owner_api, clock, gateway, thermometer):
    gateway.send_reading(thermometer, 20)
    clock.advance_to("09:15")
    gateway.send_state(thermometer, online=False)
    clock.advance_to("09:20")

    assert list_values(owner_api, thermometer)[-2:] == [20, None]


def test_meter_history_is_the_use_in_each_bucket(owner_api, clock, site, gateway):
    meter = gateway.add_device("meter")
    gateway.send_reading(meter, 100)
    clock.advance_to("09:30")
    gateway.send_reading(meter, 104)
    roll_up_site(site.id)

    assert list_values(owner_api, meter)[-3:] == [2, 2, None]
