from datetime import datetime
from uuid import UUID

from luxward.core.buckets import get_bucket_start, split_into_buckets
from luxward.energy.models import OccupancyBucket
from luxward.occupancy.history import SignalIntervals, load_intervals_by_zone
from luxward.occupancy.models import Signal
from luxward.sites.models import Site
from luxward_control.time_windows import Interval


def rebuild_occupancy_buckets(site: Site, since: datetime, now: datetime) -> None:
    span = Interval(get_bucket_start(since), now)
    intervals_by_zone = load_intervals_by_zone(site.zones.all(), Signal.OCCUPIED, span)
    OccupancyBucket.objects.filter(zone_id__in=intervals_by_zone, start__gte=span.start).delete()
    OccupancyBucket.objects.bulk_create(
        bucket
        for zone_id, intervals in intervals_by_zone.items()
        for bucket in _build_buckets(zone_id, intervals)
    )


def _build_buckets(zone_id: UUID, intervals: SignalIntervals) -> list[OccupancyBucket]:
    buckets: dict[datetime, OccupancyBucket] = {}
    for is_occupied in (True, False):
        for interval in intervals[is_occupied]:
            for start, part in split_into_buckets(interval):
                if start not in buckets:
                    buckets[start] = OccupancyBucket(zone_id=zone_id, start=start)
                seconds = part.duration.total_seconds()
                buckets[start].known_seconds += seconds
                buckets[start].occupied_seconds += seconds if is_occupied else 0
    return list(buckets.values())
