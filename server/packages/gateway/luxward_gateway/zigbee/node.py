"""One physical Zigbee device, and the distinction between its reports and cached state."""

import asyncio
from dataclasses import dataclass

from luxward_gateway.zigbee.bridge import Bridge
from luxward_gateway.zigbee.payloads import BridgeDevice, Definition, Properties, get_number

METADATA_PROPERTIES = frozenset({"linkquality", "last_seen", "device"})
BATTERY_PERCENT_BY_STATE = {"low": 5, "medium": 50, "high": 100}
# Zigbee2MQTT can publish the response to a read before the state that it read.
READ_DELAY_SECONDS = 0.5


@dataclass(frozen=True)
class StateMessage:
    values: Properties
    # The subset of `values` that the device is known to have reported just now.
    fresh_values: Properties
    # Whether the broker or Zigbee2MQTT sent the message without any report from the device.
    is_replay: bool


class Node:
    def __init__(self, bridge: Bridge, entry: BridgeDevice, definition: Definition) -> None:
        self.serial = entry.serial
        self.ieee_address = entry.ieee_address
        self.definition = definition
        self.is_online = False
        self.values: dict[str, object] = {}
        self._bridge = bridge
        self._cache = bridge.state_cache
        self._has_baseline = False

    def clear_baseline(self) -> None:
        """Record that `values` may no longer equal Zigbee2MQTT's cache."""
        self._has_baseline = False

    def record_message(self, values: Properties, is_retained: bool) -> StateMessage:
        # `linkquality` is not cached, so the cache that start-up republishes lacks it.
        is_startup_cache = not self._has_baseline and "linkquality" not in values
        is_replay = is_retained or (self._cache.is_enabled and is_startup_cache)
        fresh_values = {} if is_replay else self._select_fresh_values(values)
        self.values.update(values)
        if not is_retained:
            self._has_baseline = True
            self._cache.record_message(self.ieee_address)
        return StateMessage(values, fresh_values, is_replay)

    def get_battery_percent(self) -> int | None:
        """Return `battery`, or a nominal percentage for a device that reports only a category."""
        if self.values.get("battery_low") is True:
            return BATTERY_PERCENT_BY_STATE["low"]
        if (percent := get_number(self.values, "battery")) is not None:
            return round(min(max(percent, 0), 100))
        if self.values.get("battery_low") is False:
            return BATTERY_PERCENT_BY_STATE["high"]
        return BATTERY_PERCENT_BY_STATE.get(str(self.values.get("battery_state")))

    async def write_properties(self, values: Properties) -> None:
        await self._bridge.send_device_request(self.ieee_address, "set", values)

    async def read_properties(self, names: list[str]) -> None:
        """Update `values` from the device itself, or raise `DeviceError`."""
        await self._bridge.send_device_request(self.ieee_address, "get", dict.fromkeys(names, ""))
        await asyncio.sleep(READ_DELAY_SECONDS)

    def _select_fresh_values(self, values: Properties) -> Properties:
        """Every message has every cached property, so for those only a change is a report."""
        if not self._cache.is_enabled:
            return values
        uncached_names = self._cache.list_uncached_properties(self.ieee_address)
        uncached_values = {name: values[name] for name in uncached_names if name in values}
        return {**self._select_changed_values(values), **uncached_values}

    def _select_changed_values(self, values: Properties) -> Properties:
        # A sole property caused its message, unless a `last_seen` update did.
        is_sole_report = len(values.keys() - METADATA_PROPERTIES) == 1 and "last_seen" not in values
        if not self._has_baseline and not is_sole_report:
            return {}
        return {name: value for name, value in values.items() if self.values.get(name) != value}
