from enum import StrEnum
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from luxward.accounts.models import User
from luxward.core.models import MAX_NAME_LENGTH, BaseModel, list_choices


class SiteType(StrEnum):
    STORE = "store"
    OFFICE = "office"
    CONDO_COMMON = "condo_common"
    SUPERMARKET = "supermarket"
    PARKING = "parking"
    WAREHOUSE = "warehouse"
    HOTEL = "hotel"


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    OCCUPANT = "occupant"


class AssignableRole(StrEnum):
    """The owner changes only by a transfer of ownership."""

    MANAGER = Role.MANAGER.value
    OCCUPANT = Role.OCCUPANT.value


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REVOKED = "revoked"


class Site(BaseModel):
    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="owned_sites")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    type = models.CharField(choices=list_choices(SiteType))
    timezone = models.CharField(help_text="IANA name.")
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)

    @property
    def tzinfo(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class Membership(BaseModel):
    """A revoked row is final. Inviting the person again creates a new one, with no rights."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="memberships")
    email = models.EmailField(help_text="Lower case.")
    user = models.ForeignKey(User, on_delete=models.CASCADE, null=True, related_name="memberships")
    role = models.CharField(choices=list_choices(Role))
    status = models.CharField(choices=list_choices(MembershipStatus))
    zone = models.ForeignKey(
        "zones.Zone", on_delete=models.SET_NULL, null=True, related_name="memberships"
    )
    invite_code = models.CharField(blank=True, db_index=True)
    invited_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    expires_at = models.DateTimeField(null=True)
    muted_alert_kinds = ArrayField(models.CharField(), default=list)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["site", "email"],
                condition=~models.Q(status="revoked"),
                name="one_membership_per_email",
            ),
            models.UniqueConstraint(
                fields=["site"], condition=models.Q(role="owner"), name="one_owner_per_site"
            ),
        ]

    @property
    def can_manage(self) -> bool:
        return self.role in (Role.OWNER, Role.MANAGER)

    @property
    def inviter_name(self) -> str:
        return self.invited_by.display_name if self.invited_by else ""

    @property
    def has_expired(self) -> bool:
        return self.expires_at is not None and self.expires_at <= timezone.now()
