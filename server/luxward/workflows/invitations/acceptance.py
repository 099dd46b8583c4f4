"""Redeeming an invite code."""

from django.db import transaction
from django.utils.translation import gettext as _

from luxward.accounts.models import User
from luxward.accounts.services import create_user
from luxward.core.errors import FieldError
from luxward.sites.events import publish_rights_change
from luxward.sites.locks import lock_site
from luxward.sites.models import Membership, MembershipStatus


class InviteCodeError(FieldError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__("invite_code", code, message)


def get_open_invitation(invite_code: str) -> Membership:
    """Return the invitation, or raise `InviteCodeError` with the reason that it cannot be used."""
    invitation = Membership.objects.select_related("site").filter(invite_code=invite_code).first()
    if invitation is None:
        raise InviteCodeError(
            "invite_not_found", _("No invitation has this code. Check it and try again.")
        )
    if invitation.user_id:
        raise InviteCodeError("invite_used", _("This code has already been used."))
    if invitation.status == MembershipStatus.REVOKED:
        raise InviteCodeError("invite_cancelled", _("This invitation was cancelled."))
    if invitation.has_expired:
        raise InviteCodeError("invite_expired", _("This code has expired. Ask for a new one."))
    return invitation


@transaction.atomic
def accept_invitation(*, user: User, invite_code: str) -> Membership:
    lock_site(get_open_invitation(invite_code).site_id)
    invitation = get_open_invitation(invite_code)
    if invitation.email != user.email:
        message = _("This code was sent to a different e-mail address.")
        raise InviteCodeError("invite_email_mismatch", message)
    invitation.user = user
    invitation.status = MembershipStatus.ACTIVE
    invitation.expires_at = None
    invitation.save()
    publish_rights_change(invitation.site, [invitation])
    return invitation


@transaction.atomic
def create_invited_user(
    *, invite_code: str, password: str, email: str = "", display_name: str = ""
) -> User:
    invitation = get_open_invitation(invite_code)
    if has_account(invitation):
        message = _("You already have an account. Sign in to use this code.")
        raise InviteCodeError("invite_account_exists", message)
    user = create_user(
        email=email or invitation.email, password=password, display_name=display_name
    )
    accept_invitation(user=user, invite_code=invite_code)
    return user


def has_account(invitation: Membership) -> bool:
    return User.objects.filter(email=invitation.email).exists()
