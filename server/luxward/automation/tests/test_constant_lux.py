import pytest

from tests.helpers import FULL_ON, OFF


@pytest.fixture
def lux_sensor(gateway):
    return gateway.add_device("lux", last_reading={"lux": 500})


@pytest.fixture(autouse=True)
def occupied_zone(clock, zone, gateway, light, pir, lux_sensor):
    """The zone holds 500 lx at 50%."""
    zone.lux_target = 500
    zone.save()
    gateway.send_state(light, on=True, level=50)
    gateway.send_reading(pir, 1)
    return zone


@pytest.fixture
def measure_lux(clock, gateway, lux_sensor):
    def send_and_execute(lux, after_seconds=30):
        clock.advance_by(seconds=after_seconds)
        gateway.send_reading(lux_sensor, lux)
        return gateway.execute_commands()

    return send_and_execute


def test_level_moves_by_a_tenth_of_the_error(measure_lux):
    assert measure_lux(300) == [("dim", {"level": 70})]


def test_next_adjustment_waits_30_seconds(clock, gateway, measure_lux):
    measure_lux(300)

    assert measure_lux(400, after_seconds=29) == []
    clock.advance_by(seconds=1)
    assert gateway.execute_commands() == [("dim", {"level": 80})]


def test_one_reading_causes_one_adjustment(clock, gateway, pir, measure_lux):
    measure_lux(300)
    clock.advance_by(minutes=1)

    gateway.send_reading(pir, 0)

    assert gateway.execute_commands() == []


@pytest.mark.parametrize("lux", [475, 525])
def test_error_within_five_percent_sends_nothing(measure_lux, lux):
    assert measure_lux(lux) == []


@pytest.mark.parametrize("start_lux", [0, 500, 2000])
def test_loop_settles_where_lamps_give_2000_lux(owner_api, zone, measure_lux, start_lux):
    measure_lux(start_lux)
    owner_api.patch(f"/zones/{zone.id}", {"luxTarget": 750})

    def get_lux():
        return 20 * owner_api.get_zone(zone)["lights"]["level"]

    for _ in range(12):
        measure_lux(get_lux())

    assert get_lux() == pytest.approx(750, rel=0.05)
    assert measure_lux(get_lux()) == []


@pytest.mark.parametrize(
    ("is_harvesting", "expected"), [(True, OFF), (False, ("dim", {"level": 30}))]
)
def test_daylight_harvesting_sets_the_floor(owner_api, zone, measure_lux, is_harvesting, expected):
    owner_api.patch(f"/zones/{zone.id}", {"daylightHarvest": is_harvesting})

    assert measure_lux(2000) == [expected]


@pytest.mark.parametrize(("lux", "expected_level"), [(300, 70), (900, 30)])
def test_motion_restores_the_last_level_and_at_least_30_percent(
    clock, gateway, pir, measure_lux, lux, expected_level
):
    measure_lux(lux)
    gateway.send_reading(pir, 0)
    measure_lux(0, after_seconds=600)
    clock.advance_by(minutes=1)

    gateway.send_reading(pir, 1)

    assert gateway.execute_commands() == [("dim", {"level": expected_level})]


def test_offline_lux_sensor_gives_full_light(gateway, lux_sensor):
    gateway.send_state(lux_sensor, online=False)

    assert gateway.execute_commands() == [FULL_ON]


def test_first_reading_of_a_new_sensor_starts_the_loop(owner_api, zone, gateway, lux_sensor):
    gateway.send_state(lux_sensor, online=False)

    gateway.send_reading(gateway.add_device("lux"), 500)

    assert owner_api.get_zone(zone)["status"]["code"] == "holding_lux"
