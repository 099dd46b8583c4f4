import pytest

from luxward.core.rooms import get_site_room, get_zone_room
from tests.helpers import FULL_ON, OFF


@pytest.fixture
def occupied_zone(zone, gateway, light, pir):
    gateway.send_reading(pir, 1)
    gateway.execute_commands()
    return zone


@pytest.fixture
def overridden_zone(owner_api, gateway, occupied_zone):
    owner_api.send_command(occupied_zone, "dim", level=40)
    gateway.execute_commands()
    return occupied_zone


def test_status_names_the_user_and_the_end(owner_api, overridden_zone):
    assert owner_api.get_zone(overridden_zone)["status"] == {
        "code": "override",
        "until": "2027-01-04T11:00:00+08:00",
        "cause": "user",
        "actorName": "Alex",
    }


def test_zone_omits_the_users_name_for_an_occupant(occupant_api, overridden_zone):
    status = occupant_api.get_zone(overridden_zone)["status"]

    assert (status["cause"], status["actorName"]) == ("user", None)


def test_zone_list_omits_the_users_name_for_an_occupant(occupant_api, site, overridden_zone):
    [zone] = occupant_api.get(f"/sites/{site.id}/zones").json()

    assert zone["status"]["actorName"] is None


def test_event_has_the_users_name_only_for_managers(site, events, overridden_zone):
    rooms = [get_site_room(site.id), get_zone_room(overridden_zone.id)]

    payloads = [events.list_payloads("zone:update", room)[-1] for room in rooms]

    assert [payload["zones"][0]["status"]["actorName"] for payload in payloads] == ["Alex", None]


def test_override_holds_through_further_motion(clock, gateway, pir, overridden_zone):
    gateway.send_reading(pir, 0)
    clock.advance_to("09:05")

    gateway.send_reading(pir, 1)

    assert gateway.execute_commands() == []


def test_override_ends_after_two_hours(clock, gateway, overridden_zone):
    clock.advance_to("11:00")

    assert gateway.execute_commands() == [FULL_ON]


def test_override_ends_when_the_vacancy_timeout_elapses(clock, gateway, pir, overridden_zone):
    gateway.send_reading(pir, 0)

    clock.advance_to("09:10")

    assert gateway.execute_commands() == [OFF]


def test_selecting_the_present_mode_resumes_it(owner_api, gateway, overridden_zone):
    owner_api.send_command(overridden_zone, "mode", mode="auto")

    assert gateway.execute_commands() == [FULL_ON]


def test_first_motion_in_a_new_zone_ends_the_override(owner_api, clock, zone, gateway, light, pir):
    owner_api.send_command(zone, "dim", level=40)
    gateway.execute_commands()
    clock.advance_to("09:01")

    gateway.send_reading(pir, 1)
    gateway.send_reading(pir, 0)

    assert gateway.execute_commands() == [FULL_ON]
    clock.advance_to("09:11")
    assert gateway.execute_commands() == [OFF]


def test_expired_command_starts_no_override(owner_api, clock, occupied_zone):
    owner_api.send_command(occupied_zone, "off")

    clock.advance_by(seconds=15)

    assert owner_api.get_zone(occupied_zone)["status"]["code"] == "occupied"


def test_failed_command_starts_no_override(owner_api, gateway, occupied_zone):
    owner_api.send_command(occupied_zone, "off")

    gateway.send_acks(gateway.receive_commands(), "failed")

    assert owner_api.get_zone(occupied_zone)["status"]["code"] == "occupied"


def test_echo_before_the_acknowledgement_is_not_corrected(owner_api, gateway, light, occupied_zone):
    owner_api.send_command(light, "off")
    gateway.receive_commands()

    gateway.send_state(light, on=False, source="command")

    assert gateway.receive_commands() == []


def test_command_sent_before_resume_starts_no_override(owner_api, clock, gateway, occupied_zone):
    owner_api.send_command(occupied_zone, "off")
    clock.advance_by(seconds=1)
    owner_api.send_command(occupied_zone, "mode", mode="auto")

    gateway.execute_commands()

    assert owner_api.get_zone(occupied_zone)["status"]["code"] == "occupied"


def test_wall_switch_starts_an_override(owner_api, gateway, light, occupied_zone):
    gateway.send_state(light, on=True, level=20, source="manual")

    status = owner_api.get_zone(occupied_zone)["status"]
    assert (status["code"], status["actorName"]) == ("override", None)
    assert gateway.receive_commands() == []


def test_echo_of_a_command_starts_no_override(owner_api, gateway, light, occupied_zone):
    gateway.send_state(light, on=True, level=99, source="command")

    assert owner_api.get_zone(occupied_zone)["status"]["code"] == "occupied"


def test_light_that_rejoins_in_an_empty_zone_is_switched_off(owner_api, zone, gateway, light, pir):
    gateway.send_reading(pir, 0)

    gateway.send_state(light, on=True, level=100, source="rejoin")

    assert gateway.execute_commands() == [OFF]
    assert owner_api.get_zone(zone)["status"]["code"] == "vacant"
