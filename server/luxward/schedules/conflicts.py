from collections.abc import Collection

from django.utils.dates import WEEKDAYS
from django.utils.translation import gettext as _

from luxward.core.collections import group_by
from luxward.core.errors import FieldError
from luxward.schedules.models import Schedule
from luxward.schedules.selectors import list_schedules
from luxward.zones.labels import MODE_LABELS
from luxward_control.time_windows import find_overlap_day


def validate_no_conflict(schedules: Collection[Schedule]) -> None:
    """Raise if an enabled one of `schedules` overlaps a stored, enabled schedule of its zone."""
    stored = list_schedules().filter(zone__in=[item.zone for item in schedules], enabled=True)
    stored_by_zone = group_by(stored, lambda schedule: schedule.zone_id)
    for schedule in schedules:
        for other in stored_by_zone[schedule.zone_id]:
            day = find_overlap_day(schedule.window, other.window)
            if schedule.enabled and other != schedule and day is not None:
                raise _build_conflict_error(other, day)


def _build_conflict_error(other: Schedule, day: int) -> FieldError:
    params = {
        "zone_name": other.zone.name,
        "day": str(day),
        "start": f"{other.start:%H:%M}",
        "end": f"{other.end:%H:%M}",
        "target_mode": other.target_mode,
        "scene_name": other.scene.name if other.scene else "",
    }
    labels = {
        "target": params["scene_name"] or MODE_LABELS[other.target_mode],
        # WEEKDAYS starts with Monday.
        "day": WEEKDAYS[(day - 1) % 7],
    }
    message = _("Overlaps %(target)s, %(day)s %(start)s to %(end)s, in %(zone_name)s.")
    return FieldError("start", "schedule_conflict", message % (params | labels), params)
