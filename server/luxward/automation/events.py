from functools import partial

from rest_framework import serializers

from luxward.automation.live_zone import LiveZone
from luxward.automation.serializers import OccupantZoneSerializer, ZoneSerializer
from luxward.core.rooms import get_site_room, get_zone_room
from luxward.sites.events import SiteEventSerializer, publish_site_event
from luxward.zones.models import Zone

ZONE_UPDATE = "zone:update"
ZONE_DELETE = "zone:delete"


class ZoneUpdateEventSerializer(SiteEventSerializer):
    zones = ZoneSerializer(many=True)


class OccupantZoneUpdateEventSerializer(SiteEventSerializer):
    zones = OccupantZoneSerializer(many=True)


class ZoneDeleteEventSerializer(SiteEventSerializer):
    zone_id = serializers.UUIDField()


def publish_zone(live_zone: LiveZone) -> None:
    zone = live_zone.zone
    event = {"site_id": zone.site_id, "zones": [live_zone]}
    publish_update = partial(publish_site_event, ZONE_UPDATE, instance=event, site=zone.site)
    if live_zone.is_held_by_user:
        publish_update(ZoneUpdateEventSerializer, rooms=[get_site_room(zone.site_id)])
        publish_update(OccupantZoneUpdateEventSerializer, rooms=[get_zone_room(zone.id)])
    else:
        publish_update(ZoneUpdateEventSerializer, rooms=_list_rooms(zone))


def publish_zone_deletion(zone: Zone) -> None:
    event = {"site_id": zone.site_id, "zone_id": zone.id}
    publish_site_event(
        ZONE_DELETE, ZoneDeleteEventSerializer, event, site=zone.site, rooms=_list_rooms(zone)
    )


def _list_rooms(zone: Zone) -> list[str]:
    return [get_site_room(zone.site_id), get_zone_room(zone.id)]
