"""Who receives each socket event. `context` holds the `rows`, the `callers` and the gateway."""

from luxward.alerts.tasks import send_due_pushes
from luxward.devices.models import Gateway
from luxward.readings.events import publish_readings
from tests.helpers import run_commit_hooks

MANAGERS = {"owner", "manager"}
MEMBERS = MANAGERS | {"occupant"}


def publish_temperature(gateway, zone):
    sensor = gateway.add_device("temp", zone=zone)
    gateway.send_reading(sensor, 21)
    with run_commit_hooks():
        publish_readings({sensor.id})


def reconnect_gateway(gateway):
    Gateway.objects.update(status="offline")
    gateway.send_heartbeat()


def raise_and_push_alert(context):
    context.gateway.send_state(context.door, online=False)
    with run_commit_hooks():
        send_due_pushes()


EVENTS = {
    "zone:update for the assigned zone": (
        MEMBERS,
        lambda context: context.owner.patch(f"/zones/{context.zone.id}", {"name": "A"}),
    ),
    "zone:update for another zone": (
        MANAGERS,
        lambda context: context.owner.patch(f"/zones/{context.other_zone.id}", {"name": "A"}),
    ),
    "zone:delete for the assigned zone": (
        MEMBERS,
        lambda context: context.owner.delete(f"/zones/{context.zone.id}"),
    ),
    "zone:delete for another zone": (
        MANAGERS,
        lambda context: context.owner.delete(f"/zones/{context.other_zone.id}"),
    ),
    "reading for the assigned zone": (
        MEMBERS,
        lambda context: publish_temperature(context.gateway, context.zone),
    ),
    "reading for another zone": (
        MANAGERS,
        lambda context: publish_temperature(context.gateway, context.other_zone),
    ),
    "device:state": (MANAGERS, lambda context: context.gateway.send_state(context.device, on=True)),
    "gateway:status": (MANAGERS, lambda context: reconnect_gateway(context.gateway)),
    "door:state for a granted door": (
        MEMBERS,
        lambda context: context.gateway.send_state(context.door, locked=False),
    ),
    "door:state for another door": (
        MANAGERS,
        lambda context: context.gateway.send_state(context.other_door, locked=False),
    ),
    "command:update for the owner's command": (
        MANAGERS,
        lambda context: context.owner.send_command(context.zone, "on"),
    ),
    "command:update for the occupant's unlock": (
        MEMBERS,
        lambda context: context.gateway.send_acks(
            [context.occupant.open_door(context.door).json()]
        ),
    ),
    "access:event for the owner's attempt": (
        MANAGERS,
        lambda context: context.owner.open_door(context.door),
    ),
    "access:event for the occupant's attempt": (
        MEMBERS,
        lambda context: context.occupant.open_door(context.door),
    ),
    "access:event for a revoked member's attempt": (
        MANAGERS,
        lambda context: context.revoked.open_door(context.door),
    ),
    "access:update": (
        MANAGERS,
        lambda context: context.owner.delete(f"/door-grants/{context.grant.id}"),
    ),
    "membership:update": (
        {"occupant"},
        lambda context: context.owner.delete(f"/door-grants/{context.grant.id}"),
    ),
    "scene:update": (MANAGERS, lambda context: context.owner.delete(f"/scenes/{context.scene.id}")),
    "schedule:update": (
        MANAGERS,
        lambda context: context.owner.delete(f"/schedules/{context.schedule.id}"),
    ),
    "alert": (MANAGERS, raise_and_push_alert),
    "push": (MANAGERS, raise_and_push_alert),
    "gateway:delete": (
        MANAGERS,
        lambda context: context.owner.delete(f"/gateways/{context.gateway.row.id}"),
    ),
}
