from django.db.models import Prefetch, QuerySet

from luxward.commands.models import Command, CommandAction
from luxward.commands.selectors import list_commands_with_results
from luxward.devices.models import DeviceState
from luxward.scenes.models import Scene, SceneAction
from luxward.sites.models import Site

RECENT_RUN_COUNT = 10


def list_scene_actions() -> QuerySet[SceneAction]:
    actions = SceneAction.objects.exclude(device__state=DeviceState.REMOVED)
    return actions.order_by("device__created_at", "device_id")


def list_scenes() -> QuerySet[Scene]:
    actions = Prefetch("actions", list_scene_actions())
    return Scene.objects.prefetch_related(actions).order_by("created_at", "id")


def list_recent_runs(site: Site) -> QuerySet[Command]:
    runs = list_commands_with_results().filter(site=site, action=CommandAction.SCENE)
    return runs.order_by("-created_at")[:RECENT_RUN_COUNT]
