from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Self

from django.utils import timezone

from luxward.accounts.models import User
from luxward.commands.models import COMMAND_TIMEOUT, Command, CommandError, CommandStatus
from luxward.devices.models import Device
from luxward.zones.models import Cause


@dataclass(frozen=True)
class CommandOrigin:
    """Who or what issues a set of commands, and when."""

    cause: Cause
    actor_name: str = ""
    user: User | None = None
    at: datetime = field(default_factory=timezone.now)

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(Cause.USER, user.display_name, user)

    def build_command(self, action: str, value: dict[str, Any], **fields: Any) -> Command:
        return Command(
            action=action,
            value=value,
            cause=self.cause,
            actor_name=self.actor_name,
            issued_by=self.user,
            created_at=self.at,
            expires_at=self.at + COMMAND_TIMEOUT,
            **fields,
        )

    def build_device_command(
        self, device: Device, action: str, value: dict[str, Any], **fields: Any
    ) -> Command:
        """Return an unsaved command, already failed if the device or its gateway is offline."""
        command = self.build_command(
            action, value, site_id=device.site_id, zone_id=device.zone_id, device=device, **fields
        )
        if not device.is_online:
            command.status = CommandStatus.FAILED
            command.error = (
                CommandError.GATEWAY_OFFLINE
                if device.is_reported_online
                else CommandError.DEVICE_OFFLINE
            )
        return command
