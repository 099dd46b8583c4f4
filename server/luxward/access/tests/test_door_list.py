from datetime import time

import pytest

from tests.factories import AccessEventFactory, DoorGrantFactory
from tests.helpers import count_queries, get_error, parse_site_time


@pytest.fixture
def get_access(occupant_api, site, occupant, door):
    def grant_and_list(*grants):
        for fields in grants:
            DoorGrantFactory(device=door, membership=occupant, **fields)
        return occupant_api.list_doors(site)[0]["access"]

    return grant_and_list


def test_occupant_lists_only_doors_with_an_unexpired_grant(
    occupant_api, site, gateway, occupant, door
):
    gateway.add_device("door")
    expired_door = gateway.add_device("door")
    DoorGrantFactory(device=expired_door, membership=occupant, valid_until="2027-01-03")
    DoorGrantFactory(device=door, membership=occupant)

    assert [item["name"] for item in occupant_api.list_doors(site)] == ["Main entrance"]


def test_adjoining_grants_give_one_end_time(get_access):
    access = get_access({}, {"start": time(18), "end": time(21)})

    assert access["until"] == "2027-01-04T21:00:00+08:00"


def test_permanent_access_has_no_end(get_access):
    always = {"days": list(range(7)), "start": time(0), "end": time(0), "ends_next_day": True}

    assert get_access(always) == {
        "isAllowed": True,
        "until": None,
        "nextStart": None,
        "nextEnd": None,
    }


def test_next_window_is_found_months_ahead(get_access):
    access = get_access({"valid_from": "2027-06-01"})

    assert (access["isAllowed"], access["nextStart"]) == (False, "2027-06-07T08:00:00+08:00")


def test_last_opening_ignores_denied_and_unconfirmed_attempts(owner_api, site, door):
    AccessEventFactory(device=door, result="forced", at=parse_site_time("08:00"))
    AccessEventFactory(device=door, result="denied")
    owner_api.open_door(door)

    expected = {"result": "forced", "at": "2027-01-04T08:00:00+08:00"}
    assert owner_api.list_doors(site)[0]["lastOpening"] == expected


def test_occupant_does_not_see_other_peoples_openings(occupant_api, site, occupant, door):
    DoorGrantFactory(device=door, membership=occupant)
    AccessEventFactory(device=door)

    assert occupant_api.list_doors(site)[0]["lastOpening"] is None


def test_settings_are_stored(owner_api, site, door):
    changes = {"name": "Cửa chính", "unlockSeconds": 8, "lat": 1.28, "lng": 103.85}

    owner_api.patch(f"/doors/{door.id}", changes)

    assert changes.items() <= owner_api.list_doors(site)[0].items()


def test_unlock_duration_above_a_minute_is_refused(owner_api, door):
    response = owner_api.patch(f"/doors/{door.id}", {"unlockSeconds": 61})

    assert get_error(response) == (400, "max_value", "unlockSeconds")


@pytest.mark.parametrize("api_fixture", ["owner_api", "occupant_api"])
def test_query_count_is_independent_of_the_door_count(
    request, site, gateway, occupant, api_fixture
):
    api = request.getfixturevalue(api_fixture)

    def count_queries_after_adding(door_count):
        for _ in range(door_count):
            grant = DoorGrantFactory(device=gateway.add_device("door"), membership=occupant)
            AccessEventFactory(device=grant.device)
        return count_queries(lambda: api.list_doors(site))

    assert count_queries_after_adding(1) == count_queries_after_adding(10)
