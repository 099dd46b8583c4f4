from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from luxward.automation.evaluation import evaluate_zones
from luxward.automation.retries import record_failure
from luxward.commands.lifecycle import report_progress
from luxward.commands.models import Command, CommandStatus
from luxward.commands.selectors import list_pending_commands
from luxward.core.bulk_writes import save_locked_rows
from luxward.core.collections import group_by
from luxward.devices.models import Device
from luxward.devices.services import save_devices
from luxward.zones.locks import lock_zones


@transaction.atomic
def expire_overdue_commands() -> None:
    now = timezone.now()
    overdue_commands = list_pending_commands().filter(expires_at__lte=now, device__isnull=False)
    zones = lock_zones(Q(id__in=overdue_commands.values("zone_id")), skip_locked=True)
    commands = list(overdue_commands.filter(zone__in=zones))
    commands_by_device = group_by(commands, lambda command: command.device_id)
    devices = list(Device.objects.filter(commands__in=commands).distinct())

    for device in devices:
        for command in commands_by_device[device.id]:
            command.status = CommandStatus.EXPIRED
            record_failure(device, command, now)

    save_locked_rows(Command, commands)
    save_devices(devices)
    evaluate_zones(zones, now)
    report_progress(commands)
