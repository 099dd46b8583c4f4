from uuid import UUID

from django.shortcuts import get_object_or_404

from luxward.accounts.models import User
from luxward.sites.models import Membership, Site
from luxward.sites.permissions import require_manager
from luxward.sites.selectors import list_current_memberships


def lock_site(site_id: UUID) -> Site:
    """Serialize changes to the site's people. This lock precedes every other."""
    return get_object_or_404(Site.objects.select_for_update(no_key=True), id=site_id)


def lock_site_as_manager(user: User, site_id: UUID) -> Membership:
    """Check the role under the lock, so that a manager being revoked can change nothing."""
    lock_site(site_id)
    return require_manager(user, site_id)


def lock_membership_as_manager(user: User, membership_id: UUID) -> tuple[Membership, Membership]:
    """Lock the membership's site. Return the user's own membership and the requested one."""
    memberships = list_current_memberships().filter(id=membership_id)
    actor = lock_site_as_manager(user, get_object_or_404(memberships).site_id)
    return actor, get_object_or_404(memberships)
