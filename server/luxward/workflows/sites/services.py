from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from luxward.core.models import assign_fields
from luxward.schedules.calendar_changes import apply_calendar_change
from luxward.sites.events import publish_rights_change
from luxward.sites.locks import lock_site
from luxward.sites.selectors import list_active_memberships
from luxward.zones.locks import lock_zones


@transaction.atomic
def update_site(*, site_id: UUID, changes: dict[str, Any]) -> None:
    site = lock_site(site_id)
    assign_fields(site, changes)
    site.save()
    apply_calendar_change(site, lock_zones(Q(site=site)))
    publish_rights_change(site, list_active_memberships().filter(site=site))
