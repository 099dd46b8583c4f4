"""Sends each new alert to the owner and the managers."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone, translation
from django.utils.formats import date_format, number_format
from django.utils.translation import gettext_lazy
from django_stubs_ext import StrPromise

from luxward.accounts.models import User
from luxward.alerts.models import Alert, AlertKind
from luxward.core.collections import group_by
from luxward.notifications.push import get_push_sender
from luxward.sites.selectors import list_managers

RETRY_DELAY = timedelta(seconds=30)
TITLES: dict[str, StrPromise] = {
    AlertKind.OFFLINE: gettext_lazy("%(name)s is offline"),
    AlertKind.INTRUSION: gettext_lazy("Motion in %(name)s during Anti-theft"),
    AlertKind.TEMP_RANGE: gettext_lazy("%(name)s reads %(value)s °C"),
    AlertKind.DOOR_FORCED: gettext_lazy("%(name)s was forced open"),
    AlertKind.LOW_BATTERY: gettext_lazy("%(name)s has a low battery"),
}


def push_due_alerts() -> None:
    while alert := _claim_next_alert():
        with transaction.atomic():
            _push_alert(alert)
            Alert.objects.filter(id=alert.id).update(push_due_at=None)


@transaction.atomic
def _claim_next_alert() -> Alert | None:
    """Schedule the retry first, so that the sender runs without a lock that ingestion needs."""
    due_alerts = Alert.objects.filter(push_due_at__lte=timezone.now()).order_by("push_due_at")
    alert = due_alerts.select_for_update(skip_locked=True).first()
    if alert:
        alert.push_due_at = timezone.now() + RETRY_DELAY
        alert.save(update_fields=["push_due_at"])
    return alert


def _push_alert(alert: Alert) -> None:
    managers = list_managers().filter(site=alert.site)
    recipients = managers.exclude(muted_alert_kinds__contains=[alert.kind])
    users = User.objects.filter(memberships__in=recipients)
    for locale, locale_users in group_by(users, lambda user: user.locale).items():
        with translation.override(locale):
            user_ids = [user.id for user in locale_users]
            get_push_sender().send(user_ids, _format_title(alert), _format_body(alert), alert.id)


def _format_title(alert: Alert) -> str:
    value = number_format(round(alert.value or 0, 1), decimal_pos=1)
    return TITLES[alert.kind] % {"name": alert.source_name, "value": value}


def _format_body(alert: Alert) -> str:
    at = alert.at.astimezone(alert.site.tzinfo)
    zone_name = alert.zone.name if alert.zone and alert.device_id else ""
    time = f"{date_format(at, 'MONTH_DAY_FORMAT')}, {at:%H:%M}"
    return " · ".join(filter(None, [alert.site.name, zone_name, time]))
