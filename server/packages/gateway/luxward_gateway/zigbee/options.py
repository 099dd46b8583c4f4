"""The Zigbee2MQTT options that the site's devices need, which the gateway sets by request."""

import asyncio
import logging
from collections import defaultdict
from typing import NoReturn

from luxward_gateway.driver import DeviceError
from luxward_gateway.zigbee.bridge import Bridge
from luxward_gateway.zigbee.exposes import CONTACT_PROPERTY
from luxward_gateway.zigbee.network import Network
from luxward_gateway.zigbee.payloads import Properties
from luxward_gateway.zigbee.sensors import OccupancySensor

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 60


class OptionsController:
    """Never disables `cache_state`, which Home Assistant needs, and never restarts Zigbee2MQTT."""

    def __init__(self, bridge: Bridge, network: Network) -> None:
        self._bridge = bridge
        self._network = network
        self._update_requested = asyncio.Event()
        self._retry_timer: asyncio.TimerHandle | None = None

    def request_update(self) -> None:
        self._update_requested.set()

    async def run(self) -> NoReturn:
        while True:
            await self._update_requested.wait()
            self._update_requested.clear()
            is_bridge_ready = self._bridge.is_online and self._network.has_inventory
            if is_bridge_ready and self._network.configured_addresses:
                for ieee_address, names in self._get_security_properties().items():
                    await self._exclude_from_cache(ieee_address, names)
                # Last, because device options republish Home Assistant's discovery, which would
                # then wait for an availability that only the device's next message publishes.
                await self._enable_availability()

    def _get_security_properties(self) -> dict[str, set[str]]:
        """Return the properties that can raise an alert, by their node's IEEE address."""
        properties = defaultdict(set)
        for device in self._network.list_configured_devices():
            if isinstance(device, OccupancySensor):
                properties[device.node.ieee_address].add(device.property_name)
        for node in self._network.nodes_by_name.values():
            if node.serial in self._network.contact_serials_by_door.values():
                properties[node.ieee_address].add(CONTACT_PROPERTY)
        return properties

    async def _exclude_from_cache(self, ieee_address: str, names: set[str]) -> None:
        """A cached `occupancy: true` is indistinguishable from new motion."""
        config = self._bridge.config
        if config is None or not config.is_cache_enabled:
            return
        cache_filter = config.get_cache_filter(ieee_address)
        if missing_names := sorted(names.difference(cache_filter)):
            # The request replaces the list, so it repeats the existing entries.
            options = {"filtered_cache": [*cache_filter, *missing_names]}
            await self._send_options("device/options", {"id": ieee_address, "options": options})

    async def _enable_availability(self) -> None:
        if self._bridge.config and not self._bridge.config.is_availability_enabled:
            await self._send_options("options", {"options": {"availability": {"enabled": True}}})

    async def _send_options(self, request_name: str, values: Properties) -> None:
        try:
            await self._bridge.send_request(f"bridge/request/{request_name}", values)
        except DeviceError as error:
            logger.error("Setting Zigbee2MQTT's options failed for %s: %s", values, error)
            self._schedule_retry()
        else:
            logger.info("Set Zigbee2MQTT's options: %s", values)

    def _schedule_retry(self) -> None:
        if self._retry_timer:
            self._retry_timer.cancel()
        loop = asyncio.get_running_loop()
        self._retry_timer = loop.call_later(RETRY_DELAY_SECONDS, self.request_update)
