from typing import Any

from django.utils.timezone import override as override_timezone
from django.utils.translation import gettext as _
from rest_framework import serializers

from luxward.core.fields import EnumField, IdListField, NameField, NumberField
from luxward.core.positions import PositionInputSerializer
from luxward.sites.models import SiteType
from luxward.sites.timezones import find_timezone_name
from luxward_control.aircon import MAX_SETPOINT_C, MIN_SETPOINT_C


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


class EnergyPolicySerializer(serializers.Serializer[Any]):
    baseline_kwh_per_day = NumberField(min_value=0.1, max_value=10**7, allow_null=True)
    tariff_per_kwh = NumberField(min_value=0, max_value=10**6, allow_null=True)
    currency = serializers.RegexField(r"^[A-Za-z]{3}$", allow_blank=True, help_text="ISO 4217.")
    sub_meter_ids = IdListField(help_text="Meters that the site's total leaves out.")
    max_light_level = serializers.IntegerField(min_value=30, max_value=100)
    min_cooling_setpoint_c = NumberField(min_value=MIN_SETPOINT_C, max_value=MAX_SETPOINT_C)
    max_heating_setpoint_c = NumberField(min_value=MIN_SETPOINT_C, max_value=MAX_SETPOINT_C)

    def validate_currency(self, code: str) -> str:
        return code.upper()


class SiteChangesSerializer(SiteInputSerializer, EnergyPolicySerializer):
    pass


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
