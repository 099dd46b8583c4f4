"""The gateway agent, which connects a driver's devices to the server."""

import asyncio
import logging
import time
from contextlib import closing
from datetime import datetime, timedelta
from functools import partial
from importlib.metadata import version
from typing import NoReturn

from aiohttp import ClientSession

from luxward_control.messages import (
    PROTOCOL_VERSION,
    CommandAck,
    CommandMessage,
    GatewayAuth,
    GatewayConfig,
    HeartbeatAck,
)
from luxward_gateway.clock import ServerClock
from luxward_gateway.commands import AckSender, CommandExecutor
from luxward_gateway.commissioning import process_requests
from luxward_gateway.connection import NotClaimedError, ServerConnection, ServerConnectionError
from luxward_gateway.driver import Driver
from luxward_gateway.local.controller import LocalController
from luxward_gateway.local.outage import OutageMonitor
from luxward_gateway.local.tracker import ZoneTracker
from luxward_gateway.registry import DeviceRegistry
from luxward_gateway.reports import ReportBuffer
from luxward_gateway.storage import GatewayStorage
from luxward_gateway.timing import Backoff, Timing

logger = logging.getLogger(__name__)

# An outage logs one warning, after this many retries, so that a server restart logs none.
OUTAGE_RETRY_COUNT = 5


class GatewayAgent:
    def __init__(
        self, *, server_url: str, storage: GatewayStorage, driver: Driver, timing: Timing
    ) -> None:
        self.is_connected = False
        self._server_url = server_url
        self._driver = driver
        self._timing = timing
        self._auth = GatewayAuth(
            serial=storage.serial,
            secret=storage.secret,
            firmware=version("luxward-gateway"),
            protocol_version=PROTOCOL_VERSION,
        )
        self._clock = ServerClock()
        self._backoff = Backoff(timing)
        self._monitor = OutageMonitor(timing.outage_timeout, self._take_control)
        self._tracker = ZoneTracker(storage, self._clock)
        self._buffer = ReportBuffer(storage, self._tracker, self._monitor, self._clock, timing)
        self._registry = DeviceRegistry(storage, driver, self._buffer)
        self._executor = CommandExecutor(storage, driver, self._buffer, self._clock, timing)
        self._controller = LocalController(
            self._tracker, self._monitor, self._executor, self._clock
        )

    @property
    def is_controlling_zones(self) -> bool:
        return self._monitor.is_outage

    async def run(self) -> None:
        """Run until cancelled. Zones, the event buffer and relocks work while disconnected too."""
        self._registry.restore_config()
        with closing(self._monitor):
            self._monitor.start_timer("heartbeat")
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._driver.run(self._registry))
                tasks.create_task(self._executor.run())
                tasks.create_task(self._controller.run())
                tasks.create_task(self.maintain_connection())

    async def maintain_connection(self) -> NoReturn:
        while True:
            is_claimed = True
            try:
                # AsyncClient leaks its own session when it is cancelled during disconnect().
                async with ClientSession() as http_session:
                    connection = ServerConnection(http_session, self._timing.server_timeout)
                    await self._serve_connection(connection)
            except* NotClaimedError:
                is_claimed = False
            except* (ServerConnectionError, TimeoutError) as errors:
                self._log_connection_error(errors.exceptions[0])
            except* Exception:
                logger.exception("Gateway %s disconnected after an error", self._auth.serial)
            finally:
                self.is_connected = False
                self._monitor.start_timer("heartbeat")
            _raise_if_cancelled()
            if is_claimed:
                await self._backoff.wait()
            else:
                await asyncio.sleep(self._timing.unclaimed_retry_delay)

    def handle_command(self, command: CommandMessage, send_ack: AckSender) -> None:
        def handle_ack(ack: CommandAck) -> None:
            # Only the first `done` of a command has a state.
            if ack.state and command.decided_at is None:
                self._tracker.track_manual_command(command, ack.state)
            send_ack(ack)

        if not self._monitor.is_superseded(command):
            self._executor.submit_command(command, handle_ack)

    def _take_control(self) -> None:
        self._tracker.take_control()
        # Control returns only through a report, also on an open connection that has no events.
        self._buffer.request_report()

    def _apply_config(self, config: GatewayConfig) -> None:
        self._registry.save_config(config)
        self._tracker.apply_config(config, is_outage=self._monitor.is_outage)
        self._registry.set_devices(config.devices)

    def _log_connection_error(self, error: Exception) -> None:
        is_outage = self._backoff.retry_count == OUTAGE_RETRY_COUNT
        level = logging.WARNING if is_outage else logging.INFO
        logger.log(level, "Gateway %s is not connected: %r", self._auth.serial, error)

    async def _serve_connection(self, connection: ServerConnection) -> None:
        acks: asyncio.Queue[CommandAck] = asyncio.Queue()
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(connection.run(self._server_url, self._auth))
            await self._complete_handshake(connection)
            tasks.create_task(self._send_heartbeats(connection))
            fetch_server_time = partial(self._send_heartbeat, connection)
            tasks.create_task(self._buffer.send_reports(connection, fetch_server_time))
            tasks.create_task(self._registry.send_inventories(connection))
            tasks.create_task(self._receive_configs(connection))
            tasks.create_task(self._receive_commands(connection, acks.put_nowait))
            for addresses, handler in [
                (connection.identify_requests, self._driver.identify_device),
                (connection.pair_requests, self._registry.pair_device),
            ]:
                tasks.create_task(process_requests(addresses, handler, self._timing.device_timeout))
            while True:
                await connection.send_event("command:ack", await acks.get())

    async def _complete_handshake(self, connection: ServerConnection) -> None:
        """Learn the server's time and verify the site, before any command or report."""
        async with asyncio.timeout(self._timing.server_timeout):
            await connection.accepted.wait()
            config = await connection.configs.get()
        await self._send_heartbeat(connection)
        self._registry.clear_confirmations()
        self._apply_config(config)
        self._backoff.reset()
        self.is_connected = True
        logger.info("Gateway %s is connected", self._auth.serial)

    async def _send_heartbeats(self, connection: ServerConnection) -> NoReturn:
        while True:
            await asyncio.sleep(self._timing.heartbeat_interval)
            await self._send_heartbeat(connection)

    async def _send_heartbeat(self, connection: ServerConnection) -> datetime:
        """Return the time at which the server answered."""
        self._monitor.start_timer("heartbeat")
        start_time = time.monotonic()
        ack = HeartbeatAck.model_validate(await connection.send_request("heartbeat", {}))
        round_trip = timedelta(seconds=time.monotonic() - start_time)
        self._clock.synchronize(server_time=ack.server_time, round_trip=round_trip)
        self._monitor.stop_timer("heartbeat")
        return ack.server_time

    async def _receive_configs(self, connection: ServerConnection) -> NoReturn:
        while True:
            self._apply_config(await connection.configs.get())

    async def _receive_commands(
        self, connection: ServerConnection, send_ack: AckSender
    ) -> NoReturn:
        while True:
            self.handle_command(await connection.commands.get(), send_ack)


def _raise_if_cancelled() -> None:
    """Before Python 3.13, a TaskGroup drops a cancellation that coincides with a task's error."""
    task = asyncio.current_task()
    if task and task.cancelling():
        raise asyncio.CancelledError
