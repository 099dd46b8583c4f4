from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.alerts.models import Alert
from luxward.alerts.serializers import (
    AlertFilterSerializer,
    AlertPageSerializer,
    AlertSerializer,
    NotificationPreferencesSerializer,
)
from luxward.alerts.services import acknowledge_alert
from luxward.core.pagination import PageQuerySerializer, paginate_rows
from luxward.core.validation import validate_input
from luxward.sites.models import Membership
from luxward.sites.permissions import get_managed_object, require_manager
from luxward.sites.selectors import list_managers


class AlertListView(AuthenticatedView):
    @extend_schema(
        "listAlerts", [AlertFilterSerializer, PageQuerySerializer], responses=AlertPageSerializer
    )
    def get(self, request: Request) -> Response:
        """Newest first."""
        filters = validate_input(AlertFilterSerializer, request.query_params)
        if "site_id" in filters:
            require_manager(self.user, filters["site_id"])
        site_ids = list_managers().filter(user=self.user).values("site_id")
        alerts = Alert.objects.filter(site_id__in=site_ids, **filters).select_related("site")
        return Response(AlertPageSerializer(paginate_rows(alerts, request, "-at", "id")).data)


class AlertDetailView(AuthenticatedView):
    @extend_schema("getAlert", responses=AlertSerializer)
    def get(self, request: Request, alert_id: UUID) -> Response:
        alert = get_managed_object(self.user, Alert.objects.all(), alert_id)
        return Response(AlertSerializer(alert).data)


class AcknowledgeAlertView(AuthenticatedView):
    @extend_schema("acknowledgeAlert", request=None, responses=AlertSerializer)
    def post(self, request: Request, alert_id: UUID) -> Response:
        get_managed_object(self.user, Alert.objects.all(), alert_id)
        return Response(AlertSerializer(acknowledge_alert(alert_id=alert_id, user=self.user)).data)


class NotificationPreferencesView(AuthenticatedView):
    serializer_class = NotificationPreferencesSerializer

    @extend_schema("getNotificationPreferences")
    def get(self, request: Request, site_id: UUID) -> Response:
        return Response(self.serializer_class(require_manager(self.user, site_id)).data)

    @extend_schema("updateNotificationPreferences")
    def put(self, request: Request, site_id: UUID) -> Response:
        membership = require_manager(self.user, site_id)
        preferences = validate_input(self.serializer_class, request.data)
        Membership.objects.filter(id=membership.id).update(**preferences)
        return Response(preferences)
