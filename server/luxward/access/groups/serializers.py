from typing import Any

from rest_framework import serializers

from luxward.core.fields import IdListField, NameField


class AccessGroupInputSerializer(serializers.Serializer[Any]):
    name = NameField()


class AccessGroupChangesSerializer(AccessGroupInputSerializer):
    add_membership_ids = IdListField()
    remove_membership_ids = IdListField()


class AccessGroupSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    member_count = serializers.IntegerField()
