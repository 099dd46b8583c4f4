from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from luxward.devices.models import Device, Gateway
from luxward.devices.selectors import list_installed_devices
from luxward.zones.locks import lock_zones


def lock_gateways(condition: Q, *, skip_locked: bool = False) -> list[Gateway]:
    """Lock gateways in id order. A transaction does this before it locks any zone."""
    gateways = Gateway.objects.select_for_update(no_key=True, skip_locked=skip_locked)
    return list(gateways.filter(condition).order_by("id"))


def lock_device(device_id: UUID, devices: QuerySet[Device]) -> Device:
    """Lock the device's zone and return the device, or raise `Http404` if `devices` lacks it."""
    lock_zones(Q(devices=device_id))
    return get_object_or_404(devices, id=device_id)


def lock_device_for_change(device_id: UUID) -> Device:
    """Like `lock_device`, and also lock its gateway, since most readings lock no zone."""
    lock_gateways(Q(id__in=Device.objects.filter(id=device_id).values("gateway_id")))
    return lock_device(device_id, list_installed_devices())
