from tests.helpers import parse_site_time, run_sweep


def test_timeline_shows_occupied_against_lit(owner_api, clock, zone, gateway, light, pir):
    gateway.send_reading(pir, 1)
    gateway.execute_commands()
    clock.advance_to("09:30")
    gateway.send_reading(pir, 0)
    clock.advance_to("09:40")
    gateway.execute_commands()
    clock.advance_to("12:00")

    assert owner_api.get(f"/zones/{zone.id}/timeline").json() == {
        "date": "2027-01-04",
        "occupied": {"totalMinutes": 30, "segments": [{"startMinute": 540, "endMinute": 570}]},
        "lit": {"totalMinutes": 40, "segments": [{"startMinute": 540, "endMinute": 580}]},
    }


def test_running_occupancy_spans_from_midnight_to_now(owner_api, clock, zone, gateway, pir):
    gateway.send_reading(pir, 1)
    clock.advance_to("Tue 02:00")

    segments = owner_api.get(f"/zones/{zone.id}/timeline").json()["occupied"]["segments"]

    assert segments == [{"startMinute": 0, "endMinute": 120}]


def test_future_day_is_empty(owner_api, zone, gateway, pir):
    gateway.send_reading(pir, 1)

    timeline = owner_api.get(f"/zones/{zone.id}/timeline", {"date": "2027-02-01"}).json()

    assert timeline["occupied"] == {"totalMinutes": 0, "segments": []}


def test_backlog_fills_the_timeline(owner_api, clock, zone, gateway, pir):
    gateway.send_reading(pir, 0)
    clock.jump_to("09:05")
    run_sweep()
    clock.jump_to("10:00")
    gateway.send_heartbeat()
    gateway.send_report(
        gateway.build_reading(pir, 1, parse_site_time("09:02")),
        gateway.build_reading(pir, 0, parse_site_time("09:50")),
    )

    assert owner_api.get(f"/zones/{zone.id}/timeline").json()["occupied"]["totalMinutes"] == 48
