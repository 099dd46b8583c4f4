from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from luxward.accounts.models import User
from luxward.accounts.passwords import issue_reset_code
from luxward.accounts.photos import delete_photo
from luxward.core.codes import format_code
from luxward.notifications.mail import Mail, queue_mail
from luxward.sites.locks import lock_site
from luxward.sites.selectors import list_active_memberships
from luxward.workflows.people.services import revoke_membership


@transaction.atomic
def mail_reset_code(email: str) -> None:
    user = User.objects.select_for_update(no_key=True).filter(email=email).first()
    code = issue_reset_code(user) if user else None
    if user is None or code is None:
        return
    with translation.override(user.locale):
        mail = Mail(
            key=f"password_reset:{user.id}",
            recipient=user.email,
            subject=_("Reset your Luxward password"),
            introduction=_("Enter this code in the Luxward app to choose a new password."),
            code=format_code(code),
            footnote=_(
                "The code works for one hour. If you did not ask for it, ignore this e-mail."
            ),
        )
    queue_mail([mail])


@transaction.atomic
def delete_account(user: User) -> None:
    """Delete the user. Access logs and zone activity keep the name that they recorded."""
    if user.owned_sites.exists():
        message = _("First transfer or delete the sites that you own.")
        raise ValidationError(message, code="owns_sites")
    for membership in list_active_memberships().filter(user=user).order_by("site_id"):
        lock_site(membership.site_id)
        membership.refresh_from_db()
        revoke_membership(actor=membership, membership=membership)
    delete_photo(user)
    user.delete()
