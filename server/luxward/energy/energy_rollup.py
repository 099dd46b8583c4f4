"""Rebuilds meters' buckets from their stored readings, so the order of arrival does not matter."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db.models import OuterRef, Q, Subquery

from luxward.core.buckets import EPOCH, get_bucket_start, split_into_buckets
from luxward.core.collections import group_by
from luxward.energy.counter import CounterReading, Usage, derive_usage
from luxward.energy.models import EnergyBucket
from luxward.readings.models import Reading
from luxward.sites.models import Site
from luxward_control.devices import DeviceType


def rebuild_energy_buckets(site: Site, since: datetime) -> None:
    is_needed, is_replaced = Q(id__in=[]), Q(id__in=[])
    first_starts = {}
    for meter_id, changed_from, restart_at in _find_restart_points(site, since):
        first_starts[meter_id] = get_bucket_start(changed_from or EPOCH)
        is_needed |= Q(device_id=meter_id, at__gte=restart_at or EPOCH)
        is_replaced |= Q(meter_id=meter_id, start__gte=first_starts[meter_id])

    rows = (
        Reading.objects.filter(is_needed)
        .order_by("at", "id")
        .values_list("device_id", "at", "value")
    )
    buckets = [
        bucket
        for meter_id, meter_rows in group_by(rows, lambda row: row[0]).items()
        for bucket in build_buckets(
            meter_id, derive_usage(CounterReading(*row[1:]) for row in meter_rows)
        )
        if bucket.start >= first_starts[meter_id]
    ]
    EnergyBucket.objects.filter(is_replaced).delete()
    EnergyBucket.objects.bulk_create(buckets)


def build_buckets(meter_id: UUID, usages: Iterable[Usage]) -> list[EnergyBucket]:
    """Spread each of `usages` evenly over its interval."""
    buckets: dict[datetime, EnergyBucket] = {}
    for usage in usages:
        duration = usage.interval.duration
        for start, part in split_into_buckets(usage.interval):
            if start not in buckets:
                buckets[start] = EnergyBucket(
                    meter_id=meter_id, start=start, anchor_at=usage.interval.start
                )
            buckets[start].kwh += usage.kwh * (part.duration / duration if duration else 1)
            buckets[start].covered_seconds += part.duration.total_seconds()
            buckets[start].covered_until = part.end
    return list(buckets.values())


def _find_restart_points(
    site: Site, since: datetime
) -> Iterable[tuple[UUID, datetime | None, datetime | None]]:
    """Return each meter's id and two reading times.

    A reading at `since` changes the use from the first of them onwards. Rebuilding the whole
    bucket that contains that time needs the readings from the second.
    """

    def select_anchor(at: datetime | OuterRef) -> Subquery:
        buckets = EnergyBucket.objects.filter(meter=OuterRef("id"), start__lte=at)
        return Subquery(buckets.order_by("-start").values("anchor_at")[:1])

    meters = site.devices.filter(type=DeviceType.METER).annotate(changed_from=select_anchor(since))
    return meters.values_list("id", "changed_from", select_anchor(OuterRef("changed_from")))
