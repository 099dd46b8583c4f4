"""The physical model of a room: people, light, temperature and electrical load."""

import math
import random
from collections.abc import Collection
from datetime import datetime

from dev.simulator.devices import SimulatedDevice
from dev.simulator.layout import RoomLayout
from luxward_control.devices import AirconMode, DeviceType

# The first state is not random, so that no site starts entirely dark by chance.
MIN_INITIALLY_OCCUPIED_SHARE = 0.4
SUNRISE_HOUR = 7
DAYLIGHT_HOURS = 12
CLOUD_PERIOD_HOURS = 0.3
MAX_CLOUD_SHADE = 0.25
DARK_LUX = 2
SOLAR_GAIN_C = 2.5
OCCUPANT_GAIN_C = 0.6
THERMAL_TIME_CONSTANT_SECONDS = 600
STANDBY_LOAD_SHARE = 0.01
FAN_LOAD_SHARE = 0.15
FULL_LOAD_DIFFERENCE_C = 8


class SimulatedRoom:
    def __init__(
        self,
        layout: RoomLayout,
        devices: list[SimulatedDevice],
        local_time: datetime,
        generator: random.Random,
    ) -> None:
        self.layout = layout
        self.devices = devices
        self._generator = generator
        self._hour = _get_fractional_hour(local_time)
        share = layout.occupancy.get_share(local_time.hour) if layout.occupancy else 0
        self.is_occupied = share >= MIN_INITIALLY_OCCUPIED_SHARE
        self.temperature_c = self._get_target_temperature()

    def advance_time(self, local_time: datetime, elapsed_seconds: float) -> None:
        self._hour = _get_fractional_hour(local_time)
        self._update_occupancy(elapsed_seconds)
        convergence = 1 - math.exp(-elapsed_seconds / THERMAL_TIME_CONSTANT_SECONDS)
        self.temperature_c += (self._get_target_temperature() - self.temperature_c) * convergence

    def get_lux(self) -> float:
        lights = [device for device in self.devices if device.layout.type is DeviceType.LIGHT]
        lamp_share = sum(_get_light_output(light) / len(lights) for light in lights)
        cloud_shade = MAX_CLOUD_SHADE * math.sin(math.pi * self._hour / CLOUD_PERIOD_HOURS) ** 2
        daylight_lux = self.layout.noon_daylight_lux * self._get_sun_share() * (1 - cloud_shade)
        return DARK_LUX + daylight_lux + self.layout.full_lamp_lux * lamp_share

    def get_load_kw(self, device_types: Collection[DeviceType]) -> float:
        return sum(
            device.layout.power_kw * max(STANDBY_LOAD_SHARE, self._get_load_share(device))
            for device in self.devices
            if device.layout.type in device_types
        )

    def sample_event(self, rate: float, elapsed_seconds: float) -> bool:
        """Return whether a Poisson process of `rate` events a second had one in this step."""
        return self._generator.random() < 1 - math.exp(-rate * elapsed_seconds)

    def _update_occupancy(self, elapsed_seconds: float) -> None:
        """Step a two-state Markov process whose long-run share is the pattern's for this hour."""
        pattern = self.layout.occupancy
        if pattern is None:
            return
        share = pattern.get_share(int(self._hour))
        departure_rate = 1 / (pattern.mean_visit_minutes * 60)
        rate = departure_rate if self.is_occupied else departure_rate * share / (1 - share)
        if self.sample_event(rate, elapsed_seconds):
            self.is_occupied = not self.is_occupied

    def _get_sun_share(self) -> float:
        return max(0, math.sin(math.pi * (self._hour - SUNRISE_HOUR) / DAYLIGHT_HOURS))

    def _get_ambient_temperature(self) -> float:
        return self.layout.ambient_temperature_c + SOLAR_GAIN_C * self._get_sun_share()

    def _get_target_temperature(self) -> float:
        temperatures = [
            self._get_conditioned_temperature(device)
            for device in self.devices
            if device.layout.type is DeviceType.AIRCON and device.state.on
        ] or [self._get_ambient_temperature()]
        return sum(temperatures) / len(temperatures) + OCCUPANT_GAIN_C * self.is_occupied

    def _get_conditioned_temperature(self, aircon: SimulatedDevice) -> float:
        ambient_c = self._get_ambient_temperature()
        setpoint_c = aircon.state.setpoint_c or ambient_c
        match aircon.state.aircon_mode:
            case AirconMode.COOL | AirconMode.DRY:
                return min(ambient_c, setpoint_c)
            case AirconMode.HEAT:
                return max(ambient_c, setpoint_c)
            case AirconMode.AUTO:
                return setpoint_c
        return ambient_c

    def _get_load_share(self, device: SimulatedDevice) -> float:
        if device.layout.type is DeviceType.AIRCON and device.state.on:
            difference = self._get_conditioned_temperature(device) - self._get_ambient_temperature()
            return min(1, FAN_LOAD_SHARE + abs(difference) / FULL_LOAD_DIFFERENCE_C)
        return _get_light_output(device)


def _get_light_output(device: SimulatedDevice) -> float:
    return (device.state.level or 0) / 100 if device.state.on else 0


def _get_fractional_hour(local_time: datetime) -> float:
    return local_time.hour + local_time.minute / 60 + local_time.second / 3600
