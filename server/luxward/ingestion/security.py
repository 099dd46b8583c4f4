"""Intrusions and authorised entries."""

from datetime import datetime

from luxward.alerts.conditions import Condition
from luxward.alerts.models import AlertKind
from luxward.commands.models import Command
from luxward.ingestion.batch import Batch
from luxward.zones.activity import build_activity
from luxward.zones.models import ActivityKind, Cause, Zone
from luxward_control.messages import ModeSelection
from luxward_control.modes import ZoneMode


def check_intrusion(
    batch: Batch, zone: Zone, at: datetime, gateway_selection: ModeSelection | None
) -> None:
    """Raise an intrusion if `zone` was armed at `at`, the time of a motion reading of 1."""
    if _find_mode(batch, zone, at, gateway_selection) is not ZoneMode.ANTITHEFT:
        return
    started_at = min(at, zone.memory.occupancy.presence_started_at or at)
    if zone.memory.is_armed_at(at):
        started_at = max(started_at, zone.memory.mode_selected_at or started_at)
        zone.memory = zone.memory.record_intrusion(at)
        batch.zones_to_evaluate.add(zone)
    batch.conditions.append(Condition(AlertKind.INTRUSION, zone, at, episode_started_at=started_at))


def apply_authorised_entry(batch: Batch, unlock: Command) -> None:
    """Disarm the zones that the grant behind the confirmed `unlock` names."""
    for zone_id in batch.disarm_zone_ids.get(unlock.id, []):
        if zone := batch.zones.get(zone_id):
            _disarm_zone(batch, zone, unlock)


def _disarm_zone(batch: Batch, zone: Zone, unlock: Command) -> None:
    """Disarm as of the request, since motion can be stamped before the confirmation arrives."""
    was_armed = zone.mode is ZoneMode.ANTITHEFT
    zone.memory = zone.memory.record_authorised_entry(unlock.created_at)
    batch.zones_to_evaluate.add(zone)
    if was_armed:
        batch.new_activity.append(
            build_activity(
                zone,
                ActivityKind.MODE_CHANGED,
                at=unlock.created_at,
                cause=Cause.AUTHORISED_ENTRY,
                actor_name=unlock.actor_name,
            )
        )


def _find_mode(
    batch: Batch, zone: Zone, at: datetime, gateway_selection: ModeSelection | None
) -> ZoneMode | None:
    """Return the mode at `at`, from whichever side selected one last.

    The server misses schedule boundaries while it is down, and a disconnected gateway misses
    the selections that users make.
    """
    mode, selected_at = _find_server_selection(batch, zone, at)
    if gateway_selection is None or gateway_selection.selected_at > at:
        return mode
    is_server_later = selected_at is not None and selected_at >= gateway_selection.selected_at
    return mode if is_server_later else gateway_selection.mode


def _find_server_selection(
    batch: Batch, zone: Zone, at: datetime
) -> tuple[ZoneMode | None, datetime | None]:
    """Return the mode that the server has recorded for `at`, and when it was selected."""
    if at >= (zone.memory.mode_selected_at or at):
        return zone.mode, zone.memory.mode_selected_at
    changes = [change for change in batch.mode_changes[zone.id] if change.at <= at]
    return (ZoneMode(changes[-1].mode), changes[-1].at) if changes else (None, None)
