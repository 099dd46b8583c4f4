"""Row locks on zones. A transaction locks gateways first, then zones, each in id order."""

from uuid import UUID

from django.db.models import Q
from rest_framework.exceptions import NotFound

from luxward.zones.models import Zone


def lock_zones(condition: Q, *, skip_locked: bool = False) -> list[Zone]:
    zones = Zone.objects.select_for_update(of=["self"], no_key=True, skip_locked=skip_locked)
    return list(zones.select_related("site").filter(condition).order_by("id"))


def lock_zone(zone_id: UUID) -> Zone:
    """Return the locked zone, or raise `NotFound` if another transaction has deleted it."""
    zones = lock_zones(Q(id=zone_id))
    if not zones:
        raise NotFound
    return zones[0]
