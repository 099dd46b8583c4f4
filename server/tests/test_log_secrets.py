"""Tokens, passwords, codes, gateway secrets and stream addresses stay out of the log."""

import logging
from unittest.mock import Mock

import pytest
from socketio.exceptions import ConnectionRefusedError

from luxward.sockets.gateway_namespace import GatewayNamespace
from tests.factories import PASSWORD
from tests.socket_client import GATEWAY_AUTH, GATEWAY_SECRET

STREAM_ADDRESS = "camera.example.com/live.m3u8?key=private"


@pytest.fixture(autouse=True)
def capture_every_level(caplog):
    caplog.set_level(logging.DEBUG)


def test_refused_requests_log_no_credential(rows, owner_api, caplog):
    invite_code = rows.invitation.inviteCode
    body = {"email": "nobody@example.com", "password": PASSWORD, "code": rows.reset.code}

    owner_api.post("/auth/signin", body)
    owner_api.post("/auth/password-reset/confirm", body)
    owner_api.post("/invitations/accept", {"inviteCode": invite_code})
    owner_api.post("/auth/signout")
    owner_api.get("/me")

    assert "Unauthorized: /me" in caplog.text
    secrets = [PASSWORD, rows.reset.code, invite_code, owner_api.token]
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_sign_in_logs_no_token(site, anonymous_api, caplog):
    response = anonymous_api.post("/auth/signin", {"email": site.owner.email, "password": PASSWORD})

    assert response.json()["token"] not in caplog.text


@pytest.mark.parametrize(("scheme", "expected_status"), [("https", 200), ("rtsp", 400)])
def test_camera_update_logs_no_stream_address(gateway, owner_api, caplog, scheme, expected_status):
    path = f"/devices/{gateway.add_device('camera').id}"

    response = owner_api.patch(path, {"streamUrl": f"{scheme}://{STREAM_ADDRESS}"})

    assert response.status_code == expected_status
    assert STREAM_ADDRESS not in caplog.text


def test_server_error_logs_no_request_data(monkeypatch, gateway, owner_api, caplog):
    path = f"/devices/{gateway.add_device('camera').id}"
    validator = Mock(side_effect=RuntimeError("injected failure"))
    monkeypatch.setattr("luxward.devices.serializers.validate_stream_url", validator)
    owner_api.raise_request_exception = False

    owner_api.patch(path, {"streamUrl": f"https://{STREAM_ADDRESS}"})

    assert "injected failure" in caplog.text
    assert STREAM_ADDRESS not in caplog.text
    assert owner_api.token not in caplog.text


async def test_refused_gateway_auth_logs_no_secret(caplog):
    auth = GATEWAY_AUTH | {"secret": f"{GATEWAY_SECRET} "}

    with pytest.raises(ConnectionRefusedError):
        await GatewayNamespace(Mock()).trigger_event("connect", "sid", {}, auth)

    # Pydantic truncates a long input value in its error message.
    assert GATEWAY_SECRET[:16] not in caplog.text


def test_invalid_event_is_logged_without_its_values(gateway, pir, caplog):
    gateway.send_reading(pir, GATEWAY_SECRET)

    assert "reading.value" in caplog.text
    assert GATEWAY_SECRET[:16] not in caplog.text
