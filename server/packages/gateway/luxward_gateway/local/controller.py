"""Carries out the zone rules' decisions during an outage."""

import asyncio
import logging

from pydantic.alias_generators import to_camel

from luxward_control.device_targets import DeviceTarget
from luxward_gateway.clock import ServerClock
from luxward_gateway.commands import CommandExecutor
from luxward_gateway.driver import DeviceError
from luxward_gateway.local.device import LocalDevice
from luxward_gateway.local.outage import OutageMonitor
from luxward_gateway.local.tracker import ZoneTracker

logger = logging.getLogger(__name__)


class LocalController:
    def __init__(
        self,
        tracker: ZoneTracker,
        monitor: OutageMonitor,
        executor: CommandExecutor,
        clock: ServerClock,
    ) -> None:
        self._tracker = tracker
        self._monitor = monitor
        self._executor = executor
        self._clock = clock

    async def run(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            while True:
                corrections = await self._tracker.evaluate_due_zones()
                if self._monitor.is_outage:
                    for device, target in corrections:
                        device.has_pending_action = True
                        tasks.create_task(self._correct_device(device, target))

    async def _correct_device(self, device: LocalDevice, target: DeviceTarget) -> None:
        address = device.address
        value = {to_camel(name): item for name, item in target.value.items()}
        try:
            if await self._executor.execute_local_action(address, target.action, value):
                device.record_success(target.request)
        except DeviceError as error:
            logger.warning("Local action %s on %s failed: %s", target.action, address.serial, error)
            device.record_failure(self._clock.get_time())
        device.has_pending_action = False
        self._tracker.request_device_evaluation(address)
