"""A zone together with what its devices last reported."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from django.db.models import QuerySet

from luxward.core.collections import group_by
from luxward.devices.models import Device, DeviceState
from luxward.devices.selectors import list_installed_devices
from luxward.readings.averages import average_last_readings
from luxward.zones.models import Cause, Zone
from luxward_control.device_targets import average_light_levels, get_light_level
from luxward_control.devices import DeviceType, ReadingKind
from luxward_control.occupancy import OccupancyStatus
from luxward_control.rearming import find_rearm_time


@dataclass(frozen=True)
class LightSummary:
    count: int
    on_count: int
    level: int


@dataclass(frozen=True)
class AirconSummary:
    count: int
    on_count: int
    is_eco: bool
    eco_setpoint_c: float


@dataclass(frozen=True)
class LiveZone:
    zone: Zone
    devices: list[Device]

    def list_confirmed_devices(self, device_type: DeviceType) -> list[Device]:
        return [
            device
            for device in self.devices
            if device.type == device_type and device.state != DeviceState.PENDING
        ]

    @property
    def lights(self) -> LightSummary:
        lights = self.list_confirmed_devices(DeviceType.LIGHT)
        levels = [get_light_level(light.last_reading) for light in lights if light.is_online]
        return LightSummary(len(lights), sum(map(bool, levels)), average_light_levels(levels))

    @property
    def aircon(self) -> AirconSummary:
        units = self.list_confirmed_devices(DeviceType.AIRCON)
        on_count = sum(unit.is_online and unit.last_reading.get("on", False) for unit in units)
        is_eco = self.zone.is_eco and on_count > 0
        return AirconSummary(len(units), on_count, is_eco, self.zone.aircon_settings.eco_setpoint_c)

    @property
    def temperature_c(self) -> float | None:
        return average_last_readings(self.devices, ReadingKind.TEMP)

    @property
    def lux(self) -> float | None:
        return average_last_readings(self.devices, ReadingKind.LUX)

    @property
    def occupancy_since(self) -> datetime | None:
        occupancy = self.zone.memory.occupancy
        return {
            OccupancyStatus.OCCUPIED: occupancy.presence_started_at,
            OccupancyStatus.EMPTY: occupancy.motion_ended_at,
        }.get(occupancy.status)

    @property
    def rearm_at(self) -> datetime | None:
        return find_rearm_time(self.zone.memory)

    @property
    def is_held_by_user(self) -> bool:
        return self.zone.override_cause == Cause.USER

    @property
    def device_count(self) -> int:
        return len(self.devices)

    @property
    def offline_device_count(self) -> int:
        return sum(device.state == DeviceState.OFFLINE for device in self.devices)


def load_live_zones(zones: Collection[Zone]) -> list[LiveZone]:
    return _attach_devices(zones, list_installed_devices())


def load_zone_summaries(zones: Collection[Zone]) -> list[LiveZone]:
    """Load only the device columns that `LiveZone`'s properties read, to serialize the zones."""
    devices = list_installed_devices().only("zone_id", "type", "state", "last_reading")
    return _attach_devices(zones, devices)


def _attach_devices(zones: Collection[Zone], devices: QuerySet[Device]) -> list[LiveZone]:
    rows = devices.filter(zone_id__any=[zone.id for zone in zones])
    devices_by_zone = group_by(rows, lambda device: device.zone_id)
    return [LiveZone(zone, devices_by_zone[zone.id]) for zone in zones]
