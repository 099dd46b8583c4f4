"""The Zigbee network's state, updated from each MQTT message."""

import logging
from collections.abc import Callable, Mapping

from pydantic import TypeAdapter, ValidationError

from luxward_control.messages import DeviceAddress
from luxward_gateway.zigbee.bridge import Bridge
from luxward_gateway.zigbee.device import Device, EventHandler
from luxward_gateway.zigbee.doors import Door
from luxward_gateway.zigbee.inventory import create_devices, parse_entries
from luxward_gateway.zigbee.node import Node
from luxward_gateway.zigbee.payloads import Availability, BridgeEvent, BridgeInfo, Response

logger = logging.getLogger(__name__)

JSON_ARRAY = TypeAdapter(list[object])
JSON_OBJECT = TypeAdapter(dict[str, object])
DEVICE_RESPONSE_SUFFIXES = ("/response/set", "/response/get")


class Network:
    def __init__(
        self, bridge: Bridge, emit_event: EventHandler, notify_change: Callable[[], None]
    ) -> None:
        """`notify_change` is called after a possible change of nodes, availability or options."""
        self.has_inventory = False
        self.nodes_by_name: dict[str, Node] = {}
        self.devices: dict[DeviceAddress, Device] = {}
        self.configured_addresses: set[DeviceAddress] = set()
        self.contact_serials_by_door: Mapping[DeviceAddress, str] = {}
        self._bridge = bridge
        self._emit_event = emit_event
        self._notify_change = notify_change
        self._devices_by_node: dict[Node, list[Device]] = {}
        # By name, because availability can arrive before the `bridge/devices` that has the name.
        self._offline_names: set[str] = set()

    def list_configured_devices(self) -> list[Device]:
        devices = self.devices.values()
        return [device for device in devices if device.address in self.configured_addresses]

    def handle_message(self, topic: str, payload: bytes, is_retained: bool) -> None:
        if not payload:
            # A rename or a removal clears the old name's retained topics.
            self._offline_names.discard(topic.removesuffix("/availability"))
        elif node := self.nodes_by_name.get(topic):
            self._handle_state(node, payload, is_retained)
        elif topic == "bridge/state":
            self._set_bridge_online(_parse_availability(payload))
        elif topic == "bridge/info":
            self._handle_info(BridgeInfo.model_validate_json(payload))
        elif topic == "bridge/devices":
            self._replace_nodes(JSON_ARRAY.validate_json(payload))
        elif topic == "bridge/event":
            self._handle_event(BridgeEvent.model_validate_json(payload))
        elif topic.endswith("/availability"):
            self._set_node_online(topic.removesuffix("/availability"), _parse_availability(payload))
        elif topic.startswith("bridge/response/") or topic.endswith(DEVICE_RESPONSE_SUFFIXES):
            self._bridge.handle_response(Response.model_validate_json(payload))

    def handle_disconnect(self) -> None:
        self._set_bridge_online(False)

    def _handle_state(self, node: Node, payload: bytes, is_retained: bool) -> None:
        message = node.record_message(JSON_OBJECT.validate_json(payload), is_retained)
        for device in self._devices_by_node[node]:
            try:
                device.handle_message(message)
            except ValidationError as error:
                logger.warning("Ignored an invalid value from device %s: %s", node.serial, error)
        for address, contact_serial in self.contact_serials_by_door.items():
            door = self.devices.get(address)
            if contact_serial == node.serial and isinstance(door, Door):
                door.handle_contact_message(message)

    def _handle_info(self, info: BridgeInfo) -> None:
        previous_config = self._bridge.config
        self._bridge.set_info(info)
        # Each options request republishes `bridge/info`, also one that has no effect.
        if info.config != previous_config:
            self._notify_change()

    def _handle_event(self, event: BridgeEvent) -> None:
        if event.type == "device_announce":
            for device in self.devices.values():
                if device.node.serial == event.serial:
                    device.handle_rejoin()
            self._notify_change()

    def _set_bridge_online(self, is_online: bool) -> None:
        self._bridge.set_online(is_online)
        for node in self.nodes_by_name.values():
            node.clear_baseline()
        self._update_availability()

    def _set_node_online(self, name: str, is_online: bool) -> None:
        if is_online:
            self._offline_names.discard(name)
        else:
            self._offline_names.add(name)
        self._update_availability()

    def _is_online(self, name: str) -> bool:
        return self._bridge.is_online and name not in self._offline_names

    def _update_availability(self) -> None:
        for name, node in self.nodes_by_name.items():
            self._apply_availability(node, self._is_online(name))
        self._notify_change()

    def _apply_availability(self, node: Node, is_online: bool) -> None:
        if node.is_online == is_online:
            return
        node.is_online = is_online
        for device in self._devices_by_node[node]:
            if is_online:
                device.handle_rejoin()
            else:
                device.handle_offline()

    def _replace_nodes(self, items: list[object]) -> None:
        previous_nodes = {node.serial: node for node in self.nodes_by_name.values()}
        nodes_by_name = {}
        for entry, definition in parse_entries(items):
            node = previous_nodes.get(entry.serial)
            if node is None or node.definition != definition:
                is_new = node is None
                node = Node(self._bridge, entry, definition)
                # A node with a changed definition starts offline, so that it reports a rejoin.
                node.is_online = is_new and self._is_online(entry.friendly_name)
                self._devices_by_node[node] = create_devices(node, self._emit_event)
            nodes_by_name[entry.friendly_name] = node
        for node in self._devices_by_node.keys() - nodes_by_name.values():
            self._apply_availability(node, is_online=False)
            del self._devices_by_node[node]
        self.nodes_by_name = nodes_by_name
        self.devices = {
            device.address: device
            for devices in self._devices_by_node.values()
            for device in devices
        }
        self.has_inventory = True
        self._update_availability()


def _parse_availability(payload: bytes) -> bool:
    return Availability.model_validate_json(payload).state == "online"
