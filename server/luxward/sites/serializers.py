from typing import Any

from django.utils.timezone import override as override_timezone
from django.utils.translation import gettext as _
from rest_framework import serializers

from luxward.core.fields import EnumField, NameField
from luxward.core.positions import PositionInputSerializer
from luxward.sites.models import SiteType
from luxward.sites.timezones import find_timezone_name


class SiteInputSerializer(PositionInputSerializer):
    name = NameField()
    type = EnumField(SiteType)
    timezone = serializers.CharField(max_length=64, help_text="IANA name.")

    def validate_timezone(self, text: str) -> str:
        name = find_timezone_name(text)
        if name is None:
            message = _("Choose a timezone from the list.")
            raise serializers.ValidationError(message, code="invalid_timezone")
        return name


class TimezoneSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    city = serializers.CharField()
    country = serializers.CharField()
    utc_offset_minutes = serializers.IntegerField()
    aliases = serializers.ListField(child=serializers.CharField())


class SiteTimeSerializer(serializers.Serializer[Any]):
    # For lists that span sites: each object's timestamps have the offset of its own `site`.

    def to_representation(self, instance: Any) -> dict[str, Any]:
        with override_timezone(instance.site.tzinfo):
            return super().to_representation(instance)
