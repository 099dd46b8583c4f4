"""Zigbee2MQTT's status, and requests that it answers on a response topic."""

import asyncio
import logging
import re
from uuid import uuid4

from luxward_gateway.driver import DeviceError, DeviceOfflineError
from luxward_gateway.zigbee.broker import BrokerConnection
from luxward_gateway.zigbee.payloads import BridgeConfig, BridgeInfo, Properties, Response
from luxward_gateway.zigbee.state_cache import StateCache

logger = logging.getLogger(__name__)

# The first release with request and response topics for devices.
MIN_VERSION = (2, 15)
# An unreachable device takes 10 s for each Zigbee command, and a request can need several.
RESPONSE_TIMEOUT_SECONDS = 25
UNREACHABLE_PATTERN = re.compile(
    r"time(d )?out after|delivery failed|no.network.route|no.ack", re.I
)


class Bridge:
    def __init__(self, connection: BrokerConnection) -> None:
        # Retained messages arrive in any order, and an initial False would report a false outage.
        self.is_online = True
        self.state_cache = StateCache()
        self._connection = connection
        self._info: BridgeInfo | None = None
        self._responses: dict[object, asyncio.Queue[Response | None]] = {}

    @property
    def config(self) -> BridgeConfig | None:
        return self._info.config if self._info else None

    def set_online(self, is_online: bool) -> None:
        self.is_online = is_online
        if not is_online:
            for responses in self._responses.values():
                responses.put_nowait(None)

    def set_info(self, info: BridgeInfo) -> None:
        is_new_version = self._info is None or self._info.version != info.version
        if is_new_version and _parse_version(info.version) < MIN_VERSION:
            logger.error("Commands need Zigbee2MQTT %d.%d, found %s", *MIN_VERSION, info.version)
        self._info = info
        self.state_cache.set_config(info.config)

    def handle_response(self, response: Response) -> None:
        if responses := self._responses.get(response.transaction):
            responses.put_nowait(response)

    async def send_device_request(self, ieee_address: str, method: str, values: Properties) -> None:
        """Send a `set` or `get` request. Groups are never used, as they always report success."""
        version = self._info.version if self._info else "unknown"
        if _parse_version(version) < MIN_VERSION:
            raise DeviceError(f"Zigbee2MQTT version {version} does not confirm device requests")
        await self.send_request(f"{ieee_address}/request/{method}", values)

    async def send_request(self, topic: str, values: Properties) -> None:
        """Return after a response with status `ok`, or raise `DeviceError`."""
        if not self.is_online:
            raise DeviceOfflineError("Zigbee2MQTT is offline")
        transaction = uuid4().hex
        responses = self._responses[transaction] = asyncio.Queue()
        try:
            async with asyncio.timeout(RESPONSE_TIMEOUT_SECONDS):
                payload = {**values, "transaction": transaction}
                await self._connection.publish_message(topic, payload)
                response = await responses.get()
        except TimeoutError as error:
            raise DeviceOfflineError(f"no response in {RESPONSE_TIMEOUT_SECONDS} s") from error
        finally:
            del self._responses[transaction]
        if response is None:
            raise DeviceOfflineError("Zigbee2MQTT went offline before its response")
        if response.status == "error":
            is_unreachable = UNREACHABLE_PATTERN.search(response.error)
            raise (DeviceOfflineError if is_unreachable else DeviceError)(response.error)


def _parse_version(version: str) -> tuple[int, ...]:
    return tuple(int(number) for number in re.findall(r"\d+", version))
