from datetime import timedelta

import pytest

from tests.helpers import parse_site_time


@pytest.fixture
def record_visits(zone):
    """Return a function that stores `visits`, pairs of clock times, on each of the past days."""

    def store_transitions(day_offsets, *visits):
        for offset in sorted(day_offsets, reverse=True):
            for visit in visits:
                for clock_time, value in zip(visit, (True, False), strict=True):
                    at = parse_site_time(clock_time) - timedelta(days=offset)
                    zone.transitions.create(signal="occupied", value=value, at=at)

    return store_transitions
