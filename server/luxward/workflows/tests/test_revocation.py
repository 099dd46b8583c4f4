import pytest

from luxward.alerts.tasks import send_due_pushes
from luxward.notifications.tasks import send_due_mail
from tests.factories import AccessGroupFactory, DoorGrantFactory, MembershipFactory, ZoneFactory
from tests.fake_gateway import FakeGateway
from tests.helpers import get_error, run_commit_hooks


@pytest.fixture
def owner_path(site):
    return f"/memberships/{site.memberships.get(role='owner').id}"


@pytest.fixture(params=["revoked", "demoted"])
def remove_manager_rights(request, owner_api, manager):
    if request.param == "revoked":
        return lambda: owner_api.post(f"/memberships/{manager.id}/revoke")
    return lambda: owner_api.patch(f"/memberships/{manager.id}", {"role": "occupant"})


def test_acceptance_check_11_revoke_access(owner_api, occupant_api, site, occupant, door):
    DoorGrantFactory(device=door, membership=occupant)

    owner_api.post(f"/memberships/{occupant.id}/revoke")

    assert occupant_api.get("/sites").json() == []
    assert occupant_api.get(f"/sites/{site.id}/doors").status_code == 404


def test_former_members_attempt_is_logged(owner_api, occupant_api, site, door):
    occupant_api.post(f"/sites/{site.id}/leave")

    occupant_api.open_door(door)

    assert owner_api.list_access_events(site)[0]["reason"] == "access_revoked"


def test_undelivered_unlock_is_cancelled(owner_api, manager_api, door, remove_manager_rights):
    command = manager_api.open_door(door).json()

    remove_manager_rights()

    assert owner_api.get_command(command)["error"] == "cancelled"


def test_issuers_invitations_are_cancelled(anonymous_api, manager_api, site, remove_manager_rights):
    code = manager_api.invite_person(site).json()["inviteCode"]

    remove_manager_rights()

    response = anonymous_api.post("/invitations/preview", {"inviteCode": code})
    assert get_error(response) == (400, "invite_cancelled", "inviteCode")


def test_person_invited_again_has_no_old_grants_or_groups(
    owner_api, occupant_api, clock, site, occupant, door
):
    DoorGrantFactory(device=door, membership=occupant)
    DoorGrantFactory(device=door, group=AccessGroupFactory(site=site)).group.members.add(occupant)
    owner_api.post(f"/memberships/{occupant.id}/revoke")
    clock.advance_by(minutes=1)

    code = owner_api.invite_person(site, occupant.email).json()["inviteCode"]
    occupant_api.post("/invitations/accept", {"inviteCode": code})

    assert get_error(occupant_api.open_door(door)) == (403, "no_grant", None)


def test_manager_cannot_revoke_the_owner(manager_api, owner_path):
    assert get_error(manager_api.post(f"{owner_path}/revoke")) == (403, "owner_required", None)


def test_manager_cannot_demote_the_owner(manager_api, owner_path):
    response = manager_api.patch(owner_path, {"role": "occupant"})

    assert get_error(response) == (403, "owner_required", None)


def test_role_change_cannot_make_an_owner(manager_api, manager):
    response = manager_api.patch(f"/memberships/{manager.id}", {"role": "owner"})

    assert get_error(response) == (400, "invalid_choice", "role")


def test_owner_cannot_leave_before_a_transfer(owner_api, site):
    assert get_error(owner_api.post(f"/sites/{site.id}/leave")) == (403, "transfer_required", None)


def test_transfer_makes_the_previous_owner_a_manager(owner_api, occupant_api, occupant):
    owner_api.post(f"/memberships/{occupant.id}/transfer-ownership")

    roles = [api.get("/sites").json()[0]["role"] for api in (owner_api, occupant_api)]
    assert roles == ["manager", "owner"]


def test_ownership_cannot_be_transferred_to_an_invitation(owner_api, site):
    invitation = owner_api.invite_person(site).json()

    response = owner_api.post(f"/memberships/{invitation['id']}/transfer-ownership")

    assert get_error(response) == (400, "invalid_new_owner", None)


def test_revocation_cancels_the_fallback_mail(
    owner_api, manager, manager_api, clock, gateway, light, mailoutbox
):
    manager_api.put("/me/push-token", {"token": "phone-2"})
    gateway.send_state(light, online=False)
    with run_commit_hooks():
        send_due_pushes()
    owner_api.post(f"/memberships/{manager.id}/revoke")
    clock.advance_by(seconds=15)
    send_due_mail()

    assert [manager.email] not in [mail.to for mail in mailoutbox]


def test_revocation_keeps_the_fallback_mail_of_another_site(owner_api, manager, events, mailoutbox):
    other_zone = ZoneFactory()
    MembershipFactory(site=other_zone.site, user=manager.user, role="manager")
    other_gateway = FakeGateway(other_zone, events)
    other_gateway.send_state(other_gateway.add_device("light"), online=False)
    with run_commit_hooks():
        send_due_pushes()
    owner_api.post(f"/memberships/{manager.id}/revoke")
    send_due_mail()

    assert [manager.email] in [mail.to for mail in mailoutbox]
