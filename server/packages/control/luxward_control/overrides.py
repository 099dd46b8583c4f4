from datetime import datetime, timedelta

from luxward_control.devices import DeviceType
from luxward_control.modes import ZoneMode
from luxward_control.zone_state import ZoneState

MAX_OVERRIDE_DURATION = timedelta(hours=2)


def can_override(device_type: str, mode: ZoneMode) -> bool:
    """Return whether changing a device of `device_type` by hand starts an override in `mode`."""
    is_stopped_aircon = device_type == DeviceType.AIRCON and mode.stops_aircon
    return device_type == DeviceType.LIGHT or is_stopped_aircon


def find_override_end(state: ZoneState, now: datetime) -> datetime | None:
    """Return when the manual override ends, or None if none holds at `now`."""
    memory = state.memory
    started_at, position = memory.override_started_at, memory.calendar_position
    if started_at is None or memory.mode is ZoneMode.MANUAL:
        return None
    if position.schedule_id:
        return position.next_boundary_at
    presence_started_at = memory.occupancy.presence_started_at
    if presence_started_at and presence_started_at > started_at:
        return None

    ends = (
        started_at + MAX_OVERRIDE_DURATION,
        state.vacancy_deadline,
        position.next_boundary_at,
    )
    end = min(end for end in ends if end and end > started_at)
    return end if now < end else None
