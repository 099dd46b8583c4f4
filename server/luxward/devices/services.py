from collections.abc import Collection, Iterable
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import NotFound

from luxward.core.errors import FieldError
from luxward.core.models import save_locked_rows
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


@transaction.atomic
def add_device(
    *,
    site: Site,
    gateway_id: UUID,
    zone_id: UUID,
    serial: str,
    type: str,
    name: str,
    endpoint: str = "",
    stream_url: str = "",
) -> Device:
    gateways = lock_gateways(Q(id=gateway_id, site=site))
    zones = lock_zones(Q(id=zone_id, site=site))
    if not gateways or not zones:
        raise NotFound

    device = Device(
        site=site,
        gateway_id=gateway_id,
        zone_id=zone_id,
        serial=serial,
        endpoint=endpoint,
        type=type,
        name=name,
    )
    if DEVICE_PROFILES[type].has_stream:
        device.stream_url = stream_url
        device.state = DeviceState.ONLINE
    _insert_device(device)

    request_config_refresh([gateway_id])
    request_evaluation(zones=zones, at=timezone.now())
    publish_devices([device])
    return device


def mark_devices_removed(devices: Collection[Device]) -> None:
    """Mark the locked `devices` removed, which keeps their history and frees their serials."""
    for device in devices:
        device.state = DeviceState.REMOVED
        device.state_changed_at = timezone.now()
    save_devices(devices)
    request_config_refresh(device.gateway_id for device in devices)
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


def _insert_device(device: Device) -> None:
    try:
        with transaction.atomic():
            device.save(force_insert=True)
    except IntegrityError as error:
        if not list_installed_devices().filter(serial=device.serial, site=device.site).exists():
            raise SerialInOtherSiteError from error
        message = _("This device has already been added.")
        raise FieldError("serial", "device_already_added", message) from error
