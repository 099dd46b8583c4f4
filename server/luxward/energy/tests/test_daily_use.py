from datetime import datetime

import pytest

from luxward.energy.daily_use import list_meters, load_daily_use
from luxward.energy.rollup import roll_up_site
from tests.helpers import START_TIME


def test_first_day_of_two_meters_installed_together_is_incomplete(
    clock, site, gateway, send_late_counter, meter
):
    meters = [meter, gateway.add_device("meter")]
    clock.jump_to("Tue 00:05")
    for device in meters:
        send_late_counter({"09:00": 0, "Tue 00:00": 15}, device)
    roll_up_site(site.id)

    [use] = load_daily_use(site, list_meters(site), [START_TIME.date()])

    assert use.is_covered_until(use.span.end)
    assert not use.is_complete


@pytest.mark.parametrize("timezone", ["Europe/Brussels", "CET"])
def test_first_hour_of_a_summer_day_counts_for_that_day(site, meter, timezone):
    site.timezone = timezone
    start = datetime(2026, 7, 2, 0, 30, tzinfo=site.tzinfo)
    meter.energy_buckets.create(start=start, kwh=3, anchor_at=start, covered_until=start)

    [use] = load_daily_use(site, list_meters(site), [start.date()])

    assert use.kwh == 3
