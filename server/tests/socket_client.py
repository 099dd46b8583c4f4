import asyncio
from contextlib import suppress
from functools import partial

import socketio

from luxward_control.serials import derive_gateway_serial

TIMEOUT_SECONDS = 20
GATEWAY_SECRET = "ab" * 32
GATEWAY_AUTH = {
    "serial": derive_gateway_serial(GATEWAY_SECRET),
    "secret": GATEWAY_SECRET,
    "firmware": "1.2.3",
    "protocolVersion": 1,
}


class SocketClient:
    """A Socket.IO client that queues the events of one namespace."""

    def __init__(self, namespace):
        self._namespace = namespace
        self._events = asyncio.Queue()
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("*", self._enqueue_event, namespace)
        for name in ("connect_error", "disconnect"):
            self._client.on(name, partial(self._enqueue_event, name), namespace)

    async def open_connection(self, url, auth):
        """Connect. A refusal is queued as a `connect_error` event."""
        with suppress(socketio.exceptions.ConnectionError):
            await self._client.connect(
                url,
                auth=auth,
                namespaces=[self._namespace],
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )

    async def close_connection(self):
        await self._client.disconnect()

    async def call_server(self, name, payload):
        return await self._client.call(name, payload, self._namespace, TIMEOUT_SECONDS)

    async def receive_until(self, name):
        """Return the (name, payload) pairs up to and including the next event called `name`."""
        events = []
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not events or events[-1][0] != name:
                events.append(await self._events.get())
        return events

    async def receive_payload(self, name):
        return (await self.receive_until(name))[-1][1]

    def _enqueue_event(self, name, payload):
        self._events.put_nowait((name, payload))
