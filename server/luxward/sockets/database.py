import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import ParamSpec, TypeVar

from asgiref.sync import sync_to_async
from django.db import DatabaseError, close_old_connections
from socketio.exceptions import ConnectionRefusedError

logger = logging.getLogger(__name__)

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


async def run_with_database(
    function: Callable[ParametersT, ResultT], *args: ParametersT.args, **kwargs: ParametersT.kwargs
) -> ResultT:
    """Run ORM code in a thread, and return its connection to the pool afterwards."""

    def run_function() -> ResultT:
        try:
            return function(*args, **kwargs)
        finally:
            close_old_connections()

    return await sync_to_async(run_function, thread_sensitive=False)()


@contextmanager
def refuse_on_database_error() -> Iterator[None]:
    """Refuse a connection, so that its client retries. Socket.IO answers no other exception."""
    try:
        yield
    except DatabaseError as error:
        logger.error("Refused a connection after a database error: %r", error)
        raise ConnectionRefusedError("server_error") from error
