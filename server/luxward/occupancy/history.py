"""Writing and reading the times at which a zone was occupied or lit."""

from datetime import datetime, timedelta
from itertools import pairwise

from django.db.models import Q

from luxward.core.collections import group_by
from luxward.occupancy.models import Signal, ZoneTransition
from luxward.zones.models import Zone
from luxward_control.occupancy import Occupancy, OccupancyStatus
from luxward_control.time_windows import Interval

MIN_BACKLOG_AGE = timedelta(minutes=1)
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


def load_intervals(zone: Zone, signal: Signal, span: Interval) -> dict[bool | None, list[Interval]]:
    """Return the parts of `span` in which `signal` was true, false and unknown."""
    transitions = zone.transitions.filter(signal=signal).order_by("at", "id")
    first_value = transitions.filter(at__lte=span.start).values_list("value", flat=True).last()
    later = transitions.filter(at__gt=span.start, at__lt=span.end).values_list("at", "value")

    intervals: dict[bool | None, list[Interval]] = {True: [], False: [], None: []}
    for (start, value), (end, _) in pairwise([(span.start, first_value), *later, (span.end, None)]):
        if start <= end:
            intervals[value].append(Interval(start, end))
    return intervals
