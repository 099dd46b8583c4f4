from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.access.grants.selectors import list_grants
from luxward.access.grants.serializers import (
    DoorGrantBatchInputSerializer,
    DoorGrantInputSerializer,
    DoorGrantSerializer,
    GrantHolderSerializer,
    GrantTermsSerializer,
)
from luxward.access.grants.services import create_grants, delete_grant, update_grant
from luxward.accounts.base_view import AuthenticatedView
from luxward.core.validation import validate_input
from luxward.sites.locks import lock_site_as_manager
from luxward.sites.permissions import get_managed_object, require_manager


class GrantListView(AuthenticatedView):
    @extend_schema(
        "listDoorGrants", [GrantHolderSerializer], responses=DoorGrantSerializer(many=True)
    )
    def get(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        holder = validate_input(GrantHolderSerializer, request.query_params)
        grants = list_grants().filter(site=site, **holder)
        return Response(DoorGrantSerializer(grants, many=True).data)

    @extend_schema(
        "createDoorGrant", request=DoorGrantInputSerializer, responses={201: DoorGrantSerializer}
    )
    @transaction.atomic
    def post(self, request: Request, site_id: UUID) -> Response:
        site = lock_site_as_manager(self.user, site_id).site
        data = validate_input(DoorGrantInputSerializer, request.data)
        [grant] = create_grants(site=site, device_ids=[data.pop("device_id")], **data)
        return Response(DoorGrantSerializer(grant).data, status.HTTP_201_CREATED)


class GrantBatchView(AuthenticatedView):
    @extend_schema(
        "createDoorGrants",
        request=DoorGrantBatchInputSerializer,
        responses={201: DoorGrantSerializer(many=True)},
    )
    @transaction.atomic
    def post(self, request: Request, site_id: UUID) -> Response:
        site = lock_site_as_manager(self.user, site_id).site
        data = validate_input(DoorGrantBatchInputSerializer, request.data)
        grants = create_grants(site=site, **data)
        return Response(DoorGrantSerializer(grants, many=True).data, status.HTTP_201_CREATED)


class GrantDetailView(AuthenticatedView):
    @extend_schema("updateDoorGrant", request=GrantTermsSerializer, responses=DoorGrantSerializer)
    @transaction.atomic
    def patch(self, request: Request, grant_id: UUID) -> Response:
        site = get_managed_object(self.user, list_grants(), grant_id).site
        lock_site_as_manager(self.user, site.id)
        terms = validate_input(GrantTermsSerializer, request.data, partial=True)
        grant = update_grant(site=site, grant_id=grant_id, terms=terms)
        return Response(DoorGrantSerializer(grant).data)

    @extend_schema("deleteDoorGrant", responses={204: None})
    def delete(self, request: Request, grant_id: UUID) -> Response:
        delete_grant(get_managed_object(self.user, list_grants(), grant_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
