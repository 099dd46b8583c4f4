"""Everything that a gateway keeps across restarts, in one SQLite file."""

import secrets
import sqlite3
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from enum import IntEnum
from pathlib import Path
from uuid import UUID

from luxward_control.devices import ReadingKind
from luxward_control.messages import (
    CommandAck,
    CommandMessage,
    ConfigZone,
    DeviceAddress,
    GatewayConfig,
    GatewayEvent,
)
from luxward_control.modes import ZoneMode
from luxward_control.serials import derive_gateway_serial

COMMAND_RETENTION = timedelta(days=1)
# Covers 7 days of 200 devices that each report every 25 s.
MAX_BUFFERED_EVENTS = 5_000_000

# With a weaker `synchronous`, a power cut could roll back a sequence that the server has stored.
SCHEMA = """
PRAGMA journal_mode = WAL;
PRAGMA synchronous = FULL;
CREATE TABLE IF NOT EXISTS gateway (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    secret TEXT NOT NULL,
    last_sequence INTEGER NOT NULL,
    config TEXT
);
CREATE TABLE IF NOT EXISTS zones (id TEXT PRIMARY KEY, zone TEXT NOT NULL);
CREATE TABLE IF NOT EXISTS events (
    sequence INTEGER PRIMARY KEY,
    priority INTEGER NOT NULL,
    event TEXT NOT NULL
);
CREATE INDEX IF NOT EXISTS events_priority ON events (priority);
CREATE TABLE IF NOT EXISTS commands (
    id TEXT PRIMARY KEY,
    expires_at REAL NOT NULL,
    result TEXT NOT NULL
);
CREATE INDEX IF NOT EXISTS commands_expires_at ON commands (expires_at);
CREATE TABLE IF NOT EXISTS pending_relocks (address TEXT PRIMARY KEY, command_id TEXT NOT NULL);
"""


class EventPriority(IntEnum):
    """A full buffer drops the oldest events of the lowest priority."""

    MEASUREMENT = 0
    STATE = 1
    SECURITY = 2


@dataclass(frozen=True)
class Identity:
    secret: str = field(default_factory=lambda: secrets.token_hex(32), repr=False)
    last_sequence: int = 0


