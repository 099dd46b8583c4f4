from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.access.log.export import export_access_events
from luxward.access.log.selectors import list_access_events
from luxward.access.log.serializers import AccessEventFilterSerializer, AccessEventPageSerializer
from luxward.accounts.base_view import AuthenticatedView
from luxward.core.csv_export import CSV_RESPONSES
from luxward.core.pagination import PageQuerySerializer, paginate_rows
from luxward.core.validation import validate_input
from luxward.sites.permissions import require_manager, require_member
from luxward.sites.responses import SiteResponse


class AccessEventListView(AuthenticatedView):
    @extend_schema(
        "listAccessEvents",
        [AccessEventFilterSerializer, PageQuerySerializer],
        responses=AccessEventPageSerializer,
    )
    def get(self, request: Request, site_id: UUID) -> Response:
        """Newest first. An occupant gets only their own events."""
        membership = require_member(self.user, site_id)
        filters = validate_input(AccessEventFilterSerializer, request.query_params)
        events = list_access_events(membership, **filters).select_related(
            "device", "command", "user"
        )
        page = paginate_rows(events, request, "-at", "id")
        return SiteResponse(AccessEventPageSerializer(page), membership.site)


class AccessEventExportView(AuthenticatedView):
    @extend_schema("exportAccessEvents", [AccessEventFilterSerializer], responses=CSV_RESPONSES)
    def get(self, request: Request, site_id: UUID) -> HttpResponse:
        membership = require_manager(self.user, site_id)
        filters = validate_input(AccessEventFilterSerializer, request.query_params)
        return export_access_events(membership.site, list_access_events(membership, **filters))
