from enum import StrEnum

from django.db import models

from luxward.accounts.models import User
from luxward.core.models import BaseModel, list_choices
from luxward.devices.models import Device, Gateway
from luxward.sites.models import Site
from luxward.zones.models import Zone


class AlertKind(StrEnum):
    OFFLINE = "offline"
    INTRUSION = "intrusion"
    TEMP_RANGE = "temp_range"
    DOOR_FORCED = "door_forced"
    LOW_BATTERY = "low_battery"


class AlertState(StrEnum):
    OPEN = "open"
    ACKED = "acked"
    CLEARED = "cleared"


class Alert(BaseModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="alerts", db_index=False)
    kind = models.CharField(choices=list_choices(AlertKind))
    state = models.CharField(choices=list_choices(AlertState), default=AlertState.OPEN.value)
    gateway = models.ForeignKey(Gateway, on_delete=models.SET_NULL, null=True, related_name="+")
    zone = models.ForeignKey(Zone, on_delete=models.SET_NULL, null=True, related_name="+")
    device = models.ForeignKey(Device, on_delete=models.CASCADE, null=True, related_name="+")
    source_id = models.UUIDField(help_text="The gateway, the zone of an intrusion, or the device.")
    source_name = models.CharField()
    is_current = models.BooleanField(default=True, help_text="Repeats are counted in this alert.")

    at = models.DateTimeField()
    last_at = models.DateTimeField()
    count = models.PositiveIntegerField(default=1)
    value = models.FloatField(null=True, help_text="Degrees Celsius or battery percent.")

    ack_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    ack_by_name = models.CharField(blank=True)
    ack_at = models.DateTimeField(null=True)
    cleared_at = models.DateTimeField(null=True)
    push_due_at = models.DateTimeField(null=True, db_index=True)
    revision = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(fields=["site", "state", "-at"], name="alert_site_state_at"),
            models.Index(fields=["site", "-at"], name="alert_site_at"),
        ]
        constraints = [
            models.UniqueConstraint(
                name="one_current_alert_per_source",
                fields=["source_id", "kind"],
                condition=models.Q(is_current=True),
            )
        ]
