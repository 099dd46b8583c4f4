"""Serializer fields shared by every app."""

import math
import re
from datetime import date
from enum import StrEnum
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from luxward.core.models import MAX_NAME_LENGTH, list_choices

# "1,250" is 1250 to some people and 1.25 to others.
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2},\d{3}")


class EnumField(serializers.ChoiceField):
    def __init__(self, enum_class: type[StrEnum], **options: Any) -> None:
        super().__init__(choices=list_choices(enum_class), **options)

    def to_representation(self, value: Any) -> Any:
        """Return null for a blank column."""
        return str(value) or None


class NameField(serializers.CharField):
    """A name in any script, on one line."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_NAME_LENGTH, **options)

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).splitlines())


class EmailAddressField(serializers.EmailField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=254, **options)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class NumberField(serializers.FloatField):
    """A finite number, written with a decimal point or a decimal comma."""

    def to_internal_value(self, data: Any) -> float:
        if isinstance(data, str):
            if AMBIGUOUS_NUMBER.fullmatch(data.strip()) and (self.max_value or math.inf) >= 1000:
                message = _("Write the number without a thousands separator.")
                raise serializers.ValidationError(message, code="ambiguous_number")
            data = data.replace(",", ".")
        number = super().to_internal_value(data)
        if not math.isfinite(number):
            self.fail("invalid")
        return number


class OptionalTextField(serializers.CharField):
    """An output field that is null when its column is blank."""

    def __init__(self, **options: Any) -> None:
        super().__init__(allow_null=True, **options)

    def to_representation(self, value: str) -> Any:
        return value or None


class CalendarDateField(serializers.DateField):
    """A date in the years 2000 to 2099, so that date arithmetic cannot overflow."""

    def to_internal_value(self, value: Any) -> date:
        day = super().to_internal_value(value)
        if not 2000 <= day.year <= 2099:
            self.fail("invalid", format="20YY-MM-DD")
        return day


class IdListField(serializers.ListField):
    def __init__(self, **options: Any) -> None:
        super().__init__(child=serializers.UUIDField(), **options)
