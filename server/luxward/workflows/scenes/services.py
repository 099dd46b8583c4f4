from django.db import transaction
from django.db.models import Q

from luxward.scenes.events import publish_scene_change
from luxward.scenes.models import Scene
from luxward.schedules.calendar_changes import apply_calendar_change
from luxward.sites.locks import lock_site
from luxward.zones.locks import lock_zones


@transaction.atomic
def delete_scene(scene: Scene) -> None:
    """Delete the scene and the schedules that run it."""
    site = lock_site(scene.site_id)
    zones = lock_zones(Q(id__in=scene.schedules.values("zone_id")))
    scene.delete()
    apply_calendar_change(site, zones)
    publish_scene_change(site)
