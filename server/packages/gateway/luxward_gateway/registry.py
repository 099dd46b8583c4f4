"""The site's configured devices, matched against those on the network."""

import asyncio
from collections.abc import Sequence
from typing import NoReturn

from luxward_control.messages import ConfigDevice, DeviceAddress, GatewayConfig, Inventory
from luxward_gateway.connection import ServerConnection, ServerConnectionError
from luxward_gateway.driver import DeviceEvent, Driver
from luxward_gateway.reports import ReportBuffer
from luxward_gateway.storage import GatewayStorage


class SiteMismatchError(ServerConnectionError):
    """A `config` names a site other than the one that the gateway first served."""


class DeviceRegistry:
    """The driver's listener. Only events of configured devices reach the report buffer."""

    def __init__(self, storage: GatewayStorage, driver: Driver, buffer: ReportBuffer) -> None:
        self._storage = storage
        self._driver = driver
        self._buffer = buffer
        self._inventory_changed = asyncio.Event()
        self._confirmed_devices: set[ConfigDevice] = set()
        self._devices: dict[DeviceAddress, ConfigDevice] = {}

    def restore_config(self) -> None:
        """Serve the stored config's devices, since the server may be unreachable at start."""
        stored_config = self._storage.get_config()
        self.set_devices(stored_config.devices if stored_config else [])

    def save_config(self, config: GatewayConfig) -> None:
        """Store `config`, or raise `SiteMismatchError`."""
        stored_config = self._storage.get_config()
        if stored_config and stored_config.site_id != config.site_id:
            raise SiteMismatchError(
                f"config has siteId {config.site_id}, expected {stored_config.site_id}"
            )
        self._storage.save_config(config)

    def set_devices(self, devices: Sequence[ConfigDevice]) -> None:
        self._devices = {device.to_address(): device for device in devices}
        self._driver.configure_devices(devices)
        self._confirm_devices()

    def clear_confirmations(self) -> None:
        """Make the next `set_devices` confirm every device, not only the new ones."""
        self._confirmed_devices.clear()

    async def pair_device(self, address: DeviceAddress) -> None:
        """Open joining for the device, and confirm it again if it is on the network already."""
        self._confirmed_devices -= {self._devices.get(address)}
        self._confirm_devices()
        await self._driver.pair_device(address)

    def handle_events(self, events: Sequence[DeviceEvent]) -> None:
        self._buffer.add_events([event for event in events if event.address in self._devices])

    def handle_inventory_change(self) -> None:
        self._inventory_changed.set()
        self._confirm_devices()

    async def send_inventories(self, connection: ServerConnection) -> NoReturn:
        """Send the inventory now and after each change."""
        while True:
            self._inventory_changed.clear()
            await connection.send_event("inventory", Inventory(devices=self._driver.list_devices()))
            await self._inventory_changed.wait()

    def _confirm_devices(self) -> None:
        """Report the snapshot of each unconfirmed device that is configured and on the network."""
        addresses = [device.to_address() for device in self._driver.list_devices()]
        devices = [self._devices[address] for address in addresses if address in self._devices]
        self._buffer.add_events(
            [
                event
                for device in devices
                if device not in self._confirmed_devices
                for event in self._driver.get_snapshot(device.to_address())
            ],
            is_snapshot=True,
        )
        self._confirmed_devices = set(devices)
