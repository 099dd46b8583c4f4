import pytest

from tests.helpers import FULL_ON, OFF, parse_site_time


@pytest.fixture(autouse=True)
def armed_zone(owner_api, zone, light, pir):
    owner_api.send_command(zone, "mode", mode="antitheft")


def test_acceptance_check_8_antitheft_intrusion(
    owner_api, site, manager, occupant, gateway, pir, send_pushes
):
    gateway.send_reading(pir, 1)

    assert owner_api.list_alerts("kind") == ["intrusion"]
    assert gateway.execute_commands() == [FULL_ON]
    assert {push.user_id for push in send_pushes()} == {site.owner_id, manager.user_id}


def test_60_motions_in_2_minutes_give_one_alert_and_one_push_each(
    owner_api, clock, manager, gateway, pir, send_pushes
):
    for _ in range(60):
        gateway.send_motion(pir)
        send_pushes()
        clock.advance_by(seconds=2)

    assert (owner_api.list_alerts("count"), len(send_pushes())) == ([60], 2)


def test_lights_go_off_after_the_timeout(clock, gateway, pir):
    gateway.send_motion(pir)
    gateway.execute_commands()

    clock.advance_by(minutes=10)

    assert gateway.execute_commands() == [OFF]


def test_motion_after_the_timeout_is_a_new_alert(owner_api, clock, gateway, pir):
    gateway.send_motion(pir)
    clock.advance_by(minutes=10)

    gateway.send_motion(pir)

    assert owner_api.list_alerts("state") == ["open", "open"]


def test_motion_stamped_before_arming_is_no_intrusion(owner_api, gateway, pir):
    gateway.send_reading(pir, 1, at=parse_site_time("08:59:59"))

    assert owner_api.list_alerts("kind") == []


def test_late_motion_from_an_armed_period_keeps_its_time(owner_api, clock, zone, gateway, pir):
    clock.advance_to("11:00")
    owner_api.send_command(zone, "mode", mode="auto")

    gateway.send_report(gateway.build_reading(pir, 1, parse_site_time("10:00")), has_more=True)

    assert owner_api.list_alerts("at") == ["2027-01-04T10:00:00+08:00"]


def test_offline_sensor_raises_no_intrusion(owner_api, gateway, pir):
    gateway.send_state(pir, online=False)

    assert owner_api.list_alerts("kind") == ["offline"]


def test_intrusion_ends_an_override(owner_api, zone, gateway, pir):
    gateway.send_motion(pir)
    owner_api.send_command(zone, "off")
    gateway.execute_commands()

    gateway.send_reading(pir, 1)

    assert gateway.execute_commands() == [FULL_ON]


def test_antitheft_schedule_runs_on_a_closed_day(owner_api, clock, zone):
    owner_api.create_closed_day(zone, "2027-01-04", "2027-01-04")
    owner_api.create_schedule(zone, "22:00", "23:00", targetMode="antitheft")
    clock.advance_to("10:00")

    clock.advance_to("22:00")

    assert owner_api.get_zone(zone)["mode"] == "antitheft"


def test_motion_after_rearming_is_a_new_alert(owner_api, clock, zone, gateway, pir, send_pushes):
    owner_api.send_command(zone, "mode", mode="antitheft")
    gateway.send_reading(pir, 1)
    clock.advance_to("09:01")
    owner_api.send_command(zone, "mode", mode="auto")
    clock.advance_to("21:58")
    gateway.send_reading(pir, 0)
    owner_api.send_command(zone, "mode", mode="antitheft")
    clock.advance_to("22:05")
    gateway.send_reading(pir, 1)

    assert len(send_pushes()) == 2
