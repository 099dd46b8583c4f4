"""Command execution: at most once, before the expiry, and in order for each device."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Awaitable, Callable, Mapping
from uuid import UUID

from pydantic import ValidationError

from luxward_control.devices import DeviceAction, DeviceType, StateSource
from luxward_control.messages import (
    CommandAck,
    CommandMessage,
    DeviceAddress,
    DeviceState,
    UnlockValue,
)
from luxward_gateway.clock import ServerClock
from luxward_gateway.driver import DeviceError, DeviceEvent, DeviceOfflineError, Driver
from luxward_gateway.reports import ReportBuffer
from luxward_gateway.storage import GatewayStorage
from luxward_gateway.timing import Backoff, Timing

logger = logging.getLogger(__name__)

AckSender = Callable[[CommandAck], None]


class CommandExecutor:
    """Outlives connections, so a disconnect interrupts neither a command nor a relock."""

    def __init__(
        self,
        storage: GatewayStorage,
        driver: Driver,
        buffer: ReportBuffer,
        clock: ServerClock,
        timing: Timing,
    ) -> None:
        self._storage = storage
        self._driver = driver
        self._buffer = buffer
        self._clock = clock
        self._timing = timing
        self._queue: asyncio.Queue[tuple[CommandMessage, AckSender]] = asyncio.Queue()
        # asyncio.Lock is first in, first out, which keeps each device's commands in order.
        self._mutexes: defaultdict[DeviceAddress, asyncio.Lock] = defaultdict(asyncio.Lock)

    async def run(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            # The time spent stopped is unknown, so these doors are locked without a delay.
            for address, command_id in self._storage.get_pending_relocks().items():
                tasks.create_task(self._relock_door(address, command_id, delay=0))
            while True:
                command, send_ack = await self._queue.get()
                tasks.create_task(self._process_command(command, send_ack))

    def submit_command(self, command: CommandMessage, send_ack: AckSender) -> None:
        if not self._is_expired(command):
            send_ack(CommandAck(id=command.id, status="sent"))
            self._queue.put_nowait((command, send_ack))

    async def execute_local_action(
        self, address: DeviceAddress, action: DeviceAction, value: Mapping[str, object]
    ) -> bool:
        """Execute a decision of the gateway's zone rules, or raise `DeviceError`.

        Return False without executing it if it had to wait for a command, which makes it stale.
        """
        is_stale = self._mutexes[address].locked()
        async with self._mutexes[address]:
            if not is_stale:
                request = self._driver.execute_action(address, action, value)
                await self._report_confirmed_state(address, request, StateSource.AUTOMATION)
        return not is_stale

    def _is_expired(self, command: CommandMessage) -> bool:
        return self._clock.get_time() >= command.expires_at

    async def _process_command(self, command: CommandMessage, send_ack: AckSender) -> None:
        address = command.to_address()
        async with self._mutexes[address]:
            if previous_result := self._storage.get_command_result(command.id):
                send_ack(previous_result)
            elif not self._is_expired(command):
                send_ack(await self._execute_once(command))
        if self._storage.get_pending_relocks().get(address) == command.id:
            delay = UnlockValue.model_validate(command.value).unlock_seconds
            await self._relock_door(address, command.id, delay)

    async def _execute_once(self, command: CommandMessage) -> CommandAck:
        # Stored first, so that a command interrupted by a restart fails instead of running again.
        result = CommandAck(id=command.id, status="failed", error=DeviceError.code)
        self._storage.save_command_result(command, result)
        try:
            state = await self._execute_command(command)
            result = CommandAck(id=command.id, status="done", state=state)
        except DeviceError as error:
            logger.warning("Command %s on %s failed: %s", command.action, command.serial, error)
            result = CommandAck(id=command.id, status="failed", error=error.code)
        except ValidationError:
            logger.warning("Command %s has the invalid value %s", command.action, command.value)
        self._storage.save_command_result(command, result)
        return result

    async def _execute_command(self, command: CommandMessage) -> DeviceState:
        address = command.to_address()
        if all(device.to_address() != address for device in self._driver.list_devices()):
            raise DeviceOfflineError("the device is not on the network")
        if command.type is DeviceType.DOOR and command.action is DeviceAction.OPEN_DOOR:
            UnlockValue.model_validate(command.value)
            # Stored whatever the result, since a door can unlock without confirming it.
            self._storage.save_pending_relock(address, command.id)
        request = self._driver.execute_action(address, command.action, command.value)
        return await self._report_confirmed_state(address, request, StateSource.COMMAND)

    async def _relock_door(self, address: DeviceAddress, command_id: UUID, delay: float) -> None:
        """Lock the door `delay` seconds from now, retrying until it confirms."""
        await asyncio.sleep(delay)
        backoff = Backoff(self._timing)
        while True:
            try:
                return await self._lock_door(address, command_id)
            except DeviceError as error:
                logger.warning("Relocking door %s failed: %s", address.serial, error)
                await backoff.wait()

    async def _lock_door(self, address: DeviceAddress, command_id: UUID) -> None:
        """Lock the door, unless an unlock later than `command_id` has its own relock pending."""
        async with self._mutexes[address]:
            if self._storage.get_pending_relocks().get(address) == command_id:
                request = self._driver.lock_door(address)
                await self._report_confirmed_state(address, request, StateSource.AUTOMATION)
                self._storage.delete_pending_relock(command_id)

    async def _report_confirmed_state(
        self, address: DeviceAddress, request: Awaitable[DeviceState], source: StateSource
    ) -> DeviceState:
        """Await the driver's `request` and report its state. Any failure is a `DeviceError`."""
        try:
            async with asyncio.timeout(self._timing.device_timeout):
                state = (await request).model_copy(update={"source": source})
        except DeviceError:
            raise
        except TimeoutError as error:
            raise DeviceOfflineError(f"no answer in {self._timing.device_timeout} s") from error
        except Exception as error:
            raise DeviceError(f"the driver raised {error!r}") from error
        self._buffer.add_events([DeviceEvent(address, state)])
        return state
