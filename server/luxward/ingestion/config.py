"""The `config` message, which tells a gateway its devices and zones."""

from uuid import UUID

from django.db import transaction

from luxward.core.events import publish_event
from luxward.core.rooms import get_gateway_room
from luxward.devices.models import ConfigRefresh
from luxward.devices.selectors import list_gateway_devices
from luxward.sites.models import Site
from luxward_control.messages import GATEWAY_NAMESPACE, GatewayConfig


def send_config(gateway_id: UUID) -> None:
    publish_event(
        "config",
        lambda: build_config(gateway_id).to_payload(),
        rooms=[get_gateway_room(gateway_id)],
        namespace=GATEWAY_NAMESPACE,
    )


@transaction.atomic
def send_requested_configs() -> None:
    refreshes = list(ConfigRefresh.objects.select_for_update(skip_locked=True))
    for gateway_id in {refresh.gateway_id for refresh in refreshes}:
        send_config(gateway_id)
    ConfigRefresh.objects.filter(id__in=[refresh.id for refresh in refreshes]).delete()


def build_config(gateway_id: UUID) -> GatewayConfig:
    site = Site.objects.get(gateways=gateway_id)
    devices = list_gateway_devices().filter(gateway_id=gateway_id)
    zones = site.zones.filter(id__in=devices.values("zone_id"))
    return GatewayConfig.model_validate(
        {
            "site_id": site.id,
            "timezone": site.timezone,
            "devices": list(devices.order_by("created_at")),
            "zones": list(zones.order_by("created_at")),
        },
        from_attributes=True,
    )
