import pytest


@pytest.fixture
def list_activity(owner_api, zone):
    def get_fields(*fields):
        entries = owner_api.get(f"/zones/{zone.id}/activity").json()["results"]
        return [tuple(entry[field] for field in fields) for entry in reversed(entries)]

    return get_fields


def test_mode_change_names_the_user(owner_api, zone, list_activity):
    owner_api.send_command(zone, "mode", mode="stealth")

    assert list_activity("kind", "actorName", "mode") == [("mode_changed", "Alex", "stealth")]


def test_command_to_several_lights_is_one_entry(owner_api, zone, gateway, light, list_activity):
    gateway.add_device("light")
    owner_api.send_command(zone, "dim", level=40)

    for command in gateway.receive_commands():
        gateway.send_acks([command])

    assert list_activity("kind", "actorName", "level") == [("lights_changed", "Alex", 40)]


def test_automatic_switching_names_its_cause(clock, gateway, light, pir, list_activity):
    for value in (0, 1, 0):
        gateway.send_reading(pir, value)
    gateway.execute_commands()
    clock.advance_by(minutes=10)
    gateway.execute_commands()

    assert list_activity("cause", "level") == [("motion", 100), ("vacancy", 0)]


def test_wall_switch_and_the_end_of_its_override_are_logged(clock, gateway, light, list_activity):
    gateway.send_state(light, on=True, source="manual")

    clock.advance_by(hours=2)

    expected = [("lights_changed", "wall_switch"), ("mode_resumed", "automation")]
    assert list_activity("kind", "cause") == expected


def test_schedule_start_and_end_are_logged(owner_api, clock, zone, list_activity):
    owner_api.create_schedule(zone, "10:00", "11:00")

    clock.advance_to("10:00")
    clock.advance_to("11:00")

    assert list_activity("cause", "mode") == [("schedule", "stealth"), ("schedule_end", "auto")]


def test_command_to_one_light_names_it(owner_api, gateway, light, list_activity):
    owner_api.send_command(light, "off")
    gateway.execute_commands()

    assert list_activity("deviceName", "level") == [("Pendant", 0)]
