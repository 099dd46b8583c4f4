"""Writing and reading the times at which a zone was occupied or lit."""

from datetime import datetime, timedelta
from itertools import pairwise
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery, TextField
from django.db.models.functions import Cast

from luxward.core.collections import group_by
from luxward.occupancy.models import Signal, ZoneTransition
from luxward.zones.models import Zone
from luxward_control.occupancy import Occupancy, OccupancyStatus
from luxward_control.time_windows import Interval

MIN_BACKLOG_AGE = timedelta(minutes=1)
SignalIntervals = dict[bool | None, list[Interval]]
"""The parts of a span in which a signal was true, false and unknown."""

OCCUPANCY_VALUES = {OccupancyStatus.OCCUPIED: True, OccupancyStatus.EMPTY: False}


def list_occupancy_transitions(
    zone: Zone, previous: Occupancy, at: datetime
) -> list[ZoneTransition]:
    """Return the unsaved transition from `previous` to the zone's occupancy, if there is one."""
    value = OCCUPANCY_VALUES.get(zone.memory.occupancy.status)
    if value == OCCUPANCY_VALUES.get(previous.status):
        return []
    return [ZoneTransition(zone=zone, signal=Signal.OCCUPIED, value=value, at=at)]


def store_reported_transitions(transitions: list[ZoneTransition], now: datetime) -> None:
    """A backlog shows what happened during an outage, so that time is no longer unknown."""
    late_transitions = [item for item in transitions if item.at < now - MIN_BACKLOG_AGE]
    is_superseded = Q()
    for zone_id, items in group_by(late_transitions, lambda item: item.zone_id).items():
        is_superseded |= Q(zone_id=zone_id, at__gt=items[0].at)
    if is_superseded:
        ZoneTransition.objects.filter(is_superseded, signal=Signal.OCCUPIED, value=None).delete()
    ZoneTransition.objects.bulk_create(transitions)


def load_intervals(zone: Zone, signal: Signal, span: Interval) -> SignalIntervals:
    return load_intervals_by_zone(Zone.objects.filter(id=zone.id), signal, span)[zone.id]


def load_intervals_by_zone(
    zones: QuerySet[Zone], signal: Signal, span: Interval
) -> dict[UUID, SignalIntervals]:
    transitions = ZoneTransition.objects.filter(signal=signal).order_by("at", "id")
    earlier = transitions.filter(zone=OuterRef("id"), at__lte=span.start).reverse()
    first_values = dict(zones.values_list("id", Subquery(earlier.values("value")[:1])))
    later = transitions.filter(zone_id__in=first_values, at__gt=span.start, at__lt=span.end)
    # `fromisoformat` parses a timestamp many times faster than Django's PostgreSQL backend does.
    rows = later.values_list("zone_id", Cast("at", TextField()), "value")
    rows_by_zone = group_by(rows, lambda row: row[0])

    intervals_by_zone = {}
    for zone_id, first_value in first_values.items():
        changes = [(span.start, first_value)]
        changes += [(datetime.fromisoformat(at), value) for _, at, value in rows_by_zone[zone_id]]
        intervals: SignalIntervals = {True: [], False: [], None: []}
        for (start, value), (end, _) in pairwise([*changes, (span.end, None)]):
            if start <= end:
                intervals[value].append(Interval(start, end))
        intervals_by_zone[zone_id] = intervals
    return intervals_by_zone
