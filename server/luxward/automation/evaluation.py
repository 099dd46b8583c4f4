"""Runs the zone rules on locked zones and carries out their decisions."""

from collections.abc import Collection
from datetime import datetime

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from luxward.automation.events import publish_zone
from luxward.automation.live_zone import LiveZone, load_live_zones
from luxward.automation.reconciliation import Correction, plan_corrections
from luxward.automation.rule_inputs import build_zone_state
from luxward.commands.dispatch import dispatch_commands
from luxward.commands.models import Command
from luxward.commands.selectors import list_pending_commands
from luxward.core.models import save_locked_rows
from luxward.devices.models import Gateway
from luxward.zones.locks import lock_zones
from luxward.zones.models import Zone
from luxward_control.zone_rules import evaluate_zone
from luxward_control.zone_state import ZoneDecision


def evaluate_zones(
    zones: Collection[Zone], now: datetime, *, parent: Command | None = None
) -> list[LiveZone]:
    """Evaluate, save and publish the locked `zones`, with a constant number of queries.

    The resulting commands become children of `parent`.
    """
    if not zones:
        return []
    live_zones = load_live_zones(zones)
    zone_commands = list_pending_commands().filter(zone_id__in=[zone.id for zone in zones])
    pending_commands = {command.device_id: command for command in zone_commands}

    due_corrections = []
    for live_zone in live_zones:
        decision = evaluate_zone(build_zone_state(live_zone), now)
        _store_decision(live_zone.zone, decision, now)
        for correction in plan_corrections(live_zone, decision, pending_commands):
            retry_at = correction.device.retry_at
            if retry_at and retry_at > now and parent is None:
                _advance_evaluation(live_zone.zone, retry_at)
            else:
                due_corrections.append(correction)

    if due_corrections:
        _dispatch_corrections(due_corrections, parent)
    save_locked_rows(Zone, zones)
    for live_zone in live_zones:
        publish_zone(live_zone)
    return live_zones


@transaction.atomic
def evaluate_due_zones() -> None:
    now = timezone.now()
    evaluate_zones(lock_zones(Q(next_evaluation_at__lte=now), skip_locked=True), now)


def _store_decision(zone: Zone, decision: ZoneDecision, now: datetime) -> None:
    zone.occupancy = decision.occupancy
    zone.override_started_at = decision.override_started_at
    if zone.override_started_at is None:
        zone.override_actor_name = ""
    zone.status_code = decision.status.code
    zone.status_until = decision.status.until
    zone.next_evaluation_at = decision.next_evaluation_at
    zone.revision += 1
    zone.updated_at = now


def _advance_evaluation(zone: Zone, at: datetime) -> None:
    zone.next_evaluation_at = min(at, zone.next_evaluation_at or at)


def _dispatch_corrections(corrections: list[Correction], parent: Command | None) -> None:
    """Dispatch `corrections`, except to gateways that are still sending a backlog."""
    gateway_ids = {correction.device.gateway_id for correction in corrections}
    gateways = Gateway.objects.filter(id__in=gateway_ids, has_backlog=False)
    ready_gateway_ids = set(gateways.values_list("id", flat=True))
    commands = [item.command for item in corrections if item.device.gateway_id in ready_gateway_ids]
    for command in commands:
        command.parent = parent
    dispatch_commands(commands)
