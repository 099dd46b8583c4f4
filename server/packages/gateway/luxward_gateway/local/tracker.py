"""Follows every zone whichever side controls it, so that a takeover starts from current state."""

import asyncio
from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID

from pydantic.alias_generators import to_snake

from luxward_control.devices import DeviceAction, DeviceType
from luxward_control.messages import (
    CommandMessage,
    DeviceAddress,
    DeviceState,
    GatewayConfig,
    GatewayEvent,
    ModeSelection,
)
from luxward_gateway.clock import ServerClock
from luxward_gateway.local.zone import Correction, LocalZone
from luxward_gateway.storage import GatewayStorage

# The clock can be corrected during a wait, so deadlines are compared with it at least this often.
MAX_WAIT_SECONDS = 30.0


class ZoneTracker:
    def __init__(self, storage: GatewayStorage, clock: ServerClock) -> None:
        self._storage = storage
        self._clock = clock
        self._saved_zones = {zone.id: zone for zone in storage.list_zones()}
        self._zones = {zone.id: LocalZone(zone) for zone in self._saved_zones.values()}
        self._zones_by_address: dict[DeviceAddress, LocalZone] = {}
        self._changed_zones: set[LocalZone] = set()
        self._evaluation_requested = asyncio.Event()
        if config := storage.get_config():
            self._assign_devices(config)

    def apply_config(self, config: GatewayConfig, *, is_outage: bool) -> None:
        self._assign_devices(config)
        for zone_config in config.zones:
            zone = self._zones[zone_config.id]
            if is_outage:
                zone.merge_config(zone_config)
            else:
                zone.replace_config(zone_config)
        self._saved_zones = {zone_id: zone.to_config() for zone_id, zone in self._zones.items()}
        self._storage.replace_zones(self._saved_zones.values())
        self._request_evaluation(self._zones.values())

    def track_event(self, event: GatewayEvent) -> GatewayEvent:
        """Apply `event` to its zone. Return it with the zone's mode if it is a motion."""
        zone = self._zones_by_address.get(event.to_address())
        if zone is None or event.type in (DeviceType.TEMP, DeviceType.METER, DeviceType.DOOR):
            return event
        zone.apply_event(event, self._clock.get_time())
        self._request_evaluation([zone])
        if not event.is_motion or zone.memory.mode_selected_at is None:
            return event
        selection = ModeSelection(mode=zone.memory.mode, selected_at=zone.memory.mode_selected_at)
        return event.model_copy(update={"zone_mode": selection})

    def track_manual_command(self, command: CommandMessage, state: DeviceState) -> None:
        """Apply a user's `command`, confirmed with `state`, without waiting for the next config."""
        address = command.to_address()
        if zone := self._zones_by_address.get(address):
            values = state.model_dump(include=set(map(to_snake, command.value)), exclude_none=True)
            if command.action in (DeviceAction.ON, DeviceAction.OFF):
                values["on"] = command.action is DeviceAction.ON
            zone.apply_manual_change(address, values, self._clock.get_time())
            self._request_evaluation([zone])

    def take_control(self) -> None:
        for zone in self._zones.values():
            zone.take_control(self._clock.get_time())
        self._request_evaluation(self._zones.values())

    def request_device_evaluation(self, address: DeviceAddress) -> None:
        if zone := self._zones_by_address.get(address):
            self._request_evaluation([zone])

    async def evaluate_due_zones(self) -> list[Correction]:
        """Wait for a change or a deadline, then evaluate and save the zones that it affects."""
        with suppress(TimeoutError):
            async with asyncio.timeout(self._get_wait_seconds()):
                await self._evaluation_requested.wait()
        now = self._clock.get_time()
        due_zones = [
            zone
            for zone in self._list_reporting_zones()
            if zone in self._changed_zones
            or (zone.next_evaluation_at and zone.next_evaluation_at <= now)
        ]
        self._changed_zones.clear()
        self._evaluation_requested.clear()
        corrections = [item for zone in due_zones for item in zone.evaluate_rules(now)]
        self._save_zones(due_zones)
        return corrections

    def _list_reporting_zones(self) -> list[LocalZone]:
        """A zone keeps its stored memory until the driver has reported on its devices."""
        return [zone for zone in self._zones.values() if zone.devices]

    def _get_wait_seconds(self) -> float:
        now = self._clock.get_time()
        deadlines = filter(None, (zone.next_evaluation_at for zone in self._list_reporting_zones()))
        return min([MAX_WAIT_SECONDS, *((item - now).total_seconds() for item in deadlines)])

    def _request_evaluation(self, zones: Iterable[LocalZone]) -> None:
        self._changed_zones.update(zones)
        self._evaluation_requested.set()

    def _save_zones(self, zones: Iterable[LocalZone]) -> None:
        for config in (zone.to_config() for zone in zones):
            if config != self._saved_zones.get(config.id):
                self._storage.save_zone(config)
                self._saved_zones[config.id] = config

    def _assign_devices(self, config: GatewayConfig) -> None:
        """Match the zones to `config`. A device that moves to another zone keeps its state."""
        devices = {
            address: device
            for zone in self._zones.values()
            for address, device in zone.devices.items()
        }
        zones: dict[UUID, LocalZone] = {}
        for zone_config in config.zones:
            zones[zone_config.id] = self._zones.get(zone_config.id) or LocalZone(zone_config)
            zones[zone_config.id].devices.clear()
        self._zones = zones
        self._zones_by_address = {
            device.to_address(): zones[device.zone_id]
            for device in config.devices
            if device.zone_id in zones
        }
        for address, zone in self._zones_by_address.items():
            if address in devices:
                zone.devices[address] = devices[address]
