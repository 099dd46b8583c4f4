from datetime import datetime, timedelta

import pytest

from luxward.alerts.models import Alert
from luxward.ingestion.uptime import record_uptime
from tests.fake_gateway import FakeGateway
from tests.helpers import parse_site_time, run_sweep


def test_offline_gateway_raises_one_alert_and_its_devices_none(
    owner_api, clock, gateway, light, pir
):
    clock.jump_to("09:05")
    run_sweep()
    run_sweep()

    assert owner_api.list_alerts("kind", "gatewayId") == [("offline", str(gateway.row.id))]


def test_alert_spans_the_whole_outage(owner_api, clock, gateway):
    clock.jump_to("09:05")
    run_sweep()
    clock.jump_to("09:08")

    gateway.send_heartbeat()

    [(started_at, cleared_at)] = owner_api.list_alerts("at", "clearedAt")
    duration = datetime.fromisoformat(cleared_at) - datetime.fromisoformat(started_at)
    assert duration == timedelta(minutes=8)


@pytest.mark.parametrize("is_heartbeat_first", [True, False])
def test_heartbeat_and_offline_check_agree_in_either_order(
    owner_api, clock, gateway, is_heartbeat_first
):
    clock.jump_to("09:05")
    steps = [gateway.send_heartbeat, run_sweep]

    for step in steps if is_heartbeat_first else reversed(steps):
        step()

    gateway.row.refresh_from_db()
    assert (gateway.row.status, owner_api.list_alerts("id", state="open")) == ("online", [])


def test_only_a_gateway_that_does_not_reconnect_after_downtime_raises_an_alert(clock, zone, events):
    missing_gateway, *returning_gateways = (FakeGateway(zone, events) for _ in range(50))
    record_uptime()
    clock.jump_to("09:09")
    run_sweep()

    for minute in range(10, 16):
        clock.jump_to(f"09:{minute}")
        record_uptime()
        run_sweep()
        if minute == 11:
            for gateway in returning_gateways:
                gateway.send_heartbeat()

    expected = (missing_gateway.row.id, parse_site_time("09:15"))
    assert list(Alert.objects.values_list("gateway_id", "created_at")) == [expected]
