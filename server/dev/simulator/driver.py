"""A gateway driver whose network is a set of simulated rooms."""

import asyncio
import math
import random
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from dev.simulator.devices import SimulatedDevice
from dev.simulator.doors import SimulatedDoor
from dev.simulator.layout import DeviceLayout, GatewayLayout
from dev.simulator.rooms import SimulatedRoom
from dev.simulator.schemas import AccessKind
from luxward_control.devices import DeviceAction, DeviceType, ReadingKind, StateSource
from luxward_control.messages import (
    ConfigDevice,
    DeviceAddress,
    DeviceState,
    InventoryDevice,
    Reading,
)
from luxward_gateway.driver import DeviceError, DeviceEvent, DriverListener

TICK_SECONDS = 2
MOTION_HOLD_SECONDS = 20
READING_HOLD_SECONDS = 300
MEAN_CARD_INTERVAL_SECONDS = 180

# The server's `Device.last_reading` by device serial.
LastReadings = Mapping[str, Mapping[str, object]]


class SimulatedDriver:
    def __init__(
        self,
        layout: GatewayLayout,
        last_readings: LastReadings,
        now: datetime,
        generator: random.Random,
    ) -> None:
        self.rooms: list[SimulatedRoom] = []
        self.devices: dict[str, SimulatedDevice] = {}
        self._timezone = ZoneInfo(layout.timezone)
        self._listener: DriverListener | None = None
        for room in layout.rooms:
            devices = [
                _create_device(device, layout.derive_device_serial(room, device))
                for device in room.devices
            ]
            for device in devices:
                device.restore_state(last_readings.get(device.address.serial, {}))
                self.devices[device.address.serial] = device
            local_time = now.astimezone(self._timezone)
            self.rooms.append(SimulatedRoom(room, devices, local_time, generator))

    async def run(self, listener: DriverListener) -> None:
        self._listener = listener
        while True:
            listener.handle_events(self.advance_time(datetime.now(UTC), TICK_SECONDS))
            await asyncio.sleep(TICK_SECONDS)

    def configure_devices(self, devices: Sequence[ConfigDevice]) -> None:
        """The layout alone defines the simulated network."""

    def list_devices(self) -> list[InventoryDevice]:
        return [
            InventoryDevice(serial=serial, type=device.layout.type, model="Simulated")
            for serial, device in self.devices.items()
        ]

    def get_snapshot(self, address: DeviceAddress) -> list[DeviceEvent]:
        return self.devices[address.serial].get_snapshot()

    async def execute_action(
        self, address: DeviceAddress, action: DeviceAction, value: Mapping[str, object]
    ) -> DeviceState:
        return self.devices[address.serial].execute_action(action, value)

    async def lock_door(self, address: DeviceAddress) -> DeviceState:
        door = self.devices[address.serial]
        door.require_online()
        return door.update_state({"locked": True})

    async def identify_device(self, address: DeviceAddress) -> None:
        light = self.devices[address.serial]
        light.require_online()
        light.blink_count += 1

    async def pair_device(self, address: DeviceAddress) -> None:
        """An offline device rejoins. A serial that is not simulated never joins."""
        device = self.devices.get(address.serial)
        if device and not device.state.online:
            self.set_state(device, {"online": True}, StateSource.REJOIN)

    def advance_time(self, now: datetime, elapsed_seconds: float) -> list[DeviceEvent]:
        """Move every room to `now`, and return the events that its devices report."""
        events: list[DeviceEvent | None] = []
        for room in self.rooms:
            room.advance_time(now.astimezone(self._timezone), elapsed_seconds)
            for device in room.devices:
                if device.sensor and (device.reading or not room.layout.is_static):
                    value = self._measure_value(room, device, device.sensor.kind, elapsed_seconds)
                    events.append(device.sample_value(value, elapsed_seconds))
                elif isinstance(device, SimulatedDoor) and device.state.online:
                    events += self._advance_door(room, device, elapsed_seconds)
        return [event for event in events if event]

    def get_room(self, device: SimulatedDevice) -> SimulatedRoom:
        return next(room for room in self.rooms if device in room.devices)

    def trigger_motion(self, device: SimulatedDevice) -> None:
        reading = Reading(kind=ReadingKind.OCCUPANCY, value=1)
        device.hold_reading(reading, MOTION_HOLD_SECONDS)
        self._publish_events([DeviceEvent(device.address, reading)])

    def trigger_access(self, device: SimulatedDevice, kind: AccessKind) -> None:
        if not isinstance(device, SimulatedDoor):
            raise DeviceError(f"a {device.layout.type} device has no access events")
        self._publish_events(device.report_access(kind))

    def set_reading(self, device: SimulatedDevice, reading: Reading, age: timedelta) -> None:
        is_static = self.get_room(device).layout.is_static
        hold_seconds = math.inf if is_static else READING_HOLD_SECONDS
        device.hold_reading(reading, hold_seconds, age.total_seconds())
        self._publish_events([DeviceEvent(device.address, reading, age)])

    def set_state(
        self, device: SimulatedDevice, changes: Mapping[str, object], source: StateSource | None
    ) -> None:
        """Change `device` without a command, as a wall switch or a power cut does."""
        for field_name in changes:
            if getattr(device.state, field_name) is None:
                raise DeviceError(f"a {device.layout.type} device has no {field_name} state")
        state = device.update_state(changes).model_copy(update={"source": source})
        if not state.online and device.layout.type is DeviceType.PIR:
            # The server discards an offline sensor's motion, so the sensor samples again on return.
            device.reading = None
        _, *readings = device.get_snapshot()
        self._publish_events([DeviceEvent(device.address, state), *readings])

    def _advance_door(
        self, room: SimulatedRoom, door: SimulatedDoor, elapsed_seconds: float
    ) -> list[DeviceEvent]:
        events = door.close_when_due(elapsed_seconds)
        if not room.layout.is_static:
            events += door.open_after_unlock()
        if room.is_occupied and room.sample_event(1 / MEAN_CARD_INTERVAL_SECONDS, elapsed_seconds):
            events += door.report_access(AccessKind.CARD)
        return events

    def _measure_value(
        self, room: SimulatedRoom, device: SimulatedDevice, kind: ReadingKind, seconds: float
    ) -> float:
        match kind:
            case ReadingKind.OCCUPANCY:
                return float(room.is_occupied)
            case ReadingKind.LUX:
                return room.get_lux()
            case ReadingKind.TEMP:
                return room.temperature_c
            case ReadingKind.KWH:
                metered_types = device.layout.metered_types
                load_kw = sum(metered.get_load_kw(metered_types) for metered in self.rooms)
                device.counter_kwh += load_kw * seconds / 3600
                return device.counter_kwh

    def _publish_events(self, events: list[DeviceEvent]) -> None:
        if self._listener:
            self._listener.handle_events(events)


def _create_device(layout: DeviceLayout, serial: str) -> SimulatedDevice:
    device_class = SimulatedDoor if layout.type is DeviceType.DOOR else SimulatedDevice
    return device_class(layout, serial)
