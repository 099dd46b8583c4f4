from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from luxward.core.bulk_writes import save_locked_rows
from luxward.core.errors import FieldError
from luxward.core.models import assign_fields
from luxward.core.selectors import get_objects_or_404
from luxward.core.time_windows import validate_window
from luxward.schedules.calendar_changes import apply_calendar_change
from luxward.schedules.conflicts import validate_no_conflict
from luxward.schedules.models import Schedule
from luxward.sites.locks import lock_site
from luxward.sites.models import Site
from luxward.zones.locks import lock_zone, lock_zones

COPIED_FIELDS = ("days", "start", "end", "ends_next_day", "target_mode", "scene_id", "enabled")


@transaction.atomic
def create_schedules(*, site_id: UUID, zone_ids: Collection[UUID], **fields: Any) -> list[Schedule]:
    """Give each zone a schedule with `fields`. One conflict prevents all of them."""
    site = lock_site(site_id)
    zones = get_objects_or_404(site.zones.all(), zone_ids)
    schedules = [Schedule(site=site, zone=zone, **fields) for zone in zones]
    _save_schedules(site, schedules)
    return schedules


def copy_schedule(*, schedule: Schedule, zone_ids: Collection[UUID]) -> list[Schedule]:
    fields = {field: getattr(schedule, field) for field in COPIED_FIELDS}
    return create_schedules(site_id=schedule.site_id, zone_ids=zone_ids, **fields)


@transaction.atomic
def update_schedule(*, site_id: UUID, schedule_id: UUID, changes: dict[str, Any]) -> Schedule:
    site = lock_site(site_id)
    schedule = get_object_or_404(site.schedules, id=schedule_id)
    assign_fields(schedule, changes)
    schedule.revision += 1
    _save_schedules(site, [schedule])
    return schedule


@transaction.atomic
def delete_schedule(schedule: Schedule) -> None:
    apply_calendar_change(lock_site(schedule.site_id), [lock_zone(schedule.zone_id)])
    schedule.delete()


def _save_schedules(site: Site, schedules: list[Schedule]) -> None:
    """Save `schedules`, which differ only in their zones, under the site's lock."""
    _validate_schedule(site, schedules[0])
    validate_no_conflict(schedules)
    zones = lock_zones(Q(id__in=[schedule.zone_id for schedule in schedules]))
    save_locked_rows(Schedule, schedules)
    apply_calendar_change(site, zones)


def _validate_schedule(site: Site, schedule: Schedule) -> None:
    validate_window(schedule.window, end_field="end")
    if bool(schedule.target_mode) == bool(schedule.scene_id):
        raise FieldError("target_mode", "required", _("Choose either a mode or a scene."))
    if schedule.scene_id:
        get_object_or_404(site.scenes, id=schedule.scene_id)
