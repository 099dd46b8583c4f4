"""Commands that a user sends to a device, a zone or a scene."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import ValidationError

from luxward.accounts.models import User
from luxward.automation.evaluation import evaluate_zones
from luxward.commands.dispatch import dispatch_commands
from luxward.commands.idempotency import is_repeated_command
from luxward.commands.lifecycle import report_progress
from luxward.commands.models import Command, CommandAction
from luxward.commands.origin import CommandOrigin
from luxward.core.errors import FieldError
from luxward.devices.locks import lock_device
from luxward.devices.models import DeviceState
from luxward.devices.registry import validate_action
from luxward.devices.selectors import list_installed_devices
from luxward.devices.services import request_zone_config_refresh
from luxward.scenes.models import Scene
from luxward.scenes.runs import match_scene_zones, run_scene
from luxward.sites.models import Site
from luxward.zones.activity import build_activity, record_activity
from luxward.zones.locks import lock_zone, lock_zones
from luxward.zones.models import ActivityKind, Zone
from luxward_control.devices import DeviceType
from luxward_control.modes import ZoneMode


class NoDevicesError(ValidationError):
    default_detail = _("There is no device that can do this.")
    default_code = "no_devices"


@dataclass(frozen=True, kw_only=True)
class CommandRequest:
    id: UUID
    user: User
    action: str
    value: dict[str, Any]


@transaction.atomic
def send_device_command(device_id: UUID, request: CommandRequest) -> None:
    device = lock_device(device_id, list_installed_devices())
    validate_action(device.type, request.action)
    _validate_setpoint(device.site, request.value, device.last_reading.get("aircon_mode", ""))
    origin = CommandOrigin.from_user(request.user)
    command = origin.build_device_command(device, request.action, request.value, id=request.id)
    if not is_repeated_command(command):
        dispatch_commands([command])
        report_progress([command])


@transaction.atomic
def send_zone_command(zone_id: UUID, request: CommandRequest) -> None:
    zone = lock_zone(zone_id)
    origin = CommandOrigin.from_user(request.user)
    parent = origin.build_command(
        request.action, request.value, id=request.id, site_id=zone.site_id, zone=zone
    )
    if is_repeated_command(parent):
        return

    parent.save(force_insert=True)
    if request.action == CommandAction.MODE:
        _change_mode(zone, parent)
    else:
        dispatch_commands(_build_children(zone, parent, origin))
    report_progress([parent])


@transaction.atomic
def send_scene_command(scene: Scene, request: CommandRequest) -> None:
    lock_zones(match_scene_zones(scene.id))
    if not run_scene(scene, command_id=request.id, user=request.user):
        raise NoDevicesError


def _change_mode(zone: Zone, parent: Command) -> None:
    mode, at = ZoneMode(parent.value["mode"]), parent.created_at
    # A boundary that is already due must not replace the newer choice.
    if zone.next_evaluation_at and zone.next_evaluation_at <= at:
        evaluate_zones([zone], at)

    kind = ActivityKind.MODE_RESUMED if mode is zone.mode else ActivityKind.MODE_CHANGED
    zone.memory = zone.memory.select_mode(mode, at)
    zone.due_scene_id = None
    record_activity(
        [build_activity(zone, kind, at=at, cause=parent.cause, actor_name=parent.actor_name)]
    )
    evaluate_zones([zone], timezone.now(), parent=parent)
    request_zone_config_refresh([zone])


def _build_children(zone: Zone, parent: Command, origin: CommandOrigin) -> list[Command]:
    value = dict(parent.value)
    is_setpoint = parent.action == CommandAction.SETPOINT
    device_type = value.pop("device_type", DeviceType.AIRCON if is_setpoint else DeviceType.LIGHT)
    validate_action(device_type, parent.action)
    _validate_setpoint(zone.site, value, zone.aircon_mode)
    devices = list_installed_devices().filter(zone=zone, type=device_type)
    children = [
        origin.build_device_command(device, parent.action, value, parent=parent)
        for device in devices.exclude(state=DeviceState.PENDING)
    ]
    if not children:
        raise NoDevicesError
    return children


def _validate_setpoint(site: Site, value: dict[str, Any], present_aircon_mode: str) -> None:
    if "setpoint_c" not in value:
        return
    limit = site.limit_setpoint(value["setpoint_c"], value.get("aircon_mode", present_aircon_mode))
    if limit != value["setpoint_c"]:
        params = {"limit": f"{limit:g}"}
        message = _("The site's energy policy limits the setpoint to %(limit)s °C.") % params
        raise FieldError("value.setpoint_c", "setpoint_outside_policy", message, params)
