"""Real gateway agents whose driver records what the devices report and do."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager, closing, suppress
from datetime import timedelta
from itertools import cycle

from django.utils import timezone

from fault_tests.polling import wait_until
from luxward_control.messages import Access, DeviceAddress, DeviceState, Reading
from luxward_gateway.agent import GatewayAgent
from luxward_gateway.driver import DeviceEvent
from luxward_gateway.storage import GatewayStorage, Identity
from luxward_gateway.timing import Timing
from packages.gateway.tests.fake_driver import FakeDriver

# Every gateway retries within a second of the server's return.
TIMING = Timing(max_retry_delay=1)


class RecordingDriver(FakeDriver):
    def __init__(self, devices):
        super().__init__()
        self.addresses = [get_address(device) for device in devices]
        self.unlocks = []
        self._states = {}

    def get_snapshot(self, address):
        initial_state = DeviceState(online=True, on=False if address.type == "light" else None)
        return [DeviceEvent(address, self._states.get(address, initial_state))]

    async def execute_action(self, address, action, value):
        state = await super().execute_action(address, action, value)
        if action == "open_door":
            self.unlocks.append((address.serial, timezone.now()))
        else:
            self._states[address] = state
        return state

    def is_light_on(self, light):
        return self.get_snapshot(get_address(light))[0].content.on

    def publish_event(self, device, content, age=timedelta()):
        self.listener.handle_events([DeviceEvent(get_address(device), content, age)])


class RecordingGateway:
    def __init__(self, devices, server_url, storage):
        self._devices = devices
        self._storage = storage
        self.server_url = server_url
        self.driver = RecordingDriver(devices)
        self.agent = GatewayAgent(
            server_url=server_url, storage=storage, driver=self.driver, timing=TIMING
        )
        self.readings = []
        self.card_swipes = []

    @property
    def is_synchronized(self):
        """Whether the server has acknowledged every event."""
        return self.agent.is_connected and not self._storage.list_events(1)

    def list_devices(self, device_type):
        return [device for device in self._devices if device.type == device_type]

    def publish_reading(self):
        """Publish a lux value that is unique for its sensor."""
        sensor, value = self.list_devices("lux")[0], len(self.readings)
        self.readings.append((sensor.id, value))
        self.driver.publish_event(sensor, Reading(kind="lux", value=value))

    def publish_card_swipe(self):
        door = self.list_devices("door")[0]
        self.card_swipes.append(door.id)
        self.driver.publish_event(door, Access(result="granted", method="card"))

    def publish_motion(self, sensor, value, age=timedelta()):
        self.driver.publish_event(sensor, Reading(kind="occupancy", value=value), age)


@asynccontextmanager
async def connect_gateways(setups, server_urls, state_directory):
    """Yield a synchronized gateway for each of `setups`, spread evenly over `server_urls`."""
    async with AsyncExitStack() as exit_stack:
        gateways = [
            await exit_stack.enter_async_context(_run_gateway(setup, url, state_directory))
            for setup, url in zip(setups, cycle(server_urls))
        ]
        await wait_until_synchronized(gateways)
        yield gateways


async def wait_until_synchronized(gateways):
    await wait_until(lambda: all(gateway.is_synchronized for gateway in gateways))


@asynccontextmanager
async def _run_gateway(setup, server_url, state_directory):
    path = state_directory / f"{setup.devices[0].gateway_id}.sqlite3"
    with closing(GatewayStorage(path, Identity(secret=setup.secret))) as storage:
        gateway = RecordingGateway(setup.devices, server_url, storage)
        task = asyncio.create_task(gateway.agent.run())
        try:
            yield gateway
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task


def get_address(device):
    return DeviceAddress(serial=device.serial, type=device.type)
