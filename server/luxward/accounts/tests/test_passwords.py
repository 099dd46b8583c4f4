import re

import pytest

from luxward.notifications.tasks import send_due_mail
from tests.factories import PASSWORD
from tests.helpers import ApiClient, get_error

NEW_PASSWORD = "staple paper clip"


@pytest.fixture
def request_code(anonymous_api, site, mailoutbox):
    def request_and_read():
        anonymous_api.post("/auth/password-reset", {"email": site.owner.email.upper()})
        send_due_mail()
        return re.search(r"\w{4}-\w{4}-\w{4}", mailoutbox[-1].body)[0]

    return request_and_read


def confirm_reset(user, code, password=NEW_PASSWORD):
    body = {"email": user.email, "code": code, "password": password}
    return ApiClient().post("/auth/password-reset/confirm", body)


def change_password(api, current_password=PASSWORD):
    return api.post(
        "/me/password", {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    )


def test_reset_sets_the_new_password(anonymous_api, site, request_code):
    confirm_reset(site.owner, request_code().lower())

    body = {"email": site.owner.email, "password": NEW_PASSWORD}
    assert anonymous_api.post("/auth/signin", body).status_code == 200


def test_reset_ends_other_sign_ins(owner_api, site, request_code):
    confirm_reset(site.owner, request_code())

    assert owner_api.get("/me").status_code == 401


def test_unknown_address_gets_the_same_answer_and_no_mail(anonymous_api, mailoutbox):
    response = anonymous_api.post("/auth/password-reset", {"email": "nobody@example.com"})
    send_due_mail()

    assert (response.status_code, mailoutbox) == (204, [])


def test_code_works_once(site, request_code):
    code = request_code()
    confirm_reset(site.owner, code)

    assert get_error(confirm_reset(site.owner, code)) == (400, "invalid_reset_code", "code")


def test_code_expires_after_an_hour(clock, site, request_code):
    code = request_code()
    clock.advance_by(hours=1)

    assert confirm_reset(site.owner, code).status_code == 400


def test_code_resets_no_other_account(manager, request_code):
    assert confirm_reset(manager.user, request_code()).status_code == 400


def test_common_password_is_refused_at_reset(site, request_code):
    response = confirm_reset(site.owner, request_code(), "password123")

    assert get_error(response) == (400, "password_too_common", "password")


def test_one_account_gets_at_most_five_codes_an_hour(request_code, mailoutbox):
    for _ in range(6):
        request_code()

    assert len(mailoutbox) == 5


def test_change_needs_the_current_password(owner_api):
    assert get_error(change_password(owner_api, "incorrect")) == (
        400,
        "wrong_password",
        "currentPassword",
    )


def test_change_signs_out_only_the_other_phones(owner_api):
    other_api = ApiClient(owner_api.user)

    change_password(owner_api)

    assert [api.get("/me").status_code for api in (owner_api, other_api)] == [200, 401]


def test_sign_out_everywhere_ends_every_sign_in(owner_api):
    other_api = ApiClient(owner_api.user)

    owner_api.post("/auth/signout-everywhere")

    assert [api.get("/me").status_code for api in (owner_api, other_api)] == [401, 401]
