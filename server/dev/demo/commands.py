from luxward.commands.models import Command, CommandStatus


def settle_command(command: Command, status: CommandStatus) -> None:
    """Give a past `command` its final `status`, whether or not its device is online now."""
    command.status = status
    command.error = ""
    command.ack_at = command.created_at if status is CommandStatus.DONE else None
