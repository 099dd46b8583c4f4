"""The action that takes a device from its present state to a decision's target."""

from collections.abc import Iterable, Mapping
from dataclasses import asdict, dataclass
from datetime import timedelta
from statistics import fmean
from typing import Any

from luxward_control.aircon import AirconDemand, AirconTarget
from luxward_control.devices import DeviceAction
from luxward_control.zone_state import FULL_LEVEL

RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (5, 10, 20, 40, 80, 160, 300)]

StateValues = Mapping[str, Any]
"""The `DeviceState` fields that a device has reported, by snake_case name."""
ActionRequest = dict[str, Any]
"""An `action` and its `value`."""


@dataclass(frozen=True)
class DeviceTarget:
    action: DeviceAction
    value: dict[str, Any]
    is_reached: bool

    @property
    def request(self) -> ActionRequest:
        return {"action": self.action, "value": self.value}

    def needs_command(
        self, *, pending: ActionRequest | None, confirmed: ActionRequest | None
    ) -> bool:
        """`pending` is the request in flight, and `confirmed` produced the present state."""
        if pending:
            return pending != self.request
        # A relay or a coarse dimmer confirms a target that it cannot reach exactly.
        return not self.is_reached and confirmed != self.request


def build_light_target(light: StateValues, level: int) -> DeviceTarget:
    action, value = (DeviceAction.DIM, {"level": level}) if level else (DeviceAction.OFF, {})
    return DeviceTarget(action, value, is_reached=get_light_level(light) == level)


def build_aircon_target(unit: StateValues, target: AirconTarget) -> DeviceTarget:
    is_on = unit.get("on", False)
    value = asdict(target.settings)
    if target.demand is AirconDemand.OFF:
        return DeviceTarget(DeviceAction.OFF, {}, is_reached=not is_on)
    if target.demand is AirconDemand.COMFORT and not is_on:
        return DeviceTarget(DeviceAction.ON, value, is_reached=False)
    # A unit that does not report a field, such as the fan mode, cannot set it either.
    has_settings = all(unit.get(field, item) == item for field, item in value.items())
    return DeviceTarget(DeviceAction.SETPOINT, value, is_reached=has_settings or not is_on)


def get_light_level(light: StateValues) -> int:
    """Return the light's output in percent. A relay reports no level."""
    level: int = light.get("level", FULL_LEVEL)
    return level if light.get("on") else 0


def average_light_levels(levels: Iterable[int]) -> int:
    """Return the mean of the `levels` above 0, or 0 if every light is off."""
    return round(fmean([level for level in levels if level] or [0]))


def get_retry_delay(previous_failure_count: int) -> timedelta:
    return RETRY_DELAYS[min(previous_failure_count, len(RETRY_DELAYS) - 1)]
