from itertools import count

from django.utils import timezone

from luxward.core.rooms import get_gateway_room
from luxward.ingestion.heartbeats import record_heartbeat
from luxward.ingestion.messages import ReceivedAck, parse_report
from luxward.ingestion.services import ingest_messages
from luxward_control.messages import CommandAck
from tests.factories import DeviceFactory, GatewayFactory
from tests.helpers import run_commit_hooks


class FakeGateway:
    """Exchanges protocol payloads with the ingestion services, without a socket."""

    def __init__(self, zone, events):
        self.row = GatewayFactory(site=zone.site)
        self._zone = zone
        self._events = events
        self._sequences = count(1)
        self._received_command_ids = set()

    def add_device(self, type, **fields):
        return DeviceFactory(**{"gateway": self.row, "zone": self._zone, "type": type} | fields)

    def build_event(self, device, at=None, **content):
        return {
            "sequence": next(self._sequences),
            "at": (at or timezone.now()).isoformat(),
            "serial": device.serial,
            "type": device.type,
            "endpoint": device.endpoint,
            **content,
        }

    def build_reading(self, device, value, at=None):
        kind = {"pir": "occupancy", "meter": "kwh"}.get(device.type, device.type)
        return self.build_event(device, at, reading={"kind": kind, "value": value})

    def send_report(self, *events, has_more=False):
        """Return the `lastSequence` of the server's answer."""
        report = parse_report(self.row.id, {"events": list(events), "hasMore": has_more})
        with run_commit_hooks():
            return ingest_messages([report]).last_sequences[self.row.id]

    def send_reading(self, device, value, at=None):
        self.send_report(self.build_reading(device, value, at))

    def send_motion(self, sensor):
        """Report a 1 and then a 0, in one report."""
        self.send_report(self.build_reading(sensor, 1), self.build_reading(sensor, 0))

    def send_state(self, device, at=None, **state):
        self.send_report(self.build_event(device, at, state={"online": True} | state))

    def send_heartbeat(self):
        with run_commit_hooks():
            record_heartbeat(self.row.id)

    def send_acks(self, commands, status="done", **fields):
        acks = [CommandAck(id=command["id"], status=status, **fields) for command in commands]
        with run_commit_hooks():
            ingest_messages([ReceivedAck(self.row.id, ack) for ack in acks])

    def receive_commands(self):
        """Return the commands sent since the previous call."""
        payloads = self._events.list_payloads("command", get_gateway_room(self.row.id))
        commands = [item for item in payloads if item["id"] not in self._received_command_ids]
        self._received_command_ids.update(command["id"] for command in commands)
        return commands

    def execute_commands(self):
        """Acknowledge the new commands as done, and return each one's action and value."""
        commands = self.receive_commands()
        self.send_acks(commands)
        return [(command["action"], command["value"]) for command in commands]
