"""The `Driver` for a Zigbee network that Zigbee2MQTT runs."""

import asyncio
import logging
from collections.abc import Mapping, Sequence
from typing import NoReturn, TypeVar

from luxward_control.devices import DeviceAction, DeviceType
from luxward_control.messages import ConfigDevice, DeviceAddress, DeviceState, InventoryDevice
from luxward_control.serials import normalize_serial
from luxward_gateway.driver import DeviceError, DeviceEvent, DeviceOfflineError, DriverListener
from luxward_gateway.zigbee.bridge import Bridge
from luxward_gateway.zigbee.broker import BrokerConnection, BrokerSettings
from luxward_gateway.zigbee.device import Device
from luxward_gateway.zigbee.doors import Door
from luxward_gateway.zigbee.joining import JoinController
from luxward_gateway.zigbee.lights import Light
from luxward_gateway.zigbee.network import Network
from luxward_gateway.zigbee.options import OptionsController

logger = logging.getLogger(__name__)

MAX_MODEL_LENGTH = 64
MAX_CONCURRENT_REFRESHES = 4
# Zigbee2MQTT reports `online` before it handles requests.
REFRESH_DELAY_SECONDS = 2
DOOR_REFRESH_RETRY_SECONDS = 60

DeviceT = TypeVar("DeviceT", bound=Device)


class ZigbeeDriver:
    def __init__(self, broker: BrokerSettings) -> None:
        self._connection = BrokerConnection(broker)
        bridge = Bridge(self._connection)
        self._network = Network(bridge, self._emit_event, self._handle_network_change)
        self._joining = JoinController(bridge, self._network)
        self._options = OptionsController(bridge, self._network)
        self._listener: DriverListener | None = None
        self._inventory: list[InventoryDevice] = []
        self._refresh_requested = asyncio.Event()
        self._refresh_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REFRESHES)

    async def run(self, listener: DriverListener) -> None:
        self._listener = listener
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._connection.run(self._network))
            tasks.create_task(self._joining.run())
            tasks.create_task(self._options.run())
            tasks.create_task(self._refresh_devices())

    def configure_devices(self, devices: Sequence[ConfigDevice]) -> None:
        previous_serials = self._get_configured_serials()
        self._network.configured_addresses = {device.to_address() for device in devices}
        self._network.contact_serials_by_door = {
            device.to_address(): normalize_serial(device.contact_serial)
            for device in devices
            if device.contact_serial
        }
        self._joining.request_joining(self._get_configured_serials() - previous_serials)
        self._handle_network_change()

    def list_devices(self) -> list[InventoryDevice]:
        return self._inventory

    def get_snapshot(self, address: DeviceAddress) -> list[DeviceEvent]:
        return self._network.devices[address].get_snapshot()

    async def execute_action(
        self, address: DeviceAddress, action: DeviceAction, value: Mapping[str, object]
    ) -> DeviceState:
        return await self._get_device(address, Device).execute_action(action, value)

    async def lock_door(self, address: DeviceAddress) -> DeviceState:
        return await self._get_device(address, Door).set_locked(True)

    async def identify_device(self, address: DeviceAddress) -> None:
        await self._get_device(address, Light).start_blinking()

    async def pair_device(self, address: DeviceAddress) -> None:
        device = self._network.devices.get(address)
        if device and not device.state.online:
            await self._joining.open_joining({address.serial})
        contact_serial = self._network.contact_serials_by_door.get(address, "")
        self._joining.request_joining([address.serial, contact_serial])

    def _get_configured_serials(self) -> set[str]:
        serials = {address.serial for address in self._network.configured_addresses}
        return serials.union(self._network.contact_serials_by_door.values())

    def _get_device(self, address: DeviceAddress, device_class: type[DeviceT]) -> DeviceT:
        device = self._network.devices.get(address)
        if device is None or not self._is_listed(device):
            raise DeviceOfflineError(f"device {address.serial} is not on the network")
        if not isinstance(device, device_class):
            raise DeviceError(f"device {address.serial} is not a {device_class.__name__}")
        return device

    def _is_listed(self, device: Device) -> bool:
        """A relay's channels are listed only after a site has added its serial as a light."""
        return not device.capability.is_relay or any(
            address.serial == device.address.serial and address.type is DeviceType.LIGHT
            for address in self._network.configured_addresses
        )

    def _emit_event(self, event: DeviceEvent) -> None:
        if self._listener:
            self._listener.handle_events([event])

    def _handle_network_change(self) -> None:
        self._joining.request_update()
        self._options.request_update()
        self._refresh_requested.set()
        previous_inventory = self._inventory
        self._inventory = [
            InventoryDevice(
                **address.model_dump(), model=device.node.definition.model[:MAX_MODEL_LENGTH]
            )
            for address, device in self._network.devices.items()
            if self._is_listed(device)
        ]
        if self._listener and self._inventory != previous_inventory:
            self._listener.handle_inventory_change()

    async def _refresh_devices(self) -> NoReturn:
        """Read each configured device's state after it is added, rejoins or comes online."""
        while True:
            await self._refresh_requested.wait()
            await asyncio.sleep(REFRESH_DELAY_SECONDS)
            self._refresh_requested.clear()
            async with asyncio.TaskGroup() as tasks:
                for device in self._network.list_configured_devices():
                    tasks.create_task(self._refresh_device(device))

    async def _refresh_device(self, device: Device) -> None:
        async with self._refresh_semaphore:
            if not device.needs_refresh or not device.state.online:
                return
            device.needs_refresh = False
            try:
                await device.refresh_state()
            except DeviceError as error:
                logger.info("Reading device %s failed: %s", device.address.serial, error)
                # A door detects no forced opening while its lock state is unknown.
                if isinstance(device, Door) and device.state.locked is None:
                    device.needs_refresh = True
                    asyncio.get_running_loop().call_later(
                        DOOR_REFRESH_RETRY_SECONDS, self._refresh_requested.set
                    )
