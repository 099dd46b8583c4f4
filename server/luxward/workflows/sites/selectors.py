from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet

from luxward.accounts.models import User
from luxward.alerts.models import Alert, AlertState
from luxward.devices.models import Device, DeviceState, Gateway, GatewayStatus
from luxward.energy.selectors import get_today_kwh_by_site
from luxward.sites.models import Membership, Role, Site
from luxward.sites.selectors import list_active_memberships
from luxward.sites.timezones import get_utc_offset_minutes
from luxward.zones.artwork import get_default_artwork
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType


@dataclass(frozen=True)
class SiteOverview:
    """A site as one member sees it."""

    site: Site
    role: str
    summary: dict[str, float | None] | None

    @property
    def energy_policy(self) -> Site | None:
        return None if self.role == Role.OCCUPANT else self.site

    @property
    def artwork(self) -> str:
        return get_default_artwork(self.site)

    @property
    def utc_offset_minutes(self) -> int:
        return get_utc_offset_minutes(self.site.timezone)


def list_site_overviews(memberships: QuerySet[Membership]) -> list[SiteOverview]:
    rows = list(memberships.select_related("site").order_by("site__created_at", "site_id"))
    is_managed = Q(site_id__in=[row.site_id for row in rows if row.can_manage])
    lit_lights = Device.objects.filter(
        type=DeviceType.LIGHT, state=DeviceState.ONLINE, last_reading__on=True
    )
    offline_gateways = Gateway.objects.filter(status=GatewayStatus.OFFLINE)
    counts = {
        "zone_count": _count_by_site(Zone.objects.filter(is_managed)),
        "lit_zone_count": _count_by_site(lit_lights.filter(is_managed), "zone_id"),
        "gateway_count": _count_by_site(Gateway.objects.filter(is_managed)),
        "offline_gateway_count": _count_by_site(offline_gateways.filter(is_managed)),
        "open_alert_count": _count_by_site(Alert.objects.filter(is_managed, state=AlertState.OPEN)),
    }

    today_kwh = get_today_kwh_by_site([row.site for row in rows if row.can_manage])

    def build_summary(site: Site) -> dict[str, float | None]:
        site_counts = {name: by_site.get(site.id, 0) for name, by_site in counts.items()}
        return {"today_kwh": today_kwh.get(site.id), **site_counts}

    return [
        SiteOverview(row.site, row.role, build_summary(row.site) if row.can_manage else None)
        for row in rows
    ]


def get_site_overview(user: User, site_id: UUID) -> SiteOverview:
    [overview] = list_site_overviews(list_active_memberships().filter(user=user, site_id=site_id))
    return overview


def _count_by_site(rows: QuerySet[Any], field: str = "id") -> dict[UUID, int]:
    return dict(rows.values_list("site_id").annotate(Count(field, distinct=True)))
