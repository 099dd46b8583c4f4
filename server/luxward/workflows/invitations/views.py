from uuid import UUID

from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView, PublicView
from luxward.core.validation import validate_input
from luxward.sites.locks import lock_membership_as_manager, lock_site_as_manager
from luxward.sites.responses import SiteResponse
from luxward.workflows.invitations.acceptance import accept_invitation, get_open_invitation
from luxward.workflows.invitations.serializers import (
    InvitationBatchInputSerializer,
    InvitationBatchSerializer,
    InvitationPreviewSerializer,
    InviteCodeInputSerializer,
)
from luxward.workflows.invitations.services import invite_people, resend_invitation
from luxward.workflows.people.selectors import load_people
from luxward.workflows.people.serializers import MembershipDetailSerializer
from luxward.workflows.people.views import create_person_response
from luxward.workflows.sites.selectors import get_site_overview
from luxward.workflows.sites.serializers import SiteSerializer


class InvitationBatchView(AuthenticatedView):
    @extend_schema(
        "createInvitations",
        request=InvitationBatchInputSerializer,
        responses={201: InvitationBatchSerializer},
    )
    @transaction.atomic
    def post(self, request: Request, site_id: UUID) -> Response:
        actor = lock_site_as_manager(self.user, site_id)
        data = validate_input(InvitationBatchInputSerializer, request.data)
        invitations, skipped = invite_people(actor=actor, **data)
        batch = {"invited": load_people(invitations, actor), "skipped": skipped}
        return SiteResponse(InvitationBatchSerializer(batch), actor.site, status.HTTP_201_CREATED)


class ResendInvitationView(AuthenticatedView):
    @extend_schema("resendInvitation", request=None, responses=MembershipDetailSerializer)
    @transaction.atomic
    def post(self, request: Request, membership_id: UUID) -> Response:
        actor, invitation = lock_membership_as_manager(self.user, membership_id)
        resend_invitation(actor=actor, invitation=invitation)
        return create_person_response(invitation, actor)


class InvitationPreviewView(PublicView):
    throttle_scope = "invite_code"

    @extend_schema(
        "previewInvitation",
        request=InviteCodeInputSerializer,
        responses=InvitationPreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        invitation = get_open_invitation(**validate_input(InviteCodeInputSerializer, request.data))
        return Response(InvitationPreviewSerializer(invitation).data)


class AcceptInvitationView(AuthenticatedView):
    throttle_scope = "invite_code"

    @extend_schema("acceptInvitation", request=InviteCodeInputSerializer, responses=SiteSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(InviteCodeInputSerializer, request.data)
        membership = accept_invitation(user=self.user, **data)
        overview = get_site_overview(self.user, membership.site_id)
        return Response(SiteSerializer(overview).data)


@require_safe
def show_join_page(request: HttpRequest) -> HttpResponse:
    """Hand an invite link to the app. Mail clients do not open an app's own URL scheme."""
    context = {
        "subject": _("Join a site"),
        "introduction": _("Open this page on a phone that has the Luxward app."),
        "code": "…",
        "link": "luxward://join/",
        "link_label": _("Open in Luxward"),
        "footnote": _('Or choose "Use invite code" in the app and type the code.'),
    }
    return render(request, "workflows/join.html", context)
