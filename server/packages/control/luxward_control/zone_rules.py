"""The rules that decide a zone's lights and air-con."""

from dataclasses import replace
from datetime import datetime

from luxward_control.aircon import AirconDemand, AirconTarget
from luxward_control.arrivals import find_arrival_interval
from luxward_control.light_rules import LightDecision, decide_lights
from luxward_control.modes import ZoneMode
from luxward_control.occupancy import OccupancyStatus, update_occupancy
from luxward_control.overrides import find_override_end
from luxward_control.rearming import find_rearm_time
from luxward_control.zone_calendar import Boundary, advance_calendar, find_boundary_time
from luxward_control.zone_state import StatusCode, StatusReason, ZoneDecision, ZoneMemory, ZoneState


def evaluate_zone(state: ZoneState, now: datetime) -> ZoneDecision:
    """Return the target for the zone in `state` at `now`. The function has no side effects."""
    memory, boundary = _advance_memory(state, now)
    state = replace(state, memory=memory)
    override_end = find_override_end(state, now)

    if state.light_level is None:
        lights = LightDecision(None, StatusCode.NO_LIGHTS)
    elif override_end:
        lights = LightDecision(None, StatusCode.OVERRIDE, override_end)
    else:
        lights = decide_lights(state, now)

    arrival = find_arrival_interval(state.settings.expected_arrivals, now)
    deadlines = (
        lights.until,
        lights.next_adjustment_at,
        override_end,
        state.vacancy_deadline if state.is_in_use(now) else None,
        memory.calendar_position.next_boundary_at,
        None if state.has_unreachable_sensors else find_rearm_time(memory),
        (arrival.end if now in arrival else arrival.start) if arrival else None,
    )
    return ZoneDecision(
        light_level=lights.level,
        aircon=_decide_aircon(state, now, is_overridden=override_end is not None),
        status=StatusReason(lights.code, lights.until),
        boundary=boundary,
        next_evaluation_at=min(filter(None, deadlines), default=None),
        memory=replace(
            memory,
            override_started_at=memory.override_started_at if override_end else None,
            lux_loop=lights.running_lux_loop or replace(memory.lux_loop, is_running=False),
        ),
    )


def _advance_memory(state: ZoneState, now: datetime) -> tuple[ZoneMemory, Boundary | None]:
    memory, timeout = state.memory, state.settings.vacancy_timeout
    occupancy = update_occupancy(memory.occupancy, state.motion_sensors, timeout, now)
    memory = replace(memory, occupancy=occupancy)
    rearm_at = find_rearm_time(memory)
    if rearm_at and rearm_at <= now and not state.has_unreachable_sensors:
        memory = memory.select_mode(ZoneMode.ANTITHEFT, now)
    if state.calendar is None:
        return memory, None

    position, boundary = advance_calendar(state.calendar, memory.calendar_position, now)
    if boundary:
        boundary_at = find_boundary_time(state.calendar, memory.calendar_position, now)
        memory = _apply_boundary(memory, boundary, boundary_at)
    return replace(memory, calendar_position=position), boundary


def _apply_boundary(memory: ZoneMemory, boundary: Boundary, at: datetime) -> ZoneMemory:
    """A boundary that is applied late, after downtime, keeps an override that started after it."""
    override_started_at = memory.override_started_at
    memory = memory.select_mode(boundary.mode, at)
    if override_started_at and override_started_at > at:
        return memory.start_override(override_started_at)
    return memory


def _decide_aircon(state: ZoneState, now: datetime, *, is_overridden: bool) -> AirconTarget | None:
    settings, mode = state.settings.aircon, state.memory.mode
    if settings is None or mode is ZoneMode.MANUAL:
        return None
    if mode.stops_aircon:
        return None if is_overridden else AirconTarget(AirconDemand.OFF, settings)
    is_vacant = state.memory.occupancy.status is OccupancyStatus.EMPTY and not state.is_in_use(now)
    arrival = find_arrival_interval(state.settings.expected_arrivals, now)
    if is_vacant and not state.has_unreachable_sensors and not (arrival and now in arrival):
        return AirconTarget(AirconDemand.ECO, replace(settings, setpoint_c=settings.eco_setpoint_c))
    return AirconTarget(AirconDemand.COMFORT, settings)
