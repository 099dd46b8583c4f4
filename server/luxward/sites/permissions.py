"""Role checks. Another site's object is a 404, and a member without the right gets a 403."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import PermissionDenied

from luxward.accounts.models import User
from luxward.sites.models import Membership
from luxward.sites.selectors import list_active_memberships


class ManagerRequiredError(PermissionDenied):
    default_detail = _("Only the site's owner and managers can do this.")
    default_code = "manager_required"


def require_member(user: User, site_id: UUID) -> Membership:
    memberships = list_active_memberships().select_related("site")
    return get_object_or_404(memberships, user=user, site_id=site_id)


def require_manager(user: User, site_id: UUID) -> Membership:
    membership = require_member(user, site_id)
    if not membership.can_manage:
        raise ManagerRequiredError
    return membership
