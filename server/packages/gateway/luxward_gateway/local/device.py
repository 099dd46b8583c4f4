"""What the gateway knows of one device from its own events."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from luxward_control.device_targets import ActionRequest, get_retry_delay
from luxward_control.devices import DeviceType, StateSource
from luxward_control.messages import DeviceAddress, DeviceState

CONTROLLED_FIELDS = {"on", "level", "setpoint_c", "aircon_mode", "fan_mode"}


@dataclass
class LocalDevice:
    address: DeviceAddress
    is_online: bool = True
    values: dict[str, Any] = field(default_factory=dict)
    reading: float | None = None
    reading_at: datetime | None = None
    has_pending_action: bool = False
    confirmed_request: ActionRequest | None = None
    failure_count: int = 0
    retry_at: datetime | None = None

    def apply_state(self, state: DeviceState) -> dict[str, Any]:
        """Return the values that `state` changed."""
        values = state.model_dump(include=CONTROLLED_FIELDS, exclude_none=True)
        changes = dict(values.items() - self.values.items())
        self.values |= values
        if changes:
            self.confirmed_request = None
        if state.online and (not self.is_online or state.source is StateSource.REJOIN):
            self._reset_backoff()
        if not state.online and self.address.type is DeviceType.PIR and self.reading:
            # Earlier motion must not count again when the sensor returns.
            self.reading = 0
        self.is_online = state.online
        return changes

    def apply_reading(self, value: float, at: datetime) -> None:
        self.reading, self.reading_at = value, at

    def record_success(self, request: ActionRequest) -> None:
        self.confirmed_request = request
        self._reset_backoff()

    def record_failure(self, now: datetime) -> None:
        self.confirmed_request = None
        self.retry_at = now + get_retry_delay(self.failure_count)
        self.failure_count += 1

    def _reset_backoff(self) -> None:
        self.failure_count, self.retry_at = 0, None
