from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from django.contrib.postgres.lookups import Unaccent
from django.db.models import (
    Case,
    CharField,
    Exists,
    OuterRef,
    Q,
    QuerySet,
    Value,
    When,
    prefetch_related_objects,
)
from django.db.models.functions import Coalesce, Collate, Concat, Lower

from luxward.access.grants.selectors import get_grants_by_membership, get_permitted_door_ids
from luxward.access.models import DoorGrant
from luxward.access.week import AccessDay, build_access_week
from luxward.core.codes import format_code
from luxward.sites.models import Membership, MembershipStatus, Role, Site
from luxward.sites.selectors import list_current_memberships
from luxward.workflows.invitations.mail import build_invite_link


@dataclass(frozen=True)
class Person:
    """A membership as the manager `viewer` sees it."""

    membership: Membership
    viewer: Membership
    door_count: int

    @property
    def display_name(self) -> str:
        return self.membership.user.display_name if self.membership.user else self.membership.email

    @property
    def group_ids(self) -> list[UUID]:
        return [group.id for group in self.membership.groups.all()]

    @property
    def invite_code(self) -> str | None:
        """Only the issuer sees the code, so revoking a manager cancels every code they saw."""
        is_open = self.membership.status == MembershipStatus.INVITED
        is_issuer = self.membership.invited_by_id == self.viewer.user_id
        return format_code(self.membership.invite_code) if is_open and is_issuer else None

    @property
    def invite_link(self) -> str | None:
        return build_invite_link(self.membership) if self.invite_code else None

    @cached_property
    def grants(self) -> list[DoorGrant]:
        return get_grants_by_membership([self.membership])[self.membership.id]

    @property
    def week(self) -> list[AccessDay]:
        return build_access_week(self.membership, self.grants)


def load_people(memberships: Sequence[Membership], viewer: Membership) -> list[Person]:
    prefetch_related_objects(memberships, "groups")
    door_ids = get_permitted_door_ids(memberships)
    return [Person(membership, viewer, len(door_ids[membership.id])) for membership in memberships]


def search_memberships(
    site: Site, *, search: str = "", group_id: UUID | None = None, status: str | None = None
) -> QuerySet[Membership]:
    """Return matching memberships with a `sort_key`: invitations, the owner, then by name."""
    memberships = Membership.objects.filter(status=status) if status else list_current_memberships()
    memberships = memberships.filter(site=site).exclude(status=MembershipStatus.REVOKED, user=None)
    if status == MembershipStatus.REVOKED:
        later = site.memberships.filter(
            user=OuterRef("user"), created_at__gt=OuterRef("created_at")
        )
        memberships = memberships.exclude(Exists(later))
    if group_id:
        memberships = memberships.filter(groups=group_id)
    for word in search.split():
        is_match = Q(user__display_name__unaccent__icontains=word) | Q(email__icontains=word)
        memberships = memberships.filter(is_match)

    rank = Case(
        When(status=MembershipStatus.INVITED, then=Value("0")),
        When(role=Role.OWNER, then=Value("1")),
        default=Value("2"),
    )
    name = Lower(Unaccent(Coalesce("user__display_name", "email", output_field=CharField())))
    sort_key = Collate(Concat(rank, name, Value("  "), "id", output_field=CharField()), "C")
    return memberships.select_related("user").annotate(sort_key=sort_key)
