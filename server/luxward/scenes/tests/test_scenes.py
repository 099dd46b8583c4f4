import pytest

from tests.factories import DeviceFactory, SceneActionFactory, ZoneFactory
from tests.helpers import get_error, run_sweep


@pytest.fixture
def scene(light):
    return SceneActionFactory(device=light).scene


@pytest.fixture
def create_scene(owner_api, site):
    def post_scene(*devices, action="on"):
        actions = [{"deviceId": device.id, "action": action} for device in devices]
        return owner_api.post(f"/sites/{site.id}/scenes", {"name": "Open up", "actions": actions})

    return post_scene


def test_scene_cannot_open_a_door(create_scene, door):
    assert get_error(create_scene(door, action="open_door")) == (
        400,
        "unsupported_action",
        "action",
    )


def test_device_of_another_site_is_not_found(create_scene):
    assert create_scene(DeviceFactory()).status_code == 404


def test_two_actions_for_one_device_are_refused(create_scene, light):
    assert get_error(create_scene(light, light)) == (400, "invalid", "actions")


def test_update_replaces_the_actions(owner_api, gateway, scene):
    action = {
        "deviceId": gateway.add_device("aircon").id,
        "action": "on",
        "value": {"setpointC": 22},
    }

    owner_api.put(f"/scenes/{scene.id}", {"name": "Cool", "actions": [action]})
    owner_api.run_scene(scene)

    assert gateway.execute_commands() == [("on", {"setpointC": 22})]


def test_run_with_2_silent_lights_of_40_names_both(owner_api, clock, site, gateway, scene):
    other_zone = ZoneFactory(site=site)
    lights = [gateway.add_device("light", zone=other_zone) for _ in range(39)]
    for light in lights:
        SceneActionFactory(scene=scene, device=light)
    silent_names = {light.serial: light.name for light in lights[:2]}

    command = owner_api.run_scene(scene).json()
    gateway.send_acks(
        item for item in gateway.receive_commands() if item["serial"] not in silent_names
    )
    clock.advance_by(seconds=15)

    results = owner_api.get_command(command)["results"]
    failed_names = {result["deviceName"] for result in results if result["status"] != "done"}
    assert (len(results), failed_names) == (40, set(silent_names.values()))


def test_run_starts_an_override_in_the_scenes_name(owner_api, zone, gateway, scene):
    owner_api.run_scene(scene)
    gateway.execute_commands()

    status = owner_api.get_zone(zone)["status"]
    assert (status["cause"], status["actorName"]) == ("scene", "Presentation")


def test_recent_runs_hold_only_scene_commands(owner_api, site, light, scene):
    owner_api.send_command(light, "on")
    owner_api.run_scene(scene)

    runs = owner_api.get(f"/sites/{site.id}/scene-runs").json()

    assert [run["actorName"] for run in runs] == ["Presentation"]


def test_removed_device_is_omitted_from_the_actions(owner_api, site, zone, scene):
    owner_api.delete(f"/zones/{zone.id}")

    assert owner_api.get(f"/sites/{site.id}/scenes").json()[0]["actions"] == []


def test_scene_without_devices_cannot_run(owner_api, zone, scene):
    owner_api.delete(f"/zones/{zone.id}")

    assert get_error(owner_api.run_scene(scene)) == (400, "no_devices", None)


def test_deletion_ends_the_schedules_that_run_the_scene(owner_api, zone, scene):
    owner_api.create_schedule(zone, "08:00", "18:00", sceneId=scene.id)
    run_sweep()

    owner_api.delete(f"/scenes/{scene.id}")
    run_sweep()

    assert owner_api.get(f"/zones/{zone.id}/schedules").json() == []
    assert owner_api.get_zone(zone)["calendar"]["scheduleId"] is None
