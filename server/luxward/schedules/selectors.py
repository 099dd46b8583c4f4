from collections.abc import Collection
from uuid import UUID

from django.db.models import QuerySet

from luxward.core.collections import group_by
from luxward.schedules.models import Schedule
from luxward.zones.models import ClosedDay, Zone
from luxward.zones.selectors import list_recent_closed_days
from luxward_control.modes import ZoneMode
from luxward_control.zone_calendar import Calendar, ClosedDayRule, ScheduleRule


def list_schedules() -> QuerySet[Schedule]:
    return Schedule.objects.order_by("start", "created_at", "id")


def load_calendars(zones: Collection[Zone]) -> dict[UUID, Calendar]:
    schedules = group_by(
        list_schedules().filter(zone__in=zones, enabled=True), lambda row: row.zone_id
    )
    links = ClosedDay.zones.through.objects.filter(
        zone__in=zones, closedday__in=list_recent_closed_days()
    )
    links_by_zone = group_by(
        links.select_related("closedday").order_by("closedday__created_at"),
        lambda link: link.zone_id,
    )
    return {
        zone.id: Calendar(
            zone.site.tzinfo,
            tuple(map(_build_schedule_rule, schedules[zone.id])),
            tuple(_build_closed_day_rule(link.closedday) for link in links_by_zone[zone.id]),
        )
        for zone in zones
    }


def _build_schedule_rule(schedule: Schedule) -> ScheduleRule:
    return ScheduleRule(
        id=schedule.id,
        revision=schedule.revision,
        window=schedule.window,
        mode=ZoneMode(schedule.target_mode or ZoneMode.AUTO),
        scene_id=schedule.scene_id,
    )


def _build_closed_day_rule(closed_day: ClosedDay) -> ClosedDayRule:
    return ClosedDayRule(
        id=closed_day.id,
        revision=closed_day.revision,
        first_day=closed_day.first_date,
        last_day=closed_day.last_date,
        mode=ZoneMode(closed_day.mode),
    )
