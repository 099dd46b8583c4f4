from typing import Any

from rest_framework import serializers


class PushTokenInputSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(max_length=500)


class PushEventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    alert_id = serializers.UUIDField(allow_null=True)
