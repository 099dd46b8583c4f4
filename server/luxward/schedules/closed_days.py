from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404

from luxward.access.grants.selectors import list_grant_holders
from luxward.core.models import assign_fields
from luxward.core.selectors import get_objects_or_404
from luxward.core.time_windows import validate_date_order
from luxward.schedules.calendar_changes import apply_calendar_change
from luxward.sites.events import publish_rights_change
from luxward.sites.locks import lock_site
from luxward.sites.models import Site
from luxward.zones.locks import lock_zones
from luxward.zones.models import ClosedDay


@transaction.atomic
def save_closed_day(
    *, site: Site, zone_ids: list[UUID], closed_day_id: UUID | None = None, **fields: Any
) -> ClosedDay:
    """Create a closed day, or replace the one with `closed_day_id`."""
    lock_site(site.id)
    closed_day = ClosedDay(site=site)
    if closed_day_id:
        closed_day = get_object_or_404(site.closed_days, id=closed_day_id)
        closed_day.revision += 1
    assign_fields(closed_day, fields)
    validate_date_order(closed_day.first_date, closed_day.last_date, last_field="last_date")
    closed_day.save()

    _apply_change(site, closed_day.zone_ids + zone_ids)
    closed_day.zones.set(get_objects_or_404(site.zones.all(), zone_ids))
    return closed_day


@transaction.atomic
def delete_closed_day(closed_day: ClosedDay) -> None:
    _apply_change(lock_site(closed_day.site_id), closed_day.zone_ids)
    closed_day.delete()


def _apply_change(site: Site, zone_ids: Collection[UUID]) -> None:
    apply_calendar_change(site, lock_zones(Q(site=site, id__in=zone_ids)))
    affected_grants = site.door_grants.filter(valid_on_closed_days=False)
    publish_rights_change(site, list_grant_holders(affected_grants))
