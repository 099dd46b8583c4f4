from unittest.mock import patch

import pytest

from dev.push import RecordingPushSender
from luxward.alerts.tasks import send_due_pushes
from luxward.notifications.models import PushToken
from luxward.notifications.tasks import send_due_mail
from tests.helpers import ApiClient, run_commit_hooks


@pytest.fixture(autouse=True)
def offline_alert(gateway, light):
    gateway.send_state(light, online=False)


@pytest.fixture
def socket_push(owner_api, manager_api, events):
    owner_api.put("/me/push-token", {"token": "phone-1"})
    manager_api.put("/me/push-token", {"token": "phone-2"})
    with run_commit_hooks():
        send_due_pushes()
    [payload] = events.list_payloads("push")
    return payload


def test_push_names_the_source_the_site_and_the_site_time(send_pushes):
    [push] = send_pushes()

    assert push.title == "Pendant is offline"
    assert push.body == "Harbour Office · Open office · January 4, 09:00"


@pytest.mark.parametrize(("muted_kind", "expected_count"), [("offline", 0), ("intrusion", 1)])
def test_only_a_muted_kind_is_withheld(owner_api, site, send_pushes, muted_kind, expected_count):
    owner_api.put(f"/sites/{site.id}/notification-preferences", {"mutedAlertKinds": [muted_kind]})

    assert len(send_pushes()) == expected_count


def test_revoked_manager_gets_no_push(owner_api, site, manager, send_pushes):
    owner_api.post(f"/memberships/{manager.id}/revoke")

    assert [push.user_id for push in send_pushes()] == [site.owner_id]


def test_push_is_repeated_after_a_sender_error(clock, send_pushes):
    with (
        patch.object(RecordingPushSender, "send", side_effect=TimeoutError),
        pytest.raises(TimeoutError),
    ):
        send_pushes()

    clock.advance_by(seconds=30)

    assert len(send_pushes()) == 1


def test_only_an_unconfirmed_push_is_mailed(owner_api, clock, manager, socket_push, mailoutbox):
    send_due_mail()
    owner_api.post(f"/pushes/{socket_push['id']}/confirm")

    clock.advance_by(seconds=15)
    send_due_mail()

    assert [mail.to for mail in mailoutbox] == [[manager.email]]


def test_user_without_a_registered_phone_is_mailed_at_once(mailoutbox):
    send_due_pushes()
    send_due_mail()

    assert [mail.subject for mail in mailoutbox] == ["Pendant is offline"]


def test_sign_out_unregisters_only_that_phone(owner_api):
    owner_api.put("/me/push-token", {"token": "phone-1"})
    ApiClient(owner_api.user).put("/me/push-token", {"token": "phone-2"})

    owner_api.post("/auth/signout")

    assert PushToken.objects.get().value == "phone-2"


def test_phone_belongs_to_the_account_that_registered_it_last(owner_api, manager_api):
    owner_api.put("/me/push-token", {"token": "phone-1"})
    manager_api.put("/me/push-token", {"token": "phone-1"})

    assert PushToken.objects.get().session.user == manager_api.user
