from datetime import datetime, timedelta

from luxward_control.occupancy import OccupancyStatus
from luxward_control.zone_state import ZoneMemory

REARM_DELAY = timedelta(minutes=30)


def find_rearm_time(memory: ZoneMemory) -> datetime | None:
    """Return when a zone that an authorised entry disarmed returns to Anti-theft."""
    if memory.disarmed_at is None or memory.occupancy.status is OccupancyStatus.OCCUPIED:
        return None
    empty_since = max(memory.disarmed_at, memory.occupancy.motion_ended_at or memory.disarmed_at)
    return empty_since + REARM_DELAY
