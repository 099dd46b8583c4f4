from uuid import UUID

from django.utils.timezone import localdate
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.core.validation import validate_input
from luxward.occupancy.models import Signal
from luxward.occupancy.serializers import (
    TimelineQuerySerializer,
    ZoneSuggestionsSerializer,
    ZoneTimelineSerializer,
)
from luxward.occupancy.suggestions import build_suggestions
from luxward.occupancy.timeline import build_track
from luxward.sites.permissions import get_managed_object
from luxward.zones.models import Zone


class ZoneTimelineView(AuthenticatedView):
    @extend_schema("getZoneTimeline", [TimelineQuerySerializer], responses=ZoneTimelineSerializer)
    def get(self, request: Request, zone_id: UUID) -> Response:
        zone = get_managed_object(self.user, Zone.objects.all(), zone_id)
        query = validate_input(TimelineQuerySerializer, request.query_params)
        day = query.get("date") or localdate(timezone=zone.site.tzinfo)
        tracks = {signal.value: build_track(zone, signal, day) for signal in Signal}
        return Response(ZoneTimelineSerializer({"date": day, **tracks}).data)


class ZoneSuggestionsView(AuthenticatedView):
    @extend_schema("getZoneSuggestions", responses=ZoneSuggestionsSerializer)
    def get(self, request: Request, zone_id: UUID) -> Response:
        zone = get_managed_object(self.user, Zone.objects.all(), zone_id)
        return Response(ZoneSuggestionsSerializer(build_suggestions(zone)).data)
