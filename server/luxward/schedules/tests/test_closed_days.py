import pytest

from tests.factories import DoorGrantFactory, ZoneFactory
from tests.helpers import get_error

MONDAY, TUESDAY = "2027-01-04", "2027-01-05"


def test_closed_day_replaces_schedules_for_its_dates(owner_api, zone, get_mode_at):
    owner_api.create_schedule(zone, "10:00", "18:00", days=[2, 3])
    owner_api.create_closed_day(zone, TUESDAY, TUESDAY)

    times = ["Mon 23:59", "Tue 00:00", "Tue 10:00", "Tue 18:00", "Wed 00:00", "Wed 10:00"]

    assert list(map(get_mode_at, times)) == ["auto", "off", "off", "off", "auto", "stealth"]


def test_zone_taken_out_of_a_closed_day_returns_to_auto(owner_api, site, zone, get_mode_at):
    closed_day = owner_api.create_closed_day(zone, MONDAY, MONDAY).json()
    assert get_mode_at("09:00") == "off"

    zone_ids = [ZoneFactory(site=site).id]
    owner_api.put(f"/closed-days/{closed_day['id']}", closed_day | {"zoneIds": zone_ids})
    assert get_mode_at("09:00") == "auto"


def test_deletion_resumes_the_running_schedule(owner_api, zone, get_mode_at):
    owner_api.create_schedule(zone, "08:00", "18:00")
    closed_day = owner_api.create_closed_day(zone, MONDAY, MONDAY).json()
    get_mode_at("09:00")

    owner_api.delete(f"/closed-days/{closed_day['id']}")

    assert get_mode_at("09:01") == "stealth"


def test_dates_in_reverse_order_are_refused(owner_api, zone):
    response = owner_api.create_closed_day(zone, TUESDAY, MONDAY)

    assert get_error(response) == (400, "last_day_before_first", "lastDate")


def test_grant_applies_on_a_closed_day_by_default(owner_api, occupant_api, zone, occupant, door):
    DoorGrantFactory(device=door, membership=occupant)
    owner_api.create_closed_day(zone, MONDAY, MONDAY)

    assert occupant_api.open_door(door).status_code == 201


@pytest.fixture
def suspended_grant(owner_api, zone, occupant, door):
    owner_api.create_closed_day(zone, MONDAY, "2027-01-31")
    return DoorGrantFactory(device=door, membership=occupant, valid_on_closed_days=False)


def test_denial_names_the_closed_day(occupant_api, door, suspended_grant):
    assert get_error(occupant_api.open_door(door)) == (403, "closed_day", None)


def test_next_window_follows_the_closed_days(occupant_api, site, suspended_grant):
    [door] = occupant_api.list_doors(site)

    assert door["access"]["nextStart"] == "2027-02-01T08:00:00+08:00"
