from datetime import date
from typing import Any

from django.db.models import QuerySet

from luxward.access.models import AccessEvent
from luxward.sites.models import Membership
from luxward_control.time_windows import ONE_DAY, get_day_start


def list_access_events(
    membership: Membership,
    *,
    first_date: date | None = None,
    last_date: date | None = None,
    **filters: Any,
) -> QuerySet[AccessEvent]:
    """Return the site's events that the member may read. The dates are in site time."""
    site = membership.site
    events = AccessEvent.objects.filter(site=site, **filters)
    if not membership.can_manage:
        events = events.filter(user=membership.user_id)
    if first_date:
        events = events.filter(at__gte=get_day_start(first_date, site.tzinfo))
    if last_date:
        events = events.filter(at__lt=get_day_start(last_date + ONE_DAY, site.tzinfo))
    return events
