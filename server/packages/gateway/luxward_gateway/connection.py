"""One Socket.IO connection to the server."""

import asyncio
import logging
from collections.abc import Mapping
from functools import partial
from typing import NoReturn, TypeVar

import socketio
from aiohttp import ClientSession
from pydantic import ValidationError

from luxward_control.messages import (
    GATEWAY_NAMESPACE,
    CommandMessage,
    DeviceAddress,
    GatewayAuth,
    GatewayConfig,
    Message,
)

logger = logging.getLogger(__name__)

MessageT = TypeVar("MessageT", bound=Message)


class ServerConnectionError(Exception):
    """The connection failed, was refused or ended."""


class NotClaimedError(ServerConnectionError):
    """No site has added this gateway's serial yet."""


class ServerConnection:
    def __init__(self, http_session: ClientSession, response_timeout: float) -> None:
        self.configs: asyncio.Queue[GatewayConfig] = asyncio.Queue()
        self.commands: asyncio.Queue[CommandMessage] = asyncio.Queue()
        self.identify_requests: asyncio.Queue[DeviceAddress] = asyncio.Queue()
        self.pair_requests: asyncio.Queue[DeviceAddress] = asyncio.Queue()
        self.accepted = asyncio.Event()
        self._errors: asyncio.Queue[ServerConnectionError] = asyncio.Queue()
        self._response_timeout = response_timeout
        # The client's own reconnection stops after the server refuses or closes a connection.
        self._client = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=http_session
        )
        handlers = {
            "connect": self.accepted.set,
            "connect_error": self._handle_error,
            "disconnect": self._handle_error,
            "config": partial(_enqueue_message, self.configs, GatewayConfig),
            "command": partial(_enqueue_message, self.commands, CommandMessage),
            "device:identify": partial(_enqueue_message, self.identify_requests, DeviceAddress),
            "device:pair": partial(_enqueue_message, self.pair_requests, DeviceAddress),
        }
        for event, handler in handlers.items():
            self._client.on(event, handler, namespace=GATEWAY_NAMESPACE)

    async def run(self, server_url: str, auth: GatewayAuth) -> NoReturn:
        """Connect, and raise `ServerConnectionError` when the connection is refused or ends."""
        try:
            await self._client.connect(
                server_url,
                auth=auth.to_payload(),
                namespaces=[GATEWAY_NAMESPACE],
                transports=["websocket"],
                wait=False,
            )
            raise await self._errors.get()
        except socketio.exceptions.ConnectionError as error:
            raise ServerConnectionError(f"{server_url} is unreachable") from error
        finally:
            await self._client.disconnect()

    async def send_event(self, event: str, message: Message) -> None:
        await self._emit_event(event, message.to_payload())

    async def send_request(self, event: str, payload: Mapping[str, object]) -> object:
        """Return the server's acknowledgement of `event`, or raise `TimeoutError`."""
        # AsyncClient.call uses asyncio.wait_for, which can swallow a cancellation on Python 3.11.
        responses: asyncio.Queue[object] = asyncio.Queue()
        await self._emit_event(event, payload, callback=responses.put_nowait)
        async with asyncio.timeout(self._response_timeout):
            return await responses.get()

    async def _emit_event(self, event: str, payload: object, **options: object) -> None:
        try:
            await self._client.emit(event, payload, namespace=GATEWAY_NAMESPACE, **options)
        except socketio.exceptions.BadNamespaceError as error:
            raise ServerConnectionError(f"the connection closed before {event}") from error

    def _handle_error(self, detail: object) -> None:
        reason = detail.get("message") if isinstance(detail, dict) else detail
        error_class = NotClaimedError if reason == "not_claimed" else ServerConnectionError
        self._errors.put_nowait(error_class(reason))


def _enqueue_message(
    queue: asyncio.Queue[MessageT], message_class: type[MessageT], payload: object
) -> None:
    try:
        queue.put_nowait(message_class.model_validate(payload))
    except ValidationError as error:
        logger.warning("Ignored an invalid message: %s", error)
