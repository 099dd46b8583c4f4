from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import NotFound

from luxward.core.bulk_writes import save_locked_rows
from luxward.core.errors import FieldError
from luxward.devices.events import publish_devices, publish_gateways
from luxward.devices.locks import lock_gateways
from luxward.devices.models import ConfigRefresh, Device, DeviceState, Gateway
from luxward.devices.registry import DEVICE_PROFILES
from luxward.devices.selectors import list_installed_devices
from luxward.sites.models import Site
from luxward.zones.locks import lock_zones
from luxward.zones.models import Zone
from luxward.zones.services import request_evaluation


class SerialInOtherSiteError(FieldError):
    def __init__(self) -> None:
        message = _("This serial already belongs to another site.")
        super().__init__("serial", "serial_in_other_site", message)


@transaction.atomic
def add_gateway(*, site: Site, serial: str, name: str = "") -> Gateway:
    """Claim `serial` for `site`. Claiming it again for the same site changes nothing."""
    name = name or _("Gateway %(number)d") % {"number": site.gateways.count() + 1}
    gateway, is_created = Gateway.objects.get_or_create(
        serial=serial, defaults={"site": site, "name": name}
    )
    if gateway.site_id != site.id:
        raise SerialInOtherSiteError
    if is_created:
        publish_gateways([gateway])
    return gateway


def add_device(*, site: Site, **fields: Any) -> Device:
    return add_devices(site=site, entries=[fields])[0]


@transaction.atomic
def add_devices(*, site: Site, entries: list[dict[str, Any]]) -> list[Device]:
    """Add one device for each dictionary of fields. One refusal prevents all of them."""
    devices = [_build_device(site, **fields) for fields in entries]
    gateway_ids = {device.gateway_id for device in devices}
    zone_ids = {device.zone_id for device in devices}
    gateways = lock_gateways(Q(id__in=gateway_ids, site=site))
    zones = lock_zones(Q(id__in=zone_ids, site=site))
    if len(gateways) < len(gateway_ids) or len(zones) < len(zone_ids):
        raise NotFound

    _insert_devices(site, devices)
    request_zone_config_refresh(zones)
    request_evaluation(zones=zones, at=timezone.now())
    publish_devices(devices)
    return devices


def mark_devices_removed(devices: Collection[Device]) -> None:
    """Mark the locked `devices` removed, which keeps their history and frees their serials."""
    # Precedes `save_devices`, because the refresh skips the gateways of removed devices.
    request_zone_config_refresh(list(Zone.objects.filter(devices__in=devices)))
    for device in devices:
        device.state = DeviceState.REMOVED
        device.state_changed_at = timezone.now()
    save_devices(devices)
    publish_devices(devices)


def save_devices(devices: Collection[Device]) -> None:
    """Write `devices`, whose zones are locked, with a new revision."""
    for device in devices:
        device.revision += 1
    save_locked_rows(Device, devices)


def request_config_refresh(gateway_ids: Iterable[UUID]) -> None:
    ConfigRefresh.objects.bulk_create(ConfigRefresh(gateway_id=id) for id in set(gateway_ids))


def request_zone_config_refresh(zones: Collection[Zone]) -> None:
    devices = list_installed_devices().filter(zone__in=zones)
    request_config_refresh(devices.values_list("gateway_id", flat=True).distinct())


def _build_device(site: Site, stream_url: str = "", **fields: Any) -> Device:
    device = Device(site=site, **fields)
    if DEVICE_PROFILES[device.type].has_stream:
        device.stream_url = stream_url
        device.state = DeviceState.ONLINE
    return device


def _insert_devices(site: Site, devices: list[Device]) -> None:
    try:
        with transaction.atomic():
            Device.objects.bulk_create(devices)
    except IntegrityError as error:
        serials = [device.serial for device in devices]
        if list_installed_devices().filter(serial__in=serials).exclude(site=site).exists():
            raise SerialInOtherSiteError from error
        message = _("This device has already been added.")
        raise FieldError("serial", "device_already_added", message) from error
