from calendar import monthrange
from datetime import date
from enum import StrEnum

from luxward_control.time_windows import get_week_start, list_days


class EnergyPeriod(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


def list_period_days(period: str, day: date) -> list[date]:
    """Return the days of the period that contains `day`. A week starts on Monday."""
    if period == EnergyPeriod.MONTH:
        return list_days(day.replace(day=1), monthrange(day.year, day.month)[1])
    if period == EnergyPeriod.WEEK:
        return list_days(get_week_start(day), 7)
    return [day]
