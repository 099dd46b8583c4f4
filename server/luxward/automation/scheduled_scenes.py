from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from luxward.automation.evaluation import evaluate_zones
from luxward.scenes.models import Scene
from luxward.scenes.runs import match_scene_zones, run_scene
from luxward.zones.locks import lock_zones
from luxward.zones.models import Zone


def run_due_scenes() -> None:
    """Run the scenes that schedules have started. A scene due in several zones runs once."""
    due_zones = Zone.objects.filter(due_scene_id__isnull=False)
    for scene_id in filter(None, set(due_zones.values_list("due_scene_id", flat=True))):
        _run_due_scene(scene_id)


@transaction.atomic
def _run_due_scene(scene_id: UUID) -> None:
    """This has its own transaction, because a scene can reach beyond its schedule's zone."""
    zones = lock_zones(Q(due_scene_id=scene_id) | match_scene_zones(scene_id))
    due_zones = [zone for zone in zones if zone.due_scene_id == scene_id]
    scene = Scene.objects.filter(id=scene_id).first()
    if scene and due_zones:
        run_scene(scene, command_id=uuid4())
    for zone in due_zones:
        zone.due_scene_id = None
    evaluate_zones(due_zones, timezone.now())
