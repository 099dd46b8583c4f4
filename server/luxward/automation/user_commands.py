"""Commands that a user sends to a device or a zone."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from luxward.accounts.models import User
from luxward.automation.evaluation import evaluate_zones
from luxward.automation.overrides import select_mode
from luxward.commands.dispatch import build_device_command, dispatch_commands
from luxward.commands.idempotency import is_repeated_command
from luxward.commands.lifecycle import report_progress
from luxward.commands.models import Command, CommandAction, CommandOrigin
from luxward.core.errors import FieldError
from luxward.devices.locks import lock_device
from luxward.devices.models import DeviceState
from luxward.devices.registry import DEVICE_PROFILES
from luxward.devices.selectors import list_installed_devices
from luxward.devices.services import request_zone_config_refresh
from luxward.zones.locks import lock_zone
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType


@dataclass(frozen=True, kw_only=True)
class CommandRequest:
    id: UUID
    user: User
    action: str
    value: dict[str, Any]


@transaction.atomic
def send_device_command(device_id: UUID, request: CommandRequest) -> None:
    device = lock_device(device_id)
    _validate_action(device.type, request.action)

    command = build_device_command(device, request.action, request.value, issued_by=request.user)
    command.id = request.id
    if not is_repeated_command(command):
        dispatch_commands([command])
        report_progress([command])


@transaction.atomic
def send_zone_command(zone_id: UUID, request: CommandRequest) -> None:
    zone = lock_zone(zone_id)
    parent = Command(
        id=request.id,
        site_id=zone.site_id,
        zone=zone,
        issued_by=request.user,
        origin=CommandOrigin.USER,
        action=request.action,
        value=request.value,
    )
    if is_repeated_command(parent):
        return

    parent.save(force_insert=True)
    if request.action == CommandAction.MODE:
        _change_mode(zone, parent)
    else:
        _control_lights(zone, parent)
    report_progress([parent])


def _change_mode(zone: Zone, parent: Command) -> None:
    select_mode(zone, mode=parent.value["mode"], at=parent.created_at)
    evaluate_zones([zone], parent.created_at, parent=parent)
    request_zone_config_refresh([zone])


def _control_lights(zone: Zone, parent: Command) -> None:
    _validate_action(DeviceType.LIGHT, parent.action)
    lights = list_installed_devices().filter(zone=zone, type=DeviceType.LIGHT)
    children = [
        build_device_command(
            light, parent.action, parent.value, issued_by=parent.issued_by, parent=parent
        )
        for light in lights.exclude(state=DeviceState.PENDING)
    ]
    if not children:
        raise ValidationError(_("This zone has no device that can do this."), code="no_devices")
    dispatch_commands(children)


def _validate_action(device_type: str, action: str) -> None:
    if action not in DEVICE_PROFILES[device_type].actions:
        raise FieldError("action", "unsupported_action", _("This device cannot do that."))
