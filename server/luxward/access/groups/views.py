from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.access.grants.selectors import list_groups
from luxward.access.groups.serializers import (
    AccessGroupChangesSerializer,
    AccessGroupInputSerializer,
    AccessGroupSerializer,
)
from luxward.access.groups.services import create_group, delete_group, update_group
from luxward.accounts.base_view import AuthenticatedView
from luxward.core.validation import validate_input
from luxward.sites.locks import lock_site_as_manager
from luxward.sites.permissions import get_managed_object, require_manager


class GroupListView(AuthenticatedView):
    @extend_schema("listAccessGroups", responses=AccessGroupSerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        return Response(AccessGroupSerializer(list_groups().filter(site=site), many=True).data)

    @extend_schema(
        "createAccessGroup",
        request=AccessGroupInputSerializer,
        responses={201: AccessGroupSerializer},
    )
    def post(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        group = create_group(site=site, **validate_input(AccessGroupInputSerializer, request.data))
        serializer = AccessGroupSerializer(list_groups().get(id=group.id))
        return Response(serializer.data, status.HTTP_201_CREATED)


class GroupDetailView(AuthenticatedView):
    @extend_schema(
        "updateAccessGroup", request=AccessGroupChangesSerializer, responses=AccessGroupSerializer
    )
    @transaction.atomic
    def patch(self, request: Request, group_id: UUID) -> Response:
        site = get_managed_object(self.user, list_groups(), group_id).site
        lock_site_as_manager(self.user, site.id)
        changes = validate_input(AccessGroupChangesSerializer, request.data, partial=True)
        update_group(site=site, group_id=group_id, **changes)
        return Response(AccessGroupSerializer(list_groups().get(id=group_id)).data)

    @extend_schema("deleteAccessGroup", responses={204: None})
    def delete(self, request: Request, group_id: UUID) -> Response:
        delete_group(get_managed_object(self.user, list_groups(), group_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
