from typing import Any

from rest_framework import serializers

from luxward.core.fields import CalendarDateField
from luxward.core.time_windows import ClockTimeField, DaySegmentSerializer, DaysField


class TimelineQuerySerializer(serializers.Serializer[Any]):
    date = CalendarDateField(required=False, help_text="Default: today in site time.")


class TimelineTrackSerializer(serializers.Serializer[Any]):
    total_minutes = serializers.IntegerField()
    segments = DaySegmentSerializer(many=True, help_text="One within a minute has no length.")


class ZoneTimelineSerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    occupied = TimelineTrackSerializer()
    lit = TimelineTrackSerializer()


class TimeoutOptionSerializer(serializers.Serializer[Any]):
    timeout_min = serializers.IntegerField()
    lit_hours = serializers.FloatField()
    retrigger_count = serializers.IntegerField(
        help_text="Switch-offs followed by motion within 2 minutes."
    )


class EmptyWindowSerializer(serializers.Serializer[Any]):
    days = DaysField()
    start = ClockTimeField()
    end = ClockTimeField()
    ends_next_day = serializers.BooleanField()


class ZoneSuggestionsSerializer(serializers.Serializer[Any]):
    history_days = serializers.IntegerField(help_text="Of the last 28, with known occupancy.")
    min_history_days = serializers.IntegerField()
    timeout_options = TimeoutOptionSerializer(many=True)
    suggested_timeout_min = serializers.IntegerField(allow_null=True)
    empty_windows = EmptyWindowSerializer(many=True, help_text="Always empty, and not scheduled.")
