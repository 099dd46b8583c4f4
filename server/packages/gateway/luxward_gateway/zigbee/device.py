"""The state and behaviour that every Luxward device on a Zigbee node shares."""

from collections.abc import Callable, Mapping

from luxward_control.devices import DeviceAction, StateSource
from luxward_control.messages import DeviceAddress, DeviceState
from luxward_gateway.driver import DeviceError, DeviceEvent
from luxward_gateway.zigbee.exposes import Capability
from luxward_gateway.zigbee.node import Node, StateMessage

EventHandler = Callable[[DeviceEvent], None]
# Values by the field names of `DeviceState`.
StateFields = Mapping[str, object]


class Device:
    def __init__(self, node: Node, capability: Capability, emit_event: EventHandler) -> None:
        self.node = node
        self.capability = capability
        self.address = DeviceAddress(
            serial=node.serial, type=capability.type, endpoint=capability.endpoint
        )
        self.state = DeviceState(online=node.is_online)
        self.needs_refresh = True
        self._features = capability.features
        self._emit_event = emit_event

    def get_snapshot(self) -> list[DeviceEvent]:
        return [DeviceEvent(self.address, self.state)]

    def handle_message(self, message: StateMessage) -> None:
        self._report_fields({"battery_percent": self.node.get_battery_percent()})

    def handle_rejoin(self) -> None:
        self.needs_refresh = True
        self._update_state({"online": self.node.is_online})
        self._emit_state(StateSource.REJOIN)

    def handle_offline(self) -> None:
        self._report_fields({"online": False})

    async def refresh_state(self) -> None:
        """Read the state from the device. Sensors sleep, so the default reads nothing."""

    async def execute_action(
        self, action: DeviceAction, value: Mapping[str, object]
    ) -> DeviceState:
        raise DeviceError(f"a {self.address.type} device does not support {action}")

    def _select_changes(self, fields: StateFields) -> StateFields:
        return {name: value for name, value in fields.items() if getattr(self.state, name) != value}

    def _update_state(self, fields: StateFields) -> None:
        self.state = DeviceState.model_validate({**self.state.model_dump(), **fields})

    def _report_fields(self, fields: StateFields, source: StateSource | None = None) -> None:
        if self._select_changes(fields):
            self._update_state(fields)
            self._emit_state(source)

    def _emit_state(self, source: StateSource | None) -> None:
        state = self.state.model_copy(update={"source": source})
        self._emit_event(DeviceEvent(self.address, state))
