import pytest

from luxward.accounts.models import User
from tests.factories import PASSWORD, DoorGrantFactory, UserFactory
from tests.helpers import ApiClient, get_error


@pytest.fixture
def invitation(owner_api, site):
    return owner_api.invite_person(site, "kim@example.com").json()


@pytest.fixture
def code(invitation):
    return invitation["inviteCode"]


@pytest.fixture
def invited_api(db):
    return ApiClient(UserFactory(email="kim@example.com"))


def sign_up(code, **fields):
    return ApiClient().post("/auth/signup", {"inviteCode": code, "password": PASSWORD} | fields)


def accept_code(api, code):
    return api.post("/invitations/accept", {"inviteCode": code})


def test_new_person_signs_up_with_the_code_and_a_password(anonymous_api, code):
    anonymous_api.use_token(sign_up(code).json()["token"])

    [site] = anonymous_api.get("/sites").json()
    assert (site["name"], site["role"]) == ("Harbour Office", "occupant")


def test_existing_account_joins_at_sign_in(anonymous_api, invited_api, code):
    body = {"email": "kim@example.com", "password": PASSWORD, "inviteCode": code}

    anonymous_api.post("/auth/signin", body)

    assert len(invited_api.get("/sites").json()) == 1


def test_code_alone_does_not_sign_in_to_an_existing_account(invited_api, code):
    assert get_error(sign_up(code)) == (400, "invite_account_exists", "inviteCode")


def test_sign_up_with_another_address_creates_no_account(code):
    response = sign_up(code, email="lee@example.com")

    assert get_error(response) == (400, "invite_email_mismatch", "inviteCode")
    assert not User.objects.filter(email="lee@example.com").exists()


@pytest.mark.parametrize(
    "type_code",
    [str.lower, lambda code: f" {code.replace('-', ' ')}\n", "https://example.com/join#{}".format],
    ids=["lower case", "spaces", "link"],
)
def test_typed_code_is_normalized(invited_api, code, type_code):
    assert accept_code(invited_api, type_code(code)).json()["name"] == "Harbour Office"


@pytest.mark.parametrize(
    ("text", "expected_code"), [("AAAA-BBBB-CCCC", "invite_not_found"), ("--", "blank")]
)
def test_mistyped_code_is_refused(invited_api, invitation, text, expected_code):
    assert get_error(accept_code(invited_api, text)) == (400, expected_code, "inviteCode")


def test_code_works_once(invited_api, code):
    accept_code(invited_api, code)

    assert get_error(accept_code(invited_api, code)) == (400, "invite_used", "inviteCode")


def test_code_expires_after_seven_days(invited_api, clock, code):
    clock.advance_by(days=7)

    assert get_error(accept_code(invited_api, code)) == (400, "invite_expired", "inviteCode")


def test_grant_applies_only_after_the_invitation_is_accepted(invited_api, door, invitation, code):
    DoorGrantFactory(device=door, membership_id=invitation["id"])
    assert invited_api.open_door(door).status_code == 404

    accept_code(invited_api, code)
    assert invited_api.open_door(door).status_code == 201


def test_preview_describes_the_invitation(anonymous_api, site, code):
    assert anonymous_api.post("/invitations/preview", {"inviteCode": code}).json() == {
        "siteId": str(site.id),
        "siteName": "Harbour Office",
        "inviterName": "Alex",
        "email": "kim@example.com",
        "role": "occupant",
        "hasAccount": False,
    }
