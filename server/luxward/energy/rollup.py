"""Keeps a site's buckets current. It runs off the ingestion path and takes no zone lock."""

import logging
from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from luxward.core.collections import group_by
from luxward.energy.baseline import record_baseline_days
from luxward.energy.counter import MAX_GAP
from luxward.energy.energy_rollup import rebuild_energy_buckets
from luxward.energy.models import RollupRequest
from luxward.energy.occupancy_rollup import rebuild_occupancy_buckets
from luxward.sites.locks import lock_site
from luxward.sites.models import Site

logger = logging.getLogger(__name__)

# Each rollup overlaps the previous one by twice this, so only later data needs a request.
MAX_REPORT_DELAY = timedelta(minutes=2)


def request_late_rollups(changes: Iterable[tuple[UUID, datetime]], now: datetime) -> None:
    """Take the site id and the time of each new meter reading and occupancy transition."""
    late_changes = (change for change in changes if change[1] < now - MAX_REPORT_DELAY)
    RollupRequest.objects.bulk_create(
        RollupRequest(site_id=site_id, since=min(at for _, at in site_changes))
        for site_id, site_changes in group_by(late_changes, lambda change: change[0]).items()
    )


@transaction.atomic
def roll_up_site(site_id: UUID) -> None:
    site, now = lock_site(site_id), timezone.now()
    requests = list(site.rollup_requests.all())
    rolled_up_until = (site.rolled_up_at or site.created_at) - 2 * MAX_REPORT_DELAY
    since = min([rolled_up_until, *(request.since for request in requests)])

    rebuild_energy_buckets(site, since)
    since = max(since, site.created_at - MAX_GAP)
    rebuild_occupancy_buckets(site, since, now)
    record_baseline_days(site, since, now)

    RollupRequest.objects.filter(id__in=[request.id for request in requests]).delete()
    Site.objects.filter(id=site.id).update(rolled_up_at=now)


def roll_up_all_sites() -> None:
    """Start with the least recently rolled up. A site that raises does not stop the others."""
    sites = Site.objects.filter(deleted_at=None).order_by("rolled_up_at")
    for site_id in sites.values_list("id", flat=True):
        try:
            roll_up_site(site_id)
        except Exception:
            logger.exception("Rollup of site %s failed", site_id)
