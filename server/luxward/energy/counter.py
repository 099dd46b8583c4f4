"""Derives energy use from a cumulative counter that can glitch, reset or be replaced."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

from luxward_control.time_windows import Interval

SPIKE_KWH = 1000
SPIKE_KW = 1000
# A longer gap comes from a wrong timestamp, such as an unset clock's, and is not spread.
MAX_GAP = timedelta(days=366)
# A gateway that reconnects repeats its last reading, with a timestamp derived from its age.
MAX_REPLAY_OFFSET = timedelta(seconds=1)


class CounterReading(NamedTuple):
    at: datetime
    value: float


@dataclass(frozen=True)
class Usage:
    interval: Interval
    kwh: float


def derive_usage(readings: Iterable[CounterReading]) -> Iterator[Usage]:
    """Yield the use between accepted `readings`, which are in time order.

    A drop or a spike is only a candidate until the next reading confirms it. A replayed
    reading is skipped, so that it cannot confirm itself.
    """
    accepted: CounterReading | None = None
    candidate: CounterReading | None = None
    for reading in readings:
        if accepted is None or reading.at - accepted.at > MAX_GAP:
            accepted, candidate = reading, None
            continue
        if candidate and _is_replay(candidate, reading):
            continue

        if candidate and candidate.value < reading.value < accepted.value:
            accepted = candidate
        elif candidate and accepted.value < candidate.value <= reading.value:
            yield _measure_usage(accepted, candidate)
            accepted = candidate

        usage = _measure_usage(accepted, reading)
        if usage.kwh < 0 or _is_spike(usage):
            candidate = reading
        else:
            yield usage
            accepted, candidate = reading, None


def _measure_usage(first: CounterReading, second: CounterReading) -> Usage:
    return Usage(Interval(first.at, second.at), second.value - first.value)


def _is_replay(first: CounterReading, second: CounterReading) -> bool:
    return second.value == first.value and second.at - first.at < MAX_REPLAY_OFFSET


def _is_spike(usage: Usage) -> bool:
    hours = usage.interval.duration / timedelta(hours=1)
    return usage.kwh > max(SPIKE_KWH, SPIKE_KW * hours)
