"""The light level of each mode, while no override holds."""

from dataclasses import dataclass, replace
from datetime import datetime

from luxward_control.constant_lux import LuxLoop, adjust_level, start_loop
from luxward_control.modes import ZoneMode
from luxward_control.occupancy import OccupancyStatus
from luxward_control.zone_state import FULL_LEVEL, StatusCode, ZoneState

STEALTH_STANDBY_LEVEL = 30


@dataclass(frozen=True)
class LightDecision:
    level: int | None
    code: StatusCode
    until: datetime | None = None
    running_lux_loop: LuxLoop | None = None
    next_adjustment_at: datetime | None = None


def decide_lights(state: ZoneState, now: datetime) -> LightDecision:
    next_boundary_at = state.memory.calendar_position.next_boundary_at
    match state.memory.mode:
        case ZoneMode.MANUAL:
            return LightDecision(None, StatusCode.MANUAL, next_boundary_at)
        case ZoneMode.OFF:
            return LightDecision(0, StatusCode.OFF, next_boundary_at)
        case ZoneMode.ANTITHEFT if state.memory.intrusion_at and state.is_in_use(now):
            return LightDecision(FULL_LEVEL, StatusCode.INTRUSION)
        case ZoneMode.ANTITHEFT:
            level = FULL_LEVEL if state.is_in_use(now) else 0
            return LightDecision(level, StatusCode.ARMED, next_boundary_at)
        case _ if state.are_sensors_offline or state.has_unreachable_sensors:
            return LightDecision(state.settings.max_light_level, StatusCode.SENSORS_OFFLINE)
        case ZoneMode.STEALTH:
            return _decide_stealth_lights(state, now)
        case ZoneMode.AUTO:
            return _decide_auto_lights(state, now)


def _decide_stealth_lights(state: ZoneState, now: datetime) -> LightDecision:
    max_level = state.settings.max_light_level
    if not state.is_in_use(now):
        return LightDecision(min(STEALTH_STANDBY_LEVEL, max_level), StatusCode.STANDBY)
    if state.vacancy_deadline:
        return LightDecision(max_level, StatusCode.STANDBY_COUNTDOWN, state.vacancy_deadline)
    return LightDecision(max_level, StatusCode.OCCUPIED)


def _decide_auto_lights(state: ZoneState, now: datetime) -> LightDecision:
    if state.memory.occupancy.status is OccupancyStatus.NO_SENSOR:
        return LightDecision(None, StatusCode.NO_MOTION_SENSOR)
    if state.memory.occupancy.status is OccupancyStatus.UNKNOWN:
        return LightDecision(None, StatusCode.AWAITING_MOTION_SENSOR)
    if not state.is_in_use(now):
        return LightDecision(0, StatusCode.VACANT)

    decision = _decide_occupied_level(state, now)
    if state.vacancy_deadline:
        return replace(decision, code=StatusCode.VACANCY_COUNTDOWN, until=state.vacancy_deadline)
    return decision


def _decide_occupied_level(state: ZoneState, now: datetime) -> LightDecision:
    max_level = state.settings.max_light_level
    if state.settings.lux is None or state.lux_reading is None:
        return LightDecision(max_level, StatusCode.OCCUPIED)

    loop = state.memory.lux_loop
    if not loop.is_running:
        loop = start_loop(loop, state.light_level or 0, max_level, now)
    loop, due_at = adjust_level(loop, state.settings.lux, state.lux_reading, max_level, now)
    return LightDecision(
        loop.level, StatusCode.HOLDING_LUX, running_lux_loop=loop, next_adjustment_at=due_at
    )
