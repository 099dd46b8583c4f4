import asyncio
from typing import TypeVar

ItemT = TypeVar("ItemT")


async def get_queued_items(queue: asyncio.Queue[ItemT]) -> list[ItemT]:
    """Wait for an item, then remove and return everything in `queue`."""
    items = [await queue.get()]
    while not queue.empty():
        items.append(queue.get_nowait())
    return items
