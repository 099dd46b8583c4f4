from django.db.models import QuerySet

from luxward.accounts.models import User
from luxward.sites.models import Membership, MembershipStatus, Role


def list_active_memberships() -> QuerySet[Membership]:
    return Membership.objects.filter(status=MembershipStatus.ACTIVE)


def list_current_memberships() -> QuerySet[Membership]:
    """Return active members and open invitations."""
    return Membership.objects.exclude(status=MembershipStatus.REVOKED)


def list_managers() -> QuerySet[Membership]:
    """Return active owners and managers."""
    return list_active_memberships().exclude(role=Role.OCCUPANT)


def have_shared_site(user: User, other_user: User) -> bool:
    site_ids = list_active_memberships().filter(user=user).values("site_id")
    return list_active_memberships().filter(user=other_user, site_id__in=site_ids).exists()
