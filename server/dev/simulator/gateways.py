"""Real gateway agents on simulated drivers, with faults that can be switched on."""

import asyncio
import random
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NoReturn

from dev.simulator.driver import LastReadings, SimulatedDriver
from dev.simulator.layout import GatewayLayout
from dev.simulator.schemas import Behaviour
from luxward_control.messages import CommandMessage
from luxward_gateway.agent import GatewayAgent
from luxward_gateway.commands import AckSender
from luxward_gateway.storage import GatewayStorage, Identity
from luxward_gateway.timing import Timing


class SimulatedGateway(GatewayAgent):
    def __init__(
        self, layout: GatewayLayout, server_url: str, directory: Path, last_readings: LastReadings
    ) -> None:
        # Each run has a new storage file, so no site is pinned. Starting from the time in
        # microseconds keeps sequences above those that a database holds from any earlier run.
        identity = Identity(secret=layout.secret, last_sequence=time.time_ns() // 1000)
        self._storage = GatewayStorage(directory / f"{layout.serial}.sqlite3", identity)
        self._behaviour_changed = asyncio.Event()
        self.layout = layout
        self.behaviour = Behaviour.ACKNOWLEDGE
        self.driver = SimulatedDriver(layout, last_readings, datetime.now(UTC), random.Random())
        super().__init__(
            server_url=server_url, storage=self._storage, driver=self.driver, timing=Timing()
        )

    async def run(self) -> None:
        with closing(self._storage):
            await super().run()

    def set_behaviour(self, behaviour: Behaviour) -> None:
        self.behaviour = behaviour
        self._behaviour_changed.set()

    def handle_command(self, command: CommandMessage, send_ack: AckSender) -> None:
        if self.behaviour is Behaviour.ACKNOWLEDGE:
            super().handle_command(command, send_ack)

    async def maintain_connection(self) -> NoReturn:
        while True:
            await self._wait_for_behaviour(Behaviour.ACKNOWLEDGE, Behaviour.SILENT)
            async with asyncio.TaskGroup() as tasks:
                connection_task = tasks.create_task(super().maintain_connection())
                await self._wait_for_behaviour(Behaviour.DISCONNECT)
                connection_task.cancel()

    async def _wait_for_behaviour(self, *behaviours: Behaviour) -> None:
        while self.behaviour not in behaviours:
            self._behaviour_changed.clear()
            await self._behaviour_changed.wait()


class Simulator:
    def __init__(
        self,
        server_url: str,
        directory: Path,
        last_readings: LastReadings,
        task_group: asyncio.TaskGroup,
    ) -> None:
        self.gateways: dict[str, SimulatedGateway] = {}
        self._server_url = server_url
        self._directory = directory
        self._last_readings = last_readings
        self._task_group = task_group
        self._tasks: list[asyncio.Task[None]] = []

    def start_gateway(self, layout: GatewayLayout) -> SimulatedGateway:
        gateway = SimulatedGateway(layout, self._server_url, self._directory, self._last_readings)
        self.gateways[layout.serial] = gateway
        self._tasks.append(self._task_group.create_task(gateway.run()))
        return gateway

    def stop_gateways(self) -> None:
        for task in self._tasks:
            task.cancel()


@asynccontextmanager
async def open_simulator(server_url: str, last_readings: LastReadings) -> AsyncIterator[Simulator]:
    with TemporaryDirectory(prefix="luxward-simulator-") as directory:
        async with asyncio.TaskGroup() as task_group:
            simulator = Simulator(server_url, Path(directory), last_readings, task_group)
            yield simulator
            simulator.stop_gateways()
