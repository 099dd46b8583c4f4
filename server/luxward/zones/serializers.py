from typing import Any

from rest_framework import serializers

from luxward.core.fields import EnumField, NameField, OptionalTextField
from luxward.core.pagination import PageSerializer
from luxward.zones.artwork import ZoneArtwork
from luxward.zones.models import ActivityKind, Cause
from luxward_control.modes import ZoneMode


class ZoneInputSerializer(serializers.Serializer[Any]):
    name = NameField()
    artwork = EnumField(ZoneArtwork, required=False)
    vacancy_timeout_min = serializers.IntegerField(min_value=1, max_value=120, required=False)
    lux_target = serializers.IntegerField(
        min_value=100, max_value=1000, required=False, allow_null=True
    )
    daylight_harvest = serializers.BooleanField(required=False)
    learn_from_occupancy = serializers.BooleanField(required=False)


class ZoneDeletionSerializer(serializers.Serializer[Any]):
    move_devices_to = serializers.UUIDField(required=False, help_text="Default: remove them.")


class ZoneActivitySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    at = serializers.DateTimeField()
    kind = EnumField(ActivityKind)
    cause = EnumField(Cause)
    actor_name = OptionalTextField(help_text="The user's or the scene's name.")
    mode = EnumField(ZoneMode, help_text="The mode after the change.")
    level = serializers.IntegerField(
        allow_null=True, help_text="0 is off. Null for a mode or a scene."
    )
    device_name = OptionalTextField(help_text="Set if only one light was addressed.")


class ZoneActivityPageSerializer(PageSerializer):
    results = ZoneActivitySerializer(many=True)
