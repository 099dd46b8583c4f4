from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from luxward_control.devices import AirconMode, FanMode

MIN_SETPOINT_C = 16
MAX_SETPOINT_C = 30
ECO_OFFSET_C = 2


@dataclass(frozen=True)
class AirconSettings:
    setpoint_c: float
    aircon_mode: AirconMode
    fan_mode: FanMode

    @property
    def eco_setpoint_c(self) -> float:
        offset = -ECO_OFFSET_C if self.aircon_mode is AirconMode.HEAT else ECO_OFFSET_C
        return clamp_setpoint(self.setpoint_c + offset)

    def apply_changes(self, values: Mapping[str, Any]) -> "AirconSettings":
        """Return the settings after a unit's state `values` were set by hand."""
        return AirconSettings(
            clamp_setpoint(values.get("setpoint_c", self.setpoint_c)),
            AirconMode(values.get("aircon_mode", self.aircon_mode)),
            FanMode(values.get("fan_mode", self.fan_mode)),
        )


class AirconDemand(StrEnum):
    COMFORT = "comfort"
    ECO = "eco"
    """Changes the setpoint of a running unit, and never starts a stopped one."""
    OFF = "off"


@dataclass(frozen=True)
class AirconTarget:
    demand: AirconDemand
    settings: AirconSettings


def clamp_setpoint(setpoint_c: float) -> float:
    return min(max(setpoint_c, MIN_SETPOINT_C), MAX_SETPOINT_C)
