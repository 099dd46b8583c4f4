"""Storage and validation of a `TimeWindow`."""

from datetime import date
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from luxward.core.errors import FieldError
from luxward.core.models import BaseModel
from luxward_control.time_windows import MINUTES_PER_DAY, TimeWindow


class TimeWindowModel(BaseModel):
    days = ArrayField(models.PositiveSmallIntegerField())
    start = models.TimeField()
    end = models.TimeField()
    ends_next_day = models.BooleanField(default=False)

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                name="%(class)s_lasts_up_to_24_hours",
                condition=models.Q(ends_next_day=False, end__gt=models.F("start"))
                | models.Q(ends_next_day=True, end__lte=models.F("start")),
            )
        ]

    @property
    def window(self) -> TimeWindow:
        return TimeWindow(frozenset(self.days), self.start, self.end, self.ends_next_day)


class DaysField(serializers.ListField):
    def __init__(self) -> None:
        child = serializers.IntegerField(min_value=0, max_value=6)
        super().__init__(child=child, allow_empty=False, help_text="0 is Sunday.")

    def to_internal_value(self, data: Any) -> list[int]:
        return sorted(set(super().to_internal_value(data)))


@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class ClockTimeField(serializers.TimeField):
    def __init__(self, **options: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M", "%H:%M:00"], **options)


def validate_window(window: TimeWindow, *, end_field: str) -> None:
    if window.duration_minutes <= 0:
        message = _('The end must be after the start. To pass midnight, turn on "Ends next day".')
        raise FieldError(end_field, "end_before_start", message)
    if window.duration_minutes > MINUTES_PER_DAY:
        message = _('This lasts more than 24 hours. Turn off "Ends next day".')
        raise FieldError(end_field, "window_too_long", message)


def validate_date_order(first_date: date, last_date: date, *, last_field: str) -> None:
    if last_date < first_date:
        message = _("The last day must not be before the first day.")
        raise FieldError(last_field, "last_day_before_first", message)


class DaySegmentSerializer(serializers.Serializer[Any]):
    start_minute = serializers.IntegerField()
    end_minute = serializers.IntegerField()
