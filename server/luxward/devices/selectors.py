from typing import Any

from django.db.models import Count, Q, QuerySet

from luxward.devices.models import Device, DeviceState, Gateway, GatewayInventory
from luxward.devices.registry import STREAM_DEVICE_TYPES
from luxward.sites.models import Site


def list_installed_devices() -> QuerySet[Device]:
    return Device.objects.exclude(state=DeviceState.REMOVED)


def list_gateway_devices() -> QuerySet[Device]:
    """Return the installed devices that are reached through a gateway."""
    return list_installed_devices().exclude(type__in=STREAM_DEVICE_TYPES)


def list_gateways_with_device_count() -> QuerySet[Gateway]:
    device_count = Count("devices", filter=~Q(devices__state=DeviceState.REMOVED))
    return Gateway.objects.annotate(device_count=device_count).order_by("created_at", "id")


def list_discovered_devices(site: Site) -> list[dict[str, Any]]:
    """Return the inventory entries that `site` can add in one batch, each address once."""
    inventories = GatewayInventory.objects.filter(gateway__in=site.gateways.all())
    # "online" sorts last, so an online gateway's entry replaces an offline gateway's.
    entries = {
        (device["serial"], device["type"], device["endpoint"]): {
            "gateway_id": inventory.gateway_id,
            **device,
        }
        for inventory in inventories.order_by("gateway__status", "gateway__created_at")
        for device in inventory.devices
    }
    installed = list_installed_devices().filter(serial__in=[serial for serial, _, _ in entries])
    added_addresses = set(installed.values_list("serial", "type", "endpoint"))
    foreign_serials = set(installed.exclude(site=site).values_list("serial", flat=True))
    return [
        entry
        for address, entry in entries.items()
        if address not in added_addresses and entry["serial"] not in foreign_serials
    ]
