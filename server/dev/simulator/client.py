"""A client of the control API that finds gateways and devices by name or serial."""

import json
from collections.abc import Collection
from contextlib import closing
from http.client import HTTPConnection
from typing import Any

from dev.simulator.schemas import DeviceSummary, GatewaySummary
from luxward_control.devices import DeviceType
from luxward_control.serials import normalize_serial


class SimulatorError(Exception):
    """A failure whose message is shown to the user of the command line."""


class SimulatorClient:
    def __init__(self, port: int) -> None:
        self._port = port

    def send_request(self, method: str, path: str, body: object = None) -> Any:
        try:
            with closing(HTTPConnection("127.0.0.1", self._port, timeout=10)) as connection:
                connection.request(method, path, None if body is None else json.dumps(body))
                response = connection.getresponse()
                payload = json.load(response)
        except (OSError, json.JSONDecodeError) as error:
            raise SimulatorError(
                f"No simulator answers on port {self._port}. Start it with `npm run dev`."
            ) from error
        if response.status >= 400:
            raise SimulatorError(payload["error"])
        return payload

    def list_gateways(self) -> list[GatewaySummary]:
        payloads = self.send_request("GET", "/gateways")
        return [GatewaySummary.model_validate(payload) for payload in payloads]

    def find_gateway(self, target: str) -> GatewaySummary:
        """Return the gateway whose serial or name is `target`, or that serves that room."""
        for gateway in self.list_gateways():
            rooms = {device.room for device in gateway.devices}
            if _matches_any(target, gateway.serial, gateway.name, *rooms):
                return gateway
        raise SimulatorError(f'No gateway matches "{target}". The `list` command shows them.')

    def find_devices(self, target: str, types: Collection[DeviceType]) -> list[DeviceSummary]:
        """Return the devices of `types` whose serial, name, room or "room/name" is `target`."""
        devices = [
            device
            for gateway in self.list_gateways()
            for device in gateway.devices
            if device.type in types
            and _matches_any(target, device.serial, device.name, device.room, format_path(device))
        ]
        if not devices:
            description = f"{next(iter(types))} device" if len(types) == 1 else "device"
            raise SimulatorError(
                f'No {description} matches "{target}". The `list` command shows the rooms.'
            )
        if len({device.room for device in devices}) > 1:
            example = format_path(devices[0])
            raise SimulatorError(f'Several rooms have "{target}". Name one, as in "{example}".')
        return devices


def format_path(device: DeviceSummary) -> str:
    return f"{device.room}/{device.name}"


def _matches_any(target: str, *candidates: str) -> bool:
    """Compare names as serials are compared: without case, spaces or dashes."""
    return normalize_serial(target) in map(normalize_serial, candidates)
