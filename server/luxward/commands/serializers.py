from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from luxward.commands.models import Command, CommandAction, CommandError, CommandStatus
from luxward.core.errors import FieldError
from luxward.core.fields import EnumField
from luxward_control.zone_state import ZoneMode

# An action needs at least one of its value fields, and ignores all others.
VALUE_FIELDS: dict[str, tuple[str, ...]] = {
    CommandAction.DIM: ("level",),
    CommandAction.MODE: ("mode",),
}


class CommandValueSerializer(serializers.Serializer[Any]):
    level = serializers.IntegerField(min_value=0, max_value=100, required=False)
    mode = EnumField(ZoneMode, required=False)
    unlock_seconds = serializers.IntegerField(required=False)


class ActionInputSerializer(serializers.Serializer[Any]):
    action = EnumField(CommandAction)
    value = CommandValueSerializer(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        fields = VALUE_FIELDS.get(attrs["action"], ())
        value = {field: item for field, item in attrs.get("value", {}).items() if field in fields}
        if fields and not value:
            raise FieldError(f"value.{fields[0]}", "required", _("This field is required."))
        return attrs | {"value": value}


class CommandInputSerializer(ActionInputSerializer):
    id = serializers.UUIDField(help_text="Chosen by the client. A repeat creates nothing new.")
    device_id = serializers.UUIDField(required=False)
    zone_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("device_id" in attrs) == ("zone_id" in attrs):
            raise serializers.ValidationError("Give exactly one of deviceId and zoneId.")
        return super().validate(attrs)


class CommandResultSerializer(serializers.Serializer[Any]):
    device_id = serializers.UUIDField()
    device_name = serializers.CharField(source="device.name")
    status = EnumField(CommandStatus)
    error = EnumField(CommandError, allow_null=True)


class CommandSerializer(serializers.Serializer[Command]):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    device_id = serializers.UUIDField(allow_null=True)
    zone_id = serializers.UUIDField(allow_null=True)
    action = EnumField(CommandAction)
    value = CommandValueSerializer()
    status = EnumField(CommandStatus)
    error = EnumField(CommandError, allow_null=True)
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()
    ack_at = serializers.DateTimeField(allow_null=True)
    results = CommandResultSerializer(many=True, source="device_commands")
