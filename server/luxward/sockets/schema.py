"""Adds the payloads of the app's socket events to the OpenAPI components."""

from typing import Any

from drf_spectacular.generators import SchemaGenerator
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from luxward.access.log.serializers import AccessEventSerializer
from luxward.access.log.services import ACCESS_EVENT
from luxward.alerts.events import ALERT
from luxward.alerts.serializers import AlertSerializer
from luxward.automation import events as automation_events
from luxward.commands.events import COMMAND_UPDATE
from luxward.commands.serializers import CommandSerializer
from luxward.core.schema import ApiSchema
from luxward.devices import events as device_events
from luxward.devices.serializers import DoorStateSerializer, GatewaySerializer
from luxward.notifications.serializers import PushEventSerializer
from luxward.notifications.socket_push import PUSH
from luxward.readings.events import READING, ReadingEventSerializer
from luxward.scenes.events import SCENE_UPDATE, SceneUpdateEventSerializer
from luxward.schedules.calendar_changes import SCHEDULE_UPDATE, ScheduleUpdateEventSerializer
from luxward.sites import events as site_events

APP_EVENTS: dict[str, type[Serializer[Any]]] = {
    ACCESS_EVENT: AccessEventSerializer,
    site_events.ACCESS_UPDATE: site_events.AccessUpdateEventSerializer,
    COMMAND_UPDATE: CommandSerializer,
    device_events.DEVICE_STATE: device_events.DeviceStateEventSerializer,
    device_events.DOOR_STATE: DoorStateSerializer,
    device_events.GATEWAY_STATUS: GatewaySerializer,
    device_events.GATEWAY_DELETE: device_events.GatewayDeleteEventSerializer,
    site_events.MEMBERSHIP_UPDATE: site_events.MembershipUpdateEventSerializer,
    READING: ReadingEventSerializer,
    ALERT: AlertSerializer,
    PUSH: PushEventSerializer,
    SCENE_UPDATE: SceneUpdateEventSerializer,
    SCHEDULE_UPDATE: ScheduleUpdateEventSerializer,
    automation_events.ZONE_DELETE: automation_events.ZoneDeleteEventSerializer,
    automation_events.ZONE_UPDATE: automation_events.ZoneUpdateEventSerializer,
}


def add_event_components(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    schema = ApiSchema()
    schema.registry = generator.registry
    schema.view = APIView(request=None)
    result["x-socket-events"] = {
        name: schema.resolve_serializer(serializer_class(), "response").ref
        for name, serializer_class in APP_EVENTS.items()
    }
    result["components"] = generator.registry.build({})
    return result
