"""The input and the output of `evaluate_zone`."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from luxward_control.occupancy import MotionSensor, Occupancy


class ZoneMode(StrEnum):
    AUTO = "auto"
    MANUAL = "manual"


class StatusCode(StrEnum):
    NO_LIGHTS = "no_lights"
    NO_MOTION_SENSOR = "no_motion_sensor"
    AWAITING_MOTION_SENSOR = "awaiting_motion_sensor"
    OCCUPIED = "occupied"
    VACANCY_COUNTDOWN = "vacancy_countdown"
    VACANT = "vacant"
    SENSORS_OFFLINE = "sensors_offline"
    MANUAL = "manual"
    OVERRIDE = "override"


@dataclass(frozen=True)
class StatusReason:
    """Why a zone's lights are as they are."""

    code: StatusCode
    until: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class ZoneState:
    mode: ZoneMode
    vacancy_timeout: timedelta
    has_lights: bool
    motion_sensors: tuple[MotionSensor, ...]
    occupancy: Occupancy
    override_started_at: datetime | None


@dataclass(frozen=True, kw_only=True)
class ZoneDecision:
    light_level: int | None
    """The target in percent. 0 is off, and None leaves the lights as they are."""
    status: StatusReason
    next_evaluation_at: datetime | None
    """When the decision changes without new input."""
    occupancy: Occupancy
    """The caller stores this and `override_started_at` for the next `ZoneState`."""
    override_started_at: datetime | None
