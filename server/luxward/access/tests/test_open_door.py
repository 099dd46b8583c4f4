from datetime import date, time, timedelta
from uuid import uuid4

import pytest

from luxward.access.models import AccessEvent
from luxward.ingestion.connections import synchronize_gateway
from tests.factories import AccessGroupFactory, DoorGrantFactory
from tests.helpers import get_error, parse_site_time, run_commit_hooks


@pytest.fixture
def add_grant(door, occupant):
    return lambda **fields: DoorGrantFactory(device=door, membership=occupant, **fields)


@pytest.mark.parametrize(
    ("at", "expected_status"),
    [("07:59:59", 403), ("08:00", 201), ("17:59:59", 201), ("18:00", 403), ("Tue 10:00", 403)],
)
def test_window_includes_its_start_and_excludes_its_end(
    occupant_api, clock, door, add_grant, at, expected_status
):
    add_grant()
    clock.jump_to(at)

    assert occupant_api.open_door(door).status_code == expected_status


@pytest.mark.parametrize(
    ("at", "expected_status"),
    [("Fri 22:00", 201), ("Sat 05:59", 201), ("Sat 06:00", 403), ("Fri 03:00", 403)],
)
def test_overnight_window_belongs_to_its_start_day(
    occupant_api, clock, door, add_grant, at, expected_status
):
    add_grant(days=[5], start=time(22), end=time(6), ends_next_day=True, valid_until="2027-01-08")
    clock.jump_to(at)

    assert occupant_api.open_door(door).status_code == expected_status


def test_acceptance_check_7_occupant_outside_window(
    owner_api, occupant_api, clock, site, gateway, door, add_grant
):
    add_grant()
    clock.jump_to("19:00")

    response = occupant_api.open_door(door)

    [event] = owner_api.list_access_events(site)
    assert get_error(response) == (403, "outside_window", None)
    assert (event["personName"], event["result"]) == ("Priya", "denied")
    assert gateway.receive_commands() == []


@pytest.mark.parametrize(
    ("at", "week_offset", "expected_status"),
    [("Tue 18:00", 0, 201), ("Tue 19:00", 0, 403), ("Tue 14:00", 1, 403)],
)
def test_extended_one_day_grant_applies_on_that_day_only(
    owner_api, occupant_api, clock, door, add_grant, at, week_offset, expected_status
):
    tuesday = date(2027, 1, 5)
    grant = add_grant(
        days=[2], start=time(13), end=time(17), valid_from=tuesday, valid_until=tuesday
    )
    owner_api.patch(f"/door-grants/{grant.id}", {"to": "19:00"})
    clock.jump_to(parse_site_time(at) + timedelta(weeks=week_offset))

    assert occupant_api.open_door(door).status_code == expected_status


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"valid_from": "2027-03-01"}, "grant_not_started"),
        ({"valid_until": "2027-01-03"}, "grant_expired"),
    ],
)
def test_denial_names_the_validity_date(occupant_api, door, add_grant, fields, expected_reason):
    add_grant(**fields)

    assert get_error(occupant_api.open_door(door)) == (403, expected_reason, None)


def test_grant_opens_no_other_door(occupant_api, gateway, add_grant):
    add_grant()

    assert get_error(occupant_api.open_door(gateway.add_device("door"))) == (403, "no_grant", None)


def test_one_matching_group_grant_is_enough(occupant_api, site, occupant, door, add_grant):
    add_grant(days=[6])
    group = AccessGroupFactory(site=site)
    group.members.add(occupant)
    DoorGrantFactory(device=door, group=group)

    assert occupant_api.open_door(door).status_code == 201


def test_group_grant_excludes_non_members(occupant_api, site, door):
    DoorGrantFactory(device=door, group=AccessGroupFactory(site=site))

    assert occupant_api.open_door(door).status_code == 403


def test_command_carries_the_doors_unlock_duration(owner_api, gateway, door):
    owner_api.patch(f"/doors/{door.id}", {"unlockSeconds": 12})

    owner_api.open_door(door)

    assert gateway.execute_commands() == [("open_door", {"unlockSeconds": 12})]


def test_door_is_unlocked_only_after_the_gateway_confirms(owner_api, site, gateway, door):
    owner_api.open_door(door)
    assert owner_api.list_doors(site)[0]["locked"] is True

    gateway.execute_commands()
    assert owner_api.list_doors(site)[0]["locked"] is False


def test_repeated_request_unlocks_and_logs_once(owner_api, door, events):
    command_id = uuid4()

    owner_api.open_door(door, commandId=command_id)
    owner_api.open_door(door, commandId=command_id)

    assert AccessEvent.objects.count() == len(events.list_payloads("command")) == 1


def test_log_records_an_expired_unlock(owner_api, clock, site, door):
    owner_api.open_door(door)

    clock.advance_by(seconds=15)

    [event] = owner_api.list_access_events(site)
    assert (event["result"], event["commandStatus"]) == ("granted", "expired")


def test_expired_unlock_is_never_delivered_again(owner_api, clock, gateway, door, events):
    owner_api.open_door(door)
    events.clear()
    clock.jump_to("09:00:20")

    with run_commit_hooks():
        synchronize_gateway(gateway.row.id)
    clock.advance_by(minutes=10)

    assert gateway.receive_commands() == []


@pytest.mark.parametrize("target_fixture", ["door", "zone"])
def test_commands_route_refuses_to_open_a_door(request, owner_api, target_fixture):
    response = owner_api.send_command(request.getfixturevalue(target_fixture), "open_door")

    assert get_error(response) == (400, "unsupported_action", "action")


def test_occupant_can_poll_their_own_command(occupant_api, door, add_grant):
    add_grant()

    assert occupant_api.get_command(occupant_api.open_door(door).json())["status"] == "queued"


def test_future_grant_determines_the_denial_reason_beside_an_expired_one(
    occupant_api, door, add_grant
):
    add_grant(valid_until="2026-12-01")
    add_grant(valid_from="2027-02-01")

    assert get_error(occupant_api.open_door(door)) == (403, "grant_not_started", None)


def test_device_of_another_type_is_not_found(owner_api, light):
    assert get_error(owner_api.open_door(light)) == (404, "not_found", None)


def test_removed_door_is_not_found(owner_api, door):
    owner_api.delete(f"/devices/{door.id}")

    assert get_error(owner_api.open_door(door)) == (404, "not_found", None)
