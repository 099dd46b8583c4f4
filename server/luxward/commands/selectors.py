from django.db.models import Prefetch, QuerySet

from luxward.commands.models import PENDING_STATUSES, Command


def list_pending_commands() -> QuerySet[Command]:
    return Command.objects.filter(status__in=PENDING_STATUSES).order_by("created_at")


def list_commands_with_results() -> QuerySet[Command]:
    children = Command.objects.select_related("device").order_by("device__name")
    children = children.only("parent_id", "status", "error", "ack_at", "device__name")
    return Command.objects.select_related("site", "device").prefetch_related(
        Prefetch("children", children)
    )
