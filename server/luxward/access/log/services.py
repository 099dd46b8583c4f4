from collections.abc import Collection

from luxward.access.log.serializers import AccessEventSerializer
from luxward.access.models import AccessEvent
from luxward.core.rooms import list_manager_and_member_rooms
from luxward.sites.events import publish_site_event

ACCESS_EVENT = "access:event"


def record_access_events(events: Collection[AccessEvent]) -> None:
    AccessEvent.objects.bulk_create(events)
    for event in events:
        rooms = list_manager_and_member_rooms(event.site_id, event.user_id)
        publish_site_event(ACCESS_EVENT, AccessEventSerializer, event, site=event.site, rooms=rooms)
