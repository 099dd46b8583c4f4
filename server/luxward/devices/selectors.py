from django.db.models import Count, Q, QuerySet

from luxward.devices.models import Device, DeviceState, Gateway
from luxward.devices.registry import STREAM_DEVICE_TYPES


def list_installed_devices() -> QuerySet[Device]:
    return Device.objects.exclude(state=DeviceState.REMOVED)


def list_gateway_devices() -> QuerySet[Device]:
    """Return the installed devices that are reached through a gateway."""
    return list_installed_devices().exclude(type__in=STREAM_DEVICE_TYPES)


def list_gateways_with_device_count() -> QuerySet[Gateway]:
    device_count = Count("devices", filter=~Q(devices__state=DeviceState.REMOVED))
    return Gateway.objects.annotate(device_count=device_count).order_by("created_at", "id")
