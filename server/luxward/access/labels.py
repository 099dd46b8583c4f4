"""Text for refusals and exports."""

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise

from luxward.access.models import DenialReason
from luxward.commands.models import CommandStatus
from luxward_control.devices import AccessMethod, AccessResult

DENIAL_LABELS: dict[str, StrPromise] = {
    DenialReason.NO_GRANT: _("No access to this door"),
    DenialReason.OUTSIDE_WINDOW: _("Outside the permitted hours"),
    DenialReason.GRANT_NOT_STARTED: _("Access has not started yet"),
    DenialReason.GRANT_EXPIRED: _("Access has ended"),
    DenialReason.CLOSED_DAY: _("The site is closed today"),
    DenialReason.ACCESS_REVOKED: _("No longer a member of this site"),
}
RESULT_LABELS: dict[str, StrPromise] = {
    AccessResult.GRANTED: _("Granted"),
    AccessResult.DENIED: _("Denied"),
    AccessResult.FORCED: _("Forced"),
}
METHOD_LABELS: dict[str, StrPromise] = {
    AccessMethod.APP: _("App"),
    AccessMethod.CARD: _("Card"),
    AccessMethod.MANUAL: _("By hand"),
}
UNCONFIRMED_LABELS: dict[str, StrPromise] = {
    CommandStatus.FAILED: _("The door did not unlock"),
    CommandStatus.EXPIRED: _("The door did not respond"),
}
