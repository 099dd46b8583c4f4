from enum import StrEnum

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower

from luxward.accounts.models import User
from luxward.commands.models import Command
from luxward.core.models import MAX_NAME_LENGTH, BaseModel, list_choices
from luxward.core.time_windows import TimeWindowModel
from luxward.devices.models import Device
from luxward.sites.models import Membership, Site
from luxward_control.devices import AccessMethod, AccessResult


class DenialReason(StrEnum):
    NO_GRANT = "no_grant"
    OUTSIDE_WINDOW = "outside_window"
    GRANT_NOT_STARTED = "grant_not_started"
    GRANT_EXPIRED = "grant_expired"
    CLOSED_DAY = "closed_day"
    ACCESS_REVOKED = "access_revoked"


class DoorSettings(BaseModel):
    """A door that has no row uses the defaults."""

    device = models.OneToOneField(Device, on_delete=models.CASCADE, related_name="door_settings")
    unlock_seconds = models.PositiveSmallIntegerField(default=5)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)


class AccessGroup(BaseModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="access_groups")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    members = models.ManyToManyField(Membership, related_name="groups")

    class Meta:
        constraints = [models.UniqueConstraint("site", Lower("name"), name="unique_group_name")]


class DoorGrant(TimeWindowModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="door_grants")
    device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="grants")
    membership = models.ForeignKey(
        Membership, on_delete=models.CASCADE, null=True, related_name="grants"
    )
    group = models.ForeignKey(
        AccessGroup, on_delete=models.CASCADE, null=True, related_name="grants"
    )
    valid_from = models.DateField(null=True)
    valid_until = models.DateField(null=True, help_text="Last day on which the window starts.")
    valid_on_closed_days = models.BooleanField(default=True)
    disarm_zone_ids = ArrayField(models.UUIDField(), default=list)

    class Meta(TimeWindowModel.Meta):
        constraints = [
            *TimeWindowModel.Meta.constraints,
            models.CheckConstraint(
                name="grant_has_one_holder",
                condition=models.Q(membership__isnull=True) ^ models.Q(group__isnull=True),
            ),
        ]


class AccessEvent(BaseModel):
    site = models.ForeignKey(
        Site, on_delete=models.CASCADE, related_name="access_events", db_index=False
    )
    device = models.ForeignKey(
        Device, on_delete=models.CASCADE, related_name="access_events", db_index=False
    )
    user = models.ForeignKey(
        User, on_delete=models.SET_NULL, null=True, related_name="+", db_index=False
    )
    person_name = models.CharField(blank=True, help_text="The user's name at the time.")
    result = models.CharField(choices=list_choices(AccessResult))
    method = models.CharField(choices=list_choices(AccessMethod))
    reason = models.CharField(choices=list_choices(DenialReason), blank=True)
    command = models.OneToOneField(
        Command, on_delete=models.RESTRICT, null=True, related_name="access_event"
    )
    disarm_zone_ids = ArrayField(
        models.UUIDField(), default=list, help_text="Disarmed when the unlock is confirmed."
    )
    at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(fields=["site", "-at"], name="access_event_site_at"),
            models.Index(fields=["device", "-at"], name="access_event_device_at"),
            models.Index(fields=["user", "-at"], name="access_event_user_at"),
            models.Index(
                fields=["site", "result", "-at"],
                name="access_event_not_granted",
                condition=~models.Q(result="granted"),
            ),
        ]
