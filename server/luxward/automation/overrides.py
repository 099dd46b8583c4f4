from datetime import datetime

from luxward.zones.models import Zone


def start_override(zone: Zone, *, at: datetime, actor_name: str = "") -> None:
    """Record a light change made by hand at `at`, unless something newer has replaced it."""
    if at >= (zone.override_started_at or zone.mode_selected_at):
        zone.override_started_at = at
        zone.override_actor_name = actor_name


def select_mode(zone: Zone, *, mode: str, at: datetime) -> None:
    """Set the mode and end the override. Selecting the present mode resumes it."""
    zone.mode = mode
    zone.mode_selected_at = at
    zone.override_started_at = None
