"""Doors: a lock, and optionally a contact sensor that detects forced openings."""

import asyncio
import math
from collections.abc import Mapping
from dataclasses import dataclass, field

from luxward_control.devices import AccessMethod, AccessResult, DeviceAction, StateSource
from luxward_control.messages import Access, DeviceState
from luxward_gateway.driver import DeviceError, DeviceEvent
from luxward_gateway.zigbee.device import Device
from luxward_gateway.zigbee.exposes import CONTACT_PROPERTY
from luxward_gateway.zigbee.loop_time import get_age, get_loop_time
from luxward_gateway.zigbee.node import StateMessage
from luxward_gateway.zigbee.payloads import Properties

LOCK_STATES = ("locked", "unlocked", "not_fully_locked")
LOCK_REPORT_TIMEOUT_SECONDS = 5
# An opening this soon after the lock was last unlocked is not forced.
UNLOCK_GRACE_SECONDS = 10
# On an exit, the contact sensor's report can arrive before the lock's.
FORCED_OPENING_DELAY_SECONDS = 3


@dataclass(frozen=True)
class LockCommand:
    expected_lock_state: str
    confirmed: asyncio.Event = field(default_factory=asyncio.Event)


class Door(Device):
    """`state.locked` is None until the lock itself reports it, and never comes from the cache."""

    _command: LockCommand | None = None
    _unlock_time = -math.inf
    _lock_message_count = 0

    def handle_message(self, message: StateMessage) -> None:
        super().handle_message(message)
        property_name = self._features["lock_state"].property
        if not message.is_replay:
            self._lock_message_count += property_name in message.values
            self._report_access(message.values)
        self._apply_lock_state(message.fresh_values.get(property_name), StateSource.MANUAL)

    def handle_contact_message(self, message: StateMessage) -> None:
        is_closed = message.values.get(CONTACT_PROPERTY)
        if not isinstance(is_closed, bool):
            return
        is_fresh = CONTACT_PROPERTY in message.fresh_values
        is_opening = is_fresh and not is_closed and not self.state.open
        if is_opening and self.state.locked:
            asyncio.get_running_loop().call_later(
                FORCED_OPENING_DELAY_SECONDS, self._check_forced_opening, get_loop_time()
            )
        self._report_fields({"open": not is_closed})

    def handle_offline(self) -> None:
        self._update_state({"locked": None})
        super().handle_offline()

    async def refresh_state(self) -> None:
        previous_count = self._lock_message_count
        await self.node.read_properties([self._features["state"].property])
        if self._lock_message_count > previous_count:
            lock_state = self.node.values[self._features["lock_state"].property]
            self._apply_lock_state(lock_state, StateSource.REJOIN)

    async def execute_action(
        self, action: DeviceAction, value: Mapping[str, object]
    ) -> DeviceState:
        if action is DeviceAction.OPEN_DOOR:
            return await self.set_locked(False)
        return await super().execute_action(action, value)

    async def set_locked(self, is_locked: bool) -> DeviceState:
        """Wait for a new `lock_state`, because a lock that refuses also yields status `ok`."""
        command = self._command = LockCommand("locked" if is_locked else "unlocked")
        values = {self._features["state"].property: "LOCK" if is_locked else "UNLOCK"}
        try:
            await self.node.write_properties(values)
            async with asyncio.timeout(LOCK_REPORT_TIMEOUT_SECONDS):
                await command.confirmed.wait()
        except TimeoutError:
            # A lock that is already in the requested state reports no change.
            await self.refresh_state()
        except DeviceError:
            if not command.confirmed.is_set():
                raise
        finally:
            self._command = None
        if not command.confirmed.is_set():
            raise DeviceError(f"lock_state did not become {command.expected_lock_state}")
        return self.state

    def _apply_lock_state(self, lock_state: object, source: StateSource) -> None:
        if lock_state not in LOCK_STATES:
            return
        is_locked = lock_state == "locked"
        if lock_state == "unlocked" or self.state.locked is False:
            self._unlock_time = get_loop_time()
        if self._command and lock_state == self._command.expected_lock_state:
            self._update_state({"locked": is_locked})
            self._command.confirmed.set()
        else:
            self._report_fields({"locked": is_locked}, source)

    def _report_access(self, values: Properties) -> None:
        """Report the lock's `action`, which Zigbee2MQTT never caches."""
        action, source_name = str(values.get("action")), values.get("action_source_name")
        if action.endswith("unlock"):
            self._unlock_time = get_loop_time()
            result = AccessResult.GRANTED
        elif action.startswith("unlock_failure"):
            result = AccessResult.DENIED
        else:
            return
        # `rf` is a Zigbee command, which the server has logged already.
        if source_name != "rf":
            method = AccessMethod.CARD if source_name == "rfid" else AccessMethod.MANUAL
            self._emit_event(DeviceEvent(self.address, Access(result=result, method=method)))

    def _check_forced_opening(self, opening_time: float) -> None:
        if self._unlock_time < opening_time - UNLOCK_GRACE_SECONDS:
            access = Access(result=AccessResult.FORCED, method=AccessMethod.MANUAL)
            self._emit_event(DeviceEvent(self.address, access, get_age(opening_time)))
