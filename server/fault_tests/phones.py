from contextlib import asynccontextmanager

import aiohttp
import socketio
from django.utils import timezone

from tests.socket_client import TIMEOUT_SECONDS


class RecordingPhone:
    def __init__(self):
        self._events = []

    def record_event(self, name, payload):
        self._events.append((timezone.now(), name))

    def list_events_since(self, start_time):
        return [name for received_at, name in self._events if received_at > start_time]


@asynccontextmanager
async def connect_phone(url, token):
    """Yield a phone whose socket reconnects after a fault, as the app's does."""
    phone = RecordingPhone()
    client = socketio.AsyncClient(reconnection_delay_max=1, handle_sigint=False)
    client.on("*", phone.record_event)
    await client.connect(
        url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
    )
    try:
        yield phone
    finally:
        await client.shutdown()


async def send_request(method, url, token=None, body=None):
    """Return whether the server was reachable and accepted the request."""
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    try:
        async with aiohttp.request(method, url, headers=headers, json=body) as response:
            return response.ok
    except aiohttp.ClientError:
        return False
