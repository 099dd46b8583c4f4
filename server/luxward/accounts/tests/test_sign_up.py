import pytest

from luxward.accounts.models import SessionToken, User
from tests.factories import PASSWORD, UserFactory
from tests.helpers import get_error


def sign_up(api, **fields):
    return api.post("/auth/signup", {"email": "kim@example.com", "password": PASSWORD} | fields)


def test_token_from_sign_up_authenticates(anonymous_api):
    anonymous_api.use_token(sign_up(anonymous_api, displayName="Nguyễn Kim").json()["token"])

    assert anonymous_api.get("/me").json()["displayName"] == "Nguyễn Kim"


def test_display_name_defaults_to_the_local_part_of_the_address(anonymous_api):
    assert sign_up(anonymous_api).json()["user"]["displayName"] == "kim"


def test_taken_address_is_refused_in_any_letter_case(anonymous_api):
    UserFactory(email="kim@example.com")

    response = sign_up(anonymous_api, email=" Kim@Example.COM ")

    assert get_error(response) == (400, "email_taken", "email")


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [
        ("x7!kq", "password_too_short"),
        ("password123", "password_too_common"),
        ("80417392650", "password_entirely_numeric"),
        ("x" * 129, "max_length"),
    ],
)
def test_unacceptable_password_is_refused(anonymous_api, password, expected_code):
    assert get_error(sign_up(anonymous_api, password=password)) == (400, expected_code, "password")


def test_password_is_stored_hashed(anonymous_api):
    sign_up(anonymous_api)

    assert PASSWORD not in User.objects.get().password


def test_token_is_stored_as_a_digest(anonymous_api):
    token = sign_up(anonymous_api).json()["token"]

    assert token not in SessionToken.objects.get().key
