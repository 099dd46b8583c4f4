"""Role checks. Another site's object is a 404, and a member without the right gets a 403."""

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import PermissionDenied

from luxward.accounts.models import User
from luxward.core.models import ModelT
from luxward.sites.models import Membership, Role
from luxward.sites.selectors import list_active_memberships


class ManagerRequiredError(PermissionDenied):
    default_detail = _("Only the site's owner and managers can do this.")
    default_code = "manager_required"


class OwnerRequiredError(PermissionDenied):
    default_detail = _("Only the site's owner can do this.")
    default_code = "owner_required"


def require_member(user: User, site_id: UUID) -> Membership:
    memberships = list_active_memberships().select_related("site")
    return get_object_or_404(memberships, user=user, site_id=site_id)


def require_manager(user: User, site_id: UUID) -> Membership:
    membership = require_member(user, site_id)
    if not membership.can_manage:
        raise ManagerRequiredError
    return membership


def require_owner(user: User, site_id: UUID) -> Membership:
    membership = require_member(user, site_id)
    if membership.role != Role.OWNER:
        raise OwnerRequiredError
    return membership


def get_managed_object(user: User, rows: QuerySet[ModelT], object_id: UUID) -> ModelT:
    """Return the row of a model with a `site`, if `user` manages that site."""
    row = get_object_or_404(rows, id=object_id)
    require_manager(user, row.serializable_value("site"))
    return row
