"""The rules that decide a zone's lights."""

from dataclasses import replace
from datetime import datetime, timedelta

from luxward_control.occupancy import OccupancyStatus, update_occupancy
from luxward_control.zone_state import StatusCode, StatusReason, ZoneDecision, ZoneMode, ZoneState

FULL_LEVEL = 100
MAX_OVERRIDE_DURATION = timedelta(hours=2)


def evaluate_zone(state: ZoneState, now: datetime) -> ZoneDecision:
    """Return the target for the zone in `state` at `now`. The function has no side effects."""
    occupancy = update_occupancy(state.occupancy, state.motion_sensors, state.vacancy_timeout, now)
    state = replace(state, occupancy=occupancy)
    override_end = _find_override_end(state, now)

    light_level: int | None = None
    if not state.has_lights:
        status = StatusReason(StatusCode.NO_LIGHTS)
    elif state.mode is ZoneMode.MANUAL:
        status = StatusReason(StatusCode.MANUAL)
    elif override_end:
        status = StatusReason(StatusCode.OVERRIDE, until=override_end)
    else:
        light_level, status = _decide_auto_lights(state, now)

    return ZoneDecision(
        light_level=light_level,
        status=status,
        next_evaluation_at=status.until,
        occupancy=occupancy,
        override_started_at=state.override_started_at if override_end else None,
    )


def _find_override_end(state: ZoneState, now: datetime) -> datetime | None:
    """Return when the manual override ends, or None if none holds at `now`."""
    started_at = state.override_started_at
    if started_at is None or state.mode is ZoneMode.MANUAL:
        return None
    presence_started_at = state.occupancy.presence_started_at
    if presence_started_at and presence_started_at > started_at:
        return None

    end = started_at + MAX_OVERRIDE_DURATION
    vacancy_deadline = state.occupancy.get_vacancy_deadline(state.vacancy_timeout)
    if vacancy_deadline and vacancy_deadline > started_at:
        end = min(end, vacancy_deadline)
    return end if now < end else None


def _decide_auto_lights(state: ZoneState, now: datetime) -> tuple[int | None, StatusReason]:
    match state.occupancy.status:
        case OccupancyStatus.NO_SENSOR:
            return None, StatusReason(StatusCode.NO_MOTION_SENSOR)
        case OccupancyStatus.UNKNOWN if any(sensor.is_online for sensor in state.motion_sensors):
            return None, StatusReason(StatusCode.AWAITING_MOTION_SENSOR)
        case OccupancyStatus.UNKNOWN:
            return FULL_LEVEL, StatusReason(StatusCode.SENSORS_OFFLINE)
        case OccupancyStatus.OCCUPIED:
            return FULL_LEVEL, StatusReason(StatusCode.OCCUPIED)
        case OccupancyStatus.EMPTY if state.occupancy.is_in_use(state.vacancy_timeout, now):
            deadline = state.occupancy.get_vacancy_deadline(state.vacancy_timeout)
            return FULL_LEVEL, StatusReason(StatusCode.VACANCY_COUNTDOWN, until=deadline)
        case OccupancyStatus.EMPTY:
            return 0, StatusReason(StatusCode.VACANT)
