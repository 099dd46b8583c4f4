"""A gateway's authentication, and what it exchanges when it connects."""

from uuid import UUID

from django.utils import timezone

from luxward.commands.dispatch import deliver_commands
from luxward.commands.selectors import list_pending_commands
from luxward.devices.models import Gateway, GatewayInventory
from luxward.ingestion.config import send_config
from luxward_control.messages import PROTOCOL_VERSION, GatewayAuth, Inventory
from luxward_control.serials import derive_gateway_serial


class GatewayRefusedError(Exception):
    """The argument is the protocol's refusal code."""


def authenticate_gateway(auth: GatewayAuth) -> UUID:
    if derive_gateway_serial(auth.secret) != auth.serial:
        raise GatewayRefusedError("invalid_credentials")
    if auth.protocol_version != PROTOCOL_VERSION:
        raise GatewayRefusedError("unsupported_protocol_version")
    gateway = Gateway.objects.filter(serial=auth.serial).first()
    if gateway is None:
        raise GatewayRefusedError("not_claimed")
    return gateway.id


def synchronize_gateway(gateway_id: UUID) -> None:
    """Send a gateway that has connected its config and its unexpired commands."""
    send_config(gateway_id)
    commands = list_pending_commands().filter(
        device__gateway_id=gateway_id, expires_at__gt=timezone.now()
    )
    deliver_commands(commands.select_related("device"))


def store_inventory(gateway_id: UUID, inventory: Inventory) -> None:
    devices = [device.model_dump(mode="json") for device in inventory.devices]
    GatewayInventory.objects.update_or_create(gateway_id=gateway_id, defaults={"devices": devices})


def find_removed_gateway_ids(gateway_ids: set[UUID]) -> set[UUID]:
    return gateway_ids - set(
        Gateway.objects.filter(id__in=gateway_ids).values_list("id", flat=True)
    )
