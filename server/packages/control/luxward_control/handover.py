"""A zone's memory when control passes between the server and a gateway."""

from dataclasses import replace
from datetime import UTC, datetime

from luxward_control.constant_lux import LuxLoop
from luxward_control.zone_state import ZoneMemory, ZoneState

MIN_TIME = datetime.min.replace(tzinfo=UTC)


def resume_lux_loop(state: ZoneState, now: datetime) -> ZoneMemory:
    """Return the memory with a lux loop that continues from the level that the other side set."""
    if state.settings.lux is None or not state.is_in_use(now):
        return state.memory
    # Lights that are off may have missed a motion, so they do not wait for a newer reading.
    adjusted_at = now if state.light_level else None
    loop = LuxLoop(is_running=True, level=state.light_level, adjusted_at=adjusted_at)
    return replace(state.memory, lux_loop=loop)


def merge_memories(*, server: ZoneMemory, gateway: ZoneMemory) -> ZoneMemory:
    """Keep the later mode selection and override, for a `server` memory that lacks the backlog."""
    memory = max(server, gateway, key=lambda item: item.mode_selected_at or MIN_TIME)
    memory = replace(memory, override_started_at=None)
    if gateway.override_started_at:
        memory = memory.start_override(gateway.override_started_at)
    return replace(memory, occupancy=gateway.occupancy, lux_loop=gateway.lux_loop)
