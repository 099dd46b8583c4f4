from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.core.validation import validate_input
from luxward.sites.permissions import require_owner
from luxward.sites.selectors import list_active_memberships
from luxward.sites.serializers import SiteChangesSerializer, SiteInputSerializer
from luxward.sites.services import create_site
from luxward.workflows.sites.deletion import delete_site
from luxward.workflows.sites.selectors import get_site_overview, list_site_overviews
from luxward.workflows.sites.serializers import SiteDeletionSerializer, SiteSerializer
from luxward.workflows.sites.services import update_site


class SiteListView(AuthenticatedView):
    @extend_schema("listSites", responses=SiteSerializer(many=True))
    def get(self, request: Request) -> Response:
        overviews = list_site_overviews(list_active_memberships().filter(user=self.user))
        return Response(SiteSerializer(overviews, many=True).data)

    @extend_schema("createSite", request=SiteInputSerializer, responses={201: SiteSerializer})
    def post(self, request: Request) -> Response:
        site = create_site(owner=self.user, **validate_input(SiteInputSerializer, request.data))
        overview = get_site_overview(self.user, site.id)
        return Response(SiteSerializer(overview).data, status.HTTP_201_CREATED)


class SiteDetailView(AuthenticatedView):
    @extend_schema("updateSite", request=SiteChangesSerializer, responses=SiteSerializer)
    def patch(self, request: Request, site_id: UUID) -> Response:
        require_owner(self.user, site_id)
        changes = validate_input(SiteChangesSerializer, request.data, partial=True)
        update_site(site_id=site_id, changes=changes)
        return Response(SiteSerializer(get_site_overview(self.user, site_id)).data)

    @extend_schema("deleteSite", [SiteDeletionSerializer], responses={204: None})
    def delete(self, request: Request, site_id: UUID) -> Response:
        require_owner(self.user, site_id)
        delete_site(site_id=site_id, **validate_input(SiteDeletionSerializer, request.query_params))
        return Response(status=status.HTTP_204_NO_CONTENT)
