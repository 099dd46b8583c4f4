"""The server's `device:identify` and `device:pair` requests, which are not acknowledged."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from typing import NoReturn

from luxward_control.messages import DeviceAddress

logger = logging.getLogger(__name__)


async def process_requests(
    addresses: asyncio.Queue[DeviceAddress],
    handler: Callable[[DeviceAddress], Awaitable[None]],
    timeout_seconds: float,
) -> NoReturn:
    """Call `handler` for each address. Its failure is logged and does not end the connection."""
    while True:
        address = await addresses.get()
        try:
            async with asyncio.timeout(timeout_seconds):
                await handler(address)
        except Exception as error:
            logger.warning("%s failed for device %s: %r", handler.__name__, address.serial, error)
