from collections.abc import Callable
from typing import ParamSpec, TypeVar

from asgiref.sync import sync_to_async
from django.db import close_old_connections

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
