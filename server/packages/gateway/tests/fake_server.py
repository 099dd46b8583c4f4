"""The server side of the gateway protocol, on a real Socket.IO server on loopback."""

import asyncio
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import socketio
from aiohttp import web

from luxward_control.messages import GATEWAY_NAMESPACE

ZONE_ID = str(uuid4())


async def wait_until(predicate):
    async with asyncio.timeout(10):
        while True:
            if predicate():
                return
            await asyncio.sleep(0.005)


class FakeServer(socketio.AsyncNamespace):
    def __init__(self):
        super().__init__(GATEWAY_NAMESPACE)
        self.url = None
        self.sid = None
        self.site_id = str(uuid4())
        self.devices = []
        self.zones = []
        self.refusal = None
        self.clock_offset = timedelta()
        self.commands_on_connect = []
        self.report_errors = []
        self.reports_allowed = asyncio.Event()
        self.reports_allowed.set()
        self.heartbeat_count = 0
        self.auths = []
        self.reports = []
        self.events = []
        self.acks = []
        self.inventories = []

    def get_time(self):
        return datetime.now(UTC) + self.clock_offset

    def set_time(self, text):
        self.clock_offset = datetime.fromisoformat(text) - datetime.now(UTC)

    async def on_connect(self, sid, environ, auth):
        self.auths.append(auth)
        if self.refusal:
            raise socketio.exceptions.ConnectionRefusedError(self.refusal)
        self.sid = sid
        for command in self.commands_on_connect:
            await self.send_command(command)
        await self.send_config()

    async def on_heartbeat(self, sid, payload):
        self.heartbeat_count += 1
        return {"serverTime": self.get_time().isoformat()}

    async def on_report(self, sid, report):
        self.reports.append(report)
        await self.reports_allowed.wait()
        if self.report_errors:
            return {"error": self.report_errors.pop()}
        last_sequence = self.events[-1]["sequence"] if self.events else 0
        self.events += [event for event in report["events"] if event["sequence"] > last_sequence]
        return {"lastSequence": self.events[-1]["sequence"]}

    async def on_inventory(self, sid, inventory):
        self.inventories.append(inventory["devices"])

    async def send_config(self):
        devices = [{**address.to_payload(), "zoneId": ZONE_ID} for address in self.devices]
        zones = [zone.to_payload() for zone in self.zones]
        config = {"siteId": self.site_id, "timezone": "UTC", "devices": devices, "zones": zones}
        await self.emit("config", config, to=self.sid)

    def build_command(self, address, action, value=None):
        return {
            **address.to_payload(),
            "id": str(uuid4()),
            "action": action,
            "value": value or {},
            "expiresAt": (self.get_time() + timedelta(seconds=15)).isoformat(),
        }

    async def send_command(self, command):
        await self.emit("command", command, to=self.sid)

    async def send_device_request(self, event, address):
        await self.emit(event, address.to_payload(), to=self.sid)

    async def run_command(self, address, action, value=None):
        """Send a command and return its final acknowledgement."""
        command = self.build_command(address, action, value)
        await self.send_command(command)
        await wait_until(lambda: self.list_results(command))
        return self.list_results(command)[0]

    def list_results(self, command):
        return [ack for ack in self.acks if ack["id"] == command["id"] and ack["status"] != "sent"]

    def list_contents(self, address, key):
        events = [event for event in self.events if event["serial"] == address.serial]
        return [event[key] for event in events if key in event]


@asynccontextmanager
async def run_fake_server():
    server = FakeServer()
    socket_server = socketio.AsyncServer(async_mode="aiohttp", monitor_clients=False)
    socket_server.register_namespace(server)
    socket_server.on("command:ack", lambda sid, ack: server.acks.append(ack), GATEWAY_NAMESPACE)
    application = web.Application()
    socket_server.attach(application)
    runner = web.AppRunner(application, shutdown_timeout=0.1)
    await runner.setup()
    await web.TCPSite(runner, "127.0.0.1", 0).start()
    server.url = f"http://127.0.0.1:{runner.addresses[0][1]}"
    yield server
    await runner.cleanup()
