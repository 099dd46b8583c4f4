import asyncio
from datetime import timedelta

from luxward_control.messages import DeviceAddress, DeviceState, InventoryDevice, Reading
from luxward_gateway.driver import DeviceEvent

LIGHT = DeviceAddress(serial="LIGHT1", type="light")
DOOR = DeviceAddress(serial="DOOR1", type="door")
SENSOR = DeviceAddress(serial="SENSOR1", type="lux")
PIR = DeviceAddress(serial="PIR1", type="pir")
UNPAIRED_LIGHT = DeviceAddress(serial="LIGHT2", type="light")
SNAPSHOT_LUX = 320


class FakeDriver:
    """Records calls, and raises one of `errors` per call."""

    def __init__(self):
        self.listener = None
        self.addresses = [LIGHT, DOOR, SENSOR]
        self.configured_devices = None
        self.calls = []
        self.errors = []
        self._unblock_events = {}

    async def run(self, listener):
        self.listener = listener

    def configure_devices(self, devices):
        self.configured_devices = devices

    def list_devices(self):
        return [InventoryDevice(**address.to_payload(), model="Fake") for address in self.addresses]

    def get_snapshot(self, address):
        contents = [DeviceState(online=True)]
        if address == SENSOR:
            contents.append(Reading(kind="lux", value=SNAPSHOT_LUX))
        return [DeviceEvent(address, content) for content in contents]

    async def execute_action(self, address, action, value):
        await self._record_call(address, action)
        if action == "open_door":
            return DeviceState(online=True, locked=False)
        return DeviceState(online=True, on=action != "off", level=value.get("level"))

    async def lock_door(self, address):
        await self._record_call(address, "lock")
        return DeviceState(online=True, locked=True)

    async def identify_device(self, address):
        await self._record_call(address, "identify")

    async def pair_device(self, address):
        await self._record_call(address, "pair")

    def publish_lux(self, *values, age=timedelta()):
        readings = [Reading(kind="lux", value=value) for value in values]
        self.listener.handle_events([DeviceEvent(SENSOR, reading, age) for reading in readings])

    def publish_motion(self, value):
        self.listener.handle_events([DeviceEvent(PIR, Reading(kind="occupancy", value=value))])

    def publish_state(self, address, **fields):
        self.listener.handle_events([DeviceEvent(address, DeviceState(online=True, **fields))])

    def block_responses(self, address):
        self._unblock_events[address] = asyncio.Event()

    def unblock_responses(self, address):
        self._unblock_events.pop(address).set()

    def list_actions(self, address):
        return [action for called_address, action in self.calls if called_address == address]

    async def _record_call(self, address, action):
        self.calls.append((address, action))
        if address in self._unblock_events:
            await self._unblock_events[address].wait()
        if self.errors:
            raise self.errors.pop()
