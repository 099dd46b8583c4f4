from collections.abc import Collection

from rest_framework import serializers

from luxward.core.collections import group_by
from luxward.core.rooms import get_door_room, get_site_room
from luxward.devices.models import Device, Gateway
from luxward.devices.selectors import list_gateways_with_device_count
from luxward.devices.serializers import DeviceSerializer, DoorStateSerializer, GatewaySerializer
from luxward.sites.events import SiteEventSerializer, publish_site_event
from luxward_control.devices import DeviceType

DEVICE_STATE = "device:state"
DOOR_STATE = "door:state"
GATEWAY_STATUS = "gateway:status"
GATEWAY_DELETE = "gateway:delete"


class DeviceStateEventSerializer(SiteEventSerializer):
    devices = DeviceSerializer(many=True)


class GatewayDeleteEventSerializer(SiteEventSerializer):
    gateway_id = serializers.UUIDField()


def publish_devices(devices: Collection[Device]) -> None:
    for site_id, site_devices in group_by(devices, lambda device: device.site_id).items():
        event = {"site_id": site_id, "devices": site_devices}
        publish_site_event(
            DEVICE_STATE, DeviceStateEventSerializer, event, site=site_devices[0].site
        )

    for door in devices:
        if door.type == DeviceType.DOOR:
            rooms = [get_site_room(door.site_id), get_door_room(door.id)]
            publish_site_event(DOOR_STATE, DoorStateSerializer, door, site=door.site, rooms=rooms)


def publish_gateways(gateways: Collection[Gateway]) -> None:
    rows = list_gateways_with_device_count().filter(id__in=[gateway.id for gateway in gateways])
    for gateway in rows.select_related("site"):
        publish_site_event(GATEWAY_STATUS, GatewaySerializer, gateway, site=gateway.site)


def publish_gateway_removal(gateway: Gateway) -> None:
    event = {"site_id": gateway.site_id, "gateway_id": gateway.id}
    publish_site_event(GATEWAY_DELETE, GatewayDeleteEventSerializer, event, site=gateway.site)
