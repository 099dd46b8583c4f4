from typing import Any

from rest_framework import serializers

from luxward.core.fields import EnumField, NameField
from luxward.core.positions import PositionInputSerializer
from luxward.devices.serializers import DoorStateSerializer
from luxward_control.devices import AccessResult


class OpenDoorInputSerializer(serializers.Serializer[Any]):
    command_id = serializers.UUIDField(required=False, help_text="A repeat unlocks only once.")


class DoorInputSerializer(PositionInputSerializer):
    name = NameField()
    unlock_seconds = serializers.IntegerField(min_value=1, max_value=60)


class DoorAccessSerializer(serializers.Serializer[Any]):
    """When the caller can open the door."""

    is_allowed = serializers.BooleanField()
    until = serializers.DateTimeField(allow_null=True, help_text="Null beyond a week from now.")
    next_start = serializers.DateTimeField(allow_null=True, help_text="Null while allowed.")
    next_end = serializers.DateTimeField(allow_null=True)


class DoorOpeningSerializer(serializers.Serializer[Any]):
    result = EnumField(AccessResult)
    at = serializers.DateTimeField()


class DoorSerializer(serializers.Serializer[Any]):
    unlock_seconds = serializers.IntegerField(source="settings.unlock_seconds")
    lat = serializers.FloatField(source="settings.lat", allow_null=True)
    lng = serializers.FloatField(source="settings.lng", allow_null=True)
    access = DoorAccessSerializer()
    last_opening = DoorOpeningSerializer(allow_null=True, help_text="Null for an occupant.")

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        """Include the fields of `DoorState`, so that a client can merge that event into a door."""
        state_fields = DoorStateSerializer().get_fields()
        for name, field in state_fields.items():
            field.source = f"device.{field.source or name}"
        return state_fields | super().get_fields()
