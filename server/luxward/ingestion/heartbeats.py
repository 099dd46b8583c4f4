"""A gateway's online status. Its devices follow it."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from luxward.alerts.conditions import Condition
from luxward.alerts.models import AlertKind
from luxward.alerts.services import apply_conditions
from luxward.automation.evaluation import evaluate_zones
from luxward.core.bulk_writes import save_locked_rows
from luxward.devices.availability import update_availability
from luxward.devices.events import publish_devices, publish_gateways
from luxward.devices.locks import lock_gateways
from luxward.devices.models import Gateway, GatewayStatus
from luxward.devices.selectors import list_gateway_devices
from luxward.devices.services import save_devices
from luxward.ingestion.uptime import has_downtime_since
from luxward.zones.locks import lock_zones
from luxward.zones.models import Zone
from luxward.zones.services import request_evaluation

HEARTBEAT_TIMEOUT = timedelta(minutes=5)
# A returning gateway gets this long to report, so that stale readings switch no light.
RECONNECT_EVALUATION_DELAY = timedelta(seconds=3)


@transaction.atomic
def record_heartbeat(gateway_id: UUID, firmware: str | None = None) -> None:
    gateway = next(iter(lock_gateways(Q(id=gateway_id))), None)
    if gateway is None:
        return
    now = timezone.now()
    gateway.last_seen_at = now
    gateway.firmware = firmware or gateway.firmware
    if gateway.status == GatewayStatus.ONLINE:
        gateway.save(update_fields=["last_seen_at", "firmware"])
    else:
        zones = _set_status([gateway], GatewayStatus.ONLINE, now)
        request_evaluation(zones=zones, at=now + RECONNECT_EVALUATION_DELAY)


@transaction.atomic
def mark_silent_gateways_offline() -> None:
    now = timezone.now()
    if has_downtime_since(now - HEARTBEAT_TIMEOUT):
        return
    is_silent = Q(status=GatewayStatus.ONLINE, last_seen_at__lte=now - HEARTBEAT_TIMEOUT)
    gateways = lock_gateways(is_silent, skip_locked=True)
    evaluate_zones(_set_status(gateways, GatewayStatus.OFFLINE, now), now)


def _set_status(gateways: list[Gateway], status: GatewayStatus, now: datetime) -> list[Zone]:
    """Give the locked `gateways` and their devices `status`. Return their zones, locked."""
    for gateway in gateways:
        gateway.status = status
    save_locked_rows(Gateway, gateways)

    device_rows = list_gateway_devices().filter(gateway__in=gateways)
    zones = lock_zones(Q(id__in=device_rows.values("zone_id")))
    devices = list(device_rows.select_related("site", "gateway"))
    for device in devices:
        update_availability(device, device.gateway, now)
    save_devices(devices)

    is_offline = status is GatewayStatus.OFFLINE
    # An outage starts at the last heartbeat before it, and ends at the first one after it.
    apply_conditions(
        [
            Condition(AlertKind.OFFLINE, gateway, gateway.last_seen_at or now, is_offline)
            for gateway in gateways
        ]
    )
    publish_gateways(gateways)
    publish_devices(devices)
    return zones