class GatewayStorage:
    def __init__(
        self,
        path: Path,
        initial_identity: Identity | None = None,
        max_event_count: int = MAX_BUFFERED_EVENTS,
    ) -> None:
        """Open `path`. A new file gets `initial_identity`, by default a random one."""
        identity = initial_identity or Identity()
        path.touch(mode=0o600)
        self._database = sqlite3.connect(path)
        self._database.executescript(SCHEMA)
        self._commit_statement(
            "INSERT OR IGNORE INTO gateway (id, secret, last_sequence) VALUES (1, ?, ?)",
            identity.secret,
            identity.last_sequence,
        )
        self.secret: str = self._database.execute("SELECT secret FROM gateway").fetchone()[0]
        self.serial = derive_gateway_serial(self.secret)
        self._max_event_count = max_event_count
        self._event_count: int = self._database.execute("SELECT count(*) FROM events").fetchone()[0]

    def close(self) -> None:
        self._database.close()

    def get_config(self) -> GatewayConfig | None:
        (config,) = self._database.execute("SELECT config FROM gateway").fetchone()
        return GatewayConfig.model_validate_json(config) if config else None

    def save_config(self, config: GatewayConfig) -> None:
        self._commit_statement("UPDATE gateway SET config = ?", config.model_dump_json())

    def list_zones(self) -> list[ConfigZone]:
        """Return the config's zones, with the changes that the gateway has made to them."""
        rows = self._database.execute("SELECT zone FROM zones")
        return [ConfigZone.model_validate_json(zone) for (zone,) in rows]

    def save_zone(self, zone: ConfigZone) -> None:
        statement = "INSERT OR REPLACE INTO zones VALUES (?, ?)"
        self._commit_statement(statement, str(zone.id), zone.model_dump_json())

    def replace_zones(self, zones: Iterable[ConfigZone]) -> None:
        rows = [(str(zone.id), zone.model_dump_json()) for zone in zones]
        with self._database:
            self._database.execute("DELETE FROM zones")
            self._database.executemany("INSERT INTO zones VALUES (?, ?)", rows)

    def get_last_sequence(self) -> int:
        return int(self._database.execute("SELECT last_sequence FROM gateway").fetchone()[0])

    def append_events(self, events: Sequence[GatewayEvent]) -> None:
        """Store one or more `events`, whose sequences continue from `get_last_sequence`."""
        rows = [
            (event.sequence, _get_priority(event), event.model_dump_json(exclude_none=True))
            for event in events
        ]
        excess_count = max(self._event_count + len(rows) - self._max_event_count, 0)
        with self._database:
            self._database.executemany("INSERT INTO events VALUES (?, ?, ?)", rows)
            self._database.execute("UPDATE gateway SET last_sequence = ?", [events[-1].sequence])
            self._database.execute(
                "DELETE FROM events WHERE sequence IN"
                " (SELECT sequence FROM events ORDER BY priority, sequence LIMIT ?)",
                [excess_count],
            )
        self._event_count += len(rows) - excess_count

    def list_events(self, limit: int) -> list[GatewayEvent]:
        rows = self._database.execute("SELECT event FROM events ORDER BY sequence LIMIT ?", [limit])
        return [GatewayEvent.model_validate_json(event) for (event,) in rows]

    def delete_events(self, last_sequence: int) -> None:
        self._event_count -= self._commit_statement(
            "DELETE FROM events WHERE sequence <= ?", last_sequence
        )

    def get_command_result(self, command_id: UUID) -> CommandAck | None:
        query = "SELECT result FROM commands WHERE id = ?"
        row = self._database.execute(query, [str(command_id)]).fetchone()
        return CommandAck.model_validate_json(row[0]) if row else None

    def save_command_result(self, command: CommandMessage, result: CommandAck) -> None:
        """Store `result` without its state, which would be stale in a repeated acknowledgement."""
        result_json = result.model_dump_json(exclude={"state"})
        cutoff = (command.expires_at - COMMAND_RETENTION).timestamp()
        with self._database:
            self._database.execute("DELETE FROM commands WHERE expires_at < ?", [cutoff])
            self._database.execute(
                "INSERT OR REPLACE INTO commands VALUES (?, ?, ?)",
                [str(command.id), command.expires_at.timestamp(), result_json],
            )

    def get_pending_relocks(self) -> dict[DeviceAddress, UUID]:
        """Return the doors that may be unlocked, each with the id of its latest unlock command."""
        rows = self._database.execute("SELECT address, command_id FROM pending_relocks")
        return {
            DeviceAddress.model_validate_json(address): UUID(command_id)
            for address, command_id in rows
        }

    def save_pending_relock(self, address: DeviceAddress, command_id: UUID) -> None:
        statement = "INSERT OR REPLACE INTO pending_relocks VALUES (?, ?)"
        self._commit_statement(statement, address.model_dump_json(), str(command_id))

    def delete_pending_relock(self, command_id: UUID) -> None:
        self._commit_statement("DELETE FROM pending_relocks WHERE command_id = ?", str(command_id))

    def _commit_statement(self, statement: str, *parameters: str | int) -> int:
        """Commit `statement`, and return the number of rows that it changed."""
        with self._database:
            return self._database.execute(statement, parameters).rowcount


def _get_priority(event: GatewayEvent) -> EventPriority:
    if event.access or (event.zone_mode and event.zone_mode.mode is ZoneMode.ANTITHEFT):
        return EventPriority.SECURITY
    if event.reading and event.reading.kind is not ReadingKind.OCCUPANCY:
        return EventPriority.MEASUREMENT
    return EventPriority.STATE
