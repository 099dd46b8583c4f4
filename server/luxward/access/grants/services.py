from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from luxward.access.doors.selectors import list_doors
from luxward.access.grants.selectors import list_grant_holders, list_grants
from luxward.access.models import DoorGrant
from luxward.core.errors import FieldError
from luxward.core.models import assign_fields
from luxward.core.selectors import get_objects_or_404
from luxward.core.time_windows import validate_date_order, validate_window
from luxward.sites.events import publish_rights_change
from luxward.sites.locks import lock_site
from luxward.sites.models import Site
from luxward.sites.selectors import list_current_memberships
from luxward_control.time_windows import get_day_index, list_days


@transaction.atomic
def create_grants(
    *,
    site: Site,
    device_ids: list[UUID],
    membership_id: UUID | None = None,
    group_id: UUID | None = None,
    **terms: Any,
) -> list[DoorGrant]:
    """Give one member or one group a grant with the same `terms` for each door."""
    lock_site(site.id)
    if membership_id:
        memberships = list_current_memberships().filter(site=site)
        terms["membership"] = get_object_or_404(memberships, id=membership_id)
    else:
        terms["group"] = get_object_or_404(site.access_groups, id=group_id)
    get_objects_or_404(site.zones.all(), terms.get("disarm_zone_ids", []))
    doors = get_objects_or_404(list_doors().filter(site=site), device_ids)

    grants = [DoorGrant(site=site, device=door, **terms) for door in doors]
    _validate_terms(grants[0])
    DoorGrant.objects.bulk_create(grants)
    publish_rights_change(site, list_grant_holders(grants))
    return grants


@transaction.atomic
def update_grant(*, site: Site, grant_id: UUID, terms: dict[str, Any]) -> DoorGrant:
    lock_site(site.id)
    grant = get_object_or_404(list_grants(), id=grant_id)
    get_objects_or_404(site.zones.all(), terms.get("disarm_zone_ids", []))
    assign_fields(grant, terms)
    _validate_terms(grant)
    grant.save()
    publish_rights_change(site, list_grant_holders([grant]))
    return grant


@transaction.atomic
def delete_grant(grant: DoorGrant) -> None:
    lock_site(grant.site_id)
    publish_rights_change(grant.site, list_grant_holders([grant]))
    grant.delete()


def _validate_terms(grant: DoorGrant) -> None:
    validate_window(grant.window, end_field="to")
    if grant.valid_from is None or grant.valid_until is None:
        return
    validate_date_order(grant.valid_from, grant.valid_until, last_field="valid_until")
    first_days = [day for day in list_days(grant.valid_from, 7) if day <= grant.valid_until]
    if grant.window.days.isdisjoint(map(get_day_index, first_days)):
        message = _("None of the chosen days falls between these dates.")
        raise FieldError("days", "no_valid_day", message)
