from luxward.sites.events import SiteEventSerializer, publish_site_event
from luxward.sites.models import Site

SCENE_UPDATE = "scene:update"


class SceneUpdateEventSerializer(SiteEventSerializer):
    """The site's scenes changed."""


def publish_scene_change(site: Site) -> None:
    publish_site_event(SCENE_UPDATE, SceneUpdateEventSerializer, {"site_id": site.id}, site=site)
