"""What lights and air-con units share: confirmed commands, and the source of each change."""

import math
from abc import ABC, abstractmethod
from typing import ClassVar

from luxward_control.devices import StateSource
from luxward_control.messages import DeviceState
from luxward_gateway.zigbee.device import Device, StateFields
from luxward_gateway.zigbee.loop_time import get_loop_time
from luxward_gateway.zigbee.node import StateMessage
from luxward_gateway.zigbee.payloads import ACCESS_READABLE, Properties

# After a command, a device reports intermediate and rounded values.
ECHO_WINDOW_SECONDS = 3
# Adapter retries can execute a command after its request has timed out.
LATE_RESULT_WINDOW_SECONDS = 120
REJOIN_WINDOW_SECONDS = 5


class Actuator(Device, ABC):
    STATE_FEATURE_NAMES: ClassVar[tuple[str, ...]]

    _requested_fields: StateFields = {}
    _is_command_running = False
    _is_refreshing = False
    _echo_deadline = -math.inf
    _result_deadline = -math.inf
    _rejoin_deadline = -math.inf

    def handle_message(self, message: StateMessage) -> None:
        super().handle_message(message)
        changes = self._select_changes(self._decode_fields(message.values))
        if self._is_command_running:
            self._update_state(changes)
        else:
            self._report_fields(changes, self._classify_changes(changes, message))

    def handle_rejoin(self) -> None:
        self._rejoin_deadline = get_loop_time() + REJOIN_WINDOW_SECONDS
        super().handle_rejoin()

    async def refresh_state(self) -> None:
        property_names = [
            feature.property
            for name, feature in self._features.items()
            if name in self.STATE_FEATURE_NAMES and feature.access & ACCESS_READABLE
        ]
        if not property_names:
            return
        self._is_refreshing = True
        try:
            await self.node.read_properties(property_names)
        finally:
            self._is_refreshing = False

    @abstractmethod
    def _decode_fields(self, values: Properties) -> StateFields:
        """Return the state fields for which `values` has a valid value."""

    async def _send_command(self, values: Properties) -> DeviceState:
        previous_state = self.state
        self._requested_fields = self._decode_fields(values)
        self._result_deadline = get_loop_time() + LATE_RESULT_WINDOW_SECONDS
        self._is_command_running = True
        try:
            await self.node.write_properties(values)
        except BaseException:
            # A failed or cancelled request can have set some of its properties.
            if self.state != previous_state and self.state.online:
                self._emit_state(StateSource.COMMAND)
            raise
        finally:
            self._is_command_running = False
        self._echo_deadline = self._result_deadline = get_loop_time() + ECHO_WINDOW_SECONDS
        self._update_state(self._requested_fields)
        return self.state

    def _classify_changes(self, changes: StateFields, message: StateMessage) -> StateSource | None:
        now = get_loop_time()
        is_rejoining = self.needs_refresh or self._is_refreshing or now < self._rejoin_deadline
        if is_rejoining or not self.state.online or not message.fresh_values:
            return StateSource.REJOIN
        is_requested = changes.items() <= self._requested_fields.items()
        is_echo = now < self._echo_deadline and "on" not in changes
        if is_echo or (is_requested and now < self._result_deadline):
            return StateSource.COMMAND
        was_known = any(getattr(self.state, name) is not None for name in changes)
        return StateSource.MANUAL if was_known else None
