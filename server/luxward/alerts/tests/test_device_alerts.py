import pytest

from tests.helpers import get_error


@pytest.fixture
def thermometer(gateway):
    return gateway.add_device("temp")


@pytest.mark.parametrize(
    ("online_reports", "expected_states"),
    [([False, False], ["open"]), ([False, True], ["cleared"]), ([True], [])],
)
def test_offline_alert_follows_the_device(
    owner_api, gateway, light, online_reports, expected_states
):
    for is_online in online_reports:
        gateway.send_state(light, online=is_online)

    assert owner_api.list_alerts("state") == expected_states


def test_two_outages_in_one_report_give_two_alerts(owner_api, gateway, light):
    events = [gateway.build_event(light, state={"online": value}) for value in (False, True, False)]

    gateway.send_report(*events)

    assert sorted(owner_api.list_alerts("state")) == ["cleared", "open"]


def test_removing_a_device_clears_its_alert(owner_api, zone, gateway, light):
    gateway.send_state(light, online=False)

    owner_api.delete(f"/zones/{zone.id}")

    assert owner_api.list_alerts("state") == ["cleared"]


def test_each_forced_opening_is_a_new_alert(owner_api, gateway, door):
    for _ in range(2):
        gateway.send_report(
            gateway.build_event(door, access={"result": "forced", "method": "manual"})
        )

    assert owner_api.list_alerts("kind", "state") == [("door_forced", "open")] * 2


@pytest.mark.parametrize(
    ("percents", "expected_states"),
    [([16], []), ([15, 20, 14], ["open"]), ([10, 100], ["cleared"])],
)
def test_low_battery_alert_follows_the_charge(owner_api, gateway, pir, percents, expected_states):
    for percent in percents:
        gateway.send_state(pir, batteryPercent=percent)

    assert owner_api.list_alerts("state") == expected_states


@pytest.mark.parametrize(
    ("values", "expected_states"),
    [
        ([5, 35], []),
        ([4.9], ["open"]),
        ([36, 34.5, 37], ["open"]),
        ([36, 34], ["cleared"]),
        ([4, 6], ["cleared"]),
    ],
)
def test_temperature_alert_clears_one_degree_inside_the_limit(
    owner_api, gateway, thermometer, values, expected_states
):
    for value in values:
        gateway.send_reading(thermometer, value)

    assert owner_api.list_alerts("state") == expected_states


def test_new_negative_limits_apply_to_the_latest_reading(owner_api, gateway, thermometer):
    gateway.send_reading(thermometer, -18)

    owner_api.patch(f"/devices/{thermometer.id}", {"minTempC": "-25,5", "maxTempC": -15})

    assert owner_api.list_alerts("state") == ["cleared"]


@pytest.mark.parametrize(("later_value", "expected_values"), [(37, [37]), (30, [])])
def test_delayed_alert_needs_the_temperature_to_stay_out_of_range(
    owner_api, clock, gateway, thermometer, later_value, expected_values
):
    owner_api.patch(f"/devices/{thermometer.id}", {"tempDelayMin": 10})
    gateway.send_reading(thermometer, 36)
    clock.advance_by(minutes=9)
    gateway.send_reading(thermometer, later_value)
    assert owner_api.list_alerts("value") == []

    clock.advance_by(minutes=1)
    assert owner_api.list_alerts("value") == expected_values


def test_limits_in_reverse_order_are_refused(owner_api, thermometer):
    response = owner_api.patch(f"/devices/{thermometer.id}", {"minTempC": 40})

    assert get_error(response) == (400, "temp_range_too_narrow", "maxTempC")


def test_alert_that_cleared_before_its_push_sends_none(gateway, light, send_pushes):
    gateway.send_report(
        *[gateway.build_event(light, state={"online": bool(index % 2)}) for index in range(10)]
    )

    assert len(send_pushes()) == 0


def test_rename_does_not_increase_the_alert_count(owner_api, gateway):
    sensor = gateway.add_device("temp")
    gateway.send_reading(sensor, 40)

    assert owner_api.patch(f"/devices/{sensor.id}", {"name": "Fridge"}).status_code == 200
    assert owner_api.list_alerts("count") == [1]
