"""The directory that holds a gateway's database and its instance lock."""

import fcntl
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from luxward_gateway.storage import GatewayStorage

DATABASE_NAME = "gateway.sqlite3"


class AlreadyRunningError(Exception):
    """Another process holds the state directory's lock."""


class StateDirectory:
    def __init__(self, path: Path) -> None:
        path.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._path = path

    @contextmanager
    def acquire_lock(self) -> Iterator[None]:
        """Hold an exclusive `flock`, which the kernel also releases after a crash."""
        lock_path = self._path / "gateway.lock"
        lock_path.touch(mode=0o600)
        with lock_path.open() as lock_file:
            try:
                fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
            except BlockingIOError as error:
                raise AlreadyRunningError(
                    f"another instance is using {self._path}; stop it first"
                ) from error
            yield

    def open_storage(self) -> GatewayStorage:
        # Files restored from a backup can have a wider mode than they were created with.
        for path in self._list_database_files():
            path.chmod(0o600)
        return GatewayStorage(self._path / DATABASE_NAME)

    def delete_storage(self) -> None:
        for path in self._list_database_files():
            path.unlink()

    def _list_database_files(self) -> list[Path]:
        """Return the database with SQLite's `-wal` and `-shm` files."""
        return list(self._path.glob(f"{DATABASE_NAME}*"))
