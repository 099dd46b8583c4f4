from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from luxward.core.errors import FieldError
from luxward.core.fields import NumberField


class PositionInputSerializer(serializers.Serializer[Any]):
    lat = NumberField(min_value=-90, max_value=90, required=False, allow_null=True)
    lng = NumberField(min_value=-180, max_value=180, required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        for field, other_field in (("lat", "lng"), ("lng", "lat")):
            is_omitted = field not in attrs and other_field in attrs
            is_null = attrs.get(field) is None and attrs.get(other_field) is not None
            if is_omitted or is_null:
                message = _("Enter both latitude and longitude, or neither.")
                raise FieldError(field, "incomplete_position", message)
        return attrs
