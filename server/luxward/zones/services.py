from collections.abc import Collection
from datetime import datetime
from typing import Any

from luxward.sites.models import Site
from luxward.zones.artwork import get_default_artwork
from luxward.zones.models import Zone


def create_zone(*, site: Site, name: str, artwork: str | None = None, **settings: Any) -> Zone:
    artwork = artwork or get_default_artwork(site)
    return Zone.objects.create(site=site, name=name, artwork=artwork, **settings)


def request_evaluation(*, zones: Collection[Zone], at: datetime) -> None:
    """Have the deadline sweep evaluate the locked `zones` at `at`."""
    Zone.objects.filter(id__in=[zone.id for zone in zones]).update(next_evaluation_at=at)
