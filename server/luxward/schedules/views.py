from uuid import UUID

from django.db.models import Prefetch
from django.utils.timezone import localdate
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.core.validation import validate_input
from luxward.schedules import services
from luxward.schedules.closed_days import delete_closed_day, save_closed_day
from luxward.schedules.selectors import list_schedules
from luxward.schedules.serializers import (
    ClosedDayInputSerializer,
    ClosedDaySerializer,
    ScheduleCopyInputSerializer,
    ScheduleInputSerializer,
    ScheduleSerializer,
)
from luxward.sites.permissions import get_managed_object, require_manager
from luxward.zones.models import ClosedDay, Zone
from luxward.zones.selectors import list_recent_closed_days
from luxward_control.time_windows import get_week_start


class SiteScheduleListView(AuthenticatedView):
    @extend_schema("listSchedules", responses=ScheduleSerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        return Response(ScheduleSerializer(list_schedules().filter(site=site), many=True).data)


class ZoneScheduleListView(AuthenticatedView):
    @extend_schema("listZoneSchedules", responses=ScheduleSerializer(many=True))
    def get(self, request: Request, zone_id: UUID) -> Response:
        zone = get_managed_object(self.user, Zone.objects.all(), zone_id)
        return Response(ScheduleSerializer(list_schedules().filter(zone=zone), many=True).data)

    @extend_schema(
        "createSchedule", request=ScheduleInputSerializer, responses={201: ScheduleSerializer}
    )
    def post(self, request: Request, zone_id: UUID) -> Response:
        zone = get_managed_object(self.user, Zone.objects.all(), zone_id)
        fields = validate_input(ScheduleInputSerializer, request.data)
        [schedule] = services.create_schedules(site_id=zone.site_id, zone_ids=[zone.id], **fields)
        return Response(ScheduleSerializer(schedule).data, status.HTTP_201_CREATED)


class ScheduleDetailView(AuthenticatedView):
    @extend_schema("updateSchedule", request=ScheduleInputSerializer, responses=ScheduleSerializer)
    def patch(self, request: Request, schedule_id: UUID) -> Response:
        schedule = services.update_schedule(
            site_id=get_managed_object(self.user, list_schedules(), schedule_id).site_id,
            schedule_id=schedule_id,
            changes=validate_input(ScheduleInputSerializer, request.data, partial=True),
        )
        return Response(ScheduleSerializer(schedule).data)

    @extend_schema("deleteSchedule", responses={204: None})
    def delete(self, request: Request, schedule_id: UUID) -> Response:
        services.delete_schedule(get_managed_object(self.user, list_schedules(), schedule_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ScheduleCopyView(AuthenticatedView):
    @extend_schema(
        "copySchedule",
        request=ScheduleCopyInputSerializer,
        responses={201: ScheduleSerializer(many=True)},
    )
    def post(self, request: Request, schedule_id: UUID) -> Response:
        """A conflict in one zone prevents every copy."""
        schedule = get_managed_object(self.user, list_schedules(), schedule_id)
        data = validate_input(ScheduleCopyInputSerializer, request.data)
        copies = services.copy_schedule(schedule=schedule, **data)
        return Response(ScheduleSerializer(copies, many=True).data, status.HTTP_201_CREATED)


class ClosedDayListView(AuthenticatedView):
    @extend_schema("listClosedDays", responses=ClosedDaySerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        """Those that end this week or later, earliest first."""
        site = require_manager(self.user, site_id).site
        today = localdate(timezone=site.tzinfo)
        rows = list_recent_closed_days().filter(site=site, last_date__gte=get_week_start(today))
        zone_ids = Prefetch("zones", Zone.objects.only("id"))
        return Response(ClosedDaySerializer(rows.prefetch_related(zone_ids), many=True).data)

    @extend_schema(
        "createClosedDay", request=ClosedDayInputSerializer, responses={201: ClosedDaySerializer}
    )
    def post(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        fields = validate_input(ClosedDayInputSerializer, request.data)
        closed_day = save_closed_day(site=site, **fields)
        return Response(ClosedDaySerializer(closed_day).data, status.HTTP_201_CREATED)


class ClosedDayDetailView(AuthenticatedView):
    @extend_schema(
        "updateClosedDay", request=ClosedDayInputSerializer, responses=ClosedDaySerializer
    )
    def put(self, request: Request, closed_day_id: UUID) -> Response:
        site = get_managed_object(self.user, ClosedDay.objects.all(), closed_day_id).site
        fields = validate_input(ClosedDayInputSerializer, request.data)
        closed_day = save_closed_day(site=site, closed_day_id=closed_day_id, **fields)
        return Response(ClosedDaySerializer(closed_day).data)

    @extend_schema("deleteClosedDay", responses={204: None})
    def delete(self, request: Request, closed_day_id: UUID) -> Response:
        delete_closed_day(get_managed_object(self.user, ClosedDay.objects.all(), closed_day_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
