import pytest

from tests.factories import GatewayFactory, SiteFactory, ZoneFactory
from tests.helpers import count_queries, get_error


def create_site(api, **fields):
    return api.post("/sites", {"name": "Shop A", "type": "store", "timezone": "UTC"} | fields)


def test_creator_becomes_the_owner(occupant_api):
    create_site(occupant_api)

    roles = {site["name"]: site["role"] for site in occupant_api.get("/sites").json()}
    assert roles == {"Harbour Office": "occupant", "Shop A": "owner"}


def test_list_omits_other_users_sites(owner_api, site):
    SiteFactory()

    assert [item["id"] for item in owner_api.get("/sites").json()] == [str(site.id)]


def test_timestamp_has_the_sites_offset(owner_api):
    site = create_site(owner_api, timezone="asia/kolkata").json()

    assert site["createdAt"] == "2027-01-04T06:30:00+05:30"


def test_position_accepts_a_decimal_comma(owner_api):
    site = create_site(owner_api, lat=" 1,2839", lng="-103,85").json()

    assert (site["lat"], site["lng"]) == (1.2839, -103.85)


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_field"),
    [
        ({"name": "  "}, "blank", "name"),
        ({"name": "x" * 61}, "max_length", "name"),
        ({"type": "castle"}, "invalid_choice", "type"),
        ({"timezone": "Mars/Olympus"}, "invalid_timezone", "timezone"),
        ({"lat": 1}, "incomplete_position", "lng"),
        ({"lat": None, "lng": 1}, "incomplete_position", "lat"),
        ({"lat": 91, "lng": 0}, "max_value", "lat"),
        ({"lat": "nan", "lng": 0}, "invalid", "lat"),
    ],
)
def test_invalid_field_is_named(owner_api, fields, expected_code, expected_field):
    assert get_error(create_site(owner_api, **fields)) == (400, expected_code, expected_field)


def test_summary_counts_zones_and_gateways(owner_api, site, gateway):
    ZoneFactory(site=site)
    GatewayFactory(site=site, status="offline")
    gateway.add_device("light", last_reading={"on": True})
    gateway.add_device("light", last_reading={"on": True})

    assert owner_api.get("/sites").json()[0]["summary"] == {
        "zoneCount": 2,
        "litZoneCount": 1,
        "gatewayCount": 2,
        "offlineGatewayCount": 1,
        "openAlertCount": 0,
        "todayKwh": None,
    }


def test_occupant_gets_no_summary(occupant_api):
    assert occupant_api.get("/sites").json()[0]["summary"] is None


def test_query_count_is_independent_of_the_site_count(owner_api):
    expected_count = count_queries(lambda: owner_api.get("/sites"))
    SiteFactory.create_batch(5, owner=owner_api.user)

    assert count_queries(lambda: owner_api.get("/sites")) == expected_count


def test_changed_details_are_stored(owner_api, site):
    changes = {"name": "Shop B", "type": "store", "lat": 10.77, "lng": 106.7}

    owner_api.patch(f"/sites/{site.id}", changes)

    assert owner_api.get("/sites").json()[0].items() >= changes.items()


def test_position_can_be_cleared(owner_api, site):
    owner_api.patch(f"/sites/{site.id}", {"lat": 10.77, "lng": 106.7})

    response = owner_api.patch(f"/sites/{site.id}", {"lat": None, "lng": None}).json()

    assert (response["lat"], response["lng"]) == (None, None)
