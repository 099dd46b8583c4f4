import random
from datetime import datetime, timedelta

from dev.simulator.driver import SimulatedDriver
from dev.simulator.layout import DeviceLayout, GatewayLayout, RoomLayout
from luxward_control.devices import DeviceAction, DeviceType

DEVICES = tuple(DeviceLayout(device_type, device_type, power_kw=2) for device_type in DeviceType)


class Simulation:
    """One room in Singapore (UTC+8) with a device of each type, on a clock that tests advance."""

    def __init__(self, start="2027-03-01T16:00:00Z", last_reading=None, **room_options):
        room = RoomLayout(name="Office", devices=DEVICES, **room_options)
        layout = GatewayLayout(name="Test", secret="00", timezone="Asia/Singapore", rooms=(room,))
        serials = [layout.derive_device_serial(room, device) for device in DEVICES]
        last_readings = dict.fromkeys(serials, last_reading or {})
        self.now = datetime.fromisoformat(start)
        self.driver = SimulatedDriver(layout, last_readings, self.now, random.Random(1))
        self.devices = {device.layout.type: device for device in self.driver.devices.values()}
        self.advance_time(seconds=0)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
        return self.driver.advance_time(self.now, timedelta(**duration).total_seconds())

    def execute_action(self, device_type, action, **value):
        return self.devices[device_type].execute_action(DeviceAction(action), value)

    def get_value(self, device_type):
        return self.devices[device_type].reading.value
