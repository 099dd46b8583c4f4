from collections.abc import Collection
from datetime import datetime
from typing import Any

from django.utils import timezone

from luxward.sites.models import Site
from luxward.zones.artwork import get_default_artwork
from luxward.zones.models import Zone


def create_zone(*, site: Site, name: str, artwork: str | None = None, **settings: Any) -> Zone:
    artwork = artwork or get_default_artwork(site)
    return Zone.objects.create(site=site, name=name, artwork=artwork, **settings)


def request_evaluation(*, zones: Collection[Zone], at: datetime) -> None:
    """Have the deadline sweep evaluate the locked `zones` at `at`."""
    Zone.objects.filter(id__in=[zone.id for zone in zones]).update(next_evaluation_at=at)


def request_calendar_refresh(zones: Collection[Zone]) -> None:
    """Have the deadline sweep apply a change of the locked `zones`' schedules or site time."""
    rows = Zone.objects.filter(id__in=[zone.id for zone in zones])
    rows.update(is_calendar_changed=True, next_evaluation_at=timezone.now())
