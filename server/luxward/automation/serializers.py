from typing import Any

from rest_framework import serializers

from luxward.automation.live_zone import LiveZone
from luxward.core.fields import EnumField, OptionalTextField
from luxward.zones.artwork import ZoneArtwork
from luxward.zones.models import Cause
from luxward_control.devices import AirconMode, FanMode
from luxward_control.modes import ZoneMode
from luxward_control.occupancy import OccupancyStatus
from luxward_control.zone_state import StatusCode


class ZoneLightsSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField(help_text="Pending lights are not counted.")
    on_count = serializers.IntegerField()
    level = serializers.IntegerField(help_text="Mean level of the lights that are on, or 0.")


class ZoneStatusSerializer(serializers.Serializer[Any]):
    """Why the zone's lights are as they are."""

    code = EnumField(StatusCode, source="status_code")
    until = serializers.DateTimeField(source="status_until", allow_null=True)
    cause = EnumField(Cause, source="override_cause", allow_null=True, help_text="Of an override.")
    actor_name = OptionalTextField(
        source="override_actor_name",
        help_text="The user or scene that holds the override. An occupant gets no user's name.",
    )


class ZoneAirconSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
    on_count = serializers.IntegerField()
    is_eco = serializers.BooleanField()
    eco_setpoint_c = serializers.FloatField()


class ZoneCalendarSerializer(serializers.Serializer[Any]):
    schedule_id = serializers.UUIDField(allow_null=True, help_text="The running schedule.")
    closed_day_id = serializers.UUIDField(allow_null=True)
    next_boundary_at = serializers.DateTimeField(allow_null=True)


class ZoneSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="zone.id")
    site_id = serializers.UUIDField(source="zone.site_id")
    revision = serializers.IntegerField(source="zone.revision", help_text="Rises on each change.")
    name = serializers.CharField(source="zone.name")
    artwork = EnumField(ZoneArtwork, source="zone.artwork")
    mode = EnumField(ZoneMode, source="zone.mode")
    lux_target = serializers.IntegerField(source="zone.lux_target", allow_null=True)
    daylight_harvest = serializers.BooleanField(source="zone.daylight_harvest")
    learn_from_occupancy = serializers.BooleanField(source="zone.learn_from_occupancy")
    disarmed_at = serializers.DateTimeField(
        source="zone.memory.disarmed_at",
        allow_null=True,
        help_text="Set from an authorised entry until the zone re-arms.",
    )
    rearm_at = serializers.DateTimeField(allow_null=True, help_text="Null while occupied.")
    setpoint_c = serializers.FloatField(source="zone.aircon_settings.setpoint_c")
    aircon_mode = EnumField(AirconMode, source="zone.aircon_mode")
    fan_mode = EnumField(FanMode, source="zone.fan_mode")
    vacancy_timeout_min = serializers.IntegerField(source="zone.vacancy_timeout_min")
    occupancy = EnumField(OccupancyStatus, source="zone.memory.occupancy.status")
    occupancy_since = serializers.DateTimeField(allow_null=True)
    temperature_c = serializers.FloatField(allow_null=True)
    lux = serializers.FloatField(allow_null=True)
    lights = ZoneLightsSerializer()
    aircon = ZoneAirconSerializer()
    calendar = ZoneCalendarSerializer(source="zone.memory.calendar_position")
    device_count = serializers.IntegerField()
    offline_device_count = serializers.IntegerField()
    status = ZoneStatusSerializer(source="zone")
    updated_at = serializers.DateTimeField(source="zone.updated_at")


class OccupantZoneSerializer(ZoneSerializer):
    """Omits the name of the user who holds an override."""

    def to_representation(self, instance: LiveZone) -> dict[str, Any]:
        data = super().to_representation(instance)
        if instance.is_held_by_user:
            data["status"]["actor_name"] = None
        return data
