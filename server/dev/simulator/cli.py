"""Control the simulated gateways of a running `npm run dev`."""

import argparse
import os
import sys
from collections.abc import Collection, Iterator, Sequence

from dev.simulator.client import SimulatorClient, SimulatorError, format_path
from dev.simulator.devices import INITIAL_STATES, SENSOR_PROFILES
from dev.simulator.schemas import DEFAULT_PORT, AccessKind, Behaviour, DeviceSummary, GatewaySummary
from luxward_control.devices import DeviceType

SENSOR_TYPES = {str(sensor.kind): device_type for device_type, sensor in SENSOR_PROFILES.items()}
BATTERY_TYPES = [
    device_type for device_type, state in INITIAL_STATES.items() if state.battery_percent
]
TARGET_COMMANDS = {
    "show": "print the serial and state of a device, or of a room's devices",
    "motion": "trigger a room's motion sensor",
    "reading": "set a sensor's reading",
    "switch": "set lights to a level at the wall switch",
    "door": "use a card or a key at a door, or force it open",
    "battery": "set the battery level of a sensor or a door lock",
    "offline": "take devices off the network",
    "online": "bring devices back",
    "gateway": "make a gateway acknowledge, stay silent or disconnect",
}


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="npm run simulate --", description=__doc__)
    subparsers = parser.add_subparsers(dest="command", required=True)
    subparsers.add_parser("list", help="print the gateways, their rooms and the spare serials")
    commands = {}
    for name, description in TARGET_COMMANDS.items():
        commands[name] = subparsers.add_parser(name, help=description)
        commands[name].add_argument("target", help='a name, a serial or "room/device", in any case')
    commands["reading"].add_argument("kind", type=str.lower, choices=SENSOR_TYPES)
    commands["reading"].add_argument("value", type=parse_number)
    commands["switch"].add_argument("level", type=parse_number, help="0 (off) to 100")
    commands["battery"].add_argument("percent", type=parse_number, help="0 to 100")
    commands["door"].add_argument("kind", type=str.lower, choices=list(map(str, AccessKind)))
    commands["gateway"].add_argument("behaviour", type=str.lower, choices=list(map(str, Behaviour)))
    return parser


def parse_number(text: str) -> float:
    try:
        return float(text.replace(",", ".").removesuffix("%"))
    except ValueError:
        raise argparse.ArgumentTypeError(f'"{text}" is not a number') from None


def run_command(client: SimulatorClient, options: argparse.Namespace) -> Iterator[str]:
    """Run the parsed command, and yield its output lines."""

    def post_to_devices(types: Collection[DeviceType], route: str, body: object) -> Iterator[str]:
        for device in client.find_devices(options.target, types):
            payload = client.send_request("POST", f"/devices/{device.serial}/{route}", body)
            yield format_device(DeviceSummary.model_validate(payload))

    match options.command:
        case "list":
            yield "\n\n".join(map(format_gateway, client.list_gateways()))
        case "show":
            yield from map(format_device, client.find_devices(options.target, list(DeviceType)))
        case "motion":
            yield from post_to_devices([DeviceType.PIR], "motion", {})
        case "reading":
            reading = {"kind": options.kind, "value": options.value}
            yield from post_to_devices([SENSOR_TYPES[options.kind]], "readings", reading)
        case "switch":
            yield from post_to_devices([DeviceType.LIGHT], "state", {"level": options.level})
        case "door":
            yield from post_to_devices([DeviceType.DOOR], "access", {"kind": options.kind})
        case "battery":
            yield from post_to_devices(BATTERY_TYPES, "state", {"batteryPercent": options.percent})
        case "offline" | "online":
            state = {"online": options.command == "online"}
            yield from post_to_devices(list(DeviceType), "state", state)
        case "gateway":
            gateway = client.find_gateway(options.target)
            path = f"/gateways/{gateway.serial}/behaviour"
            client.send_request("PUT", path, {"behaviour": options.behaviour})
            yield f"{gateway.name}: {options.behaviour}"


def format_gateway(gateway: GatewaySummary) -> str:
    status = "connected" if gateway.is_connected else "not connected"
    rooms = dict.fromkeys(device.room for device in gateway.devices)
    lines = [
        f"{gateway.name}  {gateway.serial}  ({status}, {gateway.behaviour})",
        f"  Rooms: {', '.join(rooms)}",
    ]
    if spares := [device for device in gateway.devices if device.is_spare]:
        lines.append("  Spare devices to add in the app:")
        lines += [f"    {spare.serial}  {spare.type:<6}  {format_path(spare)}" for spare in spares]
    return "\n".join(lines)


def format_device(device: DeviceSummary) -> str:
    fields = device.state.to_payload()
    if device.reading:
        fields[device.reading.kind] = device.reading.value
    values = [f"{name}={str(value).lower().removesuffix('.0')}" for name, value in fields.items()]
    return f"{device.serial}  {format_path(device)}: {' '.join(values)}"


def main(arguments: Sequence[str]) -> int:
    options = build_parser().parse_args(arguments or ["--help"])
    client = SimulatorClient(int(os.environ.get("SIMULATOR_PORT", DEFAULT_PORT)))
    try:
        for line in run_command(client, options):
            print(line)
    except SimulatorError as error:
        print(error, file=sys.stderr)
        return 1
    return 0


if __name__ == "__main__":
    sys.exit(main(sys.argv[1:]))
