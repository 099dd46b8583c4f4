"""One zone on the gateway: the inputs of `evaluate_zone`, and the actions for its decision."""

from dataclasses import replace
from datetime import datetime
from statistics import fmean

from luxward_control.constant_lux import LuxReading
from luxward_control.device_targets import (
    DeviceTarget,
    StateValues,
    average_light_levels,
    build_aircon_target,
    build_light_target,
    get_light_level,
)
from luxward_control.devices import DeviceType, StateSource
from luxward_control.handover import merge_memories, resume_lux_loop
from luxward_control.messages import ConfigZone, DeviceAddress, GatewayEvent
from luxward_control.occupancy import MotionSensor, OccupancyStatus, update_occupancy
from luxward_control.overrides import can_override
from luxward_control.zone_rules import evaluate_zone
from luxward_control.zone_state import ZoneDecision, ZoneState
from luxward_gateway.local.device import LocalDevice

Correction = tuple[LocalDevice, DeviceTarget]


class LocalZone:
    def __init__(self, config: ConfigZone) -> None:
        self.devices: dict[DeviceAddress, LocalDevice] = {}
        self.memory = config.memory
        self.next_evaluation_at: datetime | None = None
        self.replace_config(config)
        # Sensors have no reading after a restart. In an empty zone the countdown must continue.
        is_empty = config.memory.occupancy.status is OccupancyStatus.EMPTY
        self._default_motion = False if is_empty else None

    def to_config(self) -> ConfigZone:
        """Return the zone's config with the changes that the gateway has made since."""
        changes = {
            "memory": self.memory,
            "settings": replace(self._config.settings, aircon=self._aircon_settings),
            "enabled_aircon_units": self._enabled_units,
        }
        return self._config.model_copy(update=changes)

    def replace_config(self, config: ConfigZone) -> None:
        """Adopt `config`, except for the occupancy, which the gateway learns before the server."""
        self._config = config
        self._aircon_settings = config.settings.aircon
        self._enabled_units = list(config.enabled_aircon_units)
        self.memory = replace(config.memory, occupancy=self.memory.occupancy)

    def merge_config(self, config: ConfigZone) -> None:
        """Adopt a `config` that the server built without the backlog, keeping local changes."""
        self._config = config
        self.memory = merge_memories(server=config.memory, gateway=self.memory)

    def take_control(self, now: datetime) -> None:
        self.memory = resume_lux_loop(self._build_state(), now)

    def apply_event(self, event: GatewayEvent, now: datetime) -> None:
        address = event.to_address()
        if event.is_motion and self.devices:
            # A schedule boundary or a re-arming that is due precedes the motion.
            self.memory = evaluate_zone(self._build_state(), now).memory
        device = self.devices.setdefault(address, LocalDevice(address))
        if event.reading:
            if event.is_snapshot and event.reading.value == device.reading:
                return
            device.apply_reading(event.reading.value, event.at)
        elif event.state:
            changes = device.apply_state(event.state)
            if changes and event.state.source is StateSource.MANUAL:
                self.apply_manual_change(address, changes, event.at)
        if event.type is DeviceType.PIR:
            self._track_occupancy(event.at)
        if event.is_motion and self.memory.is_armed_at(event.at):
            self.memory = self.memory.record_intrusion(event.at)

    def apply_manual_change(
        self, address: DeviceAddress, values: StateValues, at: datetime
    ) -> None:
        if address.type is DeviceType.AIRCON and self._aircon_settings:
            self._aircon_settings = self._aircon_settings.apply_changes(values)
            if "on" in values:
                other_units = [unit for unit in self._enabled_units if unit != address]
                self._enabled_units = [*other_units, address] if values["on"] else other_units
        if can_override(address.type, self.memory.mode):
            self.memory = self.memory.start_override(at)

    def evaluate_rules(self, now: datetime) -> list[Correction]:
        """Advance the memory to `now`, and return the actions that the decision needs."""
        decision = evaluate_zone(self._build_state(), now)
        self.memory = decision.memory
        deadlines, corrections = [decision.next_evaluation_at], []
        for device, target in self._list_targets(decision):
            needs_command = target.needs_command(pending=None, confirmed=device.confirmed_request)
            if not needs_command or not device.is_online or device.has_pending_action:
                continue
            if device.retry_at and device.retry_at > now:
                deadlines.append(device.retry_at)
            else:
                corrections.append((device, target))
        self.next_evaluation_at = min(filter(None, deadlines), default=None)
        return corrections

    def _list_targets(self, decision: ZoneDecision) -> list[Correction]:
        """Only lights and air-con units have targets, so no decision can unlock a door."""
        targets = []
        if decision.light_level is not None:
            targets += [
                (light, build_light_target(light.values, decision.light_level))
                for light in self._list_devices(DeviceType.LIGHT)
            ]
        if decision.aircon:
            targets += [
                (unit, build_aircon_target(unit.values, decision.aircon))
                for unit in self._list_devices(DeviceType.AIRCON)
                if unit.address in self._enabled_units
            ]
        return targets

    def _track_occupancy(self, at: datetime) -> None:
        sensors, timeout = self._build_motion_sensors(), self._config.settings.vacancy_timeout
        occupancy = update_occupancy(self.memory.occupancy, sensors, timeout, at)
        self.memory = replace(self.memory, occupancy=occupancy)

    def _build_state(self) -> ZoneState:
        config = self.to_config()
        lights = self._list_devices(DeviceType.LIGHT)
        levels = [get_light_level(light.values) for light in lights if light.is_online]
        return ZoneState(
            settings=config.settings,
            memory=config.memory,
            light_level=average_light_levels(levels) if lights else None,
            motion_sensors=self._build_motion_sensors(),
            has_unreachable_sensors=config.has_remote_motion_sensors,
            lux_reading=self._build_lux_reading(),
            calendar=config.calendar,
        )

    def _build_motion_sensors(self) -> tuple[MotionSensor, ...]:
        return tuple(
            MotionSensor(
                sensor.is_online,
                self._default_motion if sensor.reading is None else bool(sensor.reading),
            )
            for sensor in self._list_devices(DeviceType.PIR)
        )

    def _build_lux_reading(self) -> LuxReading | None:
        readings = [
            LuxReading(sensor.reading, sensor.reading_at)
            for sensor in self._list_devices(DeviceType.LUX)
            if sensor.is_online and sensor.reading is not None and sensor.reading_at
        ]
        if not readings:
            return None
        return LuxReading(fmean(item.value for item in readings), max(item.at for item in readings))

    def _list_devices(self, device_type: DeviceType) -> list[LocalDevice]:
        return [device for device in self.devices.values() if device.address.type is device_type]
