from typing import Any

from rest_framework import serializers

from luxward.core.fields import EnumField, OptionalTextField
from luxward.zones.artwork import ZoneArtwork
from luxward_control.occupancy import OccupancyStatus
from luxward_control.zone_state import StatusCode, ZoneMode


class ZoneLightsSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField(help_text="Pending lights are not counted.")
    on_count = serializers.IntegerField()
    level = serializers.IntegerField(help_text="Mean level of the lights that are on, or 0.")


class ZoneStatusSerializer(serializers.Serializer[Any]):
    """Why the zone's lights are as they are."""

    code = EnumField(StatusCode, source="status_code")
    until = serializers.DateTimeField(source="status_until", allow_null=True)
    actor_name = OptionalTextField(
        source="override_actor_name", help_text="Who holds the override. Null for a wall switch."
    )


class ZoneSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="zone.id")
    site_id = serializers.UUIDField(source="zone.site_id")
    revision = serializers.IntegerField(source="zone.revision", help_text="Rises on each change.")
    name = serializers.CharField(source="zone.name")
    artwork = EnumField(ZoneArtwork, source="zone.artwork")
    mode = EnumField(ZoneMode, source="zone.mode")
    vacancy_timeout_min = serializers.IntegerField(source="zone.vacancy_timeout_min")
    occupancy = EnumField(OccupancyStatus, source="zone.occupancy_status")
    occupancy_since = serializers.DateTimeField(allow_null=True)
    temperature_c = serializers.FloatField(allow_null=True)
    lux = serializers.FloatField(allow_null=True)
    lights = ZoneLightsSerializer()
    device_count = serializers.IntegerField()
    offline_device_count = serializers.IntegerField()
    status = ZoneStatusSerializer(source="zone")
    updated_at = serializers.DateTimeField(source="zone.updated_at")
