from collections.abc import Collection, Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import Q, prefetch_related_objects
from django.utils import timezone

from luxward.accounts.models import User
from luxward.alerts.conditions import Condition, check_temperature
from luxward.alerts.events import publish_alert
from luxward.alerts.models import Alert, AlertKind, AlertState
from luxward.core.bulk_writes import save_locked_rows
from luxward.devices.locks import lock_gateways
from luxward.devices.models import Device, Gateway
from luxward.devices.selectors import list_installed_devices
from luxward.devices.services import save_devices
from luxward.zones.models import Zone


def apply_conditions(conditions: Sequence[Condition]) -> None:
    """Raise, count and clear alerts in order, with a constant number of queries.

    The caller holds the lock of each condition's source.
    """
    if not conditions:
        return
    source_ids = {condition.source.id for condition in conditions}
    rows = Alert.objects.select_for_update().filter(source_id__in=source_ids, is_current=True)
    latest_alerts = {(alert.source_id, alert.kind): alert for alert in rows.order_by("id")}

    # In order of first change, so that an alert stops being current before its successor is saved.
    changed_alerts: dict[UUID, Alert] = {}
    for condition in conditions:
        key = (condition.source.id, condition.kind.value)
        alert = latest_alerts.get(key)
        if alert and alert.is_current:
            _update_alert(alert, condition)
            changed_alerts[alert.id] = alert
        if condition.is_present and not (alert and alert.is_current):
            alert = latest_alerts[key] = _build_alert(condition)
            changed_alerts[alert.id] = alert
    _save_alerts(changed_alerts.values())


@transaction.atomic
def acknowledge_alert(*, alert_id: UUID, user: User) -> Alert:
    """Acknowledge an open alert. Any other is returned unchanged."""
    alert = Alert.objects.select_for_update().get(id=alert_id)
    if alert.state == AlertState.OPEN:
        alert.state = AlertState.ACKED
        alert.ack_by, alert.ack_by_name, alert.ack_at = user, user.display_name, timezone.now()
        _save_alerts([alert])
    return alert


@transaction.atomic
def raise_delayed_alerts() -> None:
    now = timezone.now()
    due_sensors = list_installed_devices().filter(alert_due_at__lte=now)
    gateways = lock_gateways(Q(id__in=due_sensors.values("gateway_id")))
    sensors = list(due_sensors.filter(gateway__in=gateways))
    apply_conditions([item for sensor in sensors for item in check_temperature(sensor, now)])
    save_devices(sensors)


def _update_alert(alert: Alert, condition: Condition) -> None:
    is_new_episode = condition.episode_started_at and alert.last_at < condition.episode_started_at
    if not condition.is_present:
        alert.is_current, alert.state, alert.cleared_at = False, AlertState.CLEARED, condition.at
        alert.push_due_at = None
    elif is_new_episode or condition.kind is AlertKind.DOOR_FORCED:
        alert.is_current = False
    else:
        alert.count += 1
        alert.last_at = max(alert.last_at, condition.at)
        alert.value = condition.value


def _build_alert(condition: Condition) -> Alert:
    source = condition.source
    alert = Alert(
        site_id=source.site_id,
        kind=condition.kind,
        source_id=source.id,
        source_name=source.name,
        at=condition.at,
        last_at=condition.at,
        value=condition.value,
        push_due_at=timezone.now(),
    )
    match source:
        case Device():
            alert.device_id, alert.zone_id = source.id, source.zone_id
        case Zone():
            alert.zone_id = source.id
        case Gateway():
            alert.gateway_id = source.id
    return alert


def _save_alerts(alerts: Collection[Alert]) -> None:
    prefetch_related_objects(list(alerts), "site")
    for alert in alerts:
        alert.revision += 1
        publish_alert(alert)
    save_locked_rows(Alert, alerts)
