from typing import Any

from rest_framework import serializers

from luxward.core.fields import CalendarDateField, EnumField, IdListField, NameField
from luxward.core.time_windows import ClockTimeField, DaysField
from luxward.zones.models import ClosedMode
from luxward_control.modes import ZoneMode


class ScheduleInputSerializer(serializers.Serializer[Any]):
    days = DaysField()
    start = ClockTimeField()
    end = ClockTimeField()
    ends_next_day = serializers.BooleanField(required=False)
    target_mode = EnumField(ZoneMode, required=False, allow_null=True)
    scene_id = serializers.UUIDField(required=False, allow_null=True)
    enabled = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Make a new target replace the stored one, whichever kind that is."""
        if "target_mode" in attrs or "scene_id" in attrs:
            attrs["target_mode"] = attrs.get("target_mode") or ""
            attrs.setdefault("scene_id", None)
        return attrs


class ScheduleCopyInputSerializer(serializers.Serializer[Any]):
    zone_ids = IdListField(allow_empty=False)


class ScheduleSerializer(ScheduleInputSerializer):
    id = serializers.UUIDField()
    zone_id = serializers.UUIDField()
    ends_next_day = serializers.BooleanField()
    target_mode = EnumField(ZoneMode, allow_null=True)
    scene_id = serializers.UUIDField(allow_null=True)
    enabled = serializers.BooleanField()


class ClosedDayInputSerializer(serializers.Serializer[Any]):
    name = NameField()
    first_date = CalendarDateField()
    last_date = CalendarDateField()
    mode = EnumField(ClosedMode)
    zone_ids = IdListField()


class ClosedDaySerializer(ClosedDayInputSerializer):
    id = serializers.UUIDField()
