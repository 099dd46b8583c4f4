from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from luxward.automation.evaluation import evaluate_zones
from luxward.automation.events import publish_zone_deletion
from luxward.automation.live_zone import LiveZone
from luxward.core.models import assign_fields
from luxward.devices.locks import lock_gateways
from luxward.devices.selectors import list_installed_devices
from luxward.devices.services import request_zone_config_refresh
from luxward.schedules.calendar_changes import apply_calendar_change
from luxward.sites.locks import lock_site
from luxward.sites.models import Site
from luxward.workflows.devices.services import move_locked_devices, remove_locked_devices
from luxward.zones.locks import lock_zone, lock_zones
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
def delete_zone(*, site: Site, zone_id: UUID, move_devices_to: UUID | None = None) -> None:
    """Delete the zone. Its devices move to the zone `move_devices_to`, or else are removed."""
    lock_site(site.id)
    zone = get_object_or_404(site.zones, id=zone_id)
    site.memberships.filter(zone=zone).update(zone=None)
    lock_gateways(Q(site=site))
    locked_zones = lock_zones(Q(site=site, id__in=[zone_id, move_devices_to]))

    devices = list(list_installed_devices().filter(zone=zone).select_related("site"))
    if move_devices_to:
        move_locked_devices(devices, zones=locked_zones, target_id=move_devices_to)
    else:
        remove_locked_devices(devices)
    evaluate_zones([other for other in locked_zones if other != zone], timezone.now())
    apply_calendar_change(site, [])
    publish_zone_deletion(zone)
    zone.delete()
