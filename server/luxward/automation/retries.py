"""Exponential backoff for a device that does not execute automation's commands."""

from datetime import datetime, timedelta

from luxward.commands.models import Command
from luxward.devices.models import Device

RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (5, 10, 20, 40, 80, 160, 300)]


def record_failure(device: Device, command: Command, now: datetime) -> None:
    # The command may have been executed after all, so the last confirmation no longer holds.
    device.confirmed_target = None
    if not command.is_manual:
        device.retry_at = now + RETRY_DELAYS[min(device.failure_count, len(RETRY_DELAYS) - 1)]
        device.failure_count += 1


def reset_backoff(device: Device) -> None:
    device.failure_count = 0
    device.retry_at = None
