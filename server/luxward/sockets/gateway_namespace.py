import logging
from typing import Any
from uuid import UUID

import socketio
from django.utils import timezone
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError

from luxward.core.rooms import get_gateway_room
from luxward.ingestion.connections import (
    GatewayRefusedError,
    authenticate_gateway,
    find_removed_gateway_ids,
    store_inventory,
    synchronize_gateway,
)
from luxward.ingestion.heartbeats import record_heartbeat
from luxward.ingestion.messages import ReceivedAck, describe_error, parse_report
from luxward.sockets.database import refuse_on_database_error, run_with_database
from luxward.sockets.group_commit import GroupCommitter
from luxward_control.messages import (
    GATEWAY_NAMESPACE,
    CommandAck,
    GatewayAuth,
    HeartbeatAck,
    Inventory,
    ReportAck,
)

logger = logging.getLogger(__name__)


class GatewayNamespace(socketio.AsyncNamespace):  # type: ignore[misc]
    def __init__(self, committer: GroupCommitter) -> None:
        super().__init__(GATEWAY_NAMESPACE)
        self._committer = committer
        self._gateway_ids: dict[str, UUID] = {}

    async def trigger_event(self, event: str, *args: Any) -> Any:
        """Route `a:b` to `on_a_b`, and answer an invalid payload with `{error}`."""
        try:
            return await super().trigger_event(event.replace(":", "_"), *args)
        except ValidationError as error:
            description = describe_error(error)
            logger.warning("Refused a gateway's %s message: %s", event, description)
            return {"error": description}

    async def on_connect(self, sid: str, environ: dict[str, Any], payload: Any) -> None:
        try:
            auth = GatewayAuth.model_validate(payload)
            with refuse_on_database_error():
                gateway_id = await run_with_database(authenticate_gateway, auth)
                await run_with_database(record_heartbeat, gateway_id, auth.firmware)
        except ValidationError as error:
            raise ConnectionRefusedError("invalid_credentials") from error
        except GatewayRefusedError as error:
            raise ConnectionRefusedError(str(error)) from error
        await self.enter_room(sid, get_gateway_room(gateway_id))
        self._gateway_ids[sid] = gateway_id
        # A background task lets the connection be accepted before the first event is sent.
        self.server.start_background_task(run_with_database, synchronize_gateway, gateway_id)

    async def on_disconnect(self, sid: str, reason: str) -> None:
        self._gateway_ids.pop(sid, None)

    async def disconnect_removed_gateways(self) -> None:
        connected_ids = set(self._gateway_ids.values())
        removed_ids = await run_with_database(find_removed_gateway_ids, connected_ids)
        for sid, gateway_id in list(self._gateway_ids.items()):
            if gateway_id in removed_ids:
                await self.disconnect(sid)

    async def on_heartbeat(self, sid: str, payload: Any = None) -> dict[str, Any]:
        await run_with_database(record_heartbeat, self._gateway_ids[sid])
        return HeartbeatAck(server_time=timezone.now()).to_payload()

    async def on_report(self, sid: str, payload: Any = None) -> dict[str, Any]:
        report = parse_report(self._gateway_ids[sid], payload)
        last_sequence = await self._committer.commit_message(report)
        if last_sequence is None:
            return ReportAck(error="server_error").to_payload()
        return ReportAck(last_sequence=last_sequence).to_payload()

    async def on_command_ack(self, sid: str, payload: Any = None) -> None:
        ack = CommandAck.model_validate(payload)
        await self._committer.commit_message(ReceivedAck(self._gateway_ids[sid], ack))

    async def on_inventory(self, sid: str, payload: Any = None) -> None:
        inventory = Inventory.model_validate(payload)
        await run_with_database(store_inventory, self._gateway_ids[sid], inventory)
