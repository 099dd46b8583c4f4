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
    if zone.memory.is_armed_at(at):
        zone.memory = zone.memory.record_intrusion(at)
        batch.zones_to_evaluate.add(zone)
    elif not _was_armed_earlier(batch, zone, at):
        return
    started_at = min(at, zone.memory.occupancy.presence_started_at or at)
    batch.conditions.append(Condition(AlertKind.INTRUSION, zone, at, episode_started_at=started_at))


def apply_authorised_entry(batch: Batch, unlock: Command) -> None:
    """Disarm the zones that the grant behind the confirmed `unlock` names."""
    for zone_id in batch.disarm_zone_ids.get(unlock.id, []):
        if zone := batch.zones.get(zone_id):
            _disarm_zone(batch, zone, unlock.actor_name)


def _disarm_zone(batch: Batch, zone: Zone, actor_name: str) -> None:
    was_armed = zone.mode is ZoneMode.ANTITHEFT
    zone.memory = zone.memory.record_authorised_entry(batch.now)
    batch.zones_to_evaluate.add(zone)
    if was_armed:
        batch.new_activity.append(
            build_activity(
                zone,
                ActivityKind.MODE_CHANGED,
                at=batch.now,
                cause=Cause.AUTHORISED_ENTRY,
                actor_name=actor_name,
            )
        )


def _was_armed_earlier(batch: Batch, zone: Zone, at: datetime) -> bool:
    """Look up the mode of a reading that precedes the zone's latest mode selection."""
    if at >= (zone.memory.mode_selected_at or at):
        return False
    modes = [change.mode for change in batch.mode_changes[zone.id] if change.at <= at]
    return modes[-1:] == [ZoneMode.ANTITHEFT]
