import pytest

from luxward.commands.selectors import list_pending_commands
from luxward.readings.models import Reading
from tests.helpers import FULL_ON, parse_site_time, run_sweep


def send_backlog(gateway, *events):
    gateway.send_report(*events, has_more=True)
    gateway.send_report()


def build_state(gateway, light, at, **state):
    return gateway.build_event(light, parse_site_time(at), state={"online": True} | state)


def build_motion(gateway, pir, at, *, mode, selected_at):
    zone_mode = {"mode": mode, "selectedAt": parse_site_time(selected_at).isoformat()}
    return gateway.build_reading(pir, 1, parse_site_time(at)) | {"zoneMode": zone_mode}


@pytest.fixture
def antitheft_schedule(owner_api, zone):
    owner_api.create_schedule(zone, "20:00", "22:00", targetMode="antitheft")
    run_sweep()


def test_only_commands_of_the_zone_rules_have_a_decision_time(owner_api, gateway, light, pir):
    gateway.send_reading(pir, 1)
    owner_api.send_command(light, "off")

    assert ["decidedAt" in command for command in gateway.receive_commands()] == [True, False]


def test_gateways_changes_cause_no_override_or_command(clock, zone, gateway, light, pir):
    clock.jump_to("09:03")
    motion = gateway.build_reading(pir, 1, parse_site_time("09:01"))

    send_backlog(
        gateway, motion, build_state(gateway, light, "09:01", on=True, source="automation")
    )

    zone.refresh_from_db()
    assert zone.status_code == "occupied"
    assert gateway.receive_commands() == []


def test_end_of_a_backlog_cancels_only_automatic_commands(owner_api, gateway, light, pir, door):
    gateway.send_reading(pir, 1)
    owner_api.open_door(door)

    send_backlog(gateway)

    assert sorted(command.action for command in list_pending_commands()) == ["dim", "open_door"]
    assert light.commands.filter(error="cancelled").count() == 1


def test_command_that_expired_in_the_outage_delays_no_later_one(clock, gateway, light, pir):
    gateway.send_reading(pir, 1)
    gateway.receive_commands()
    clock.advance_by(seconds=15)

    send_backlog(gateway)

    assert gateway.execute_commands() == [FULL_ON]


def test_constant_lux_continues_from_the_gateways_level(
    owner_api, clock, zone, gateway, light, pir
):
    lux_sensor = gateway.add_device("lux")
    owner_api.patch(f"/zones/{zone.id}", {"luxTarget": 500})
    gateway.send_reading(lux_sensor, 500)
    gateway.send_reading(pir, 1)
    assert gateway.execute_commands() == [FULL_ON]
    clock.jump_to("09:03")

    send_backlog(gateway, build_state(gateway, light, "09:02", level=20, source="automation"))

    assert gateway.execute_commands() == []


def test_motion_that_ended_before_the_offline_status_relights_nothing(clock, gateway, light, pir):
    gateway.send_reading(pir, 1)
    gateway.execute_commands()
    gateway.send_heartbeat()
    clock.jump_to("09:05")
    run_sweep()
    clock.jump_to("09:12")
    gateway.send_heartbeat()

    send_backlog(
        gateway,
        gateway.build_reading(pir, 0, parse_site_time("09:01")),
        build_state(gateway, light, "09:11", on=False, source="automation"),
    )

    assert gateway.execute_commands() == []


@pytest.mark.parametrize("has_swept", [True, False])
@pytest.mark.parametrize("restart_time", ["21:30", "23:00"])
def test_intrusion_while_the_server_was_down_keeps_its_time(
    owner_api, clock, gateway, pir, antitheft_schedule, restart_time, has_swept
):
    (clock.advance_to if has_swept else clock.jump_to)(restart_time)

    send_backlog(
        gateway, build_motion(gateway, pir, "21:00", mode="antitheft", selected_at="20:00")
    )

    assert owner_api.list_alerts("kind", "at") == [("intrusion", "2027-01-04T21:00:00+08:00")]


def test_motion_after_a_schedule_end_that_the_server_missed_is_no_intrusion(
    owner_api, clock, gateway, pir, antitheft_schedule
):
    clock.advance_to("20:00")
    clock.jump_to("23:00")

    send_backlog(gateway, build_motion(gateway, pir, "22:30", mode="auto", selected_at="22:00"))

    assert owner_api.list_alerts("kind") == []


@pytest.mark.parametrize(
    ("user_mode", "gateway_mode", "expected_alerts"),
    [("auto", "antitheft", []), ("antitheft", "auto", ["intrusion"])],
)
def test_users_later_selection_takes_precedence_over_the_gateways_mode(
    owner_api, clock, zone, gateway, pir, user_mode, gateway_mode, expected_alerts
):
    owner_api.send_command(zone, "mode", mode=user_mode)
    clock.advance_to("11:00")

    send_backlog(
        gateway, build_motion(gateway, pir, "10:00", mode=gateway_mode, selected_at="08:00")
    )

    assert owner_api.list_alerts("kind") == expected_alerts


@pytest.mark.parametrize("has_swept", [True, False])
def test_override_after_a_boundary_that_the_server_missed_holds(
    clock, gateway, light, antitheft_schedule, has_swept
):
    (clock.advance_to if has_swept else clock.jump_to)("21:00")

    send_backlog(gateway, build_state(gateway, light, "20:30", on=True, source="manual"))

    assert gateway.execute_commands() == []


def test_snapshot_of_a_stored_motion_is_not_counted_again(owner_api, zone, gateway, pir):
    owner_api.send_command(zone, "mode", mode="antitheft")
    motion = gateway.build_reading(pir, 1)

    send_backlog(gateway, motion, gateway.build_reading(pir, 1) | {"isSnapshot": True})

    assert (owner_api.list_alerts("count"), Reading.objects.count()) == ([1], 1)


def test_snapshot_supplies_a_reading_that_the_server_lacks(owner_api, gateway, pir):
    gateway.send_report(gateway.build_reading(pir, 0) | {"isSnapshot": True})

    assert owner_api.get_device(pir)["lastReading"] == {"occupancy": 0}
