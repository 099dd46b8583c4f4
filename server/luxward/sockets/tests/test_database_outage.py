from unittest.mock import Mock

import pytest
from django.db import OperationalError

from luxward_control.messages import GATEWAY_NAMESPACE
from tests.socket_client import GATEWAY_AUTH


@pytest.mark.parametrize(
    ("query_path", "auth", "namespace"),
    [
        ("app_namespace.get_rooms_by_token", {"token": "token"}, "/"),
        ("gateway_namespace.authenticate_gateway", GATEWAY_AUTH, GATEWAY_NAMESPACE),
    ],
)
async def test_connection_is_refused_with_server_error(
    monkeypatch, connect_socket, query_path, auth, namespace
):
    monkeypatch.setattr(f"luxward.sockets.{query_path}", Mock(side_effect=OperationalError))

    client = await connect_socket(auth, namespace)

    assert await client.receive_payload("connect_error") == {"message": "server_error"}
