from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.automation.live_zone import load_zone_summaries
from luxward.automation.serializers import OccupantZoneSerializer, ZoneSerializer
from luxward.core.pagination import PageQuerySerializer, paginate_rows
from luxward.core.validation import validate_input
from luxward.sites.models import Membership
from luxward.sites.permissions import (
    ManagerRequiredError,
    get_managed_object,
    require_manager,
    require_member,
)
from luxward.sites.responses import SiteResponse
from luxward.workflows.zones.services import add_zone, delete_zone, update_zone
from luxward.zones.models import Zone
from luxward.zones.serializers import (
    ZoneActivityPageSerializer,
    ZoneDeletionSerializer,
    ZoneInputSerializer,
)


class ZoneListView(AuthenticatedView):
    @extend_schema("listZones", responses=ZoneSerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        """An occupant gets only their assigned zone."""
        membership = require_member(self.user, site_id)
        zones = membership.site.zones.order_by("created_at", "id")
        if not membership.can_manage:
            zones = zones.filter(memberships=membership)
        serializer = _get_serializer_class(membership)(load_zone_summaries(zones), many=True)
        return SiteResponse(serializer, membership.site)

    @extend_schema("createZone", request=ZoneInputSerializer, responses={201: ZoneSerializer})
    def post(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        live_zone = add_zone(site=site, settings=validate_input(ZoneInputSerializer, request.data))
        return SiteResponse(ZoneSerializer(live_zone), site, status.HTTP_201_CREATED)


class ZoneDetailView(AuthenticatedView):
    @extend_schema("getZone", responses=ZoneSerializer)
    def get(self, request: Request, zone_id: UUID) -> Response:
        zone = get_object_or_404(Zone, id=zone_id)
        membership = require_member(self.user, zone.site_id)
        if not membership.can_manage and membership.zone_id != zone.id:
            raise ManagerRequiredError
        [live_zone] = load_zone_summaries([zone])
        return SiteResponse(_get_serializer_class(membership)(live_zone), membership.site)

    @extend_schema("updateZone", request=ZoneInputSerializer, responses=ZoneSerializer)
    def patch(self, request: Request, zone_id: UUID) -> Response:
        site = get_managed_object(self.user, Zone.objects.all(), zone_id).site
        changes = validate_input(ZoneInputSerializer, request.data, partial=True)
        return SiteResponse(ZoneSerializer(update_zone(zone_id=zone_id, changes=changes)), site)

    @extend_schema("deleteZone", [ZoneDeletionSerializer], responses={204: None})
    def delete(self, request: Request, zone_id: UUID) -> Response:
        site = get_managed_object(self.user, Zone.objects.all(), zone_id).site
        options = validate_input(ZoneDeletionSerializer, request.query_params)
        delete_zone(site=site, zone_id=zone_id, **options)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ZoneActivityView(AuthenticatedView):
    @extend_schema("listZoneActivity", [PageQuerySerializer], responses=ZoneActivityPageSerializer)
    def get(self, request: Request, zone_id: UUID) -> Response:
        zone = get_managed_object(self.user, Zone.objects.all(), zone_id)
        page = paginate_rows(zone.activity.all(), request, "-at", "-created_at", "id")
        return SiteResponse(ZoneActivityPageSerializer(page), zone.site)


def _get_serializer_class(membership: Membership) -> type[ZoneSerializer]:
    return ZoneSerializer if membership.can_manage else OccupantZoneSerializer
