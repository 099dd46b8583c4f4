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
    first_starts, restart_times = {}, {}
    for meter_id, changed_from, restart_at in _find_restart_points(site, since):
        first_starts[meter_id] = get_bucket_start(changed_from or EPOCH)
        restart_times[meter_id] = restart_at or EPOCH

    readings = Reading.objects.filter(_match_from_bucket("device_id", "at", restart_times))
    rows = readings.order_by("at", "id").values_list("device_id", "at", "value")
    needed_rows = (row for row in rows if row[1] >= restart_times[row[0]])
    buckets = [
        bucket
        for meter_id, meter_rows in group_by(needed_rows, lambda row: row[0]).items()
        for bucket in build_buckets(
            meter_id, derive_usage(CounterReading(*row[1:]) for row in meter_rows)
        )
        if bucket.start >= first_starts[meter_id]
    ]
    EnergyBucket.objects.filter(_match_from_bucket("meter_id", "start", first_starts)).delete()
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


def _match_from_bucket(id_field: str, time_field: str, times: dict[UUID, datetime]) -> Q:
    """Match each meter's rows from the start of the bucket that contains its entry in `times`.

    Most meters share that bucket, so the condition stays short on a site with many meters.
    """
    condition = Q(id__in=[])
    for start, meter_ids in group_by(times, lambda id: get_bucket_start(times[id])).items():
        condition |= Q(**{f"{id_field}__in": meter_ids, f"{time_field}__gte": start})
    return condition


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
