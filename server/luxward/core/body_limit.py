"""Refuses an oversized request before Django has buffered it."""

import json
from collections.abc import Awaitable, Callable
from typing import Any

from django.conf import settings

from luxward.core.error_format import build_error_body
from luxward.core.errors import RequestTooLargeError

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodyLimitMiddleware:
    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self._application = application

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        limit = settings.BODY_LIMITS_BY_PATH.get(
            scope["path"], settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        )
        declared_size = int(dict(scope["headers"]).get(b"content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            if declared_size > limit:
                raise RequestTooLargeError
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size > limit:
                raise RequestTooLargeError
            return message

        try:
            await self._application(scope, receive_within_limit, send)
        except RequestTooLargeError as error:
            headers = [(b"content-type", b"application/json")]
            await send(
                {"type": "http.response.start", "status": error.status_code, "headers": headers}
            )
            await send(
                {"type": "http.response.body", "body": json.dumps(build_error_body(error)).encode()}
            )
