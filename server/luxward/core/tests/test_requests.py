import pytest

from tests.helpers import get_error


def test_health_needs_no_token(anonymous_api):
    assert anonymous_api.get("/health").status_code == 200


@pytest.mark.parametrize("body", ["{", "[" * 5000])
def test_malformed_json_is_refused(owner_api, body):
    response = owner_api.post("/sites", body, content_type="application/json")

    assert get_error(response) == (400, "parse_error", None)


def test_oversized_body_is_refused(owner_api):
    response = owner_api.post("/sites", {"name": "x" * 300_000})

    assert get_error(response) == (413, "request_too_large", None)
