"""Lux, temperature, energy and occupancy sensors."""

import asyncio

from luxward_control.devices import DeviceType, ReadingKind
from luxward_control.messages import Reading
from luxward_gateway.driver import DeviceEvent
from luxward_gateway.zigbee.device import Device, EventHandler
from luxward_gateway.zigbee.exposes import Capability
from luxward_gateway.zigbee.loop_time import get_age, get_loop_time
from luxward_gateway.zigbee.node import Node, StateMessage
from luxward_gateway.zigbee.payloads import get_number

READING_KINDS = {
    DeviceType.PIR: ReadingKind.OCCUPANCY,
    DeviceType.LUX: ReadingKind.LUX,
    DeviceType.TEMP: ReadingKind.TEMP,
    DeviceType.METER: ReadingKind.KWH,
}
# Zigbee2MQTT takes 25 hours to mark a battery device offline, and 10 minutes for a mains device.
BATTERY_OCCUPANCY_TIMEOUT_SECONDS = 30 * 60
# A radar reports presence once, however long it lasts.
MAX_OCCUPANCY_SECONDS = 8 * 60 * 60


class Sensor(Device):
    _reading: Reading | None = None
    _reading_time = 0.0

    @property
    def property_name(self) -> str:
        (feature,) = self._features.values()
        return feature.property

    def get_snapshot(self) -> list[DeviceEvent]:
        events = super().get_snapshot()
        if self._reading and self.state.online:
            events.append(DeviceEvent(self.address, self._reading, get_age(self._reading_time)))
        return events

    def _store_reading(self, value: float) -> DeviceEvent:
        self._reading = Reading(kind=READING_KINDS[self.address.type], value=value)
        self._reading_time = get_loop_time()
        return DeviceEvent(self.address, self._reading)


class NumericSensor(Sensor):
    def handle_message(self, message: StateMessage) -> None:
        super().handle_message(message)
        is_first_report = self._reading is None and not message.is_replay
        values = message.values if is_first_report else message.fresh_values
        if (value := get_number(values, self.property_name)) is not None:
            self._emit_event(self._store_reading(value))


class OccupancySensor(Sensor):
    """An unknown reading expires as 1 does, since a gateway restart can miss the vacancy."""

    # Set exactly while the sensor is online and its reading is 1 or unknown.
    _expiry_timer: asyncio.TimerHandle | None = None

    def __init__(self, node: Node, capability: Capability, emit_event: EventHandler) -> None:
        super().__init__(node, capability, emit_event)
        self._schedule_initial_expiry()

    def handle_message(self, message: StateMessage) -> None:
        super().handle_message(message)
        value = message.values.get(self.property_name)
        if message.fresh_values.get(self.property_name) is True:
            self._emit_event(self._store_reading(1))
            self._schedule_expiry()
        elif value is True and self._expiry_timer and not message.is_replay:
            self._schedule_expiry()
        elif value is False and (self._reading is None or self._reading.value):
            self._report_vacancy()

    def handle_rejoin(self) -> None:
        super().handle_rejoin()
        self._schedule_initial_expiry()

    def handle_offline(self) -> None:
        """End the occupancy, since a restart loses the Zigbee2MQTT timer that would end it."""
        self._cancel_expiry()
        if self._reading and self._reading.value:
            self._report_vacancy()
        super().handle_offline()

    def _schedule_initial_expiry(self) -> None:
        if self.state.online and self._reading is None:
            self._reading_time = get_loop_time()
            self._schedule_expiry()

    def _schedule_expiry(self) -> None:
        self._cancel_expiry()
        deadline = self._reading_time + MAX_OCCUPANCY_SECONDS
        if any(expose.name.startswith("battery") for expose in self.node.definition.exposes):
            deadline = min(deadline, get_loop_time() + BATTERY_OCCUPANCY_TIMEOUT_SECONDS)
        self._expiry_timer = asyncio.get_running_loop().call_at(deadline, self._report_vacancy)

    def _cancel_expiry(self) -> None:
        if self._expiry_timer:
            self._expiry_timer.cancel()
            self._expiry_timer = None

    def _report_vacancy(self) -> None:
        self._cancel_expiry()
        self._emit_event(self._store_reading(0))
