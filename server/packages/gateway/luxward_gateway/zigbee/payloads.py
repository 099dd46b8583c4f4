"""The Zigbee2MQTT payloads that the driver reads. Unknown fields are ignored."""

import math
from collections.abc import Mapping
from typing import Literal

from pydantic import AliasPath, BaseModel, Field

from luxward_control.messages import Serial

ACCESS_SETTABLE = 0b010
ACCESS_READABLE = 0b100

# A device's state, or the values of a request, by the `property` of each expose.
Properties = Mapping[str, object]


class Expose(BaseModel):
    type: str
    name: str = ""
    property: str = ""
    endpoint: str = ""
    access: int = 0
    category: str | None = None
    unit: str | None = None
    value_min: float | None = None
    value_max: float | None = None
    value_step: float | None = None
    values: list[object] = []
    features: list["Expose"] = []


class Definition(BaseModel):
    model: str
    exposes: list[Expose]


class BridgeDevice(BaseModel):
    serial: Serial = Field(validation_alias=AliasPath("ieee_address"))
    ieee_address: str
    friendly_name: str
    disabled: bool = False
    interview_state: str | None = None
    definition: Definition | None = None


class DeviceOptions(BaseModel):
    filtered_cache: list[str] | None = None


class BridgeConfig(BaseModel):
    is_cache_enabled: bool = Field(
        default=True, validation_alias=AliasPath("advanced", "cache_state")
    )
    is_availability_enabled: bool = Field(
        default=False, validation_alias=AliasPath("availability", "enabled")
    )
    device_options: DeviceOptions = DeviceOptions()
    devices: dict[str, DeviceOptions] = {}

    def get_cache_filter(self, ieee_address: str) -> list[str]:
        """Return the device's own `filtered_cache`, which overrides that of `device_options`."""
        options = self.devices.get(ieee_address, DeviceOptions())
        has_own_filter = "filtered_cache" in options.model_fields_set
        return (options if has_own_filter else self.device_options).filtered_cache or []


class BridgeInfo(BaseModel, hide_input_in_errors=True):
    version: str
    config: BridgeConfig = BridgeConfig()


class BridgeEvent(BaseModel):
    type: str
    serial: Serial = Field(validation_alias=AliasPath("data", "ieee_address"))


class Availability(BaseModel):
    state: Literal["online", "offline"]


class Response(BaseModel):
    status: Literal["ok", "error"]
    transaction: str | int | None = None
    error: str = ""


def get_number(values: Properties, name: str) -> float | None:
    value = values.get(name)
    if isinstance(value, bool) or not isinstance(value, int | float):
        return None
    return value if math.isfinite(value) else None
