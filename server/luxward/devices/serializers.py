from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.core.validators import URLValidator
from django.utils.translation import gettext as _
from rest_framework import serializers

from luxward.core.errors import FieldError
from luxward.core.fields import EnumField, NameField, NumberField
from luxward.devices.models import DeviceState, GatewayStatus
from luxward.devices.registry import DEVICE_PROFILES
from luxward_control.devices import AirconMode, DeviceType, FanMode, ReadingKind
from luxward_control.messages import MAX_ENDPOINT_LENGTH, READING_RANGES
from luxward_control.serials import is_device_serial, is_gateway_serial, normalize_serial

MAX_TYPED_SERIAL_LENGTH = 200
MAX_URL_LENGTH = 2000
MAX_BATCH_SIZE = 500
MIN_TEMP_C, MAX_TEMP_C = READING_RANGES[ReadingKind.TEMP]


def validate_stream_url(url: str) -> None:
    """Check only the form of `url`. The server never requests a stream address."""
    try:
        URLValidator(schemes=["http", "https"])(url)
    except DjangoValidationError as error:
        message = _("Enter the stream's address, starting with http:// or https://.")
        raise FieldError("stream_url", "invalid_stream_url", message) from error


def parse_device_serial(text: str) -> str:
    serial = normalize_serial(text)
    if not is_device_serial(serial):
        message = _("A device's serial has 4 to 64 letters and digits, and is not a gateway's.")
        raise serializers.ValidationError(message, code="invalid_serial")
    return serial


class GatewayInputSerializer(serializers.Serializer[Any]):
    serial = serializers.CharField(max_length=MAX_TYPED_SERIAL_LENGTH)
    name = NameField(required=False, allow_blank=True)

    def validate_serial(self, text: str) -> str:
        serial = normalize_serial(text)
        if not is_gateway_serial(serial):
            message = _("A gateway's serial is GW followed by 20 letters and digits.")
            raise serializers.ValidationError(message, code="invalid_gateway_serial")
        return serial


class DeviceInputSerializer(serializers.Serializer[Any]):
    serial = serializers.CharField(max_length=MAX_TYPED_SERIAL_LENGTH)
    type = EnumField(DeviceType)
    name = NameField()
    zone_id = serializers.UUIDField()
    gateway_id = serializers.UUIDField()
    endpoint = serializers.CharField(
        max_length=MAX_ENDPOINT_LENGTH, required=False, allow_blank=True
    )
    stream_url = serializers.CharField(max_length=MAX_URL_LENGTH, required=False, allow_blank=True)

    def validate_serial(self, text: str) -> str:
        return parse_device_serial(text)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if DEVICE_PROFILES[attrs["type"]].has_stream:
            validate_stream_url(attrs.get("stream_url", ""))
        return attrs


class DeviceBatchInputSerializer(serializers.Serializer[Any]):
    devices = serializers.ListField(
        child=DeviceInputSerializer(), allow_empty=False, max_length=MAX_BATCH_SIZE
    )


class DiscoveredDeviceSerializer(serializers.Serializer[Any]):
    gateway_id = serializers.UUIDField()
    serial = serializers.CharField()
    type = EnumField(DeviceType)
    endpoint = serializers.CharField()
    model = serializers.CharField()


class DeviceSettingsSerializer(serializers.Serializer[Any]):
    min_temp_c = NumberField(min_value=MIN_TEMP_C, max_value=MAX_TEMP_C)
    max_temp_c = NumberField(min_value=MIN_TEMP_C, max_value=MAX_TEMP_C)
    temp_delay_min = serializers.IntegerField(min_value=0, max_value=240)
    contact_serial = serializers.CharField(
        max_length=MAX_TYPED_SERIAL_LENGTH,
        allow_blank=True,
        help_text="Serial of a door's contact sensor. Blank if it has none.",
    )

    def validate_contact_serial(self, text: str) -> str:
        return parse_device_serial(text) if text else ""


class DeviceChangesSerializer(DeviceSettingsSerializer):
    name = NameField()
    zone_id = serializers.UUIDField()
    stream_url = serializers.CharField(max_length=MAX_URL_LENGTH)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "stream_url" in attrs:
            validate_stream_url(attrs["stream_url"])
        return attrs


class GatewayChangesSerializer(serializers.Serializer[Any]):
    name = NameField()


class GatewaySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    serial = serializers.CharField()
    name = serializers.CharField()
    status = EnumField(GatewayStatus)
    last_seen_at = serializers.DateTimeField(allow_null=True, help_text="Null until it connects.")
    firmware = serializers.CharField()
    device_count = serializers.IntegerField()


class LastReadingSerializer(serializers.Serializer[Any]):
    on = serializers.BooleanField(required=False)
    level = serializers.IntegerField(required=False)
    setpoint_c = serializers.FloatField(required=False)
    aircon_mode = EnumField(AirconMode, required=False)
    fan_mode = EnumField(FanMode, required=False)
    locked = serializers.BooleanField(required=False)
    open = serializers.BooleanField(required=False)
    battery_percent = serializers.IntegerField(required=False)
    occupancy = serializers.FloatField(required=False)
    temp = serializers.FloatField(required=False)
    lux = serializers.FloatField(required=False)
    kwh = serializers.FloatField(required=False)


class DeviceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    gateway_id = serializers.UUIDField()
    zone_id = serializers.UUIDField()
    revision = serializers.IntegerField(
        help_text="Rises with every change except a sensor reading."
    )
    serial = serializers.CharField()
    endpoint = serializers.CharField()
    type = EnumField(DeviceType)
    name = serializers.CharField()
    state = EnumField(DeviceState)
    state_changed_at = serializers.DateTimeField()
    last_seen_at = serializers.DateTimeField(allow_null=True)
    stream_url = serializers.CharField()
    settings = DeviceSettingsSerializer()
    last_reading = LastReadingSerializer()


class DoorStateSerializer(serializers.Serializer[Any]):
    """The part of a door that every member with access to it may see."""

    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    revision = serializers.IntegerField()
    name = serializers.CharField()
    state = EnumField(DeviceState)
    locked = serializers.BooleanField(source="last_reading.locked", allow_null=True)
    open = serializers.BooleanField(source="last_reading.open", allow_null=True)
