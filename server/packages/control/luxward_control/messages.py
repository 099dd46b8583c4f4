"""The payloads of the gateway protocol, which docs/gateway-protocol.md describes."""

from datetime import UTC
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from luxward_control.aircon import MAX_SETPOINT_C, MIN_SETPOINT_C
from luxward_control.devices import (
    AccessMethod,
    AccessResult,
    AirconMode,
    DeviceAction,
    DeviceType,
    FanMode,
    ReadingKind,
    StateSource,
)
from luxward_control.modes import ZoneMode
from luxward_control.serials import normalize_serial
from luxward_control.zone_calendar import Calendar
from luxward_control.zone_state import ZoneMemory, ZoneSettings

PROTOCOL_VERSION = 1
GATEWAY_NAMESPACE = "/gateway"
MAX_REPORT_EVENTS = 500
MAX_INVENTORY_DEVICES = 2000
MAX_SEQUENCE = 2**63 - 1
MAX_ERROR_LENGTH = 200
MAX_ENDPOINT_LENGTH = 32

READING_RANGES = {
    ReadingKind.OCCUPANCY: (0, 1),
    ReadingKind.TEMP: (-100, 200),
    ReadingKind.LUX: (0, 200_000),
    ReadingKind.KWH: (0, 10**12),
}

# PostgreSQL cannot store a NUL character in a text column.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
ShortText = Annotated[Text, Field(max_length=64)]
Serial = Annotated[Text, Field(min_length=1, max_length=200), AfterValidator(normalize_serial)]
Percent = Annotated[int, Field(ge=0, le=100)]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge="1970-01-01T00:00:00Z", lt="3000-01-01T00:00:00Z"),
    # PostgreSQL refuses a UTC offset of 16 hours or more.
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]


class Message(BaseModel):
    model_config = ConfigDict(
        frozen=True, alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False
    )

    def to_payload(self) -> dict[str, Any]:
        """Return the JSON form: camelCase keys, and no key whose value is None."""
        return self.model_dump(mode="json", by_alias=True, exclude_none=True)


class GatewayAuth(Message):
    serial: Serial
    secret: Annotated[str, Field(pattern=r"^[0-9a-fA-F]{64}$", repr=False)]
    firmware: ShortText
    protocol_version: int


class DeviceAddress(Message):
    serial: Serial
    type: DeviceType
    endpoint: Annotated[Text, Field(max_length=MAX_ENDPOINT_LENGTH)] = ""

    def to_address(self) -> "DeviceAddress":
        """Return the address without a subclass's fields, for use as a dictionary key."""
        return DeviceAddress.model_construct(
            serial=self.serial, type=self.type, endpoint=self.endpoint
        )


class Reading(Message):
    kind: ReadingKind
    value: float

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        minimum, maximum = READING_RANGES[self.kind]
        if not minimum <= self.value <= maximum:
            raise ValueError(f"{self.kind} value must be between {minimum} and {maximum}")
        if self.kind is ReadingKind.OCCUPANCY and self.value not in (0, 1):
            raise ValueError("occupancy value must be 0 or 1")
        return self


class DeviceState(Message):
    """A device's state. A field that is None is unknown or unchanged."""

    online: bool
    on: bool | None = None
    level: Percent | None = None
    # A unit's own remote control can leave the range that commands allow.
    setpoint_c: Annotated[float, Field(ge=0, le=50)] | None = None
    aircon_mode: AirconMode | None = None
    fan_mode: FanMode | None = None
    locked: bool | None = None
    open: bool | None = None
    battery_percent: Percent | None = None
    source: StateSource | None = None


class Access(Message):
    result: AccessResult
    method: AccessMethod


class ModeSelection(Message):
    mode: ZoneMode
    selected_at: Timestamp


class GatewayEvent(DeviceAddress):
    sequence: Annotated[int, Field(ge=1, le=MAX_SEQUENCE, strict=True)]
    at: Timestamp
    reading: Reading | None = None
    state: DeviceState | None = None
    access: Access | None = None
    zone_mode: ModeSelection | None = None
    """For a motion: the mode of the sensor's zone according to the gateway."""
    is_snapshot: bool | None = None
    """True if the event confirms a device, and so may repeat an earlier event."""

    @property
    def is_motion(self) -> bool:
        reading = self.reading
        return reading is not None and reading.kind is ReadingKind.OCCUPANCY and reading.value == 1

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if sum(content is not None for content in (self.reading, self.state, self.access)) != 1:
            raise ValueError("an event must have exactly one of reading, state and access")
        return self


class Report(Message):
    # Each item is validated separately as a GatewayEvent, so an invalid one blocks no other.
    events: Annotated[list[Any], Field(max_length=MAX_REPORT_EVENTS)]
    has_more: bool = False


class ReportAck(Message):
    last_sequence: Annotated[int, Field(ge=0, le=MAX_SEQUENCE)] | None = None
    error: Annotated[Text, Field(max_length=MAX_ERROR_LENGTH)] | None = None


class HeartbeatAck(Message):
    server_time: Timestamp


class CommandAck(Message):
    id: UUID
    status: Literal["sent", "done", "failed"]
    state: DeviceState | None = None
    error: Annotated[Text, Field(max_length=MAX_ERROR_LENGTH)] | None = None


class InventoryDevice(DeviceAddress):
    model: ShortText = ""


class Inventory(Message):
    devices: Annotated[list[InventoryDevice], Field(max_length=MAX_INVENTORY_DEVICES)]


class DimValue(Message):
    """The value of `dim`. Level 0 switches the light off; `on` restores the last level."""

    level: Percent


class AirconValue(Message):
    """The value of `setpoint`, which never starts a stopped unit, and of an air-con's `on`."""

    setpoint_c: Annotated[float, Field(ge=MIN_SETPOINT_C, le=MAX_SETPOINT_C)] | None = None
    aircon_mode: AirconMode | None = None
    fan_mode: FanMode | None = None


class UnlockValue(Message):
    """The value of `open_door`."""

    unlock_seconds: Annotated[float, Field(gt=0, le=300)] = 5


class CommandMessage(DeviceAddress):
    id: UUID
    action: DeviceAction
    value: dict[str, Any] = {}
    expires_at: Timestamp
    decided_at: Timestamp | None = None
    """When the zone rules issued the command. None for a user's or a scene's command."""


class ConfigDevice(DeviceAddress):
    zone_id: UUID
    contact_serial: Annotated[Text, Field(max_length=200)] = ""
    """The serial of a door's contact sensor. Blank if it has none."""


class ConfigZone(Message):
    id: UUID
    settings: ZoneSettings
    memory: ZoneMemory
    calendar: Calendar
    enabled_aircon_units: list[DeviceAddress] = []
    has_remote_motion_sensors: bool = False
    """Whether another gateway serves one of the zone's motion sensors."""


class GatewayConfig(Message):
    site_id: UUID
    timezone: ShortText
    devices: list[ConfigDevice]
    zones: list[ConfigZone]
