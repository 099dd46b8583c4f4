"""The interviewed nodes of `bridge/devices`, and the Luxward devices on each."""

import logging
from collections.abc import Mapping, Sequence

from pydantic import ValidationError

from luxward_control.devices import DeviceType
from luxward_gateway.zigbee.aircons import Aircon
from luxward_gateway.zigbee.device import Device, EventHandler
from luxward_gateway.zigbee.doors import Door
from luxward_gateway.zigbee.exposes import is_contact_sensor, map_exposes
from luxward_gateway.zigbee.lights import Light
from luxward_gateway.zigbee.node import Node
from luxward_gateway.zigbee.payloads import BridgeDevice, Definition
from luxward_gateway.zigbee.sensors import NumericSensor, OccupancySensor

logger = logging.getLogger(__name__)

DEVICE_CLASSES: Mapping[DeviceType, type[Device]] = {
    DeviceType.LIGHT: Light,
    DeviceType.AIRCON: Aircon,
    DeviceType.DOOR: Door,
    DeviceType.PIR: OccupancySensor,
    DeviceType.LUX: NumericSensor,
    DeviceType.TEMP: NumericSensor,
    DeviceType.METER: NumericSensor,
}


def parse_entries(items: Sequence[object]) -> list[tuple[BridgeDevice, Definition]]:
    """Return the enabled, interviewed devices in `items`. An invalid item affects no other."""
    entries = []
    for item in items:
        try:
            entry = BridgeDevice.model_validate(item)
        except ValidationError as error:
            logger.warning("Ignored an invalid item of bridge/devices: %s", error)
            continue
        if entry.definition and entry.interview_state == "SUCCESSFUL" and not entry.disabled:
            entries.append((entry, entry.definition))
    return entries


def create_devices(node: Node, emit_event: EventHandler) -> list[Device]:
    capabilities = map_exposes(node.definition.exposes)
    if not capabilities and not is_contact_sensor(node.definition.exposes):
        logger.warning("Device %s (%s) is not supported", node.serial, node.definition.model)
    return [
        DEVICE_CLASSES[capability.type](node, capability, emit_event) for capability in capabilities
    ]
