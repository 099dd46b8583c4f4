from luxward.alerts.models import Alert
from luxward.alerts.serializers import AlertSerializer
from luxward.sites.events import publish_site_event

ALERT = "alert"


def publish_alert(alert: Alert) -> None:
    publish_site_event(ALERT, AlertSerializer, alert, site=alert.site)
