"""The types and builders of the demo description, which the seed and the simulator both read."""

import hashlib
from dataclasses import dataclass

from dev.simulator.layout import DeviceLayout, GatewayLayout, RoomLayout
from luxward_control.devices import DeviceType

SENSORS = (
    DeviceLayout(DeviceType.PIR, "Motion sensor"),
    DeviceLayout(DeviceType.LUX, "Light sensor"),
    DeviceLayout(DeviceType.TEMP, "Thermometer"),
)
LIGHTING_METER = DeviceLayout(DeviceType.METER, "Lighting meter", metered_types=(DeviceType.LIGHT,))
AIRCON_METER = DeviceLayout(DeviceType.METER, "Air-con meter", metered_types=(DeviceType.AIRCON,))


@dataclass(frozen=True, kw_only=True)
class DemoZone(RoomLayout):
    artwork: str
    vacancy_timeout_min: int = 10
    lux_target: int | None = None
    # In the meter history, the air-con of any other zone runs only while the zone is in use.
    is_always_cooled: bool = False


@dataclass(frozen=True, kw_only=True)
class DemoSite:
    name: str
    type: str
    timezone: str
    lat: float
    lng: float
    owner_email: str
    gateway_name: str
    baseline_kwh_per_day: float | None
    tariff_per_kwh: float
    currency: str
    zones: tuple[DemoZone, ...]

    @property
    def gateway(self) -> GatewayLayout:
        return GatewayLayout(
            name=self.gateway_name,
            secret=derive_demo_secret(self.gateway_name),
            timezone=self.timezone,
            rooms=self.zones,
        )


def derive_demo_secret(gateway_name: str) -> str:
    """Return a fixed secret, so that a gateway has the same serial in every checkout."""
    return hashlib.sha256(f"luxward-demo/{gateway_name}".encode()).hexdigest()


def build_lights(*names: str, power_kw: float) -> tuple[DeviceLayout, ...]:
    return tuple(DeviceLayout(DeviceType.LIGHT, name, power_kw) for name in names)


def build_aircon(name: str = "Air-con", *, power_kw: float) -> DeviceLayout:
    return DeviceLayout(DeviceType.AIRCON, name, power_kw, is_initially_on=True)


def build_door(name: str) -> DeviceLayout:
    return DeviceLayout(DeviceType.DOOR, name)
