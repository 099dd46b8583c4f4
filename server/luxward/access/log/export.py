from collections.abc import Iterator

from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast, TruncSecond
from django.http import HttpResponse
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from luxward.access.labels import DENIAL_LABELS, METHOD_LABELS, RESULT_LABELS, UNCONFIRMED_LABELS
from luxward.access.models import AccessEvent
from luxward.core.csv_export import create_csv_response
from luxward.sites.models import Site
from luxward.sites.timezones import get_database_timezone

MAX_ROW_COUNT = 200_000


def export_access_events(site: Site, events: QuerySet[AccessEvent]) -> HttpResponse:
    if events[MAX_ROW_COUNT:].exists():
        message = _("There are more than 200,000 entries. Choose a shorter period.")
        raise ValidationError(message, code="export_too_large")
    time_title = _("Time (%(timezone)s)") % {"timezone": site.timezone}
    header = [time_title, _("Door"), _("Person"), _("E-mail"), _("Result"), _("Method"), _("Note")]
    return create_csv_response("access-log.csv", header, _generate_rows(site, events))


def _generate_rows(site: Site, events: QuerySet[AccessEvent]) -> Iterator[list[object]]:
    lazy_labels = RESULT_LABELS | METHOD_LABELS | DENIAL_LABELS | UNCONFIRMED_LABELS
    labels: dict[str | None, str] = {code: str(label) for code, label in lazy_labels.items()}
    # PostgreSQL formats the times: converting them in Python takes half of the export's time.
    site_time = TruncSecond("at", tzinfo=get_database_timezone(site.timezone))
    rows = events.order_by("-at", "id").values_list(
        Cast(site_time, TextField()),
        "result",
        "method",
        "reason",
        "command__status",
        "device__name",
        "person_name",
        "user__email",
    )
    for time_text, result, method, reason, command_status, *names in rows:
        note = labels.get(reason or command_status)
        yield [time_text, *names, labels[result], labels[method], note]
