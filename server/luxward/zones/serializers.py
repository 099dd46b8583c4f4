from typing import Any

from rest_framework import serializers

from luxward.core.fields import EnumField, NameField
from luxward.zones.artwork import ZoneArtwork


class ZoneInputSerializer(serializers.Serializer[Any]):
    name = NameField()
    artwork = EnumField(ZoneArtwork, required=False)
    vacancy_timeout_min = serializers.IntegerField(min_value=1, max_value=120, required=False)
