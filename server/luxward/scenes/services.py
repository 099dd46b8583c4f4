from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from luxward.core.models import assign_fields
from luxward.core.selectors import get_objects_or_404
from luxward.devices.registry import validate_action
from luxward.scenes.events import publish_scene_change
from luxward.scenes.models import Scene, SceneAction
from luxward.scenes.selectors import list_scenes
from luxward.sites.locks import lock_site
from luxward.sites.models import Site


@transaction.atomic
def save_scene(
    *, site: Site, actions: list[dict[str, Any]], scene_id: UUID | None = None, **fields: Any
) -> Scene:
    """Create a scene, or replace the scene `scene_id`."""
    lock_site(site.id)
    scene = get_object_or_404(site.scenes, id=scene_id) if scene_id else Scene(site=site)
    assign_fields(scene, fields)
    scene.save()
    _replace_actions(scene, actions)
    publish_scene_change(site)
    return list_scenes().get(id=scene.id)


def _replace_actions(scene: Scene, actions: list[dict[str, Any]]) -> None:
    devices = get_objects_or_404(scene.site.devices.all(), [item["device_id"] for item in actions])
    for device, item in zip(devices, actions, strict=True):
        validate_action(device.type, item["action"])
    scene.actions.all().delete()
    SceneAction.objects.bulk_create(SceneAction(scene=scene, **item) for item in actions)
