"""Issuing invitations. The caller holds the site's lock."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from itertools import product
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from luxward.access.models import AccessGroup
from luxward.core.bulk_writes import save_locked_rows
from luxward.core.codes import generate_code
from luxward.core.errors import FieldError
from luxward.core.selectors import get_objects_or_404
from luxward.sites.events import publish_rights_change
from luxward.sites.models import Membership, MembershipStatus
from luxward.sites.selectors import list_current_memberships
from luxward.workflows.invitations.mail import queue_invitation_mail
from luxward.workflows.invitations.quota import consume_invitation_quota

INVITATION_LIFETIME = timedelta(days=7)


class SkipReason(StrEnum):
    ALREADY_MEMBER = "already_member"
    ALREADY_INVITED = "already_invited"


@dataclass(frozen=True)
class SkippedAddress:
    email: str
    reason: SkipReason


def invite_people(
    *,
    actor: Membership,
    emails: Collection[str],
    role: str,
    zone_id: UUID | None = None,
    group_ids: Collection[UUID] = (),
) -> tuple[list[Membership], list[SkippedAddress]]:
    site = actor.site
    zone = get_object_or_404(site.zones, id=zone_id) if zone_id else None
    groups = get_objects_or_404(site.access_groups.all(), group_ids)
    existing = {
        row.email: row for row in list_current_memberships().filter(site=site, email__in=emails)
    }

    invitations = [
        Membership(site=site, email=email, role=role, zone=zone, status=MembershipStatus.INVITED)
        for email in dict.fromkeys(emails)
        if email not in existing
    ]
    expired = [row for row in existing.values() if row.has_expired]
    for invitation in expired:
        invitation.role, invitation.zone = role, zone or invitation.zone
    invitations += expired
    _issue_codes(actor, invitations)
    save_locked_rows(Membership, invitations)
    _add_to_groups(invitations, groups)
    return invitations, [
        _build_skipped_address(row) for row in existing.values() if row not in expired
    ]


def invite_person(*, actor: Membership, email: str, **rights: Any) -> Membership:
    invitations, skipped = invite_people(actor=actor, emails=[email], **rights)
    if skipped:
        message = _("This person is already a member or has been invited.")
        raise FieldError("email", skipped[0].reason.value, message)
    return invitations[0]


def resend_invitation(*, actor: Membership, invitation: Membership) -> None:
    if invitation.status != MembershipStatus.INVITED:
        raise ValidationError(_("This person has already joined."), code="already_member")
    _issue_codes(actor, [invitation])
    invitation.save()


def _issue_codes(actor: Membership, invitations: list[Membership]) -> None:
    """Start each invitation's lifetime and mail it. Only the issuer's unexpired code is kept."""
    consume_invitation_quota(actor, len(invitations))
    for invitation in invitations:
        if invitation.invited_by_id != actor.user_id or invitation.has_expired:
            invitation.invite_code = generate_code()
        invitation.invited_by = actor.user
        invitation.expires_at = timezone.now() + INVITATION_LIFETIME
    queue_invitation_mail(invitations)
    publish_rights_change(actor.site)


def _add_to_groups(invitations: list[Membership], groups: list[AccessGroup]) -> None:
    """A renewed invitation may be in a group already."""
    link_model = AccessGroup.members.through
    links = (
        link_model(membership=invitation, accessgroup=group)
        for invitation, group in product(invitations, groups)
    )
    link_model.objects.bulk_create(links, ignore_conflicts=True)


def _build_skipped_address(membership: Membership) -> SkippedAddress:
    is_invited = membership.status == MembershipStatus.INVITED
    reason = SkipReason.ALREADY_INVITED if is_invited else SkipReason.ALREADY_MEMBER
    return SkippedAddress(membership.email, reason)
