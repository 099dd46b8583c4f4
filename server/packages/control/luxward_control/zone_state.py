"""The input and the output of `evaluate_zone`."""

from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Self

from luxward_control.aircon import AirconSettings, AirconTarget
from luxward_control.constant_lux import LuxLoop, LuxReading, LuxSettings
from luxward_control.modes import ZoneMode
from luxward_control.occupancy import MotionSensor, Occupancy
from luxward_control.zone_calendar import Boundary, Calendar, CalendarPosition

FULL_LEVEL = 100


class StatusCode(StrEnum):
    NO_LIGHTS = "no_lights"
    NO_MOTION_SENSOR = "no_motion_sensor"
    AWAITING_MOTION_SENSOR = "awaiting_motion_sensor"
    OCCUPIED = "occupied"
    HOLDING_LUX = "holding_lux"
    VACANCY_COUNTDOWN = "vacancy_countdown"
    VACANT = "vacant"
    STANDBY_COUNTDOWN = "standby_countdown"
    STANDBY = "standby"
    ARMED = "armed"
    INTRUSION = "intrusion"
    SENSORS_OFFLINE = "sensors_offline"
    MANUAL = "manual"
    OFF = "off"
    OVERRIDE = "override"


@dataclass(frozen=True)
class StatusReason:
    """Why a zone's lights are as they are."""

    code: StatusCode
    until: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class ZoneSettings:
    vacancy_timeout: timedelta = timedelta(minutes=10)
    max_light_level: int = FULL_LEVEL
    lux: LuxSettings | None = None
    aircon: AirconSettings | None = None
    """None while the air-con is not enabled in the zone."""
    expected_arrivals: tuple[datetime, ...] = ()


@dataclass(frozen=True, kw_only=True)
class ZoneMemory:
    """What one evaluation passes to the next. The caller stores it."""

    mode: ZoneMode = ZoneMode.AUTO
    mode_selected_at: datetime | None = None
    override_started_at: datetime | None = None
    intrusion_at: datetime | None = None
    """The latest motion since the zone was armed."""
    disarmed_at: datetime | None = None
    """Set from an authorised entry until the zone re-arms."""
    occupancy: Occupancy = field(default_factory=Occupancy)
    lux_loop: LuxLoop = field(default_factory=LuxLoop)
    calendar_position: CalendarPosition = field(default_factory=CalendarPosition)

    def select_mode(self, mode: ZoneMode, at: datetime) -> Self:
        """Set the mode and end the override. Selecting the present mode resumes it."""
        return replace(
            self,
            mode=mode,
            mode_selected_at=at,
            override_started_at=None,
            intrusion_at=None,
            disarmed_at=None,
        )

    def is_armed_at(self, at: datetime) -> bool:
        return self.mode is ZoneMode.ANTITHEFT and at >= (self.mode_selected_at or at)

    def record_intrusion(self, at: datetime) -> Self:
        return replace(self, intrusion_at=at, override_started_at=None)

    def record_authorised_entry(self, at: datetime) -> Self:
        """Put an armed zone into Auto, or restart the re-arming delay of a disarmed one."""
        if self.mode is not ZoneMode.ANTITHEFT and self.disarmed_at is None:
            return self
        return replace(self.select_mode(ZoneMode.AUTO, at), disarmed_at=at)

    def start_override(self, at: datetime) -> Self:
        """Record a change made by hand at `at`, unless something newer has replaced it."""
        latest_change_at = self.override_started_at or self.mode_selected_at or at
        return replace(self, override_started_at=at) if at >= latest_change_at else self


@dataclass(frozen=True, kw_only=True)
class ZoneState:
    settings: ZoneSettings
    memory: ZoneMemory
    light_level: int | None
    """The present level of the lights that are on. None if the zone has no lights."""
    motion_sensors: tuple[MotionSensor, ...]
    has_unreachable_sensors: bool = False
    """Whether `motion_sensors` omits another gateway's, so that vacancy cannot be established."""
    lux_reading: LuxReading | None = None
    calendar: Calendar | None = None
    """May be omitted while it is unchanged and no boundary is due."""

    @property
    def are_sensors_offline(self) -> bool:
        sensors = self.motion_sensors
        return bool(sensors) and not any(sensor.is_online for sensor in sensors)

    @property
    def vacancy_deadline(self) -> datetime | None:
        return self.memory.occupancy.get_vacancy_deadline(self.settings.vacancy_timeout)

    def is_in_use(self, now: datetime) -> bool:
        return self.memory.occupancy.is_in_use(self.settings.vacancy_timeout, now)


@dataclass(frozen=True, kw_only=True)
class ZoneDecision:
    light_level: int | None
    """The target in percent. 0 is off, and None leaves the lights as they are."""
    aircon: AirconTarget | None
    status: StatusReason
    boundary: Boundary | None
    """The schedule boundary that this evaluation applied."""
    next_evaluation_at: datetime | None
    """When the decision can change without new input."""
    memory: ZoneMemory
