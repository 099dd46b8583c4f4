from datetime import timedelta

import pytest

from packages.gateway.tests.fake_driver import LIGHT, SENSOR, SNAPSHOT_LUX
from packages.gateway.tests.fake_server import wait_until

BACKLOG_VALUES = list(range(1000, 2100))


@pytest.fixture
async def delivered_backlog(gateway, server, driver):
    await gateway.connect()
    await gateway.begin_outage()
    server.reports.clear()
    driver.publish_lux(*BACKLOG_VALUES)
    await gateway.end_outage()


def list_published_lux(server):
    values = [reading["value"] for reading in server.list_contents(SENSOR, "reading")]
    return [value for value in values if value != SNAPSHOT_LUX]


async def test_stamps_an_event_with_the_server_time_less_its_age(gateway, server, driver):
    server.set_time("2031-05-05T10:00:30Z")
    await gateway.connect()

    driver.publish_lux(10, age=timedelta(minutes=10))
    await gateway.wait_until_synchronized()

    assert server.events[-1]["at"].startswith("2031-05-05T09:50")


async def test_drops_events_of_a_device_that_is_not_configured(gateway, server, driver):
    server.devices = [LIGHT]
    await gateway.connect()

    driver.publish_lux(10)

    assert gateway.storage.list_events(limit=1) == []


async def test_groups_the_events_added_while_a_report_is_in_flight(gateway, server, driver):
    await gateway.connect()
    server.reports.clear()
    server.reports_allowed.clear()
    driver.publish_lux(1)
    await wait_until(lambda: server.reports)

    await server.run_command(LIGHT, "on")
    await server.run_command(LIGHT, "off")
    server.reports_allowed.set()
    await gateway.wait_until_synchronized()

    assert [len(report["events"]) for report in server.reports] == [1, 2]


async def test_sends_a_backlog_in_order(server, delivered_backlog):
    assert list_published_lux(server) == BACKLOG_VALUES


async def test_splits_a_backlog_into_reports_of_500(server, delivered_backlog):
    assert [report["hasMore"] for report in server.reports] == [True, True, False]
    assert [len(report["events"]) for report in server.reports[:2]] == [500, 500]


async def test_repeats_a_report_that_the_server_rejects(gateway, server, driver):
    await gateway.connect()
    server.report_errors = ["unavailable", "unavailable"]

    driver.publish_lux(10)
    await gateway.wait_until_synchronized()

    assert list_published_lux(server) == [10]


async def test_reconnects_and_repeats_a_report_that_is_not_acknowledged(gateway, server, driver):
    await gateway.connect(server_timeout=0.5)
    server.reports_allowed.clear()

    driver.publish_lux(10)
    await wait_until(lambda: len(server.auths) >= 2)
    server.reports_allowed.set()
    await gateway.wait_until_synchronized()

    assert list_published_lux(server) == [10]


async def test_keeps_events_across_a_restart(gateway, server, driver):
    await gateway.connect()
    await gateway.begin_outage()
    driver.publish_lux(10)
    await gateway.stop()

    driver.listener = None
    gateway.start()
    await wait_until(lambda: driver.listener)
    driver.publish_lux(20)
    await gateway.end_outage()

    assert list_published_lux(server) == [10, 20]


async def test_continues_sequences_after_a_restart_with_an_empty_buffer(gateway, server):
    await gateway.connect()

    await gateway.restart()

    sequences = [event["sequence"] for report in server.reports for event in report["events"]]
    assert sequences == list(range(1, len(sequences) + 1))


async def test_marks_only_the_readings_of_a_snapshot(gateway, server, driver):
    await gateway.connect()

    driver.publish_lux(10)
    await gateway.wait_until_synchronized()

    readings = [event for event in server.events if "reading" in event]
    assert [event.get("isSnapshot") for event in readings] == [True, None]
