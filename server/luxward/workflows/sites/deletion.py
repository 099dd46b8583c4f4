"""A site is detached at once, and its records are deleted afterwards by a task."""

import unicodedata
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from luxward.core.errors import FieldError
from luxward.devices.locks import lock_gateways
from luxward.devices.models import DeviceState
from luxward.energy.models import EnergyBucket, OccupancyBucket
from luxward.occupancy.models import ZoneTransition
from luxward.readings.models import Reading
from luxward.sites.events import publish_rights_change
from luxward.sites.locks import lock_site
from luxward.sites.models import Site
from luxward.sites.selectors import list_current_memberships
from luxward.workflows.people.services import mark_memberships_revoked
from luxward.zones.locks import lock_zones
from luxward.zones.models import ZoneActivity

CHUNK_SIZE = 10_000


@transaction.atomic
def delete_site(*, site_id: UUID, name: str) -> None:
    """End every membership and free every serial, in a time independent of the site's history."""
    site, now = lock_site(site_id), timezone.now()
    if _normalize_name(name) != _normalize_name(site.name):
        raise FieldError("name", "name_mismatch", _("This is not the site's name."))

    memberships = list(list_current_memberships().filter(site=site))
    mark_memberships_revoked(memberships)
    publish_rights_change(site, memberships)

    lock_gateways(Q(site=site))
    lock_zones(Q(site=site))
    site.gateways.update(removed_at=now)
    site.devices.update(state=DeviceState.REMOVED)
    site.zones.update(next_evaluation_at=None, learn_from_occupancy=False)
    site.owner, site.deleted_at = None, now
    site.save()


def purge_deleted_sites() -> None:
    for site in Site.objects.filter(deleted_at__isnull=False):
        for rows in _list_large_tables(site):
            _delete_in_chunks(rows)
        site.delete()


def _list_large_tables(site: Site) -> list[QuerySet[Any]]:
    return [
        Reading.objects.filter(device__site=site),
        EnergyBucket.objects.filter(meter__site=site),
        OccupancyBucket.objects.filter(zone__site=site),
        ZoneTransition.objects.filter(zone__site=site),
        ZoneActivity.objects.filter(zone__site=site),
        site.access_events.all(),
        site.commands.all(),
    ]


def _delete_in_chunks(rows: QuerySet[Any]) -> None:
    """Keep each transaction short, and the memory for cascading deletions bounded."""
    while ids := list(rows.values_list("id", flat=True)[:CHUNK_SIZE]):
        rows.model.objects.filter(id__in=ids).delete()


def _normalize_name(name: str) -> str:
    """Ignore case, spacing, Unicode composition and a phone keyboard's curly apostrophe."""
    text = unicodedata.normalize("NFKC", name).casefold()
    return " ".join(text.replace("\N{RIGHT SINGLE QUOTATION MARK}", "'").split())
