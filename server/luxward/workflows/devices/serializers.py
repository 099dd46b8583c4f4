from typing import Any

from rest_framework import serializers

from luxward.energy.serializers import FigureField


class HistoryPointSerializer(serializers.Serializer[Any]):
    start = serializers.DateTimeField()
    value = FigureField(help_text="Mean °C or lx, share of time with motion, or kWh used.")
