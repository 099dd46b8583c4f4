from typing import Any

from rest_framework import serializers

from luxward.access.models import DenialReason
from luxward.commands.models import CommandStatus
from luxward.core.fields import CalendarDateField, EnumField, OptionalTextField
from luxward.core.pagination import PageSerializer
from luxward_control.devices import AccessMethod, AccessResult


class AccessEventFilterSerializer(serializers.Serializer[Any]):
    device_id = serializers.UUIDField(required=False)
    user_id = serializers.UUIDField(required=False)
    result = EnumField(AccessResult, required=False)
    first_date = CalendarDateField(required=False)
    last_date = CalendarDateField(required=False)


class AccessEventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    device_id = serializers.UUIDField()
    door_name = serializers.CharField(source="device.name")
    user_id = serializers.UUIDField(allow_null=True)
    person_name = OptionalTextField()
    photo_path = serializers.CharField(source="user.photo_path", allow_null=True)
    result = EnumField(AccessResult)
    method = EnumField(AccessMethod)
    reason = EnumField(DenialReason, allow_null=True)
    command_id = serializers.UUIDField(allow_null=True)
    command_status = EnumField(CommandStatus, source="command.status", allow_null=True)
    at = serializers.DateTimeField()


class AccessEventPageSerializer(PageSerializer):
    results = AccessEventSerializer(many=True)
