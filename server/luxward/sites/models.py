from enum import StrEnum
from zoneinfo import ZoneInfo

from django.db import models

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
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="memberships")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="memberships")
    role = models.CharField(choices=list_choices(Role))
    status = models.CharField(choices=list_choices(MembershipStatus))
    zone = models.ForeignKey(
        "zones.Zone", on_delete=models.SET_NULL, null=True, related_name="memberships"
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["site", "user"], name="one_membership_per_user"),
            models.UniqueConstraint(
                fields=["site"], condition=models.Q(role="owner"), name="one_owner_per_site"
            ),
        ]

    @property
    def can_manage(self) -> bool:
        return self.role in (Role.OWNER, Role.MANAGER)
