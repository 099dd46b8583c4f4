"""Exponential backoff for a device that does not execute automation's commands."""

from datetime import datetime

from luxward.commands.models import Command
from luxward.devices.models import Device
from luxward_control.device_targets import get_retry_delay


def record_failure(device: Device, command: Command, now: datetime) -> None:
    # The command may have been executed after all, so the last confirmation no longer holds.
    device.confirmed_target = None
    if not command.is_manual:
        device.retry_at = now + get_retry_delay(device.failure_count)
        device.failure_count += 1


def reset_backoff(device: Device) -> None:
    device.failure_count = 0
    device.retry_at = None
