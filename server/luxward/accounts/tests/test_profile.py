import pytest

from tests.helpers import get_error


@pytest.mark.parametrize(("field", "value"), [("displayName", "Nguyễn Kim"), ("locale", "vi")])
def test_change_is_stored(owner_api, field, value):
    owner_api.patch("/me", {field: value})

    assert owner_api.get("/me").json()[field] == value


@pytest.mark.parametrize(
    ("field", "value"), [("displayName", " "), ("displayName", "x" * 61), ("locale", "fr")]
)
def test_invalid_field_is_named(owner_api, field, value):
    status_code, _, attribute = get_error(owner_api.patch("/me", {field: value}))

    assert (status_code, attribute) == (400, field)
