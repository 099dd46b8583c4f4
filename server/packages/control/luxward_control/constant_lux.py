"""The feedback loop that holds a zone at its lux target."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta

ADJUSTMENT_INTERVAL = timedelta(seconds=30)
PERCENT_PER_LUX = 0.1
TOLERANCE = 0.05
MIN_START_LEVEL = 30
MIN_LEVEL_WITHOUT_HARVESTING = 30


@dataclass(frozen=True)
class LuxReading:
    value: float
    at: datetime


@dataclass(frozen=True)
class LuxSettings:
    target: int
    daylight_harvest: bool = True

    def is_met_by(self, lux: float) -> bool:
        return abs(self.target - lux) <= self.target * TOLERANCE


@dataclass(frozen=True, kw_only=True)
class LuxLoop:
    is_running: bool = False
    level: int | None = None
    """The last adjusted level, kept while the loop is stopped."""
    adjusted_at: datetime | None = None
    last_step: int = 0


def start_loop(loop: LuxLoop, present_level: int, max_level: int, now: datetime) -> LuxLoop:
    last_level = (present_level or max_level) if loop.level is None else loop.level
    level = min(max(last_level, MIN_START_LEVEL), max_level)
    # A change of level counts as an adjustment, so that an earlier reading is not acted on.
    adjusted_at = loop.adjusted_at if level == present_level else now
    return LuxLoop(is_running=True, level=level, adjusted_at=adjusted_at)


def adjust_level(
    loop: LuxLoop, settings: LuxSettings, reading: LuxReading, max_level: int, now: datetime
) -> tuple[LuxLoop, datetime | None]:
    """Return the loop after `reading`, and the time of an adjustment that has to wait."""
    min_level = 0 if settings.daylight_harvest else MIN_LEVEL_WITHOUT_HARVESTING

    def clamp_level(level: float) -> int:
        return min(max(round(level), min_level), max_level)

    level = clamp_level(loop.level or 0)
    loop = replace(loop, level=level)
    if settings.is_met_by(reading.value) or (loop.adjusted_at and reading.at <= loop.adjusted_at):
        return loop, None
    if loop.adjusted_at and now < loop.adjusted_at + ADJUSTMENT_INTERVAL:
        return loop, loop.adjusted_at + ADJUSTMENT_INTERVAL

    step = (settings.target - reading.value) * PERCENT_PER_LUX
    # Undamped, the loop never settles where the lamps give the sensor 2,000 lx.
    if step * loop.last_step < 0:
        step /= 2
    new_level = clamp_level(level + step)
    if new_level == level:
        return loop, None
    return replace(loop, level=new_level, adjusted_at=now, last_step=new_level - level), None
