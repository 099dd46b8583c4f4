"""Everything that a gateway keeps across restarts, in one SQLite file."""

import secrets
import sqlite3
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from luxward_control.messages import (
    CommandAck,
    CommandMessage,
    DeviceAddress,
    GatewayConfig,
    GatewayEvent,
)
from luxward_control.serials import derive_gateway_serial

COMMAND_RETENTION = timedelta(days=1)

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
CREATE TABLE IF NOT EXISTS events (sequence INTEGER PRIMARY KEY, event TEXT NOT NULL);
CREATE TABLE IF NOT EXISTS commands (
    id TEXT PRIMARY KEY,
    expires_at REAL NOT NULL,
    result TEXT NOT NULL
);
CREATE INDEX IF NOT EXISTS commands_expires_at ON commands (expires_at);
CREATE TABLE IF NOT EXISTS pending_relocks (address TEXT PRIMARY KEY, command_id TEXT NOT NULL);
"""


@dataclass(frozen=True)
class Identity:
    secret: str = field(default_factory=lambda: secrets.token_hex(32), repr=False)
    last_sequence: int = 0


class GatewayStorage:
    def __init__(self, path: Path, initial_identity: Identity | None = None) -> None:
        """Open `path`. A new file gets `initial_identity`, by default a random one."""
        identity = initial_identity or Identity()
        path.touch(mode=0o600)
        self._database = sqlite3.connect(path)
        self._database.executescript(SCHEMA)
        self._write(
            "INSERT OR IGNORE INTO gateway (id, secret, last_sequence) VALUES (1, ?, ?)",
            identity.secret,
            identity.last_sequence,
        )
        self.secret: str = self._database.execute("SELECT secret FROM gateway").fetchone()[0]
        self.serial = derive_gateway_serial(self.secret)

    def close(self) -> None:
        self._database.close()

    def get_config(self) -> GatewayConfig | None:
        (config,) = self._database.execute("SELECT config FROM gateway").fetchone()
        return GatewayConfig.model_validate_json(config) if config else None

    def save_config(self, config: GatewayConfig) -> None:
        self._write("UPDATE gateway SET config = ?", config.model_dump_json())

    def get_last_sequence(self) -> int:
        return int(self._database.execute("SELECT last_sequence FROM gateway").fetchone()[0])

    def append_events(self, events: Sequence[GatewayEvent]) -> None:
        """Store one or more `events`, whose sequences continue from `get_last_sequence`."""
        rows = [(event.sequence, event.model_dump_json(exclude_none=True)) for event in events]
        with self._database:
            self._database.executemany("INSERT INTO events VALUES (?, ?)", rows)
            self._database.execute("UPDATE gateway SET last_sequence = ?", [events[-1].sequence])

    def list_events(self, limit: int) -> list[GatewayEvent]:
        rows = self._database.execute("SELECT event FROM events ORDER BY sequence LIMIT ?", [limit])
        return [GatewayEvent.model_validate_json(event) for (event,) in rows]

    def delete_events(self, last_sequence: int) -> None:
        self._write("DELETE FROM events WHERE sequence <= ?", last_sequence)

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
        self._write(statement, address.model_dump_json(), str(command_id))

    def delete_pending_relock(self, command_id: UUID) -> None:
        self._write("DELETE FROM pending_relocks WHERE command_id = ?", str(command_id))

    def _write(self, statement: str, *parameters: str | int) -> None:
        with self._database:
            self._database.execute(statement, parameters)
