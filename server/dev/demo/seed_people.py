"""Members, groups, grants and door positions. Only the accounts of `logins.json` can sign in."""

from collections.abc import Iterable
from dataclasses import asdict

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from dev.demo.description import DemoSite
from dev.demo.people import DEMO_ACCESS, DemoGrant, DemoMember
from luxward.access.doors.selectors import list_doors
from luxward.access.models import AccessGroup, DoorSettings
from luxward.accounts.models import User
from luxward.core.codes import generate_code
from luxward.sites.models import Membership, MembershipStatus, Site
from luxward.workflows.invitations.services import INVITATION_LIFETIME
from luxward_control.time_windows import ONE_DAY, TimeWindow

# About 33 m of latitude, which a phone's position can resolve.
DOOR_SPACING_DEGREES = 0.0003


def seed_people() -> None:
    for access in DEMO_ACCESS:
        site = Site.objects.get(name=access.site.name)
        _seed_door_positions(site, access.site)
        for name, grants in access.grants_by_group.items():
            _seed_grants(site.access_groups.create(name=name), grants)
        for member in access.members:
            _seed_member(site, member)


def get_window_fields(window: TimeWindow) -> dict[str, object]:
    """Return `window` as the field values of a `TimeWindowModel`."""
    return asdict(window) | {"days": sorted(window.days)}


def _seed_door_positions(site: Site, demo_site: DemoSite) -> None:
    """Put the first door by name at the site's position, and the others north of it."""
    for index, door in enumerate(list_doors().filter(site=site).order_by("name")):
        lat = round(demo_site.lat + index * DOOR_SPACING_DEGREES, 6)
        DoorSettings.objects.create(device=door, lat=lat, lng=demo_site.lng)


def _seed_member(site: Site, member: DemoMember) -> None:
    membership = Membership(site=site, email=member.email, role=member.role, status=member.status)
    if member.zone_name:
        membership.zone = site.zones.get(name=member.zone_name)
    if member.status is MembershipStatus.INVITED:
        membership.invite_code = generate_code()
        membership.invited_by = site.owner
        membership.expires_at = timezone.now() + INVITATION_LIFETIME - ONE_DAY
    else:
        defaults = {"display_name": member.name, "password": make_password(None)}
        membership.user, _ = User.objects.get_or_create(email=member.email, defaults=defaults)
    membership.save()
    if member.group_name:
        membership.groups.add(site.access_groups.get(name=member.group_name))
    _seed_grants(membership, member.grants)


def _seed_grants(holder: AccessGroup | Membership, grants: Iterable[DemoGrant]) -> None:
    site = holder.site
    today = timezone.localdate(timezone=site.tzinfo)
    for grant in grants:
        fields = get_window_fields(grant.window)
        fields["disarm_zone_ids"] = [
            site.zones.get(name=name).id for name in grant.disarm_zone_names
        ]
        if grant.valid_day_count:
            last_day = today + ONE_DAY * (grant.valid_day_count - 1)
            fields |= {"valid_from": today, "valid_until": last_day}
        holder.grants.create(site=site, device=site.devices.get(name=grant.door_name), **fields)
