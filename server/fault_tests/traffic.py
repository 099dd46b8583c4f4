import asyncio
from uuid import uuid4

from fault_tests.phones import send_request
from fault_tests.polling import wait_until

TICKS_PER_SECOND = 10
TICKS_PER_UNLOCK = 5


class Traffic:
    """Readings and card swipes from every gateway, and unlock requests from the owner."""

    def __init__(self, gateways, server_urls, token):
        self._gateways = gateways
        self._server_urls = server_urls
        self._token = token
        self._tick_count = 0
        self.is_stopped = False
        self.accepted_unlock_ids = set()

    async def generate_events(self):
        # Each gateway's first door is reserved for `unlock_across_processes`.
        door_lists = [gateway.list_devices("door")[1:] for gateway in self._gateways]
        doors = [door for group in zip(*door_lists, strict=True) for door in group]
        async with asyncio.TaskGroup() as requests:
            while not self.is_stopped:
                for gateway in self._gateways:
                    gateway.publish_reading()
                    gateway.publish_card_swipe()
                if doors and self._tick_count % TICKS_PER_UNLOCK == 0:
                    # Both servers get the request, as when a phone retries it.
                    requests.create_task(self._request_unlock(doors.pop(), self._server_urls))
                self._tick_count += 1
                await asyncio.sleep(1 / TICKS_PER_SECOND)

    async def wait_for_events(self, duration_seconds):
        """Return when the events of another `duration_seconds` have been generated."""
        expected_count = self._tick_count + duration_seconds * TICKS_PER_SECOND
        await wait_until(lambda: self._tick_count >= expected_count)

    async def unlock_across_processes(self):
        """Unlock each gateway's first door through the server that it is not connected to."""
        doors = [gateway.list_devices("door")[0] for gateway in self._gateways]
        for gateway, door in zip(self._gateways, doors, strict=True):
            await self._request_unlock(door, set(self._server_urls) - {gateway.server_url})
        return doors

    async def _request_unlock(self, door, server_urls):
        command_id = uuid4()
        path, body = f"/doors/{door.id}/open", {"commandId": str(command_id)}
        requests = [send_request("POST", url + path, self._token, body) for url in server_urls]
        if any(await asyncio.gather(*requests)):
            self.accepted_unlock_ids.add(command_id)
