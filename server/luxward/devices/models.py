from dataclasses import dataclass
from enum import StrEnum

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import RangeOperators
from django.db import models
from django.utils import timezone

from luxward.core.dataclass_field import DataclassField
from luxward.core.models import MAX_NAME_LENGTH, BaseModel, list_choices
from luxward.sites.models import Site
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType


class GatewayStatus(StrEnum):
    ONLINE = "online"
    OFFLINE = "offline"


class DeviceState(StrEnum):
    PENDING = "pending"
    ONLINE = "online"
    OFFLINE = "offline"
    REMOVED = "removed"


@dataclass(frozen=True)
class DeviceSettings:
    """Options that apply to one device type each."""

    min_temp_c: float = 5
    max_temp_c: float = 35
    temp_delay_min: int = 0
    contact_serial: str = ""


class InstalledGatewayManager(models.Manager["Gateway"]):
    def get_queryset(self) -> models.QuerySet["Gateway"]:
        return super().get_queryset().filter(removed_at=None)


class Gateway(BaseModel):
    """A removed gateway keeps its row for its devices' history. `objects` omits it."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="gateways")
    serial = models.CharField()
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    status = models.CharField(
        choices=list_choices(GatewayStatus), default=GatewayStatus.OFFLINE.value
    )
    last_seen_at = models.DateTimeField(null=True)
    firmware = models.CharField(blank=True)
    last_sequence = models.PositiveBigIntegerField(default=0)
    has_backlog = models.BooleanField(default=False, help_text="The last report had `hasMore`.")
    removed_at = models.DateTimeField(null=True)

    objects = InstalledGatewayManager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unique_gateway_serial", fields=["serial"], condition=models.Q(removed_at=None)
            )
        ]


class GatewayInventory(BaseModel):
    """Everything that a gateway last found on its network."""

    gateway = models.OneToOneField(Gateway, on_delete=models.CASCADE, related_name="inventory")
    devices = models.JSONField(default=list)


class ConfigRefresh(BaseModel):
    """A request that the deadline sweep send a gateway its `config`.

    It is a row, not a column of `Gateway`, so that a transaction that holds a zone lock can make
    the request without locking the gateway out of order.
    """

    gateway = models.ForeignKey(Gateway, on_delete=models.CASCADE, related_name="+")


class Device(BaseModel):
    """Adding, editing or removing a device needs the locks of its gateway and its zone."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="devices")
    gateway = models.ForeignKey(Gateway, on_delete=models.CASCADE, related_name="devices")
    zone = models.ForeignKey(Zone, on_delete=models.SET_NULL, null=True, related_name="devices")
    serial = models.CharField()
    endpoint = models.CharField(blank=True)
    type = models.CharField(choices=list_choices(DeviceType))
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    stream_url = models.CharField(blank=True)
    settings = DataclassField(DeviceSettings, default=DeviceSettings)

    state = models.CharField(choices=list_choices(DeviceState), default=DeviceState.PENDING.value)
    state_changed_at = models.DateTimeField(default=timezone.now)
    is_reported_online = models.BooleanField(
        default=False, help_text="Stays true while only the gateway is offline."
    )

    last_reading = models.JSONField(default=dict, help_text="Latest state and sensor values.")
    last_seen_at = models.DateTimeField(null=True)
    state_reported_at = models.DateTimeField(null=True)
    reading_at = models.DateTimeField(null=True)
    reading_changed_at = models.DateTimeField(null=True)
    is_out_of_range = models.BooleanField(default=False)
    alert_due_at = models.DateTimeField(null=True, db_index=True, help_text="End of the delay.")

    confirmed_target = models.JSONField(
        null=True, help_text="Action and value of the command that produced the present state."
    )
    confirmed_command_at = models.DateTimeField(
        null=True, help_text="Creation time of the newest command that the device has executed."
    )
    failure_count = models.PositiveIntegerField(default=0)
    retry_at = models.DateTimeField(null=True, help_text="Automation sends nothing before this.")

    revision = models.PositiveBigIntegerField(default=1)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unique_device_address",
                fields=["serial", "type", "endpoint"],
                condition=~models.Q(state="removed"),
            ),
            ExclusionConstraint(
                name="one_site_per_serial",
                expressions=[("serial", RangeOperators.EQUAL), ("site", RangeOperators.NOT_EQUAL)],
                condition=~models.Q(state="removed"),
            ),
            models.CheckConstraint(
                name="installed_device_has_zone",
                condition=models.Q(state="removed") | models.Q(zone__isnull=False),
            ),
        ]

    @property
    def is_online(self) -> bool:
        return self.state == DeviceState.ONLINE
