from datetime import datetime

import pytest

from tests.factories import SceneActionFactory, ZoneFactory
from tests.helpers import OFF, run_sweep


@pytest.fixture
def running_schedule(owner_api, zone):
    schedule = owner_api.create_schedule(zone, "08:00", "18:00").json()
    run_sweep()
    return schedule


def test_mode_applies_at_the_start_and_auto_at_the_end(owner_api, zone, get_mode_at):
    owner_api.create_schedule(zone, "10:00", "18:00")

    modes = [get_mode_at(at) for at in ("09:59:59", "10:00", "17:59:59", "18:00")]

    assert modes == ["auto", "stealth", "stealth", "auto"]


def test_only_the_start_applies_between_adjacent_schedules(
    owner_api, clock, zone, gateway, light, pir
):
    owner_api.create_schedule(zone, "08:00", "18:00", targetMode="off")
    owner_api.create_schedule(zone, "18:00", "22:00", targetMode="manual")
    run_sweep()
    gateway.send_reading(pir, 1)

    clock.advance_to("18:00")

    assert (owner_api.get_zone(zone)["mode"], gateway.execute_commands()) == ("manual", [])


def test_mode_chosen_by_hand_holds_until_the_next_boundary(
    owner_api, zone, running_schedule, get_mode_at
):
    owner_api.send_command(zone, "mode", mode="off")
    owner_api.create_schedule(zone, "20:00", "21:00")

    assert [get_mode_at("17:59"), get_mode_at("18:00")] == ["off", "auto"]


def test_unswept_boundary_does_not_replace_a_later_choice(owner_api, zone, get_mode_at):
    owner_api.create_schedule(zone, "08:00", "18:00")

    owner_api.send_command(zone, "mode", mode="off")

    assert get_mode_at("09:01") == "off"


@pytest.mark.parametrize(
    ("changes", "expected_mode"),
    [({"targetMode": "off"}, "off"), ({"enabled": False}, "auto"), ({"end": "08:30"}, "auto")],
)
def test_change_of_a_running_schedule_applies_at_once(
    owner_api, running_schedule, get_mode_at, changes, expected_mode
):
    owner_api.patch(f"/schedules/{running_schedule['id']}", changes)

    assert get_mode_at("09:00") == expected_mode


def test_deleting_a_running_schedule_restores_auto(owner_api, running_schedule, get_mode_at):
    owner_api.delete(f"/schedules/{running_schedule['id']}")

    assert get_mode_at("09:00") == "auto"


@pytest.mark.parametrize(
    ("return_time", "expected_mode"), [("10:30", "stealth"), ("12:00", "auto")]
)
def test_missed_boundary_applies_after_downtime(
    owner_api, zone, get_mode_at, return_time, expected_mode
):
    owner_api.create_schedule(zone, "10:00", "11:00")
    owner_api.send_command(zone, "mode", mode="off")

    assert get_mode_at(return_time) == expected_mode


def test_timezone_change_moves_the_schedule(owner_api, site, running_schedule, get_mode_at):
    owner_api.patch(f"/sites/{site.id}", {"timezone": "Europe/London"})

    assert [get_mode_at("09:00"), get_mode_at("16:00")] == ["auto", "stealth"]


def test_schedule_in_a_repeated_hour_starts_once(owner_api, site, zone, get_mode_at):
    owner_api.patch(f"/sites/{site.id}", {"timezone": "Europe/Berlin"})
    owner_api.create_schedule(zone, "02:30", "02:45", days=[0])

    instants = [datetime.fromisoformat(f"2027-10-31 {at}Z") for at in ("00:30", "00:45", "01:30")]

    assert list(map(get_mode_at, instants)) == ["stealth", "auto", "auto"]


def test_override_holds_across_midnight_until_the_schedule_ends(
    owner_api, clock, zone, gateway, light, pir
):
    gateway.send_reading(pir, 0)
    owner_api.create_schedule(zone, "22:00", "06:00", endsNextDay=True, targetMode="off")
    clock.advance_to("23:00")
    owner_api.send_command(zone, "on")
    gateway.execute_commands()

    clock.advance_to("Tue 00:01")
    gateway.send_reading(pir, 1)
    gateway.send_reading(pir, 0)
    clock.advance_to("Tue 05:59")
    assert gateway.execute_commands() == []

    clock.advance_to("Tue 06:00")
    assert gateway.execute_commands() == [OFF]


def test_scheduled_scene_holds_the_lights_until_the_end(
    owner_api, clock, zone, gateway, light, pir
):
    gateway.send_reading(pir, 0)
    scene = SceneActionFactory(device=light).scene
    owner_api.create_schedule(zone, "10:00", "15:00", sceneId=scene.id)

    clock.advance_to("10:00")
    assert gateway.execute_commands() == [("dim", {"level": 20})]
    clock.advance_to("14:59")
    assert gateway.execute_commands() == []
    clock.advance_to("15:00")
    assert gateway.execute_commands() == [OFF]


def test_scene_scheduled_in_two_zones_runs_once(owner_api, clock, site, zone, gateway, light):
    scene = SceneActionFactory(device=light).scene
    for scheduled_zone in (zone, ZoneFactory(site=site)):
        owner_api.create_schedule(scheduled_zone, "10:00", "11:00", sceneId=scene.id)

    clock.advance_to("10:00")

    assert len(gateway.receive_commands()) == 1
