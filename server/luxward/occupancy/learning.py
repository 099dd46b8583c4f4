from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from luxward.devices.services import request_zone_config_refresh
from luxward.occupancy.history import load_intervals
from luxward.occupancy.models import Signal
from luxward.zones.models import Zone
from luxward_control.arrivals import ARRIVAL_TIMEOUT, HISTORY_WEEK_COUNT, predict_arrivals
from luxward_control.time_windows import ONE_DAY, Interval, merge_intervals

PREDICTION_HORIZON = 2 * ONE_DAY
MAX_ZONES_PER_SWEEP = 3


def predict_due_arrivals() -> None:
    """Refresh, once a day, the expected arrivals of the zones that learn from occupancy."""
    now = timezone.now()
    is_due = Q(arrivals_predicted_at=None) | Q(arrivals_predicted_at__lte=now - ONE_DAY)
    zones = Zone.objects.filter(is_due, learn_from_occupancy=True).select_related("site")
    for zone in zones[:MAX_ZONES_PER_SWEEP]:
        arrivals = _predict_zone_arrivals(zone, now)
        with transaction.atomic():
            Zone.objects.filter(id=zone.id).update(
                expected_arrivals=arrivals, arrivals_predicted_at=now, next_evaluation_at=now
            )
            request_zone_config_refresh([zone])


def _predict_zone_arrivals(zone: Zone, now: datetime) -> list[datetime]:
    history_start = now - timedelta(weeks=HISTORY_WEEK_COUNT) - ONE_DAY
    occupied = load_intervals(zone, Signal.OCCUPIED, Interval(history_start, now))[True]
    # Pauses shorter than the timeout are joined, since a sensor misses people who sit still.
    in_use = merge_intervals(
        Interval(item.start, item.end + zone.vacancy_timeout) for item in occupied
    )
    span = Interval(now - ARRIVAL_TIMEOUT, now + PREDICTION_HORIZON)
    return predict_arrivals(in_use, zone.site.tzinfo, span)
