from datetime import timedelta
from enum import StrEnum
from typing import Any

from django.db import models

from luxward.accounts.models import User
from luxward.core.models import BaseModel, list_choices
from luxward.devices.models import Device
from luxward.sites.models import Site
from luxward.zones.models import MANUAL_CAUSES, Cause, Zone

COMMAND_TIMEOUT = timedelta(seconds=15)


class CommandAction(StrEnum):
    ON = "on"
    OFF = "off"
    DIM = "dim"
    SETPOINT = "setpoint"
    MODE = "mode"
    SCENE = "scene"
    OPEN_DOOR = "open_door"


class CommandStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    DONE = "done"
    FAILED = "failed"
    EXPIRED = "expired"


PENDING_STATUSES = (CommandStatus.QUEUED.value, CommandStatus.SENT.value)


class CommandError(StrEnum):
    GATEWAY_OFFLINE = "gateway_offline"
    DEVICE_OFFLINE = "device_offline"
    DEVICE_ERROR = "device_error"
    CANCELLED = "cancelled"


class Command(BaseModel):
    """An action for one device, or the parent of one such command for each of several devices."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="commands")
    zone = models.ForeignKey(Zone, on_delete=models.SET_NULL, null=True, related_name="commands")
    device = models.ForeignKey(Device, on_delete=models.CASCADE, null=True, related_name="commands")
    parent = models.ForeignKey("self", on_delete=models.CASCADE, null=True, related_name="children")
    issued_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    cause = models.CharField(choices=list_choices(Cause))
    actor_name = models.CharField(blank=True, help_text="The user's or the scene's name.")

    action = models.CharField(choices=list_choices(CommandAction))
    value = models.JSONField(default=dict)

    status = models.CharField(
        choices=list_choices(CommandStatus), default=CommandStatus.QUEUED.value
    )
    error = models.CharField(choices=list_choices(CommandError), blank=True)
    expires_at = models.DateTimeField()
    ack_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="pending_command_expiry",
                fields=["expires_at"],
                condition=models.Q(status__in=PENDING_STATUSES),
            ),
            models.Index(
                name="scene_run", fields=["site", "-created_at"], condition=models.Q(action="scene")
            ),
        ]

    @property
    def is_manual(self) -> bool:
        return self.cause in MANUAL_CAUSES

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_STATUSES

    @property
    def target(self) -> dict[str, Any]:
        return {"action": self.action, "value": self.value}

    @property
    def device_commands(self) -> list["Command"]:
        return [self] if self.device_id else list(self.children.all())
