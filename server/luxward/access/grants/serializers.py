from typing import Any

from rest_framework import serializers

from luxward.core.fields import CalendarDateField, IdListField
from luxward.core.time_windows import ClockTimeField, DaysField


class GrantTermsSerializer(serializers.Serializer[Any]):
    days = DaysField()
    to = ClockTimeField(source="end")
    ends_next_day = serializers.BooleanField(required=False)
    valid_from = CalendarDateField(required=False, allow_null=True)
    valid_until = CalendarDateField(required=False, allow_null=True)
    valid_on_closed_days = serializers.BooleanField(required=False)
    disarm_zone_ids = IdListField(required=False)

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return super().get_fields() | {"from": ClockTimeField(source="start")}


class GrantHolderSerializer(serializers.Serializer[Any]):
    membership_id = serializers.UUIDField(required=False)
    group_id = serializers.UUIDField(required=False)


class NewGrantSerializer(GrantHolderSerializer, GrantTermsSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("membership_id" in attrs) == ("group_id" in attrs):
            raise serializers.ValidationError("Give exactly one of membershipId and groupId.")
        return attrs


class DoorGrantInputSerializer(NewGrantSerializer):
    device_id = serializers.UUIDField()


class DoorGrantBatchInputSerializer(NewGrantSerializer):
    device_ids = IdListField(allow_empty=False)


class DoorGrantSerializer(GrantTermsSerializer):
    id = serializers.UUIDField()
    device_id = serializers.UUIDField()
    door_name = serializers.CharField(source="device.name")
    membership_id = serializers.UUIDField(allow_null=True)
    group_id = serializers.UUIDField(allow_null=True)
    group_name = serializers.CharField(source="group.name", allow_null=True)
    ends_next_day = serializers.BooleanField()
    valid_from = CalendarDateField(allow_null=True)
    valid_until = CalendarDateField(allow_null=True)
    valid_on_closed_days = serializers.BooleanField()
    disarm_zone_ids = IdListField(help_text="May include zones that were deleted since.")
