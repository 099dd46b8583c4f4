from datetime import time

import pytest

from tests.factories import AccessGroupFactory, DoorGrantFactory, MembershipFactory, ZoneFactory
from tests.helpers import count_queries


@pytest.fixture
def list_names(owner_api, site):
    def get_names(**filters):
        page = owner_api.get(f"/sites/{site.id}/memberships", filters).json()
        return [person["displayName"] for person in page["results"]]

    return get_names


def test_invitations_come_first_then_the_owner_then_names(owner_api, site, list_names):
    for name in ("Zoe", "Đào", "aaron"):
        MembershipFactory(site=site, user__display_name=name)
    owner_api.invite_person(site)

    assert list_names() == ["kim@example.com", "Alex", "aaron", "Đào", "Zoe"]


@pytest.mark.parametrize("search", ["nguyen", " DUC  nguyễn ", "DUC@"])
def test_search_ignores_case_accents_and_word_order(site, list_names, search):
    MembershipFactory(site=site, user__display_name="Nguyễn Đức", user__email="duc@example.com")

    assert list_names(search=search) == ["Nguyễn Đức"]


def test_group_filter_selects_its_members(site, occupant, list_names):
    group = AccessGroupFactory(site=site)
    group.members.add(occupant)

    assert list_names(groupId=group.id) == ["Priya"]


def test_pages_hold_each_person_once_despite_equal_names(owner_api, site):
    MembershipFactory.create_batch(70, site=site, user__display_name="Nguyễn")

    people = owner_api.list_all_pages(f"/sites/{site.id}/memberships")

    assert len(people) == len({person["id"] for person in people}) == 71


def test_query_count_is_independent_of_the_people_count(site, door, list_names):
    def count_queries_after_adding(person_count):
        for membership in MembershipFactory.create_batch(person_count, site=site):
            grant = DoorGrantFactory(device=door, group=AccessGroupFactory(site=site))
            grant.group.members.add(membership)
        return count_queries(list_names)

    assert count_queries_after_adding(1) == count_queries_after_adding(20)


def test_week_splits_an_overnight_window_at_midnight(owner_api, occupant, door):
    terms = {"days": [0], "start": time(21), "end": time(2), "ends_next_day": True}
    DoorGrantFactory(device=door, membership=occupant, **terms)

    week = owner_api.get(f"/memberships/{occupant.id}").json()["week"]

    assert {day["date"]: day["segments"] for day in week if day["segments"]} == {
        "2027-01-04": [{"startMinute": 0, "endMinute": 120}],
        "2027-01-10": [{"startMinute": 1260, "endMinute": 1440}],
    }


def test_promoted_occupant_can_manage(owner_api, occupant_api, site, occupant):
    owner_api.patch(f"/memberships/{occupant.id}", {"role": "manager"})

    assert occupant_api.get(f"/sites/{site.id}/devices").status_code == 200


def test_zone_of_another_site_cannot_be_assigned(owner_api, occupant):
    response = owner_api.patch(f"/memberships/{occupant.id}", {"zoneId": ZoneFactory().id})

    assert response.status_code == 404


def test_person_revoked_twice_is_listed_once(clock, site, list_names):
    user = MembershipFactory(site=site, status="revoked", user__display_name="Kim").user
    clock.advance_by(days=1)
    MembershipFactory(site=site, status="revoked", user=user)

    assert list_names(status="revoked") == ["Kim"]
