import pytest

from luxward.notifications.mail_delivery import deliver_due_mail
from tests.factories import AccessGroupFactory, MembershipFactory
from tests.helpers import ApiClient, count_queries, get_error


@pytest.fixture
def invite_batch(owner_api, site):
    def post_batch(emails, **fields):
        body = {"emails": emails, "role": "occupant"} | fields
        return owner_api.post(f"/sites/{site.id}/memberships/batch", body)

    return post_batch


def test_mail_holds_the_code_and_its_link(owner_api, site, mailoutbox):
    invitation = owner_api.invite_person(site).json()

    deliver_due_mail()

    [mail] = mailoutbox
    assert mail.subject == "Alex invited you to Harbour Office"
    assert invitation["inviteLink"].endswith(f"/join#{invitation['inviteCode']}")
    assert invitation["inviteLink"] in mail.body


def test_site_name_stays_text_in_the_mail(owner_api, site, mailoutbox):
    site.name = "<b>A & B</b>"
    site.save()
    owner_api.invite_person(site)

    deliver_due_mail()

    assert "<b>A & B</b>" in mailoutbox[0].body
    assert "<b>" not in mailoutbox[0].alternatives[0].content


def test_join_page_links_to_the_app(anonymous_api):
    assert 'href="luxward://join/"' in anonymous_api.get("/join").text


def test_invitation_with_the_owner_role_is_refused(owner_api, site):
    assert get_error(owner_api.invite_person(site, role="owner")) == (400, "invalid_choice", "role")


def test_active_member_cannot_be_invited_to_another_role(owner_api, site, occupant):
    response = owner_api.invite_person(site, occupant.email, role="manager")

    assert get_error(response) == (400, "already_member", "email")


def test_batch_skips_an_invited_address(owner_api, site, invite_batch):
    owner_api.invite_person(site, "kim@example.com")

    batch = invite_batch(["Kim@example.com"]).json()

    skipped_address = {"email": "kim@example.com", "reason": "already_invited"}
    assert batch == {"invited": [], "skipped": [skipped_address]}


def test_batch_invites_a_repeated_address_once(invite_batch):
    batch = invite_batch(["lee@example.com", " LEE@example.com "]).json()

    assert [item["email"] for item in batch["invited"]] == ["lee@example.com"]


def test_batch_names_the_invalid_address(invite_batch):
    assert get_error(invite_batch(["kim@example.com", "lee@"])) == (400, "invalid", "emails.1")


def test_batch_assigns_the_zone_and_groups(site, zone, invite_batch):
    group = AccessGroupFactory(site=site)

    batch = invite_batch(["kim@example.com"], zoneId=zone.id, groupIds=[group.id]).json()

    [invitation] = batch["invited"]
    assert (invitation["zoneId"], invitation["groupIds"]) == (str(zone.id), [str(group.id)])


def test_query_count_is_the_same_for_1_and_200_addresses(invite_batch):
    emails = [f"resident{index}@example.com" for index in range(201)]

    expected_count = count_queries(lambda: invite_batch(emails[:1]))

    assert count_queries(lambda: invite_batch(emails[1:])) == expected_count


def test_other_managers_do_not_see_the_code(owner_api, site):
    invitation = owner_api.invite_person(site).json()
    manager_api = ApiClient(MembershipFactory(site=site, role="manager").user)

    assert manager_api.get(f"/memberships/{invitation['id']}").json()["inviteCode"] is None


@pytest.mark.parametrize(("day_count", "is_code_kept"), [(6, True), (7, False)])
def test_resend_replaces_only_an_expired_code(owner_api, clock, site, day_count, is_code_kept):
    invitation = owner_api.invite_person(site).json()
    clock.advance_by(days=day_count)

    resent = owner_api.post(f"/memberships/{invitation['id']}/resend").json()

    assert resent["expiresAt"] > invitation["expiresAt"]
    assert (resent["inviteCode"] == invitation["inviteCode"]) is is_code_kept


def test_cancelled_invitation_is_not_mailed(owner_api, site, mailoutbox):
    invitation = owner_api.invite_person(site).json()

    owner_api.post(f"/memberships/{invitation['id']}/revoke")
    deliver_due_mail()

    assert mailoutbox == []


def test_inviting_again_renews_an_expired_invitation(clock, invite_batch):
    [expired] = invite_batch(["kim@example.com"]).json()["invited"]
    clock.advance_by(days=8)

    [renewed] = invite_batch(["kim@example.com"]).json()["invited"]

    assert (renewed["id"], renewed["expiresAt"]) == (expired["id"], "2027-01-19T09:00:00+08:00")


def test_daily_limit_counts_addresses(monkeypatch, invite_batch):
    monkeypatch.setattr("luxward.workflows.invitations.quota.MAX_DAILY_INVITATIONS", 2)
    invite_batch(["a@example.com", "b@example.com"])

    assert invite_batch(["c@example.com"]).status_code == 429
