from collections.abc import Collection
from datetime import datetime

from luxward.zones.models import ActivityKind, Zone, ZoneActivity


def build_activity(
    zone: Zone,
    kind: ActivityKind,
    *,
    at: datetime,
    cause: str,
    actor_name: str = "",
    level: int | None = None,
) -> ZoneActivity:
    return ZoneActivity(
        zone=zone,
        kind=kind,
        at=at,
        cause=cause,
        actor_name=actor_name,
        mode=zone.mode,
        level=level,
    )


def record_activity(entries: Collection[ZoneActivity]) -> None:
    ZoneActivity.objects.bulk_create(entries, ignore_conflicts=True)
