"""Intrusions and authorised entries."""

from datetime import datetime

from luxward.alerts.conditions import Condition
from luxward.alerts.models import AlertKind
from luxward.commands.models import Command
from luxward.ingestion.batch import Batch
from luxward.zones.activity import build_activity
from luxward.zones.models import ActivityKind, Cause, Zone
from luxward_control.modes import ZoneMode


def check_intrusion(batch: Batch, zone: Zone, at: datetime) -> None:
    """Raise an intrusion if `zone` was armed at `at`, the time of a motion reading of 1."""
    started_at = min(at, zone.memory.occupancy.presence_started_at or at)
    if zone.memory.is_armed_at(at):
        started_at = max(started_at, zone.memory.mode_selected_at or started_at)
        zone.memory = zone.memory.record_intrusion(at)
        batch.zones_to_evaluate.add(zone)
    elif not _was_armed_earlier(batch, zone, at):
        return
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


def _was_armed_earlier(batch: Batch, zone: Zone, at: datetime) -> bool:
    """Look up the mode of a reading that precedes the zone's latest mode selection."""
    if at >= (zone.memory.mode_selected_at or at):
        return False
    modes = [change.mode for change in batch.mode_changes[zone.id] if change.at <= at]
    return modes[-1:] == [ZoneMode.ANTITHEFT]
