"""The limits on the routes that check a password or a code."""

import pytest
from django.core.cache import caches
from django.core.cache.backends.db import DatabaseCache
from rest_framework.throttling import ScopedRateThrottle

from tests.factories import PASSWORD

LIMIT = 3
CLIENT_ADDRESS = "192.0.2.1"
WRONG_CODE = "AAAA-AAAA-AAAA"

parametrize_public_routes = pytest.mark.parametrize(
    ("path", "scope"),
    [
        ("/auth/signin", "sign_in"),
        ("/auth/signup", "sign_up"),
        ("/auth/password-reset", "password_reset"),
        ("/auth/password-reset/confirm", "password_reset"),
        ("/invitations/preview", "invite_code"),
    ],
)


@pytest.fixture
def is_throttled(monkeypatch, anonymous_api, path, scope):
    """Return a function that sends one attempt. Each `index` has its own e-mail address."""
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, scope, f"{LIMIT}/hour")

    def send_attempt(index, forwarded_for=CLIENT_ADDRESS):
        codes = {"code": WRONG_CODE, "inviteCode": WRONG_CODE}
        body = {"email": f"nobody{index}@example.com", "password": PASSWORD} | codes
        response = anonymous_api.post(path, body, headers={"X-Forwarded-For": forwarded_for})
        return response.status_code == 429

    return send_attempt


@pytest.fixture
def trusted_proxy(settings):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}


@parametrize_public_routes
def test_attempts_are_counted_in_the_database(settings, is_throttled):
    assert not any(is_throttled(index) for index in range(LIMIT))

    caches["process"].clear()
    assert is_throttled(LIMIT)

    DatabaseCache(settings.CACHES["default"]["LOCATION"], {}).clear()
    assert not is_throttled(LIMIT)


@parametrize_public_routes
def test_forwarding_header_is_ignored_without_a_proxy(is_throttled):
    results = [is_throttled(index, f"198.51.100.{index}") for index in range(LIMIT + 1)]

    assert results == [False] * LIMIT + [True]


@parametrize_public_routes
def test_only_the_address_that_the_proxy_appends_is_counted(trusted_proxy, is_throttled):
    results = [
        is_throttled(index, f"198.51.100.{index}, {CLIENT_ADDRESS}") for index in range(LIMIT + 1)
    ]

    assert results == [False] * LIMIT + [True]
    assert not is_throttled(LIMIT, f"{CLIENT_ADDRESS}, 192.0.2.2")


def test_invite_acceptances_are_counted_for_the_account(monkeypatch, trusted_proxy, owner_api):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "invite_code", f"{LIMIT}/hour")
    responses = [
        owner_api.post(
            "/invitations/accept",
            {"inviteCode": WRONG_CODE},
            headers={"X-Forwarded-For": f"198.51.100.{index}"},
        )
        for index in range(LIMIT + 1)
    ]

    assert [response.status_code for response in responses] == [400] * LIMIT + [429]
