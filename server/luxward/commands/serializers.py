from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework import serializers

from luxward.commands.models import CommandAction, CommandError, CommandStatus
from luxward.core.errors import FieldError
from luxward.core.fields import EnumField, NumberField, OptionalTextField
from luxward_control.aircon import MAX_SETPOINT_C, MIN_SETPOINT_C
from luxward_control.devices import AirconMode, DeviceType, FanMode
from luxward_control.modes import ZoneMode

AIRCON_FIELDS = ("setpoint_c", "aircon_mode", "fan_mode")
# An action ignores every other field. All but `on` and `off` need at least one of theirs.
VALUE_FIELDS: dict[str, tuple[str, ...]] = {
    CommandAction.ON: ("device_type", *AIRCON_FIELDS),
    CommandAction.OFF: ("device_type",),
    CommandAction.DIM: ("level",),
    CommandAction.SETPOINT: AIRCON_FIELDS,
    CommandAction.MODE: ("mode",),
    CommandAction.SCENE: ("scene_id",),
}


class CommandValueSerializer(serializers.Serializer[Any]):
    level = serializers.IntegerField(min_value=0, max_value=100, required=False)
    setpoint_c = NumberField(min_value=MIN_SETPOINT_C, max_value=MAX_SETPOINT_C, required=False)
    aircon_mode = EnumField(AirconMode, required=False)
    fan_mode = EnumField(FanMode, required=False)
    device_type = EnumField(
        DeviceType,
        required=False,
        help_text="What a zone's `on` or `off` switches. Default: light.",
    )
    mode = EnumField(ZoneMode, required=False)
    scene_id = serializers.UUIDField(required=False)
    unlock_seconds = serializers.IntegerField(required=False)

    def validate_scene_id(self, scene_id: UUID) -> str:
        """Return the id as text, because the value is stored as JSON."""
        return str(scene_id)


class ActionInputSerializer(serializers.Serializer[Any]):
    action = EnumField(CommandAction)
    value = CommandValueSerializer(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        fields = VALUE_FIELDS.get(attrs["action"], ())
        value = {field: item for field, item in attrs.get("value", {}).items() if field in fields}
        if fields and not value and attrs["action"] not in (CommandAction.ON, CommandAction.OFF):
            raise FieldError(f"value.{fields[0]}", "required", _("This field is required."))
        return attrs | {"value": value}


class CommandInputSerializer(ActionInputSerializer):
    id = serializers.UUIDField(help_text="Chosen by the client. A repeat creates nothing new.")
    device_id = serializers.UUIDField(required=False)
    zone_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        has_one_target = ("device_id" in attrs) != ("zone_id" in attrs)
        if not has_one_target and attrs["action"] != CommandAction.SCENE:
            raise serializers.ValidationError("Give exactly one of deviceId and zoneId.")
        return super().validate(attrs)


class CommandResultSerializer(serializers.Serializer[Any]):
    device_id = serializers.UUIDField()
    device_name = serializers.CharField(source="device.name")
    status = EnumField(CommandStatus)
    error = EnumField(CommandError, allow_null=True)


class CommandSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    device_id = serializers.UUIDField(allow_null=True)
    zone_id = serializers.UUIDField(allow_null=True)
    actor_name = OptionalTextField(help_text="The user's or the scene's name.")
    action = EnumField(CommandAction)
    value = CommandValueSerializer()
    status = EnumField(CommandStatus)
    error = EnumField(CommandError, allow_null=True)
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()
    ack_at = serializers.DateTimeField(allow_null=True)
    results = CommandResultSerializer(many=True, source="device_commands")
