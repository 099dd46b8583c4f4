from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from django.db.models import Q, QuerySet, Sum
from django.utils.timezone import localdate, now

from luxward.core.collections import group_by
from luxward.energy.models import EnergyBucket, OccupancyBucket
from luxward.sites.models import Site
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType
from luxward_control.time_windows import ONE_DAY, get_day_index, get_day_start


def get_today_kwh_by_site(sites: Collection[Site]) -> dict[UUID, float]:
    """Return the main meters' use as of the latest rollup. A site without data has no entry."""
    is_counted = Q(id__in=[])
    for site in sites:
        day_start = get_day_start(localdate(timezone=site.tzinfo), site.tzinfo)
        is_counted |= Q(meter__site=site, start__gte=day_start) & ~Q(
            meter_id__in=site.sub_meter_ids
        )
    # The bounds that all sites share let PostgreSQL use the index on meter and start.
    buckets = EnergyBucket.objects.filter(
        is_counted,
        meter__site__in=sites,
        meter__type=DeviceType.METER,
        start__gte=now() - 2 * ONE_DAY,
    )
    return dict(buckets.values_list("meter__site_id").annotate(Sum("kwh")))


def build_heatmap(site: Site, zones: QuerySet[Zone], days: list[date]) -> list[list[float | None]]:
    """Return the occupied share of each hour (columns) of each weekday (rows, from Sunday)."""
    buckets = OccupancyBucket.objects.filter(
        zone__in=zones,
        start__gte=get_day_start(days[0], site.tzinfo),
        start__lt=get_day_start(days[-1] + ONE_DAY, site.tzinfo),
    )
    rows = buckets.values_list("start").annotate(Sum("occupied_seconds"), Sum("known_seconds"))

    def get_cell(start: datetime) -> tuple[int, int]:
        local_start = start.astimezone(site.tzinfo)
        return get_day_index(local_start), local_start.hour

    shares: list[list[float | None]] = [[None] * 24 for _ in range(7)]
    for (day_index, hour), cell_rows in group_by(rows, lambda row: get_cell(row[0])).items():
        if known_seconds := sum(known for _, _, known in cell_rows):
            shares[day_index][hour] = sum(occupied for _, occupied, _ in cell_rows) / known_seconds
    return shares
