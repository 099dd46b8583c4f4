"""Past scene runs, and a few days of each zone's activity."""

import random
from collections.abc import Iterator
from datetime import datetime, timedelta

from django.utils import timezone

from dev.demo.commands import settle_command
from luxward.commands.models import Command, CommandAction, CommandStatus
from luxward.commands.origin import CommandOrigin
from luxward.scenes.models import Scene
from luxward.schedules.selectors import load_calendars
from luxward.sites.models import Site
from luxward.zones.activity import build_activity, record_activity
from luxward.zones.models import ActivityKind, Cause, Zone, ZoneActivity
from luxward_control.devices import DeviceType
from luxward_control.light_rules import STEALTH_STANDBY_LEVEL
from luxward_control.modes import ZoneMode
from luxward_control.zone_calendar import Calendar, CalendarPosition, advance_calendar
from luxward_control.zone_state import FULL_LEVEL

HISTORY_DURATION = timedelta(days=4)
SCENE_RUN_INTERVAL = timedelta(hours=17, minutes=20)
VISIT_INTERVAL = timedelta(hours=4)
MANUAL_CHANGE_PROBABILITY = 0.3
VACANT_LEVELS = {ZoneMode.AUTO: 0, ZoneMode.STEALTH: STEALTH_STANDBY_LEVEL}


def seed_activity() -> None:
    generator = random.Random(0)
    now = timezone.now()
    for site in Site.objects.order_by("name"):
        for index, scene in enumerate(site.scenes.order_by("created_at")):
            at = now - SCENE_RUN_INTERVAL * (index + generator.random() / 4)
            seed_scene_run(scene, at, has_expired_command=index == 1)
        zones = list(site.zones.order_by("name"))
        calendars = load_calendars(zones)
        for zone in zones:
            record_activity(list(_generate_activity(zone, calendars[zone.id], now, generator)))


def seed_scene_run(scene: Scene, at: datetime, *, has_expired_command: bool) -> None:
    origin = CommandOrigin(Cause.SCENE, scene.name, scene.site.owner, at)
    value = {"scene_id": str(scene.id)}
    parent = origin.build_command(CommandAction.SCENE, value, site_id=scene.site_id)
    children = [
        origin.build_device_command(item.device, item.action, item.value, parent=parent)
        for item in scene.actions.order_by("device__created_at")
    ]
    for command in (parent, *children):
        is_expired = has_expired_command and command in (parent, children[0])
        settle_command(command, CommandStatus.EXPIRED if is_expired else CommandStatus.DONE)
    Command.objects.bulk_create([parent, *children])

    light_actions = scene.actions.filter(device__type=DeviceType.LIGHT)
    values_by_zone = dict(light_actions.values_list("device__zone_id", "value"))
    for zone in Zone.objects.filter(id__in=values_by_zone):
        level = values_by_zone[zone.id].get("level", 0)
        record_activity([_build_light_change(zone, at, Cause.SCENE, level, scene.name)])


def _generate_activity(
    zone: Zone, calendar: Calendar, now: datetime, generator: random.Random
) -> Iterator[ZoneActivity]:
    """Replay `calendar` up to `now`. This changes `zone.memory`, which is not saved."""
    start, position = now - HISTORY_DURATION, CalendarPosition()
    while start < now:
        position, boundary = advance_calendar(calendar, position, start)
        if boundary and boundary.mode is not zone.mode:
            zone.memory = zone.memory.select_mode(boundary.mode, start)
            cause = Cause.SCHEDULE if position.schedule_id else Cause.SCHEDULE_END
            yield build_activity(zone, ActivityKind.MODE_CHANGED, at=start, cause=cause)
        end = min(position.next_boundary_at or now, now)
        if zone.mode in VACANT_LEVELS:
            for index in range((end - start) // VISIT_INTERVAL):
                yield from _generate_visit(zone, start + VISIT_INTERVAL * index, generator)
        start = end


def _generate_visit(
    zone: Zone, start: datetime, generator: random.Random
) -> Iterator[ZoneActivity]:
    arrival, change, vacancy = sorted(start + VISIT_INTERVAL * generator.random() for _ in range(3))
    yield _build_light_change(zone, arrival, Cause.MOTION, FULL_LEVEL)
    if zone.site.owner and generator.random() < MANUAL_CHANGE_PROBABILITY:
        actors = [(Cause.USER, zone.site.owner.display_name), (Cause.WALL_SWITCH, "")]
        cause, actor_name = generator.choice(actors)
        yield _build_light_change(zone, change, cause, generator.randrange(40, 90, 5), actor_name)
    yield _build_light_change(zone, vacancy, Cause.VACANCY, VACANT_LEVELS[zone.mode])


def _build_light_change(
    zone: Zone, at: datetime, cause: Cause, level: int, actor_name: str = ""
) -> ZoneActivity:
    kind = ActivityKind.LIGHTS_CHANGED
    return build_activity(zone, kind, at=at, cause=cause, actor_name=actor_name, level=level)
