"""Names the cause of a decision, by comparing it with the zone's previous one."""

from datetime import datetime

from luxward.zones.activity import build_activity
from luxward.zones.models import ActivityKind, Cause, Zone, ZoneActivity
from luxward_control.modes import ZoneMode
from luxward_control.zone_state import StatusCode, ZoneDecision, ZoneMemory

VACANT_CODES = {
    StatusCode.VACANT,
    StatusCode.STANDBY,
    StatusCode.AWAITING_MOTION_SENSOR,
    StatusCode.ARMED,
}
IN_USE_CODES = {
    StatusCode.OCCUPIED,
    StatusCode.HOLDING_LUX,
    StatusCode.VACANCY_COUNTDOWN,
    StatusCode.STANDBY_COUNTDOWN,
    StatusCode.INTRUSION,
}


def find_command_cause(zone: Zone, decision: ZoneDecision) -> Cause:
    """`zone` must still hold the previous decision."""
    if zone.memory.lux_loop.is_running and decision.memory.lux_loop.is_running:
        return Cause.CONSTANT_LUX
    if decision.status.code is StatusCode.INTRUSION:
        return Cause.INTRUSION
    if zone.status_code in VACANT_CODES and decision.status.code in IN_USE_CODES:
        return Cause.MOTION
    if zone.status_code in IN_USE_CODES and decision.status.code in VACANT_CODES:
        return Cause.VACANCY
    return Cause.AUTOMATION


def list_automatic_activity(zone: Zone, previous: ZoneMemory, now: datetime) -> list[ZoneActivity]:
    """Describe a mode change or the end of an override between `previous` and `zone.memory`."""
    if zone.mode is not previous.mode:
        cause = _find_mode_cause(previous, zone.memory)
        return [build_activity(zone, ActivityKind.MODE_CHANGED, at=now, cause=cause)]
    has_override_ended = previous.override_started_at and not zone.memory.override_started_at
    if has_override_ended and previous.mode is not ZoneMode.MANUAL:
        return [build_activity(zone, ActivityKind.MODE_RESUMED, at=now, cause=Cause.AUTOMATION)]
    return []


def _find_mode_cause(previous: ZoneMemory, memory: ZoneMemory) -> Cause:
    if previous.disarmed_at and previous.calendar_position == memory.calendar_position:
        return Cause.REARMING
    if memory.calendar_position.closed_day_id:
        return Cause.CLOSED_DAY
    return Cause.SCHEDULE if memory.calendar_position.schedule_id else Cause.SCHEDULE_END
