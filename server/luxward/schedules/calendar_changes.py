from collections.abc import Collection

from luxward.devices.services import request_zone_config_refresh
from luxward.sites.events import SiteEventSerializer, publish_site_event
from luxward.sites.models import Site
from luxward.zones.models import Zone
from luxward.zones.services import request_calendar_refresh

SCHEDULE_UPDATE = "schedule:update"


class ScheduleUpdateEventSerializer(SiteEventSerializer):
    """The site's schedules or closed days changed."""


def apply_calendar_change(site: Site, zones: Collection[Zone]) -> None:
    """Pass a change that affects the locked `zones` on to automation, gateways and phones."""
    request_calendar_refresh(zones)
    request_zone_config_refresh(zones)
    event = {"site_id": site.id}
    publish_site_event(SCHEDULE_UPDATE, ScheduleUpdateEventSerializer, event, site=site)
