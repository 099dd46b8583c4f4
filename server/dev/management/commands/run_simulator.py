import asyncio
import signal
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.db import connection

from dev.demo.sites import DEMO_GATEWAYS
from dev.simulator.api import serve_api
from dev.simulator.driver import LastReadings
from dev.simulator.gateways import open_simulator
from dev.simulator.schemas import DEFAULT_PORT
from luxward.devices.models import Device


class Command(BaseCommand):
    help = "Run the demo sites' gateways and the spare one, with a control API on loopback."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--server-url", default="http://127.0.0.1:8000")
        parser.add_argument("--port", type=int, default=DEFAULT_PORT)

    def handle(self, *args: Any, **options: Any) -> None:
        # A serial that was removed and added again has several rows; the newest comes last.
        devices = Device.objects.exclude(last_reading={}).order_by("created_at")
        last_readings = dict(devices.values_list("serial", "last_reading"))
        connection.close()
        asyncio.run(self.run_simulator(options["server_url"], options["port"], last_readings))

    async def run_simulator(self, server_url: str, port: int, last_readings: LastReadings) -> None:
        stop_requested = asyncio.Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
        async with (
            open_simulator(server_url, last_readings) as simulator,
            serve_api(simulator, port) as bound_port,
        ):
            for layout in DEMO_GATEWAYS:
                simulator.start_gateway(layout)
            self.stdout.write(f"Simulator listening on http://127.0.0.1:{bound_port}")
            self.stdout.flush()
            await stop_requested.wait()
