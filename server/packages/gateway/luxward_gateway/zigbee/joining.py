"""Joining, which is open only while a device is expected, and for a limited time."""

import asyncio
import logging
import math
import re
from collections.abc import Iterable
from typing import NoReturn

from luxward_gateway.driver import DeviceError
from luxward_gateway.zigbee.bridge import Bridge
from luxward_gateway.zigbee.loop_time import get_loop_time
from luxward_gateway.zigbee.network import Network

logger = logging.getLogger(__name__)

# Zigbee's maximum. The coordinator closes joining by itself, even if the gateway stops.
JOIN_SECONDS = 254
RETRY_DELAY_SECONDS = 5
IEEE_SERIAL_PATTERN = re.compile(r"[0-9A-F]{16}")


class JoinController:
    def __init__(self, bridge: Bridge, network: Network) -> None:
        self._bridge = bridge
        self._network = network
        self._update_requested = asyncio.Event()
        self._requested_serials: set[str] = set()
        self._expected_serials: set[str] = set()
        self._deadline = -math.inf

    def request_joining(self, serials: Iterable[str]) -> None:
        """Open joining once, if any of `serials` is an IEEE address that has not joined."""
        self._requested_serials.update(filter(IEEE_SERIAL_PATTERN.fullmatch, serials))
        self.request_update()

    def request_update(self) -> None:
        self._update_requested.set()

    async def open_joining(self, serials: set[str]) -> None:
        """Open joining until all `serials` are online, for at most `JOIN_SECONDS`."""
        await self._permit_joining(JOIN_SECONDS)
        if get_loop_time() >= self._deadline:
            self._expected_serials.clear()
        self._expected_serials |= serials
        self._deadline = get_loop_time() + JOIN_SECONDS
        logger.info("Joining is open for %d s for %s", JOIN_SECONDS, ", ".join(sorted(serials)))

    async def run(self) -> NoReturn:
        while True:
            await self._update_requested.wait()
            self._update_requested.clear()
            try:
                if self._bridge.is_online and self._network.has_inventory:
                    await self._update_joining()
            except DeviceError as error:
                logger.warning("permit_join failed: %s", error)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                self.request_update()

    async def _update_joining(self) -> None:
        nodes = self._network.nodes_by_name.values()
        online_serials = {node.serial for node in nodes if node.is_online}
        self._requested_serials -= {node.serial for node in nodes}
        if serials := set(self._requested_serials):
            await self.open_joining(serials)
            self._requested_serials -= serials
        elif get_loop_time() < self._deadline and self._expected_serials <= online_serials:
            await self._permit_joining(0)
            self._deadline = -math.inf

    async def _permit_joining(self, seconds: int) -> None:
        await self._bridge.send_request("bridge/request/permit_join", {"time": seconds})
