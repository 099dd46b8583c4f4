"""Distinguishes a gateway's missed heartbeats from the server's own downtime."""

from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from luxward.ingestion.models import ServerUptime

RECORD_INTERVAL = timedelta(seconds=10)
MAX_RECORD_GAP = timedelta(seconds=60)


@transaction.atomic
def record_uptime() -> None:
    now = timezone.now()
    defaults = {"available_since": now, "last_seen_at": now}
    uptime, _ = ServerUptime.objects.select_for_update().get_or_create(id=1, defaults=defaults)
    if now - uptime.last_seen_at > MAX_RECORD_GAP:
        uptime.available_since = now
    uptime.last_seen_at = now
    uptime.save()


def has_downtime_since(start: datetime) -> bool:
    uptime = ServerUptime.objects.first()
    if uptime is None:
        return False
    return uptime.available_since > start or timezone.now() - uptime.last_seen_at > MAX_RECORD_GAP
