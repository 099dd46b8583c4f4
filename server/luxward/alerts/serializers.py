from typing import Any

from rest_framework import serializers

from luxward.alerts.models import AlertKind, AlertState
from luxward.core.fields import EnumField, OptionalTextField
from luxward.core.pagination import PageSerializer
from luxward.sites.serializers import SiteTimeSerializer


class AlertFilterSerializer(serializers.Serializer[Any]):
    site_id = serializers.UUIDField(required=False, help_text="Default: every managed site.")
    state = EnumField(AlertState, required=False)
    kind = EnumField(AlertKind, required=False)


class AlertSerializer(SiteTimeSerializer):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    revision = serializers.IntegerField()
    kind = EnumField(AlertKind)
    state = EnumField(AlertState)
    gateway_id = serializers.UUIDField(allow_null=True)
    zone_id = serializers.UUIDField(allow_null=True)
    device_id = serializers.UUIDField(allow_null=True)
    source_name = serializers.CharField(help_text="Of the gateway, zone or device.")
    at = serializers.DateTimeField()
    last_at = serializers.DateTimeField()
    count = serializers.IntegerField()
    value = serializers.FloatField(allow_null=True, help_text="Degrees Celsius or battery percent.")
    ack_by = serializers.UUIDField(source="ack_by_id", allow_null=True)
    ack_by_name = OptionalTextField()
    ack_at = serializers.DateTimeField(allow_null=True)
    cleared_at = serializers.DateTimeField(allow_null=True)


class AlertPageSerializer(PageSerializer):
    results = AlertSerializer(many=True)


class NotificationPreferencesSerializer(serializers.Serializer[Any]):
    muted_alert_kinds = serializers.ListField(child=EnumField(AlertKind), max_length=len(AlertKind))
