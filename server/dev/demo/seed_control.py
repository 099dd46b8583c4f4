"""Scenes, schedules and closed days, saved through the services that validate them."""

from collections.abc import Iterable, Iterator
from typing import Any
from uuid import UUID

from django.utils import timezone

from dev.demo.control import DEMO_CONTROL, DemoClosedDay, DemoScene, DemoSchedule
from dev.demo.seed_people import get_window_fields
from luxward.commands.models import CommandAction
from luxward.devices.models import Device
from luxward.scenes.services import save_scene
from luxward.schedules.closed_days import save_closed_day
from luxward.schedules.services import create_schedules
from luxward.sites.models import Site
from luxward.zones.models import ClosedMode
from luxward_control.devices import DeviceType
from luxward_control.time_windows import ONE_DAY


def seed_control() -> None:
    for control in DEMO_CONTROL:
        site = Site.objects.get(name=control.site.name)
        for scene in control.scenes:
            actions = list(_generate_actions(site, scene))
            save_scene(site=site, name=scene.name, icon=scene.icon, actions=actions)
        for schedule in control.schedules:
            _seed_schedule(site, schedule)
        for closed_day in control.closed_days:
            _seed_closed_day(site, closed_day)


def _generate_actions(site: Site, scene: DemoScene) -> Iterator[dict[str, Any]]:
    for zone_name, level in scene.levels_by_zone.items():
        for light in site.devices.filter(zone__name=zone_name, type=DeviceType.LIGHT):
            yield _build_action(light, CommandAction.DIM, "level", level)
    for zone_name, setpoint_c in scene.setpoints_by_zone.items():
        for unit in site.devices.filter(zone__name=zone_name, type=DeviceType.AIRCON):
            yield _build_action(unit, CommandAction.ON, "setpoint_c", setpoint_c)


def _build_action(
    device: Device, action: CommandAction, field: str, value: int | None
) -> dict[str, Any]:
    """Return `action` with `field` set to `value`, or `off` if `value` is 0 or None."""
    if not value:
        return {"device_id": device.id, "action": CommandAction.OFF}
    return {"device_id": device.id, "action": action, "value": {field: value}}


def _seed_schedule(site: Site, schedule: DemoSchedule) -> None:
    create_schedules(
        site_id=site.id,
        zone_ids=_list_zone_ids(site, schedule.zone_names),
        target_mode=schedule.mode or "",
        scene=site.scenes.get(name=schedule.scene_name) if schedule.scene_name else None,
        enabled=schedule.enabled,
        **get_window_fields(schedule.window),
    )


def _seed_closed_day(site: Site, closed_day: DemoClosedDay) -> None:
    first_date = timezone.localdate(timezone=site.tzinfo) + ONE_DAY * closed_day.day_offset
    save_closed_day(
        site=site,
        zone_ids=_list_zone_ids(site, closed_day.zone_names),
        name=closed_day.name,
        first_date=first_date,
        last_date=first_date + ONE_DAY * (closed_day.day_count - 1),
        mode=ClosedMode.OFF,
    )


def _list_zone_ids(site: Site, zone_names: Iterable[str]) -> list[UUID]:
    return [site.zones.get(name=name).id for name in zone_names]
