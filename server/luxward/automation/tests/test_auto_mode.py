import pytest

from tests.factories import ZoneFactory
from tests.helpers import FULL_ON, OFF, parse_site_time

pytestmark = pytest.mark.usefixtures("light")


def test_motion_switches_the_lights_on(gateway, pir):
    gateway.send_reading(pir, 1)

    assert gateway.execute_commands() == [FULL_ON]


def test_motion_leaves_other_zones_unchanged(site, gateway):
    other_pir = gateway.add_device("pir", zone=ZoneFactory(site=site))

    gateway.send_reading(other_pir, 1)

    assert gateway.execute_commands() == []


def test_acceptance_check_5_vacancy_in_auto_mode(clock, gateway, pir):
    gateway.send_reading(pir, 1)
    assert gateway.execute_commands() == [FULL_ON]
    clock.advance_to("09:03")
    gateway.send_reading(pir, 0)

    clock.advance_to("09:12:59")
    assert gateway.execute_commands() == []
    clock.advance_to("09:13")
    assert gateway.execute_commands() == [OFF]


def test_repeated_zero_does_not_restart_the_timeout(owner_api, clock, zone, gateway, pir):
    gateway.send_reading(pir, 1)
    gateway.send_reading(pir, 0)
    clock.advance_to("09:05")

    gateway.send_reading(pir, 0)

    assert owner_api.get_zone(zone)["status"]["until"] == "2027-01-04T09:10:00+08:00"


def test_timeout_starts_when_the_last_sensor_reads_zero(owner_api, clock, zone, gateway, pir):
    second_pir = gateway.add_device("pir")
    gateway.send_reading(pir, 1)
    gateway.send_reading(second_pir, 1)

    clock.advance_to("09:01")
    gateway.send_reading(pir, 0)
    clock.advance_to("09:30")
    gateway.send_reading(second_pir, 0)

    assert owner_api.get_zone(zone)["status"]["until"] == "2027-01-04T09:40:00+08:00"


def test_motion_that_ends_in_the_same_report_still_switches_on(gateway, pir):
    gateway.send_motion(pir)

    assert gateway.execute_commands() == [FULL_ON]


def test_vacancy_deadline_survives_downtime(clock, gateway, pir):
    gateway.send_reading(pir, 1)
    gateway.execute_commands()
    clock.advance_to("10:00")
    gateway.send_reading(pir, 0)
    clock.advance_to("10:04")
    clock.jump_to("10:06")

    clock.advance_to("10:10")

    assert gateway.execute_commands() == [OFF]


def test_stuck_sensor_that_goes_offline_starts_the_timeout(clock, gateway, pir):
    gateway.send_reading(gateway.add_device("pir"), 0)
    gateway.send_reading(pir, 1)
    gateway.execute_commands()
    clock.advance_to("10:00")

    gateway.send_state(pir, online=False)

    clock.advance_to("10:09:59")
    assert gateway.execute_commands() == []
    clock.advance_to("10:10")
    assert gateway.execute_commands() == [OFF]


def test_stuck_sensor_that_goes_offline_raises_one_alert(owner_api, gateway, pir):
    gateway.send_reading(pir, 1)

    gateway.send_state(pir, online=False)

    assert owner_api.list_alerts("kind") == ["offline"]


def test_returning_sensor_does_not_repeat_its_old_motion(owner_api, zone, gateway, pir):
    gateway.send_reading(pir, 1)
    gateway.send_state(pir, online=False)

    gateway.send_state(pir, online=True)

    assert owner_api.get_zone(zone)["occupancy"] == "empty"


def test_zone_is_lit_when_every_sensor_is_offline(gateway, pir):
    gateway.send_state(pir, online=False)

    assert gateway.execute_commands() == [FULL_ON]


def test_late_reading_is_stored_without_changing_occupancy(owner_api, clock, zone, gateway, pir):
    clock.advance_to("10:05")
    gateway.send_reading(pir, 1)

    gateway.send_reading(pir, 0, at=parse_site_time("09:50"))

    assert owner_api.get_zone(zone)["occupancy"] == "occupied"
    assert pir.readings.count() == 2


def test_shorter_timeout_applies_to_a_running_countdown(owner_api, clock, zone, gateway, pir):
    gateway.send_motion(pir)
    gateway.execute_commands()
    clock.advance_to("09:05")

    owner_api.patch(f"/zones/{zone.id}", {"vacancyTimeoutMin": 2})

    assert gateway.execute_commands() == [OFF]


def test_motion_during_a_pending_off_command_switches_on_again(clock, gateway, pir):
    gateway.send_motion(pir)
    gateway.execute_commands()
    clock.advance_to("09:10")
    clock.advance_by(seconds=1)

    gateway.send_reading(pir, 1)

    assert gateway.execute_commands() == [OFF, FULL_ON]


def test_manual_mode_ignores_motion(owner_api, zone, gateway, pir):
    owner_api.send_command(zone, "mode", mode="manual")

    gateway.send_reading(pir, 1)

    assert gateway.execute_commands() == []
