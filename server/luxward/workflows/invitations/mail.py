from collections.abc import Collection

from django.conf import settings
from django.utils import translation
from django.utils.translation import gettext as _

from luxward.accounts.models import User
from luxward.core.codes import format_code
from luxward.notifications.mail import Mail, queue_mail
from luxward.sites.models import Membership


def get_mail_key(invitation: Membership) -> str:
    return f"invitation:{invitation.id}"


def build_invite_link(invitation: Membership) -> str:
    """The code is the URL's fragment, which browsers do not send, so no access log holds it."""
    return f"{settings.PUBLIC_URL}/join#{format_code(invitation.invite_code)}"


def queue_invitation_mail(invitations: Collection[Membership]) -> None:
    """Write to an existing account in its language, and to anyone else in the inviter's."""
    users = User.objects.filter(email__in=[invitation.email for invitation in invitations])
    locales = dict(users.values_list("email", "locale"))
    messages = []
    for invitation in invitations:
        with translation.override(locales.get(invitation.email, translation.get_language())):
            messages.append(_build_mail(invitation))
    queue_mail(messages)


def _build_mail(invitation: Membership) -> Mail:
    names = {"inviter": invitation.inviter_name, "site": invitation.site.name}
    return Mail(
        key=get_mail_key(invitation),
        recipient=invitation.email,
        subject=_("%(inviter)s invited you to %(site)s") % names,
        introduction=_("To join %(site)s, open the Luxward app and use this invite code.") % names,
        code=format_code(invitation.invite_code),
        link=build_invite_link(invitation),
        link_label=_("Open in Luxward"),
        footnote=_("The code works once, for 7 days, and only for this e-mail address."),
    )
