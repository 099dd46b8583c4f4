"""Resumes the server's control of a gateway's zones at the end of its backlog."""

from luxward.automation.retries import reset_backoff
from luxward.automation.rule_inputs import build_zone_state
from luxward.commands.lifecycle import cancel_commands
from luxward.commands.selectors import list_pending_commands
from luxward.devices.models import Device
from luxward.ingestion.batch import Batch
from luxward.zones.models import MANUAL_CAUSES
from luxward_control.handover import resume_lux_loop


def resume_zones(batch: Batch) -> None:
    """Continue from the state in which the gateways left their zones."""
    devices = _list_resumed_devices(batch)
    for device in devices:
        # Commands that expired during the outage do not indicate a device failure.
        if device.retry_at:
            reset_backoff(device)
            batch.devices_with_new_state.add(device)
    for zone in {batch.zones[device.zone_id] for device in devices}:
        state = build_zone_state(batch.get_live_zone(zone), calendar=None)
        zone.memory = resume_lux_loop(state, batch.now)
        batch.zones_to_evaluate.add(zone)


def cancel_stale_commands(batch: Batch) -> None:
    """Cancel the commands that the zone rules issued before the backlog. Gateways discard them."""
    if devices := _list_resumed_devices(batch):
        commands = list_pending_commands().filter(device__in=devices)
        cancel_commands(list(commands.exclude(cause__in=MANUAL_CAUSES)))


def _list_resumed_devices(batch: Batch) -> list[Device]:
    return [
        device
        for device in batch.devices.values()
        if device.gateway_id in batch.resumed_gateway_ids and device.zone_id in batch.zones
    ]
