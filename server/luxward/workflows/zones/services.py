from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from luxward.automation.evaluation import evaluate_zones
from luxward.automation.events import publish_zone_deletion
from luxward.automation.live_zone import LiveZone
from luxward.core.models import assign_fields
from luxward.devices.locks import lock_gateways
from luxward.devices.selectors import list_installed_devices
from luxward.devices.services import request_zone_config_refresh
from luxward.sites.locks import lock_site
from luxward.sites.models import Site
from luxward.workflows.devices.services import remove_locked_devices
from luxward.zones.locks import lock_zone
from luxward.zones.services import create_zone


@transaction.atomic
def add_zone(*, site: Site, settings: dict[str, Any]) -> LiveZone:
    [live_zone] = evaluate_zones([create_zone(site=site, **settings)], timezone.now())
    return live_zone


@transaction.atomic
def update_zone(*, zone_id: UUID, changes: dict[str, Any]) -> LiveZone:
    zone = lock_zone(zone_id)
    assign_fields(zone, changes)
    request_zone_config_refresh([zone])
    [live_zone] = evaluate_zones([zone], timezone.now())
    return live_zone


@transaction.atomic
def delete_zone(*, site: Site, zone_id: UUID) -> None:
    """Delete the zone and remove its devices, which keep their history."""
    lock_site(site.id)
    site.memberships.filter(zone_id=zone_id).update(zone=None)
    lock_gateways(Q(site=site))
    zone = lock_zone(zone_id)
    remove_locked_devices(list(list_installed_devices().filter(zone=zone)))
    publish_zone_deletion(zone)
    zone.delete()
