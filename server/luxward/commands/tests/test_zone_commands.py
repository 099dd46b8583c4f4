from tests.helpers import count_queries, get_error


def test_each_confirmed_light_gets_one_child_command(owner_api, zone, gateway, light, pir):
    gateway.add_device("light")
    gateway.add_device("light", state="pending")

    owner_api.send_command(zone, "dim", level=40)

    assert gateway.execute_commands() == [("dim", {"level": 40})] * 2


def test_parent_is_done_only_when_every_child_is(owner_api, zone, gateway, light):
    gateway.add_device("light")
    parent = owner_api.send_command(zone, "on").json()
    first_child, second_child = gateway.receive_commands()

    gateway.send_acks([first_child])
    assert owner_api.get_command(parent)["status"] == "sent"

    gateway.send_acks([second_child])
    assert owner_api.get_command(parent)["status"] == "done"


def test_expired_parent_names_the_silent_device(owner_api, clock, zone, gateway, light):
    gateway.add_device("light", name="Window row")
    parent = owner_api.send_command(zone, "on").json()
    children = gateway.receive_commands()
    gateway.send_acks([child for child in children if child["serial"] == light.serial])

    clock.advance_by(seconds=15)

    parent = owner_api.get_command(parent)
    statuses = {result["deviceName"]: result["status"] for result in parent["results"]}
    assert parent["status"] == "expired"
    assert statuses == {"Pendant": "done", "Window row": "expired"}


def test_parent_fails_when_a_child_fails(owner_api, zone, gateway, light):
    parent = owner_api.send_command(zone, "on").json()

    gateway.send_acks(gateway.receive_commands(), "failed", error="jammed")

    assert owner_api.get_command(parent)["error"] == "device_error"


def test_zone_without_lights_refuses_a_light_command(owner_api, zone):
    assert get_error(owner_api.send_command(zone, "on")) == (400, "no_devices", None)


def test_mode_command_that_changes_no_light_is_done_at_once(owner_api, zone):
    assert owner_api.send_command(zone, "mode", mode="manual").json()["status"] == "done"


def test_mode_changes_although_a_light_is_silent(owner_api, clock, zone, gateway, light, pir):
    owner_api.send_command(zone, "mode", mode="manual")
    gateway.send_reading(pir, 1)

    command = owner_api.send_command(zone, "mode", mode="auto").json()
    clock.advance_by(seconds=15)

    assert owner_api.get_command(command)["status"] == "expired"
    assert owner_api.get_zone(zone)["mode"] == "auto"


def test_query_count_is_the_same_for_2_and_200_lights(owner_api, zone, gateway, light):
    def dim_zone():
        owner_api.send_command(zone, "dim", level=40)
        gateway.execute_commands()

    gateway.add_device("light")
    dim_zone()
    expected_count = count_queries(dim_zone)
    for _ in range(198):
        gateway.add_device("light")

    assert count_queries(dim_zone) == expected_count


def test_mode_command_names_an_offline_light(owner_api, zone, gateway, light):
    gateway.send_state(light, online=False)

    [result] = owner_api.send_command(zone, "mode", mode="stealth").json()["results"]

    assert (result["deviceName"], result["error"]) == ("Pendant", "device_offline")
