"""Requests that help to install a device. They change no state, so they are not commands."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from luxward.core.events import publish_event
from luxward.core.rooms import get_gateway_room
from luxward.devices.events import publish_devices
from luxward.devices.locks import lock_device_for_change
from luxward.devices.models import Device, DeviceState, GatewayStatus
from luxward.devices.registry import validate_action
from luxward.devices.services import request_config_refresh, save_devices
from luxward_control.devices import DeviceAction
from luxward_control.messages import GATEWAY_NAMESPACE, DeviceAddress


def identify_light(device: Device) -> None:
    validate_action(device.type, DeviceAction.DIM)
    if not device.is_online:
        raise ValidationError(_("The device is offline."), code="device_offline")
    _send_request("device:identify", device)


@transaction.atomic
def retry_pairing(device_id: UUID) -> Device:
    """Open joining again for a pending device. Any other is returned unchanged."""
    device = lock_device_for_change(device_id)
    if device.state != DeviceState.PENDING:
        return device
    if device.gateway.status == GatewayStatus.OFFLINE:
        raise ValidationError(_("The gateway is offline."), code="gateway_offline")
    device.state_changed_at = timezone.now()
    save_devices([device])
    publish_devices([device])
    request_config_refresh([device.gateway_id])
    _send_request("device:pair", device)
    return device


def _send_request(name: str, device: Device) -> None:
    address = DeviceAddress.model_validate(device, from_attributes=True)
    rooms = [get_gateway_room(device.gateway_id)]
    publish_event(name, address.to_payload, rooms=rooms, namespace=GATEWAY_NAMESPACE)
