"""Runs the zone rules on locked zones and carries out their decisions."""

from collections.abc import Collection
from datetime import datetime

from django.db import transaction
from django.db.models import Q, prefetch_related_objects
from django.utils import timezone

from luxward.automation.causes import find_command_cause, list_automatic_activity
from luxward.automation.events import publish_zone
from luxward.automation.live_zone import LiveZone, load_live_zones
from luxward.automation.reconciliation import plan_corrections
from luxward.automation.rule_inputs import build_zone_state
from luxward.commands.dispatch import dispatch_commands
from luxward.commands.models import Command
from luxward.commands.origin import CommandOrigin
from luxward.commands.selectors import list_pending_commands
from luxward.core.bulk_writes import save_locked_rows
from luxward.occupancy.history import list_occupancy_transitions
from luxward.occupancy.models import Signal, ZoneTransition
from luxward.schedules.selectors import load_calendars
from luxward.zones.activity import record_activity
from luxward.zones.locks import lock_zones
from luxward.zones.models import Zone
from luxward_control.aircon import AirconDemand
from luxward_control.zone_rules import evaluate_zone
from luxward_control.zone_state import ZoneDecision


def evaluate_zones(
    zones: Collection[Zone], now: datetime, *, parent: Command | None = None
) -> list[LiveZone]:
    live_zones = load_live_zones(zones)
    evaluate_live_zones(live_zones, now, parent=parent)
    return live_zones


def evaluate_live_zones(
    live_zones: list[LiveZone], now: datetime, *, parent: Command | None = None
) -> None:
    """Evaluate, save and publish the locked zones, with a constant number of queries.

    The resulting commands become children of `parent`. They then ignore any retry delay, and
    an offline device gets a failed one, so that the user learns of it.
    """
    if not live_zones:
        return
    zones = [live_zone.zone for live_zone in live_zones]
    due_zones = [zone for zone in zones if _needs_calendar(zone, now)]
    calendars = load_calendars(due_zones) if due_zones else {}
    zone_commands = list_pending_commands().filter(zone_id__any=[zone.id for zone in zones])
    pending_commands = {command.device_id: command for command in zone_commands}

    commands, activity, transitions = [], [], []
    for live_zone in live_zones:
        zone = live_zone.zone
        state = build_zone_state(live_zone, calendars.get(zone.id))
        decision = evaluate_zone(state, now)
        origin = CommandOrigin(find_command_cause(zone, decision), at=now)
        _store_decision(zone, decision, now)
        activity += list_automatic_activity(zone, state.memory, now)
        transitions += list_occupancy_transitions(zone, state.memory.occupancy, now)
        transitions += _track_lights(zone, bool(state.light_level), now)

        for device, target in plan_corrections(live_zone, decision, pending_commands):
            if device.retry_at and device.retry_at > now and parent is None:
                _advance_evaluation(zone, device.retry_at)
            elif device.is_online or parent:
                commands.append(
                    origin.build_device_command(device, target.action, target.value, parent=parent)
                )

    if commands:
        dispatch_commands(_exclude_backlogged_gateways(commands))
    save_locked_rows(Zone, zones)
    record_activity(activity)
    ZoneTransition.objects.bulk_create(transitions)
    for live_zone in live_zones:
        publish_zone(live_zone)


@transaction.atomic
def evaluate_due_zones() -> None:
    zones = lock_zones(Q(next_evaluation_at__lte=timezone.now()), skip_locked=True)
    evaluate_zones(zones, timezone.now())


def _needs_calendar(zone: Zone, now: datetime) -> bool:
    return zone.is_calendar_changed or zone.memory.calendar_position.is_boundary_due(now)


def _store_decision(zone: Zone, decision: ZoneDecision, now: datetime) -> None:
    zone.memory = decision.memory
    if zone.memory.override_started_at is None:
        zone.override_cause = zone.override_actor_name = ""
    if decision.boundary:
        zone.due_scene_id = decision.boundary.scene_id
    zone.is_calendar_changed = False
    zone.is_eco = decision.aircon is not None and decision.aircon.demand is AirconDemand.ECO
    zone.status_code = decision.status.code
    zone.status_until = decision.status.until
    zone.next_evaluation_at = decision.next_evaluation_at
    zone.revision += 1
    zone.updated_at = now


def _track_lights(zone: Zone, is_lit: bool, now: datetime) -> list[ZoneTransition]:
    if is_lit == zone.is_lit:
        return []
    zone.is_lit = is_lit
    return [ZoneTransition(zone=zone, signal=Signal.LIT, value=is_lit, at=now)]


def _advance_evaluation(zone: Zone, at: datetime) -> None:
    zone.next_evaluation_at = min(at, zone.next_evaluation_at or at)


def _exclude_backlogged_gateways(commands: list[Command]) -> list[Command]:
    # No query is made for the gateways that ingestion has loaded already.
    prefetch_related_objects(commands, "device__gateway")
    return [item for item in commands if item.device and not item.device.gateway.has_backlog]
