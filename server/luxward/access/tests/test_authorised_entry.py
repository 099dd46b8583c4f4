import pytest

from tests.factories import DoorGrantFactory, ZoneFactory
from tests.helpers import parse_site_time


@pytest.fixture
def armed_zone(owner_api, site):
    """An armed zone other than the door's."""
    zone = ZoneFactory(site=site)
    owner_api.send_command(zone, "mode", mode="antitheft")
    return zone


@pytest.fixture
def sensor(gateway, armed_zone):
    return gateway.add_device("pir", zone=armed_zone)


@pytest.fixture
def get_mode(owner_api, armed_zone):
    return lambda: owner_api.get_zone(armed_zone)["mode"]


@pytest.fixture
def grant(occupant, door, armed_zone):
    return DoorGrantFactory(device=door, membership=occupant, disarm_zone_ids=[armed_zone.id])


@pytest.fixture
def enter_site(occupant_api, gateway, door, grant):
    return lambda: gateway.send_acks([occupant_api.open_door(door).json()])


def test_motion_after_a_confirmed_unlock_is_no_intrusion(
    owner_api, clock, gateway, sensor, enter_site
):
    clock.advance_by(minutes=1)
    enter_site()

    gateway.send_reading(sensor, 1)

    assert owner_api.list_alerts("kind") == []


def test_unconfirmed_unlock_disarms_nothing(occupant_api, clock, door, grant, get_mode):
    occupant_api.open_door(door)

    clock.advance_by(seconds=15)

    assert get_mode() == "antitheft"


def test_unlock_under_another_grant_disarms_nothing(clock, occupant, door, enter_site, get_mode):
    DoorGrantFactory(device=door, membership=occupant, days=[2])
    clock.advance_to("Tue 09:00")

    enter_site()

    assert get_mode() == "antitheft"


def test_zone_in_another_mode_is_unchanged(owner_api, armed_zone, enter_site, get_mode):
    owner_api.send_command(armed_zone, "mode", mode="off")

    enter_site()

    assert get_mode() == "off"


def test_zone_rearms_after_30_minutes_empty(clock, gateway, sensor, enter_site, get_mode):
    enter_site()
    gateway.send_reading(sensor, 1)
    clock.advance_to("10:00")
    gateway.send_reading(sensor, 0)

    clock.advance_to("10:29:59")
    assert get_mode() == "auto"
    clock.advance_to("10:30")
    assert get_mode() == "antitheft"


def test_schedule_boundary_cancels_rearming(owner_api, clock, armed_zone, enter_site, get_mode):
    owner_api.create_schedule(armed_zone, "01:00", "09:10", targetMode="antitheft")
    clock.advance_to("09:01")
    enter_site()

    clock.advance_to("09:10")
    clock.advance_to("10:00")

    assert get_mode() == "auto"


def test_disarming_and_rearming_are_logged(owner_api, clock, armed_zone, enter_site):
    clock.advance_by(minutes=1)
    enter_site()
    clock.advance_by(minutes=30)

    entries = owner_api.get(f"/zones/{armed_zone.id}/activity").json()["results"][:2]

    causes = [(entry["cause"], entry["actorName"]) for entry in entries]
    assert causes == [("rearming", None), ("authorised_entry", "Priya")]


def test_grant_cannot_name_another_sites_zone(owner_api, grant):
    response = owner_api.patch(f"/door-grants/{grant.id}", {"disarmZoneIds": [ZoneFactory().id]})

    assert response.status_code == 404


def test_motion_between_unlock_and_ack_is_no_intrusion(
    owner_api, occupant, occupant_api, clock, zone, gateway, pir, door
):
    owner_api.send_command(zone, "mode", mode="antitheft")
    DoorGrantFactory(device=door, membership=occupant, disarm_zone_ids=[zone.id])
    clock.advance_to("09:01")
    unlock = occupant_api.open_door(door).json()
    clock.advance_by(seconds=3)
    gateway.send_acks([unlock])
    gateway.send_reading(pir, 1, parse_site_time("09:01:02"))

    assert owner_api.list_alerts("kind") == []
