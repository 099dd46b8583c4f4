from pathlib import Path

import pytest
from babel.messages import extract, pofile
from django.conf import settings
from django.utils import translation

import luxward
from luxward.notifications.tasks import send_due_mail
from tests.factories import PASSWORD, UserFactory

VIETNAMESE = {"Accept-Language": "vi-VN"}


@pytest.fixture(scope="module")
def catalog():
    with (settings.LOCALE_PATHS[0] / "vi/LC_MESSAGES/django.po").open("rb") as file:
        return pofile.read_po(file)


def test_catalog_has_every_message_in_the_source(catalog):
    keywords = {"_": None, "gettext_lazy": None}
    entries = extract.extract_from_dir(Path(luxward.__file__).parent, keywords=keywords)

    assert {entry[2] for entry in entries} - {item.id for item in catalog if item.string} == set()


def test_translations_keep_their_placeholders(catalog):
    assert list(catalog.check()) == []


def test_compiled_catalog_is_current(catalog):
    expected = {item.id: item.string for item in catalog if item.id and not item.pluralizable}

    with translation.override("vi"):
        assert {text: translation.gettext(text) for text in expected} == expected


def test_error_follows_the_requests_language(owner_api):
    response = owner_api.post("/sites", {}, headers=VIETNAMESE)

    assert response.json()["errors"][0]["detail"] == "Bắt buộc nhập mục này."


def test_new_account_takes_the_requests_language(anonymous_api):
    body = {"email": "kim@example.com", "password": PASSWORD}

    assert (
        anonymous_api.post("/auth/signup", body, headers=VIETNAMESE).json()["user"]["locale"]
        == "vi"
    )


def test_invitation_is_in_the_recipients_language(owner_api, site, mailoutbox):
    owner_api.invite_person(site, UserFactory(locale="vi").email)

    send_due_mail()

    assert mailoutbox[0].subject == "Alex mời bạn tham gia Harbour Office"


def test_each_recipient_gets_a_push_in_their_language(manager_api, gateway, send_pushes):
    manager_api.patch("/me", {"locale": "vi"})

    gateway.send_reading(gateway.add_device("temp", name="Kho"), 36.5)

    assert {push.title for push in send_pushes()} == {"Kho reads 36.5 °C", "Kho đo được 36,5 °C"}
