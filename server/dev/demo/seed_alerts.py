"""Alerts of every kind and state. None of them sends a push."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone

from dev.demo.sites import MINH
from luxward.accounts.models import User
from luxward.alerts.conditions import AlertSource, Condition
from luxward.alerts.models import Alert, AlertKind, AlertState
from luxward.alerts.services import apply_conditions
from luxward.devices.models import Device, DeviceSettings
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType

REPEAT_INTERVAL = timedelta(seconds=12)
ACK_DELAY = timedelta(minutes=4)
CLEAR_DELAY = timedelta(minutes=12)
# Below the simulated temperature, so that the alert does not clear with the first reading.
MAX_TEMP_C = 23


@dataclass(frozen=True)
class DemoAlert:
    kind: AlertKind
    zone_name: str
    device_type: DeviceType | None
    """None means the zone itself for an intrusion, and its gateway otherwise."""
    age_minutes: int
    value: float | None = None
    count: int = 1


# A source has at most one alert of a kind here.
DEMO_ALERTS = {
    AlertState.OPEN: (
        DemoAlert(AlertKind.INTRUSION, "Records room", None, 2, count=6),
        DemoAlert(AlertKind.DOOR_FORCED, "Store room", DeviceType.DOOR, 8),
        DemoAlert(AlertKind.LOW_BATTERY, "Loading bay", DeviceType.PIR, 95, value=12),
    ),
    AlertState.ACKED: (
        DemoAlert(AlertKind.TEMP_RANGE, "Server room", DeviceType.TEMP, 200, value=26.4),
        DemoAlert(AlertKind.LOW_BATTERY, "Corridor", DeviceType.PIR, 1700, value=14),
        DemoAlert(AlertKind.DOOR_FORCED, "Stairwell", DeviceType.DOOR, 3100),
    ),
    AlertState.CLEARED: (
        DemoAlert(AlertKind.OFFLINE, "Open office", None, 340),
        DemoAlert(AlertKind.OFFLINE, "Meeting room", DeviceType.AIRCON, 2900),
        DemoAlert(AlertKind.LOW_BATTERY, "Reception", DeviceType.DOOR, 7300, value=9),
        DemoAlert(AlertKind.TEMP_RANGE, "Loading bay", DeviceType.TEMP, 1300, value=36.2),
    ),
}


def seed_alerts() -> None:
    for state, demo_alerts in DEMO_ALERTS.items():
        for demo_alert in demo_alerts:
            at = timezone.now() - timedelta(minutes=demo_alert.age_minutes)
            _seed_alert(demo_alert, state, at)
    Alert.objects.update(push_due_at=None)


def _seed_alert(demo_alert: DemoAlert, state: AlertState, at: datetime) -> None:
    kind, source = demo_alert.kind, _get_source(demo_alert)
    times = [at + REPEAT_INTERVAL * index for index in range(demo_alert.count)]
    apply_conditions([Condition(kind, source, time, value=demo_alert.value) for time in times])

    if state is AlertState.CLEARED:
        apply_conditions([Condition(kind, source, at + CLEAR_DELAY, is_present=False)])
    elif isinstance(source, Device):
        _set_device_condition(source, demo_alert)
    if state is AlertState.ACKED:
        user = User.objects.get(email=MINH)
        Alert.objects.filter(source_id=source.id, kind=kind).update(
            state=state, ack_by=user, ack_by_name=user.display_name, ack_at=at + ACK_DELAY
        )


def _get_source(demo_alert: DemoAlert) -> AlertSource:
    zone = Zone.objects.get(name=demo_alert.zone_name)
    if demo_alert.device_type:
        return zone.devices.get(type=demo_alert.device_type)
    return zone if demo_alert.kind is AlertKind.INTRUSION else zone.site.gateways.get()


def _set_device_condition(device: Device, demo_alert: DemoAlert) -> None:
    """Make `device` agree with its alert, so that a simulator command can clear it."""
    if demo_alert.kind is AlertKind.LOW_BATTERY:
        device.last_reading["battery_percent"] = int(demo_alert.value or 0)
    elif demo_alert.kind is AlertKind.TEMP_RANGE:
        device.settings, device.is_out_of_range = DeviceSettings(max_temp_c=MAX_TEMP_C), True
    device.save()
