import asyncio
from collections.abc import Iterable
from typing import Any

import socketio
from socketio.exceptions import ConnectionRefusedError

from luxward.accounts.services import hash_token
from luxward.core.events import APP_NAMESPACE
from luxward.sockets.database import refuse_on_database_error, run_with_database
from luxward.sockets.subscriptions import get_rooms_by_token


class AppNamespace(socketio.AsyncNamespace):  # type: ignore[misc]
    """The phones' sockets. A phone only listens, and the server picks its rooms."""

    def __init__(self) -> None:
        super().__init__(APP_NAMESPACE)
        self._token_digests: dict[str, str] = {}
        # The lock prevents an older read of the memberships from replacing a newer one.
        self._room_lock = asyncio.Lock()

    async def on_connect(self, sid: str, environ: dict[str, Any], auth: Any) -> None:
        digest = hash_token(str(auth.get("token")) if isinstance(auth, dict) else "")
        async with self._room_lock:
            with refuse_on_database_error():
                rooms_by_token = await run_with_database(get_rooms_by_token, [digest])
            if digest not in rooms_by_token:
                raise ConnectionRefusedError("authentication_failed")
            await self._set_rooms(sid, rooms_by_token[digest])
            self._token_digests[sid] = digest

    async def on_disconnect(self, sid: str, reason: str) -> None:
        self._token_digests.pop(sid, None)

    async def recheck_sockets(self, rooms: list[str] | None = None) -> None:
        """Apply the present tokens and memberships to this process's sockets in `rooms`, or all."""
        async with self._room_lock:
            participants = self.server.manager.get_participants(self.namespace, rooms)
            digests = self._get_digests(sid for sid, _ in participants)
            if not digests:
                return
            rooms_by_token = await run_with_database(get_rooms_by_token, set(digests.values()))
            # A socket can disconnect during the query.
            for sid, digest in self._get_digests(digests).items():
                if digest in rooms_by_token:
                    await self._set_rooms(sid, rooms_by_token[digest])
                else:
                    await self.disconnect(sid)

    def _get_digests(self, sids: Iterable[str]) -> dict[str, str]:
        return {sid: self._token_digests[sid] for sid in sids if sid in self._token_digests}

    async def _set_rooms(self, sid: str, rooms: set[str]) -> None:
        present_rooms = set(self.rooms(sid)) - {sid}
        for room in present_rooms - rooms:
            await self.leave_room(sid, room)
        for room in rooms - present_rooms:
            await self.enter_room(sid, room)
