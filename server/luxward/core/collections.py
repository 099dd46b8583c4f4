from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from typing import TypeVar

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT", bound=Hashable)


def group_by(
    items: Iterable[ItemT], get_key: Callable[[ItemT], KeyT]
) -> defaultdict[KeyT, list[ItemT]]:
    """Return `items` by key, in their order. A missing key gives an empty list."""
    groups: defaultdict[KeyT, list[ItemT]] = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return groups
