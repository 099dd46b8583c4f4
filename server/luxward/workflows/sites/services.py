from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils.translation import gettext as _

from luxward.core.errors import FieldError
from luxward.core.models import assign_fields
from luxward.core.selectors import get_objects_or_404
from luxward.schedules.calendar_changes import apply_calendar_change
from luxward.sites.events import publish_rights_change
from luxward.sites.locks import lock_site
from luxward.sites.selectors import list_active_memberships
from luxward.zones.locks import lock_zones
from luxward_control.devices import DeviceType


@transaction.atomic
def update_site(*, site_id: UUID, changes: dict[str, Any]) -> None:
    site = lock_site(site_id)
    assign_fields(site, changes)
    get_objects_or_404(site.devices.filter(type=DeviceType.METER), site.sub_meter_ids)
    if site.tariff_per_kwh and not site.currency:
        raise FieldError("currency", "required", _("Choose the tariff's currency."))
    site.save()
    apply_calendar_change(site, lock_zones(Q(site=site)))
    publish_rights_change(site, list_active_memberships().filter(site=site))
