from datetime import UTC

from django.http import HttpResponse
from django.utils import timezone
from django.utils.translation import gettext as _

from luxward.core.csv_export import create_csv_response
from luxward.energy.report import EnergyPoint, EnergyReport
from luxward.sites.models import Site


def export_energy_report(site: Site, report: EnergyReport) -> HttpResponse:
    header = [
        _("Time (%(timezone)s)") % {"timezone": site.timezone},
        _("Used (kWh)"),
        _("Compared with baseline (kWh)"),
        _("Baseline (kWh)"),
        _("Saved (kWh)"),
        _("Saved (%(currency)s)") % {"currency": site.currency or _("no tariff")},
        _("Note"),
        "UTC",
        _("Meter"),
    ]
    scope_name = report.meter_name or site.name
    rows = [
        [
            f"{point.start.astimezone(site.tzinfo):%Y-%m-%d %H:%M}",
            *_list_figures(site, point.kwh, point.compared_kwh, point.baseline_kwh),
            _describe_coverage(point),
            f"{point.start.astimezone(UTC):%Y-%m-%d %H:%M}",
            scope_name,
        ]
        for point in report.series
        if point.start <= timezone.now()
    ]
    totals = _list_figures(site, report.actual_kwh, report.compared_kwh, report.baseline_kwh)
    rows.append([_("Total"), *totals, _("So far") if report.is_so_far else "", "", scope_name])
    return create_csv_response(f"energy-{report.first_date}-{report.last_date}.csv", header, rows)


def _list_figures(
    site: Site, kwh: float | None, compared_kwh: float | None, baseline_kwh: float | None
) -> list[float | None]:
    saved_kwh = amount = None
    if baseline_kwh is not None and compared_kwh is not None:
        saved_kwh = baseline_kwh - compared_kwh
        amount = saved_kwh * site.tariff_per_kwh if site.tariff_per_kwh else None
    figures = [kwh, compared_kwh, baseline_kwh, saved_kwh, amount]
    return [None if figure is None else round(figure, 3) for figure in figures]


def _describe_coverage(point: EnergyPoint) -> str:
    if point.kwh is None:
        return _("No data")
    return _("Incomplete data") if point.is_partial else ""
