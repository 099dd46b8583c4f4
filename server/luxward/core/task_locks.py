from collections.abc import Callable

from django.core.cache import cache


def run_exclusively(function: Callable[[], None], timeout_seconds: int = 60) -> None:
    """Run `function` unless it is running already, so that it cannot occupy every worker."""
    key = f"task_lock:{function.__name__}"
    if cache.add(key, True, timeout_seconds):
        try:
            function()
        finally:
            cache.delete(key)
