from typing import Any

from rest_framework import serializers

from luxward.core.fields import CalendarDateField, EnumField, OptionalTextField
from luxward.energy.baseline import BaselineOrigin
from luxward.energy.periods import EnergyPeriod


class FigureField(serializers.FloatField):
    """A figure with three decimals, or null where there is no data."""

    def __init__(self, **options: Any) -> None:
        super().__init__(allow_null=True, **options)

    def to_representation(self, value: float) -> Any:
        # Adding zero turns a negative zero into a positive one.
        return round(value, 3) + 0.0


class PeriodQuerySerializer(serializers.Serializer[Any]):
    period = EnumField(EnergyPeriod, default=EnergyPeriod.DAY.value)
    date = CalendarDateField(required=False, help_text="Any day of the period. Default: today.")


class EnergyQuerySerializer(PeriodQuerySerializer):
    meter_id = serializers.UUIDField(required=False)


class HeatmapQuerySerializer(PeriodQuerySerializer):
    zone_id = serializers.UUIDField(required=False)


class EnergyBaselineSerializer(serializers.Serializer[Any]):
    kwh_per_day = FigureField()
    origin = EnumField(BaselineOrigin, allow_null=True)
    measured_day_count = serializers.IntegerField()
    required_day_count = serializers.IntegerField()
    is_measuring = serializers.BooleanField(
        help_text="There is none yet, and all zones are Manual."
    )


class EnergyPointSerializer(serializers.Serializer[Any]):
    start = serializers.DateTimeField()
    kwh = FigureField()
    is_partial = serializers.BooleanField()
    baseline_kwh = FigureField(help_text="Set for a day that counts towards the savings.")


class MeterUseSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="meter.id")
    name = serializers.CharField(source="meter.name")
    is_sub_meter = serializers.BooleanField(source="meter.is_sub_meter")
    kwh = FigureField()
    share_percent = FigureField(help_text="Of the main meters' total.")


class EnergyReportSerializer(serializers.Serializer[Any]):
    first_date = serializers.DateField()
    last_date = serializers.DateField()
    previous_date = serializers.DateField(allow_null=True)
    next_date = serializers.DateField(allow_null=True)
    is_so_far = serializers.BooleanField(help_text="The period includes today.")
    actual_kwh = FigureField(help_text="All measured use.")
    compared_kwh = FigureField(help_text="Use on the days that count towards the savings.")
    compared_day_count = serializers.IntegerField()
    baseline_kwh = FigureField(help_text="The baseline of those days.")
    saved_kwh = FigureField()
    savings_percent = FigureField()
    saved_amount = FigureField()
    currency = OptionalTextField()
    baseline = EnergyBaselineSerializer()
    series = EnergyPointSerializer(many=True, help_text="Hours of a day, otherwise days.")
    meters = MeterUseSerializer(many=True)


class OccupancyHeatmapSerializer(serializers.Serializer[Any]):
    shares = serializers.ListField(
        child=serializers.ListField(child=FigureField()),
        help_text="7 weekdays from Sunday, each with 24 hours: the share of time occupied, 0 to 1.",
    )
