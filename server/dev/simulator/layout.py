"""The declarative description of a simulated gateway, its rooms and their devices."""

import hashlib
from dataclasses import dataclass

from luxward_control.devices import DeviceType
from luxward_control.serials import derive_gateway_serial


@dataclass(frozen=True)
class DeviceLayout:
    type: DeviceType
    name: str
    power_kw: float = 0
    is_initially_on: bool = False
    # For a meter: the types of the gateway's devices whose load it counts.
    metered_types: tuple[DeviceType, ...] = (DeviceType.LIGHT, DeviceType.AIRCON)
    # A spare device is on the gateway's network, but the seed adds it to no site.
    is_spare: bool = False


@dataclass(frozen=True)
class OccupancyPattern:
    """The share of time (below 1) that a room is occupied inside and outside `peak_hours`."""

    peak_hours: range
    peak_share: float
    off_peak_share: float
    mean_visit_minutes: float

    def get_share(self, hour: int) -> float:
        return self.peak_share if hour in self.peak_hours else self.off_peak_share


@dataclass(frozen=True, kw_only=True)
class RoomLayout:
    name: str
    devices: tuple[DeviceLayout, ...]
    occupancy: OccupancyPattern | None = None
    noon_daylight_lux: float = 0
    full_lamp_lux: float = 400
    ambient_temperature_c: float = 27
    # The sensors and doors of a static room report only what the control API sets.
    is_static: bool = False


@dataclass(frozen=True, kw_only=True)
class GatewayLayout:
    name: str
    secret: str
    timezone: str
    rooms: tuple[RoomLayout, ...]
    is_spare: bool = False

    @property
    def serial(self) -> str:
        return derive_gateway_serial(self.secret)

    def derive_device_serial(self, room: RoomLayout, device: DeviceLayout) -> str:
        """Return a stable serial in the form of a Zigbee IEEE address."""
        digest = hashlib.sha256(f"{self.secret}/{room.name}/{device.name}".encode()).hexdigest()
        return f"00124B{digest[:10].upper()}"
