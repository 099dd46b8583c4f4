"""Status changes: queued → sent → done, failed or expired. The last three are final."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import prefetch_related_objects
from django.utils import timezone

from luxward.commands.events import publish_command
from luxward.commands.models import Command, CommandError, CommandStatus
from luxward.commands.selectors import list_commands_with_results
from luxward.core.bulk_writes import save_locked_rows


def cancel_commands(commands: Collection[Command]) -> None:
    """Fail the pending `commands`, whose zones are locked, so that none is delivered again."""
    for command in commands:
        command.status = CommandStatus.FAILED
        command.error = CommandError.CANCELLED
    save_locked_rows(Command, commands)
    report_progress(commands)


def report_progress(commands: Collection[Command]) -> None:
    """Update the parents of the saved `commands`, and publish those that users or scenes issued."""
    roots = [command for command in commands if command.parent_id is None and command.is_manual]
    device_commands = [command for command in roots if command.device_id]
    parent_ids = {command.parent_id for command in commands if command.parent_id}
    parent_ids |= {command.id for command in roots if command.device_id is None}

    prefetch_related_objects(device_commands, "site", "device")
    for command in [*device_commands, *_update_parents(parent_ids)]:
        publish_command(command)


def _update_parents(parent_ids: set[UUID]) -> list[Command]:
    if not parent_ids:
        return []
    # The lock serializes transactions that settle children in different zones.
    locked_commands = list_commands_with_results().select_for_update(of=["self"], no_key=True)
    parents = list(locked_commands.filter(id__in=parent_ids).order_by("id"))
    pending_parents = [parent for parent in parents if parent.is_pending]
    for parent in pending_parents:
        _update_parent(parent)
    save_locked_rows(Command, pending_parents)
    return parents


def _update_parent(parent: Command) -> None:
    children = parent.children.all()
    if any(child.is_pending for child in children):
        if any(child.status == CommandStatus.SENT or child.ack_at for child in children):
            parent.status = CommandStatus.SENT
    elif failed_children := [child for child in children if child.status == CommandStatus.FAILED]:
        parent.status = CommandStatus.FAILED
        parent.error = failed_children[0].error
    elif any(child.status == CommandStatus.EXPIRED for child in children):
        parent.status = CommandStatus.EXPIRED
    else:
        parent.status = CommandStatus.DONE
        parent.ack_at = timezone.now()
