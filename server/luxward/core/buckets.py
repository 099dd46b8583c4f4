"""15-minute UTC buckets, which add up to a day in any timezone."""

from collections.abc import Iterator
from datetime import UTC, datetime, timedelta

from luxward_control.time_windows import Interval

BUCKET_DURATION = timedelta(minutes=15)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_bucket_start(at: datetime) -> datetime:
    return EPOCH + (at - EPOCH) // BUCKET_DURATION * BUCKET_DURATION


def split_into_buckets(interval: Interval) -> Iterator[tuple[datetime, Interval]]:
    """Yield each bucket's start and its part of `interval`. An empty interval has one part."""
    start = get_bucket_start(interval.start)
    while True:
        end = start + BUCKET_DURATION
        yield start, Interval(max(start, interval.start), min(end, interval.end))
        if end >= interval.end:
            return
        start = end
