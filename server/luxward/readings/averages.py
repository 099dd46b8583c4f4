from collections.abc import Iterable
from statistics import fmean

from luxward.devices.models import Device
from luxward_control.devices import ReadingKind


def average_last_readings(devices: Iterable[Device], kind: ReadingKind) -> float | None:
    """Return the mean of the online sensors' latest `kind` values, or None if there is none."""
    values = [
        device.last_reading[kind]
        for device in devices
        if device.is_online and kind in device.last_reading
    ]
    return round(fmean(values), 1) if values else None
