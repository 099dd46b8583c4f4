"""Status changes: queued → sent → done, failed or expired. The last three are final."""

from collections.abc import Collection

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
    root_ids = {
        command.parent_id or command.id
        for command in commands
        if command.parent_id or command.is_manual
    }
    if not root_ids:
        return
    # The lock serializes transactions that settle children in different zones.
    locked_commands = list_commands_with_results().select_for_update(of=["self"], no_key=True)
    roots = list(locked_commands.filter(id__in=root_ids).order_by("id"))

    parents = [root for root in roots if root.device_id is None and root.is_pending]
    for parent in parents:
        _update_parent(parent)
    save_locked_rows(Command, parents)
    for root in roots:
        publish_command(root)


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
