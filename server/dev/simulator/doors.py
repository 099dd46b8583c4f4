"""A simulated door, with a contact sensor, a card reader and a key cylinder."""

from collections.abc import Mapping

from dev.simulator.devices import SimulatedDevice
from dev.simulator.schemas import AccessKind
from luxward_control.devices import AccessMethod, AccessResult, DeviceAction
from luxward_control.messages import Access, DeviceState
from luxward_gateway.driver import DeviceEvent

OPEN_SECONDS = 4
ACCESS_BY_KIND = {
    AccessKind.CARD: Access(result=AccessResult.GRANTED, method=AccessMethod.CARD),
    AccessKind.KEY: Access(result=AccessResult.GRANTED, method=AccessMethod.MANUAL),
    AccessKind.REFUSED_CARD: Access(result=AccessResult.DENIED, method=AccessMethod.CARD),
    AccessKind.FORCED: Access(result=AccessResult.FORCED, method=AccessMethod.MANUAL),
}


class SimulatedDoor(SimulatedDevice):
    _is_entry_pending = False
    _seconds_until_closed = 0.0

    def execute_action(self, action: DeviceAction, value: Mapping[str, object]) -> DeviceState:
        state = super().execute_action(action, value)
        self._is_entry_pending = True
        return state

    def report_access(self, kind: AccessKind) -> list[DeviceEvent]:
        """Return the access event, followed by the opening unless access is denied."""
        self.require_online()
        access = ACCESS_BY_KIND[kind]
        opening = [] if access.result is AccessResult.DENIED else self._set_open(True)
        return [DeviceEvent(self.address, access), *opening]

    def open_after_unlock(self) -> list[DeviceEvent]:
        """Open once for each unlock command, unless the door has already locked again."""
        should_open = self._is_entry_pending and not self.state.locked
        self._is_entry_pending = False
        return self._set_open(True) if should_open else []

    def close_when_due(self, elapsed_seconds: float) -> list[DeviceEvent]:
        self._seconds_until_closed -= elapsed_seconds
        return self._set_open(False) if self.state.open and self._seconds_until_closed <= 0 else []

    def _set_open(self, is_open: bool) -> list[DeviceEvent]:
        self._seconds_until_closed = OPEN_SECONDS
        return [DeviceEvent(self.address, self.update_state({"open": is_open}))]
