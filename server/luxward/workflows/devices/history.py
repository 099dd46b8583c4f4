"""A sensor's last 24 hours, in 15-minute points."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise
from statistics import fmean

from django.utils import timezone

from luxward.core.buckets import BUCKET_DURATION, get_bucket_start, split_into_buckets
from luxward.devices.models import Device
from luxward.energy.daily_use import sum_by_bucket
from luxward_control.devices import DeviceType
from luxward_control.time_windows import ONE_DAY, Interval

POINT_COUNT = ONE_DAY // BUCKET_DURATION


@dataclass(frozen=True)
class HistoryPoint:
    start: datetime
    value: float | None


def list_history_points(device: Device) -> list[HistoryPoint]:
    now = timezone.now()
    first_start = get_bucket_start(now) - (POINT_COUNT - 1) * BUCKET_DURATION
    if device.type == DeviceType.METER:
        values = sum_by_bucket(device.energy_buckets.filter(start__gte=first_start))
    else:
        end = now if device.is_online else device.state_changed_at
        values = _average_readings(device, Interval(first_start, end))
    starts = [first_start + index * BUCKET_DURATION for index in range(POINT_COUNT)]
    return [HistoryPoint(start, values.get(start)) for start in starts]


def _average_readings(device: Device, span: Interval) -> dict[datetime, float]:
    """Weight each reading by the time until the next one, since sensors report on change."""
    readings = device.readings.order_by("at", "id").values_list("at", "value")
    earlier = readings.filter(at__lte=span.start).reverse()[:1]
    later = readings.filter(at__gt=span.start, at__lt=span.end)

    samples: defaultdict[datetime, list[tuple[float, float]]] = defaultdict(list)
    for (at, value), (next_at, _) in pairwise([*earlier, *later, (span.end, 0)]):
        for start, part in split_into_buckets(Interval(max(at, span.start), next_at)):
            if part.end > part.start:
                samples[start].append((value, part.duration.total_seconds()))
    return {start: fmean(*zip(*pairs, strict=True)) for start, pairs in samples.items()}
