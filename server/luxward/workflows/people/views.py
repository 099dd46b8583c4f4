from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.core.pagination import PageQuerySerializer, paginate_rows
from luxward.core.validation import validate_input
from luxward.sites.locks import lock_membership_as_manager, lock_site, lock_site_as_manager
from luxward.sites.models import Membership
from luxward.sites.permissions import require_manager, require_member
from luxward.sites.responses import SiteResponse
from luxward.sites.selectors import list_current_memberships
from luxward.workflows.invitations.serializers import InvitationInputSerializer
from luxward.workflows.invitations.services import invite_person
from luxward.workflows.people.selectors import load_people, search_memberships
from luxward.workflows.people.serializers import (
    MembershipDetailSerializer,
    MembershipFilterSerializer,
    MembershipPageSerializer,
    MembershipRightsSerializer,
)
from luxward.workflows.people.services import (
    revoke_membership,
    transfer_ownership,
    update_membership,
)


class MembershipListView(AuthenticatedView):
    @extend_schema(
        "listMemberships",
        [MembershipFilterSerializer, PageQuerySerializer],
        responses=MembershipPageSerializer,
    )
    def get(self, request: Request, site_id: UUID) -> Response:
        actor = require_manager(self.user, site_id)
        filters = validate_input(MembershipFilterSerializer, request.query_params)
        memberships = search_memberships(actor.site, **filters)
        page = paginate_rows(memberships, request, "sort_key")
        page |= {"results": load_people(page["results"], actor), "count": memberships.count()}
        return SiteResponse(MembershipPageSerializer(page), actor.site)

    @extend_schema(
        "createInvitation",
        request=InvitationInputSerializer,
        responses={201: MembershipDetailSerializer},
    )
    @transaction.atomic
    def post(self, request: Request, site_id: UUID) -> Response:
        actor = lock_site_as_manager(self.user, site_id)
        data = validate_input(InvitationInputSerializer, request.data)
        invitation = invite_person(actor=actor, **data)
        return create_person_response(invitation, actor, status.HTTP_201_CREATED)


class MembershipDetailView(AuthenticatedView):
    @extend_schema("getMembership", responses=MembershipDetailSerializer)
    def get(self, request: Request, membership_id: UUID) -> Response:
        membership = get_object_or_404(list_current_memberships(), id=membership_id)
        return create_person_response(membership, require_manager(self.user, membership.site_id))

    @extend_schema(
        "updateMembership", request=MembershipRightsSerializer, responses=MembershipDetailSerializer
    )
    @transaction.atomic
    def patch(self, request: Request, membership_id: UUID) -> Response:
        actor, membership = lock_membership_as_manager(self.user, membership_id)
        changes = validate_input(MembershipRightsSerializer, request.data, partial=True)
        update_membership(actor=actor, membership=membership, changes=changes)
        return create_person_response(membership, actor)


class RevokeMembershipView(AuthenticatedView):
    @extend_schema("revokeMembership", request=None, responses={204: None})
    @transaction.atomic
    def post(self, request: Request, membership_id: UUID) -> Response:
        """Remove a member or cancel an invitation."""
        actor, membership = lock_membership_as_manager(self.user, membership_id)
        revoke_membership(actor=actor, membership=membership)
        return Response(status=status.HTTP_204_NO_CONTENT)


class TransferOwnershipView(AuthenticatedView):
    @extend_schema("transferOwnership", request=None, responses={204: None})
    @transaction.atomic
    def post(self, request: Request, membership_id: UUID) -> Response:
        actor, membership = lock_membership_as_manager(self.user, membership_id)
        transfer_ownership(actor=actor, membership=membership)
        return Response(status=status.HTTP_204_NO_CONTENT)


class LeaveSiteView(AuthenticatedView):
    @extend_schema("leaveSite", request=None, responses={204: None})
    @transaction.atomic
    def post(self, request: Request, site_id: UUID) -> Response:
        lock_site(site_id)
        membership = require_member(self.user, site_id)
        revoke_membership(actor=membership, membership=membership)
        return Response(status=status.HTTP_204_NO_CONTENT)


def create_person_response(
    membership: Membership, viewer: Membership, status_code: int = status.HTTP_200_OK
) -> Response:
    [person] = load_people([membership], viewer)
    return SiteResponse(MembershipDetailSerializer(person), viewer.site, status_code)
