from typing import Any

from rest_framework import serializers

from luxward.commands.serializers import ActionInputSerializer
from luxward.core.fields import EnumField, NameField
from luxward.scenes.models import SceneIcon


class SceneActionSerializer(ActionInputSerializer):
    device_id = serializers.UUIDField()


class SceneInputSerializer(serializers.Serializer[Any]):
    name = NameField()
    icon = EnumField(SceneIcon, required=False)
    actions = SceneActionSerializer(many=True, allow_empty=False)

    def validate_actions(self, actions: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({action["device_id"] for action in actions}) < len(actions):
            raise serializers.ValidationError("Each deviceId may occur only once.")
        return actions


class SceneSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    name = serializers.CharField()
    icon = EnumField(SceneIcon)
    actions = SceneActionSerializer(many=True, help_text="Without removed devices.")
