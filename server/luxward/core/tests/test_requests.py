import pytest

from luxward.core.throttles import RequestRateThrottle
from tests.helpers import get_error


def test_unknown_path_has_the_shared_error_shape(anonymous_api):
    assert get_error(anonymous_api.get("/zones/42")) == (404, "not_found", None)


def test_request_rate_is_limited_for_each_account(monkeypatch, owner_api, manager_api):
    monkeypatch.setitem(RequestRateThrottle.THROTTLE_RATES, "user", "1/minute")
    owner_api.get("/me")

    assert [api.get("/me").status_code for api in (owner_api, manager_api)] == [429, 200]


@pytest.mark.parametrize("body", ["{", "[" * 5000])
def test_malformed_json_is_refused(owner_api, body):
    response = owner_api.post("/sites", body, content_type="application/json")

    assert get_error(response) == (400, "parse_error", None)


def test_oversized_body_is_refused(owner_api):
    response = owner_api.post("/sites", {"name": "x" * 300_000})

    assert get_error(response) == (413, "request_too_large", None)


def test_lone_surrogate_in_a_choice_is_refused(owner_api):
    response = owner_api.patch("/me", r'{"locale": "\ud800"}', content_type="application/json")

    assert get_error(response) == (400, "invalid_choice", "locale")
