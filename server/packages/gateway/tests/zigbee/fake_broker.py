"""A replacement for aiomqtt.Client, and a driver that runs against it on a manual clock."""

import asyncio
import json
from uuid import uuid4

import aiomqtt

from luxward_control.messages import Access, ConfigDevice, DeviceState, Reading
from luxward_gateway.zigbee.broker import BrokerSettings
from luxward_gateway.zigbee.driver import ZigbeeDriver

BASE_TOPIC = "site/zigbee"
LOOP_ITERATION_COUNT = 12


async def run_pending_tasks():
    for _ in range(LOOP_ITERATION_COUNT):
        await asyncio.sleep(0)


class FakeClient:
    def __init__(self):
        self.queue = asyncio.Queue()
        self.subscriptions = []
        self.requests = []
        self.retain_flags = []
        self.transactions = []

    async def __aenter__(self):
        return self

    async def __aexit__(self, *exception_info):
        return None

    async def subscribe(self, topic):
        self.subscriptions.append(topic)

    async def publish(self, topic, payload, qos, retain):
        values = json.loads(payload)
        self.transactions.append(values.pop("transaction"))
        self.requests.append((topic.removeprefix(f"{BASE_TOPIC}/"), values))
        self.retain_flags.append(retain)

    @property
    async def messages(self):
        while message := await self.queue.get():
            yield message
        raise aiomqtt.MqttError("disconnected")


class DriverHarness:
    """Acts as the driver's listener and as Zigbee2MQTT."""

    def __init__(self):
        self.client = FakeClient()
        self.driver = ZigbeeDriver(BrokerSettings("localhost", base_topic=BASE_TOPIC))
        self.loop_time = 0.0
        self.events = []
        self.inventory_change_count = 0

    def handle_events(self, events):
        self.events += events

    def handle_inventory_change(self):
        self.inventory_change_count += 1

    def list_states(self):
        return [event.content for event in self.events if isinstance(event.content, DeviceState)]

    def list_readings(self):
        return [event.content.value for event in self.events if isinstance(event.content, Reading)]

    def list_accesses(self):
        contents = [event.content for event in self.events]
        return [(item.result, item.method) for item in contents if isinstance(item, Access)]

    def list_addresses(self):
        return [device.to_address() for device in self.driver.list_devices()]

    def list_request_values(self):
        return [values for _, values in self.client.requests]

    async def advance_time(self, seconds):
        self.loop_time += seconds
        await run_pending_tasks()

    async def configure_devices(self, *addresses, **fields):
        self.driver.configure_devices(
            [ConfigDevice(**item.model_dump(), zone_id=uuid4(), **fields) for item in addresses]
        )
        await run_pending_tasks()

    async def start_task(self, coroutine):
        task = asyncio.create_task(coroutine)
        await run_pending_tasks()
        return task

    async def start_action(self, address, action, **value):
        return await self.start_task(self.driver.execute_action(address, action, value))

    async def complete_action(self, address, action, **value):
        task = await self.start_action(address, action, **value)
        await self.send_response()
        return task.result()

    async def send_message(self, topic, payload, is_retained=False):
        data = payload if isinstance(payload, bytes) else json.dumps(payload).encode()
        message = aiomqtt.Message(f"{BASE_TOPIC}/{topic}", data, 0, is_retained, 0, None)
        self.client.queue.put_nowait(message)
        await run_pending_tasks()

    async def send_report(self, name, **values):
        await self.send_message(name, {**values, "linkquality": 90})

    async def send_response(self, error=None):
        """Answer the latest request."""
        topic = self.client.requests[-1][0].replace("/request/", "/response/")
        result = {"status": "error", "error": error} if error else {"status": "ok"}
        await self.send_message(topic, {**result, "transaction": self.client.transactions[-1]})

    async def send_info(self, cache_state=True, version="2.15.0", **config):
        defaults = {"advanced": {"cache_state": cache_state}, "availability": {"enabled": True}}
        await self.send_message("bridge/info", {"version": version, "config": defaults | config})

    async def start_bridge(self, *entries, **info):
        await self.send_message("bridge/state", {"state": "online"})
        await self.send_info(**info)
        await self.send_message("bridge/devices", entries)

    async def restart_bridge(self):
        await self.send_message("bridge/state", {"state": "offline"})
        await self.send_message("bridge/state", {"state": "online"})

    async def complete_refresh(self, name, **values):
        """Answer the driver's initial read of a device, and clear the recorded traffic."""
        await self.advance_time(2)
        await self.send_report(name, **values)
        await self.send_response()
        await self.advance_time(1)
        self.events.clear()
        self.client.requests.clear()

    async def disconnect_broker(self):
        self.client.queue.put_nowait(None)
        await run_pending_tasks()
