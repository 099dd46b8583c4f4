"""One simulated device: its state, the actions that it accepts and its latest reading."""

import time
from collections.abc import Mapping
from datetime import timedelta
from typing import NamedTuple

from dev.simulator.layout import DeviceLayout
from luxward_control.devices import AirconMode, DeviceAction, DeviceType, FanMode, ReadingKind
from luxward_control.messages import AirconValue, DeviceAddress, DeviceState, DimValue, Reading
from luxward_gateway.driver import DeviceError, DeviceEvent, DeviceOfflineError


class SensorProfile(NamedTuple):
    """A sensor reports after a change of `min_change`, or after `max_interval` seconds."""

    kind: ReadingKind
    decimal_places: int
    min_change: float
    max_interval: float


SENSOR_PROFILES = {
    DeviceType.PIR: SensorProfile(ReadingKind.OCCUPANCY, 0, min_change=1, max_interval=900),
    DeviceType.LUX: SensorProfile(ReadingKind.LUX, 0, min_change=4, max_interval=300),
    DeviceType.TEMP: SensorProfile(ReadingKind.TEMP, 1, min_change=0.1, max_interval=300),
    DeviceType.METER: SensorProfile(ReadingKind.KWH, 3, min_change=1, max_interval=60),
}
INITIAL_STATES = {
    DeviceType.LIGHT: DeviceState(online=True, on=False, level=100),
    DeviceType.AIRCON: DeviceState(
        online=True, on=False, setpoint_c=24, aircon_mode=AirconMode.COOL, fan_mode=FanMode.AUTO
    ),
    DeviceType.DOOR: DeviceState(online=True, locked=True, open=False, battery_percent=82),
    DeviceType.PIR: DeviceState(online=True, battery_percent=94),
    DeviceType.LUX: DeviceState(online=True, battery_percent=88),
    DeviceType.TEMP: DeviceState(online=True, battery_percent=91),
    DeviceType.METER: DeviceState(online=True),
    DeviceType.CAMERA: DeviceState(online=True),
}
RESTORED_FIELDS = {"on", "level", "setpoint_c", "aircon_mode", "fan_mode", "battery_percent"}


class SimulatedDevice:
    def __init__(self, layout: DeviceLayout, serial: str) -> None:
        self.layout = layout
        self.address = DeviceAddress(serial=serial, type=layout.type)
        self.sensor = SENSOR_PROFILES.get(layout.type)
        self.state = INITIAL_STATES[layout.type]
        self.reading: Reading | None = None
        self.counter_kwh = 0.0
        self.blink_count = 0
        self._reading_monotonic_time = 0.0
        self._reading_age = 0.0
        self._hold_seconds = 0.0
        if layout.is_initially_on:
            self.update_state({"on": True})

    def restore_state(self, last_reading: Mapping[str, object]) -> None:
        """Continue from the `last_reading` that the server stored in an earlier run."""
        stored_state = DeviceState.model_validate({**last_reading, "online": True})
        self.update_state(stored_state.model_dump(include=RESTORED_FIELDS, exclude_none=True))
        if isinstance(counter_kwh := last_reading.get(ReadingKind.KWH), int | float):
            self.counter_kwh = counter_kwh

    def update_state(self, changes: Mapping[str, object]) -> DeviceState:
        """Apply `changes`. A level switches the light on; 0 switches it off and keeps the level."""
        update = dict(changes)
        if "level" in update:
            level = update.pop("level")
            update = {"on": True, "level": level, **update} if level else {**update, "on": False}
        self.state = self.state.model_copy(update=update)
        return self.state

    def execute_action(self, action: DeviceAction, value: Mapping[str, object]) -> DeviceState:
        self.require_online()
        match self.layout.type, action:
            case ((DeviceType.LIGHT | DeviceType.AIRCON), DeviceAction.OFF):
                return self.update_state({"on": False})
            case DeviceType.LIGHT, DeviceAction.ON:
                return self.update_state({"on": True})
            case DeviceType.LIGHT, DeviceAction.DIM:
                return self.update_state(DimValue.model_validate(value).model_dump())
            case DeviceType.AIRCON, (DeviceAction.ON | DeviceAction.SETPOINT):
                settings = AirconValue.model_validate(value).model_dump(exclude_none=True)
                is_on = self.state.on or action is DeviceAction.ON
                return self.update_state({**settings, "on": is_on})
            case DeviceType.DOOR, DeviceAction.OPEN_DOOR:
                return self.update_state({"locked": False})
        raise DeviceError(f"a {self.layout.type} device does not support {action}")

    def require_online(self) -> None:
        if not self.state.online:
            raise DeviceOfflineError(f"device {self.address.serial} is offline")

    def get_snapshot(self) -> list[DeviceEvent]:
        """The reading keeps its age, so that motion from before arming is not an intrusion."""
        events = [DeviceEvent(self.address, self.state)]
        if self.reading and self.state.online:
            age = timedelta(seconds=time.monotonic() - self._reading_monotonic_time)
            events.append(DeviceEvent(self.address, self.reading, age))
        return events

    def hold_reading(self, reading: Reading, hold_seconds: float, age_seconds: float = 0) -> None:
        """Make the sensor show `reading`, and ignore its room for `hold_seconds`."""
        self.require_online()
        if self.sensor is None or self.sensor.kind is not reading.kind:
            raise DeviceError(f"a {self.layout.type} device has no {reading.kind} reading")
        if reading.kind is ReadingKind.KWH:
            self.counter_kwh = reading.value
        self._set_reading(reading, hold_seconds)
        self._reading_monotonic_time -= age_seconds

    def sample_value(self, value: float, elapsed_seconds: float) -> DeviceEvent | None:
        """Return an event if the sensor would report the measured `value` now."""
        self._reading_age += elapsed_seconds
        if self.sensor is None or not self.state.online or self._reading_age < self._hold_seconds:
            return None
        is_unchanged = self.reading and abs(value - self.reading.value) < self.sensor.min_change
        if is_unchanged and self._reading_age < self.sensor.max_interval:
            return None
        reading = Reading(kind=self.sensor.kind, value=round(value, self.sensor.decimal_places))
        self._set_reading(reading, hold_seconds=0)
        return DeviceEvent(self.address, reading)

    def _set_reading(self, reading: Reading, hold_seconds: float) -> None:
        self.reading = reading
        self._reading_monotonic_time = time.monotonic()
        self._reading_age = 0
        self._hold_seconds = hold_seconds
