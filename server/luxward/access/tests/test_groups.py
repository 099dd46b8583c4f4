import pytest

from luxward.core.rooms import get_user_room
from tests.factories import AccessGroupFactory, DoorGrantFactory, MembershipFactory, SiteFactory
from tests.helpers import get_error


@pytest.fixture
def group(site, door):
    group = AccessGroupFactory(site=site, name="Cleaners")
    DoorGrantFactory(device=door, group=group)
    return group


def test_duplicate_name_is_refused_in_any_letter_case(owner_api, site, group):
    response = owner_api.post(f"/sites/{site.id}/access-groups", {"name": " cleaners "})

    assert get_error(response) == (400, "group_name_taken", "name")


def test_added_member_gets_the_groups_doors(owner_api, occupant_api, occupant, door, group):
    owner_api.patch(f"/access-groups/{group.id}", {"addMembershipIds": [occupant.id]})

    assert occupant_api.open_door(door).status_code == 201


def test_removed_member_loses_the_groups_doors(owner_api, occupant_api, occupant, door, group):
    group.members.add(occupant)

    owner_api.patch(f"/access-groups/{group.id}", {"removeMembershipIds": [occupant.id]})

    assert occupant_api.open_door(door).status_code == 403


def test_member_of_another_site_cannot_be_added(owner_api, group):
    body = {"addMembershipIds": [MembershipFactory(site=SiteFactory()).id]}

    assert owner_api.patch(f"/access-groups/{group.id}", body).status_code == 404


def test_deletion_notifies_the_members(owner_api, site, occupant, group, events):
    group.members.add(occupant)

    owner_api.delete(f"/access-groups/{group.id}")

    payloads = events.list_payloads("membership:update", get_user_room(occupant.user_id))
    assert payloads == [{"siteId": str(site.id)}]
