from django.db import transaction

from luxward.accounts.models import User
from luxward.sites.events import publish_rights_change
from luxward.sites.models import Membership, MembershipStatus, Role, Site


@transaction.atomic
def create_site(
    *,
    owner: User,
    name: str,
    type: str,
    timezone: str,
    lat: float | None = None,
    lng: float | None = None,
) -> Site:
    site = Site.objects.create(
        owner=owner, name=name, type=type, timezone=timezone, lat=lat, lng=lng
    )
    membership = Membership.objects.create(
        site=site, user=owner, email=owner.email, role=Role.OWNER, status=MembershipStatus.ACTIVE
    )
    publish_rights_change(site, [membership])
    return site
