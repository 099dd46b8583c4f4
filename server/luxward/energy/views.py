from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.timezone import localdate
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.core.csv_export import CSV_RESPONSES
from luxward.core.validation import validate_input
from luxward.energy.export import export_energy_report
from luxward.energy.periods import list_period_days
from luxward.energy.report import EnergyReport, build_energy_report
from luxward.energy.rollup import roll_up_site
from luxward.energy.selectors import build_heatmap
from luxward.energy.serializers import (
    EnergyQuerySerializer,
    EnergyReportSerializer,
    HeatmapQuerySerializer,
    OccupancyHeatmapSerializer,
)
from luxward.sites.models import Site
from luxward.sites.permissions import require_manager
from luxward.sites.responses import SiteResponse


class EnergyView(AuthenticatedView):
    @extend_schema("getEnergy", [EnergyQuerySerializer], responses=EnergyReportSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        return SiteResponse(EnergyReportSerializer(_build_requested_report(site, request)), site)


class EnergyExportView(AuthenticatedView):
    @extend_schema("exportEnergy", [EnergyQuerySerializer], responses=CSV_RESPONSES)
    def get(self, request: Request, site_id: UUID) -> HttpResponse:
        site = require_manager(self.user, site_id).site
        return export_energy_report(site, _build_requested_report(site, request))


class OccupancyHeatmapView(AuthenticatedView):
    @extend_schema(
        "getOccupancyHeatmap", [HeatmapQuerySerializer], responses=OccupancyHeatmapSerializer
    )
    def get(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        query = validate_input(HeatmapQuerySerializer, request.query_params)
        zones = site.zones.all()
        if "zone_id" in query:
            zones = zones.filter(id=get_object_or_404(zones, id=query["zone_id"]).id)
        days = list_period_days(
            query["period"], query.get("date") or localdate(timezone=site.tzinfo)
        )
        roll_up_site(site.id)
        return Response(
            OccupancyHeatmapSerializer({"shares": build_heatmap(site, zones, days)}).data
        )


def _build_requested_report(site: Site, request: Request) -> EnergyReport:
    query = validate_input(EnergyQuerySerializer, request.query_params)
    day = query.get("date") or localdate(timezone=site.tzinfo)
    roll_up_site(site.id)
    return build_energy_report(
        site, period=query["period"], day=day, meter_id=query.get("meter_id")
    )
