from enum import StrEnum
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from luxward.accounts.models import User
from luxward.core.models import MAX_NAME_LENGTH, BaseModel, list_choices
from luxward_control.aircon import MAX_SETPOINT_C, MIN_SETPOINT_C
from luxward_control.devices import AirconMode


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
    owner = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="owned_sites")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    type = models.CharField(choices=list_choices(SiteType))
    timezone = models.CharField(help_text="IANA name.")
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)

    baseline_kwh_per_day = models.FloatField(null=True)
    tariff_per_kwh = models.FloatField(null=True)
    currency = models.CharField(blank=True, help_text="ISO 4217 code.")
    sub_meter_ids = ArrayField(models.UUIDField(), default=list)
    max_light_level = models.PositiveSmallIntegerField(default=100)
    min_cooling_setpoint_c = models.FloatField(default=MIN_SETPOINT_C)
    max_heating_setpoint_c = models.FloatField(default=MAX_SETPOINT_C)
    rolled_up_at = models.DateTimeField(null=True)
    deleted_at = models.DateTimeField(null=True, help_text="A task is deleting its records.")

    def limit_setpoint(self, setpoint_c: float, aircon_mode: str) -> float:
        """Return the nearest setpoint that the energy policy allows in `aircon_mode`."""
        if aircon_mode == AirconMode.HEAT:
            return min(setpoint_c, self.max_heating_setpoint_c)
        return max(setpoint_c, self.min_cooling_setpoint_c)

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
