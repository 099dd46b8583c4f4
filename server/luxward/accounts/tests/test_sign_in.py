import pytest
from rest_framework.throttling import ScopedRateThrottle

from tests.factories import PASSWORD, UserFactory
from tests.helpers import ApiClient, get_error


@pytest.fixture(autouse=True)
def user(db):
    return UserFactory(email="kim@example.com")


def sign_in(email="kim@example.com", password=PASSWORD, **options):
    return ApiClient().post("/auth/signin", {"email": email, "password": password}, **options)


def fail_sign_in(attempt_count):
    for _ in range(attempt_count):
        sign_in(password="incorrect")


def test_address_ignores_letter_case_and_surrounding_spaces(user):
    assert sign_in(" KIM@example.com ").json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("credentials", [{"password": "incorrect"}, {"email": "no@example.com"}])
def test_wrong_password_and_unknown_address_get_the_same_error(credentials):
    assert get_error(sign_in(**credentials)) == (400, "invalid_credentials", None)


def test_account_is_throttled_after_ten_failures():
    fail_sign_in(10)

    assert get_error(sign_in()) == (429, "throttled", None)


def test_account_throttle_ends_after_15_minutes(clock):
    fail_sign_in(10)
    clock.jump_to("09:15:01")

    assert sign_in().status_code == 200


def test_success_resets_the_failure_count():
    fail_sign_in(9)
    sign_in()
    fail_sign_in(9)

    assert sign_in().status_code == 200


def test_forwarding_header_does_not_evade_the_client_throttle(monkeypatch):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "sign_in", "1/minute")
    sign_in("a@example.com", headers={"X-Forwarded-For": "127.0.0.2"})

    assert sign_in("b@example.com", headers={"X-Forwarded-For": "127.0.0.3"}).status_code == 429


def test_sign_out_invalidates_the_token(user):
    api = ApiClient(user)
    api.post("/auth/signout")

    assert get_error(api.get("/me")) == (401, "authentication_failed", None)


def test_sign_out_leaves_other_phones_signed_in(user):
    other_api = ApiClient(user)
    ApiClient(user).post("/auth/signout")

    assert other_api.get("/me").status_code == 200
