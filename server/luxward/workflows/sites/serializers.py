from typing import Any

from rest_framework import serializers

from luxward.core.fields import EnumField
from luxward.energy.serializers import FigureField
from luxward.sites.models import Role, SiteType
from luxward.sites.serializers import EnergyPolicySerializer, SiteTimeSerializer
from luxward.zones.artwork import ZoneArtwork


class SiteSummarySerializer(serializers.Serializer[Any]):
    zone_count = serializers.IntegerField()
    lit_zone_count = serializers.IntegerField()
    gateway_count = serializers.IntegerField()
    offline_gateway_count = serializers.IntegerField()
    open_alert_count = serializers.IntegerField()
    today_kwh = FigureField()


class SiteSerializer(SiteTimeSerializer):
    id = serializers.UUIDField(source="site.id")
    name = serializers.CharField(source="site.name")
    type = EnumField(SiteType, source="site.type")
    timezone = serializers.CharField(source="site.timezone")
    utc_offset_minutes = serializers.IntegerField()
    lat = serializers.FloatField(source="site.lat", allow_null=True)
    lng = serializers.FloatField(source="site.lng", allow_null=True)
    role = EnumField(Role)
    artwork = EnumField(ZoneArtwork)
    created_at = serializers.DateTimeField(source="site.created_at")
    summary = SiteSummarySerializer(allow_null=True, help_text="Null for an occupant.")
    energy_policy = EnergyPolicySerializer(allow_null=True, help_text="Null for an occupant.")


class SiteDeletionSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=200, help_text="The site's name, as confirmation.")
