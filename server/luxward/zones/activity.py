from collections.abc import Collection
from datetime import datetime
from typing import Any

from luxward.zones.models import ActivityKind, Zone, ZoneActivity


def build_activity(
    zone: Zone, kind: ActivityKind, *, at: datetime, cause: str, **details: Any
) -> ZoneActivity:
    return ZoneActivity(zone=zone, kind=kind, at=at, cause=cause, mode=zone.mode, **details)


def record_activity(entries: Collection[ZoneActivity]) -> None:
    ZoneActivity.objects.bulk_create(entries, ignore_conflicts=True)
