from typing import Any
from uuid import UUID

from django.db.models import Q

from luxward.accounts.models import User
from luxward.commands.dispatch import dispatch_commands
from luxward.commands.idempotency import is_repeated_command
from luxward.commands.lifecycle import report_progress
from luxward.commands.models import CommandAction
from luxward.commands.origin import CommandOrigin
from luxward.scenes.models import Scene, SceneAction
from luxward.scenes.selectors import list_scene_actions
from luxward.sites.models import Site
from luxward.zones.models import Cause


def match_scene_zones(scene_id: UUID) -> Q:
    return Q(id__in=list_scene_actions().filter(scene_id=scene_id).values("device__zone_id"))


def run_scene(scene: Scene, *, command_id: UUID, user: User | None = None) -> bool:
    """Send the scene's commands, and return whether it has any. The caller locks its zones."""
    origin = CommandOrigin(Cause.SCENE, scene.name, user)
    value = {"scene_id": str(scene.id)}
    parent = origin.build_command(CommandAction.SCENE, value, id=command_id, site_id=scene.site_id)
    children = [
        origin.build_device_command(
            item.device, item.action, _limit_value(scene.site, item), parent=parent
        )
        for item in list_scene_actions().filter(scene=scene).select_related("device")
    ]
    if children and not is_repeated_command(parent):
        dispatch_commands([parent, *children])
        report_progress([parent])
    return bool(children)


def _limit_value(site: Site, action: SceneAction) -> dict[str, Any]:
    """Apply the energy policy, which may be newer than the scene."""
    value = dict(action.value)
    if "setpoint_c" in value:
        aircon_mode = (action.device.last_reading | value).get("aircon_mode", "")
        value["setpoint_c"] = site.limit_setpoint(value["setpoint_c"], aircon_mode)
    return value
