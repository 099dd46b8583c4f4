"""The request and response bodies of the simulator's control API."""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import ConfigDict, Field

from luxward_control.devices import DeviceType, StateSource
from luxward_control.messages import DeviceState, Message, Percent, Reading

DEFAULT_PORT = 8100


class Behaviour(StrEnum):
    ACKNOWLEDGE = auto()
    SILENT = auto()
    DISCONNECT = auto()


class AccessKind(StrEnum):
    CARD = "card"
    KEY = "key"
    REFUSED_CARD = "refused-card"
    FORCED = "forced"


class RequestBody(Message):
    model_config = ConfigDict(extra="forbid")


class NewDevice(RequestBody):
    type: DeviceType


class NewGateway(RequestBody):
    devices: list[NewDevice]


class BehaviourChange(RequestBody):
    behaviour: Behaviour


class NewReading(Reading, RequestBody):
    age_seconds: Annotated[float, Field(ge=0, le=365 * 24 * 3600)] = 0


class NewAccess(RequestBody):
    kind: AccessKind


class StateChange(RequestBody):
    online: bool | None = None
    on: bool | None = None
    level: Percent | None = None
    battery_percent: Percent | None = None
    source: StateSource | None = None

    def get_source(self) -> StateSource | None:
        """Return `source`, by default `rejoin` for a returning device and `manual` for a switch."""
        if self.source:
            return self.source
        if self.online is None:
            return StateSource.MANUAL
        return StateSource.REJOIN if self.online else None


class DeviceSummary(Message):
    serial: str
    type: DeviceType
    name: str
    room: str
    is_spare: bool
    state: DeviceState
    reading: Reading | None = None
    blink_count: int


class GatewaySummary(Message):
    serial: str
    name: str
    behaviour: Behaviour
    is_connected: bool
    is_spare: bool
    devices: list[DeviceSummary]
