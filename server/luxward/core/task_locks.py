from collections.abc import Callable

from django.core.cache import cache

LOCK_TIMEOUT_SECONDS = 60


def run_exclusively(function: Callable[[], None]) -> None:
    """Run `function` unless it is running already, so that it cannot occupy every worker."""
    key = f"task_lock:{function.__name__}"
    if cache.add(key, True, LOCK_TIMEOUT_SECONDS):
        try:
            function()
        finally:
            cache.delete(key)
