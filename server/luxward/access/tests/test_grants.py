import pytest

from luxward.access.models import DoorGrant
from tests.factories import DeviceFactory, DoorGrantFactory, MembershipFactory, SiteFactory
from tests.helpers import get_error

TERMS = {"days": [1], "from": "08:00", "to": "18:00"}


@pytest.fixture
def create_grant(owner_api, site, occupant, door):
    body = TERMS | {"membershipId": occupant.id, "deviceId": door.id}
    return lambda fields: owner_api.post(f"/sites/{site.id}/door-grants", body | fields)


@pytest.fixture
def create_batch(owner_api, site, occupant):
    def post_batch(*doors):
        body = TERMS | {"membershipId": occupant.id, "deviceIds": [door.id for door in doors]}
        return owner_api.post(f"/sites/{site.id}/door-grants/batch", body)

    return post_batch


def test_days_and_times_are_normalized(create_grant):
    grant = create_grant({"days": [5, 1, 5], "from": "8:00", "to": "18:30:00"}).json()

    assert (grant["days"], grant["from"], grant["to"]) == ([1, 5], "08:00", "18:30")


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_field"),
    [
        ({"days": []}, "empty", "days"),
        ({"days": [7]}, "max_value", "days.0"),
        ({"from": "22:00", "to": "06:00"}, "end_before_start", "to"),
        ({"to": "08:00"}, "end_before_start", "to"),
        ({"endsNextDay": True}, "window_too_long", "to"),
        (
            {"validFrom": "2027-02-02", "validUntil": "2027-02-01"},
            "last_day_before_first",
            "validUntil",
        ),
        ({"validFrom": "2027-02-02", "validUntil": "2027-02-05"}, "no_valid_day", "days"),
        ({"validFrom": "9999-12-31"}, "invalid", "validFrom"),
    ],
)
def test_invalid_terms_are_refused(create_grant, fields, expected_code, expected_field):
    assert get_error(create_grant(fields)) == (400, expected_code, expected_field)


def test_member_of_another_site_is_not_found(create_grant):
    membership = MembershipFactory(site=SiteFactory())

    assert create_grant({"membershipId": membership.id}).status_code == 404


def test_device_that_is_no_door_is_not_found(create_grant, light):
    assert create_grant({"deviceId": light.id}).status_code == 404


def test_batch_creates_one_grant_for_each_door(create_batch, gateway, door):
    grants = create_batch(door, gateway.add_device("door", name="Store"), door).json()

    assert [grant["doorName"] for grant in grants] == ["Main entrance", "Store"]


def test_batch_with_another_sites_door_creates_nothing(create_batch, door):
    response = create_batch(door, DeviceFactory(type="door"))

    assert (response.status_code, DoorGrant.objects.count()) == (404, 0)


def test_update_is_validated_with_the_stored_terms(owner_api, occupant, door):
    grant = DoorGrantFactory(device=door, membership=occupant)

    response = owner_api.patch(f"/door-grants/{grant.id}", {"from": "19:00"})

    assert get_error(response) == (400, "end_before_start", "to")


def test_deleted_grant_no_longer_opens_the_door(owner_api, occupant_api, occupant, door):
    grant = DoorGrantFactory(device=door, membership=occupant)

    owner_api.delete(f"/door-grants/{grant.id}")

    assert occupant_api.open_door(door).status_code == 403
