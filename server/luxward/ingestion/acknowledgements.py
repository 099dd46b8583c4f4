import logging
from typing import Any

from luxward.automation.retries import record_failure, reset_backoff
from luxward.commands.models import Command, CommandAction, CommandError, CommandStatus
from luxward.devices.models import Device
from luxward.ingestion.batch import Batch
from luxward.ingestion.messages import ReceivedAck
from luxward.ingestion.security import apply_authorised_entry
from luxward.ingestion.states import apply_state, is_outdated
from luxward.ingestion.zone_effects import DeviceChange, apply_change_to_zone
from luxward_control.devices import StateSource
from luxward_control.messages import CommandAck, DeviceState

logger = logging.getLogger(__name__)


def apply_ack(batch: Batch, message: ReceivedAck) -> None:
    ack = message.ack
    command = batch.commands.get(ack.id)
    device = command.device if command else None
    if command is None or device is None or device.gateway_id != message.gateway_id:
        logger.warning("Gateway %s acknowledged unknown command %s", message.gateway_id, ack.id)
        return

    # A late acknowledgement leaves the command to expire, but still reports the device's state.
    if ack.status == "done" and command.status != CommandStatus.DONE:
        _apply_confirmed_state(batch, device, command, ack)
    if command.is_pending and batch.now < command.expires_at:
        _advance_command(batch, device, command, ack)


def _advance_command(batch: Batch, device: Device, command: Command, ack: CommandAck) -> None:
    command.status = ack.status
    batch.changed_commands.add(command)
    if command.is_pending:
        return

    zone = batch.zones[device.zone_id]
    command.ack_at = batch.now
    batch.zones_to_evaluate.add(zone)
    if ack.status == "failed":
        is_offline = ack.error == CommandError.DEVICE_OFFLINE
        command.error = CommandError.DEVICE_OFFLINE if is_offline else CommandError.DEVICE_ERROR
        record_failure(device, command, batch.now)
        batch.devices_with_new_state.add(device)
    elif command.action == CommandAction.OPEN_DOOR:
        apply_authorised_entry(batch, command)
    else:
        change = DeviceChange(
            device=device,
            values=_infer_state(command),
            at=command.created_at,
            cause=command.cause,
            actor_name=command.actor_name,
            is_single_device=command.is_manual and command.parent_id is None,
        )
        apply_change_to_zone(batch, change)


def _apply_confirmed_state(batch: Batch, device: Device, command: Command, ack: CommandAck) -> None:
    if is_outdated(command.created_at, device.confirmed_command_at):
        return
    values = ack.state.model_dump(exclude_none=True) if ack.state else _infer_state(command)
    state = DeviceState.model_validate(values | {"online": True, "source": StateSource.COMMAND})
    apply_state(batch, device, state, command.created_at)
    device.confirmed_command_at = command.created_at
    device.confirmed_target = command.target
    reset_backoff(device)


def _infer_state(command: Command) -> dict[str, Any]:
    """Return the state that `command` asks for."""
    match command.action:
        case CommandAction.DIM if command.value["level"] > 0:
            return {"on": True, "level": command.value["level"]}
        case CommandAction.OPEN_DOOR:
            return {"locked": False}
        case CommandAction.SETPOINT:
            return dict(command.value)
        case CommandAction.ON:
            return {"on": True, **command.value}
        case _:
            return {"on": False}
