"""The interface between the agent and a device network."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol

from luxward_control.devices import DeviceAction
from luxward_control.messages import (
    Access,
    ConfigDevice,
    DeviceAddress,
    DeviceState,
    InventoryDevice,
    Reading,
)


class DeviceError(Exception):
    """The device refused an action. `code` is the `error` of the command's acknowledgement."""

    code = "device_error"


class DeviceOfflineError(DeviceError):
    """The device did not answer."""

    code = "device_offline"


@dataclass(frozen=True)
class DeviceEvent:
    address: DeviceAddress
    content: Reading | DeviceState | Access
    # An age instead of a timestamp, because only the agent knows the server's time.
    age: timedelta = timedelta()


class DriverListener(Protocol):
    def handle_events(self, events: Sequence[DeviceEvent]) -> None:
        """Receive readings, access events and the state changes that the agent did not request."""

    def handle_inventory_change(self) -> None:
        """Receive notice that a device joined or left the network."""


class Driver(Protocol):
    async def run(self, listener: DriverListener) -> None:
        """Watch the network and notify `listener` until cancelled."""

    def configure_devices(self, devices: Sequence[ConfigDevice]) -> None:
        """Receive the site's `devices`: the stored ones before `run`, then those of each config."""

    def list_devices(self) -> list[InventoryDevice]:
        """Return every device on the network, whether or not a site has added it."""

    def get_snapshot(self, address: DeviceAddress) -> list[DeviceEvent]:
        """Return the full state of a listed device, followed by its current readings."""

    async def execute_action(
        self, address: DeviceAddress, action: DeviceAction, value: Mapping[str, object]
    ) -> DeviceState:
        """Return the state that the device confirmed after `action`, or raise `DeviceError`."""

    async def lock_door(self, address: DeviceAddress) -> DeviceState:
        """Return the state that the door confirmed after locking, or raise `DeviceError`."""

    async def identify_device(self, address: DeviceAddress) -> None:
        """Start blinking a light without changing its state, or raise `DeviceError`."""

    async def pair_device(self, address: DeviceAddress) -> None:
        """Open the network for the device to join, and return without waiting for it."""
