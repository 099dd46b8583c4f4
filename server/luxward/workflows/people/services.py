"""Changes to a member's rights. The caller holds the site's lock."""

from collections.abc import Collection
from typing import Any

from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _
from rest_framework.exceptions import PermissionDenied, ValidationError

from luxward.access.models import AccessGroup, DoorGrant
from luxward.commands.lifecycle import cancel_commands
from luxward.commands.models import CommandAction, CommandStatus
from luxward.commands.selectors import list_pending_commands
from luxward.core.selectors import get_objects_or_404
from luxward.notifications.mail import cancel_mail
from luxward.notifications.socket_push import cancel_push_mail, list_unsent_push_ids
from luxward.sites.events import publish_rights_change
from luxward.sites.models import Membership, MembershipStatus, Role
from luxward.sites.permissions import OwnerRequiredError
from luxward.workflows.invitations.mail import get_mail_key
from luxward.zones.locks import lock_zones


def update_membership(
    *, actor: Membership, membership: Membership, changes: dict[str, Any]
) -> None:
    site = actor.site
    if "role" in changes or membership != actor:
        _require_non_owner(actor, membership)
    is_demoted = membership.can_manage and changes.get("role") == Role.OCCUPANT

    membership.role = changes.get("role", membership.role)
    if "zone_id" in changes:
        membership.zone = changes["zone_id"] and get_object_or_404(
            site.zones, id=changes["zone_id"]
        )
    if "group_ids" in changes:
        membership.groups.set(get_objects_or_404(site.access_groups.all(), changes["group_ids"]))
    membership.save()

    publish_rights_change(site, [membership])
    if is_demoted:
        _cancel_pending_actions(membership)


def revoke_membership(*, actor: Membership, membership: Membership) -> None:
    """Remove a member or cancel an invitation. A member who leaves is their own `actor`."""
    _require_non_owner(actor, membership)
    mark_memberships_revoked([membership])
    publish_rights_change(actor.site, [membership])
    _cancel_pending_actions(membership)


def transfer_ownership(*, actor: Membership, membership: Membership) -> None:
    """Make `membership` the owner, and the present owner a manager."""
    if actor.role != Role.OWNER:
        raise OwnerRequiredError
    if membership.user is None or membership == actor:
        message = _("Choose another person who has joined the site.")
        raise ValidationError(message, code="invalid_new_owner")
    for member, role in ((actor, Role.MANAGER), (membership, Role.OWNER)):
        member.role = role
        member.save()
    actor.site.owner = membership.user
    actor.site.save()
    publish_rights_change(actor.site, [actor, membership])


def _require_non_owner(actor: Membership, membership: Membership) -> None:
    if membership.role != Role.OWNER:
        return
    if membership != actor:
        raise OwnerRequiredError
    raise PermissionDenied(_("Make someone else the owner first."), code="transfer_required")


def mark_memberships_revoked(memberships: Collection[Membership]) -> None:
    ids = [membership.id for membership in memberships]
    Membership.objects.filter(id__in=ids).update(status=MembershipStatus.REVOKED, zone=None)
    DoorGrant.objects.filter(membership_id__in=ids).delete()
    AccessGroup.members.through.objects.filter(membership_id__in=ids).delete()
    cancel_mail(map(get_mail_key, memberships))


def _cancel_pending_actions(membership: Membership) -> None:
    """Cancel the member's open invitations, unsent alert mail and undelivered unlocks."""
    user, site = membership.user, membership.site
    if user is None:
        return
    mark_memberships_revoked(
        list(site.memberships.filter(status=MembershipStatus.INVITED, invited_by=user))
    )
    unsent_alerts = site.alerts.filter(id__in=list_unsent_push_ids(user))
    cancel_push_mail(push_ids=unsent_alerts.values_list("id", flat=True), user=user)
    unlocks = list_pending_commands().filter(
        site=site, issued_by=user, action=CommandAction.OPEN_DOOR, status=CommandStatus.QUEUED
    )
    lock_zones(Q(id__in=unlocks.values("zone_id")))
    cancel_commands(list(unlocks))
