from datetime import datetime

from luxward.devices.models import Device, DeviceState, Gateway, GatewayStatus


def update_availability(device: Device, gateway: Gateway, at: datetime) -> None:
    """Derive `device.state` from the gateway's status and its last report on the device."""
    if device.state == DeviceState.PENDING and not device.is_reported_online:
        return
    is_online = device.is_reported_online and gateway.status == GatewayStatus.ONLINE
    state = DeviceState.ONLINE if is_online else DeviceState.OFFLINE
    if device.state != state:
        device.state = state
        device.state_changed_at = at
