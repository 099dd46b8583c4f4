from luxward.commands.models import Command
from luxward.core.errors import ConflictError


def is_repeated_command(command: Command) -> bool:
    """Return whether the unsaved `command` is already stored under its client-chosen id."""
    stored_command = Command.objects.filter(id=command.id).first()
    if stored_command and _get_request_key(stored_command) != _get_request_key(command):
        raise ConflictError(f"Command id {command.id} is in use.", code="command_id_conflict")
    return stored_command is not None


def _get_request_key(command: Command) -> tuple[object, ...]:
    return (command.issued_by_id, command.zone_id, command.device_id, command.target)
