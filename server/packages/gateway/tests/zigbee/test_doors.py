from datetime import timedelta

import pytest

from luxward_control.devices import DeviceAction
from luxward_gateway.driver import DeviceError
from packages.gateway.tests.zigbee.definitions import (
    CONTACT,
    LOCK,
    build_address,
    build_cache_filter,
    build_entry,
)

DOOR = build_address("door")
FORCED = ("forced", "manual")


@pytest.fixture(autouse=True)
async def locked_door(zigbee):
    entries = [build_entry("lock", LOCK), build_entry("contact", CONTACT, index=2)]
    await zigbee.start_bridge(*entries, devices=build_cache_filter("contact", index=2))
    await zigbee.configure_devices(DOOR, contact_serial="0x00000000000000a2")
    await zigbee.send_report("contact", contact=True)
    await zigbee.complete_refresh("lock", state="LOCK", lock_state="locked")


async def answer_lock_read(zigbee, lock_state):
    await zigbee.advance_time(5)
    await zigbee.send_response()
    await zigbee.send_report("lock", lock_state=lock_state, battery=90)
    await zigbee.advance_time(1)


async def test_unlock_is_done_only_after_a_new_lock_state(zigbee):
    task = await zigbee.start_action(DOOR, DeviceAction.OPEN_DOOR)
    await zigbee.send_response()
    assert not task.done()
    await zigbee.send_report("lock", state="UNLOCK", lock_state="unlocked")
    assert (task.result().locked, zigbee.events) == (False, [])


@pytest.mark.parametrize("lock_state", ["locked", "not_fully_locked"])
async def test_refused_or_jammed_unlock_fails_despite_status_ok(zigbee, lock_state):
    task = await zigbee.start_action(DOOR, DeviceAction.OPEN_DOOR)
    await zigbee.send_response()
    await zigbee.send_report("lock", state="UNLOCK", lock_state=lock_state)
    await answer_lock_read(zigbee, lock_state)
    assert task.exception().code == "device_error"


async def test_cached_lock_state_is_not_an_unlock(zigbee):
    await zigbee.restart_bridge()
    task = await zigbee.start_action(DOOR, DeviceAction.OPEN_DOOR)
    await zigbee.send_response()
    await zigbee.send_message("lock", {"lock_state": "unlocked"})
    await zigbee.send_report("lock", lock_state="unlocked", battery=90)
    await zigbee.advance_time(5)
    await zigbee.advance_time(25)
    assert isinstance(task.exception(), DeviceError)
    assert {state.locked for state in zigbee.list_states()} == {None}


async def test_locking_a_locked_door_is_confirmed_by_a_read(zigbee):
    task = await zigbee.start_task(zigbee.driver.lock_door(DOOR))
    await zigbee.send_response()
    await answer_lock_read(zigbee, "locked")
    assert zigbee.list_request_values() == [{"state": "LOCK"}, {"state": ""}]
    assert task.result().locked


async def test_unknown_lock_state_is_read_until_the_lock_answers(zigbee):
    await zigbee.restart_bridge()
    await zigbee.advance_time(2)
    await zigbee.send_response("Timeout after 10000ms")
    await zigbee.advance_time(60)
    await answer_lock_read(zigbee, "locked")
    assert zigbee.list_states()[-1].locked


@pytest.mark.parametrize(
    ("action", "source_name", "expected_accesses"),
    [
        ("unlock", "rfid", [("granted", "card")]),
        ("key_unlock", "manual", [("granted", "manual")]),
        ("unlock_failure_invalid_pin_or_id", "rfid", [("denied", "card")]),
        ("unlock", "rf", []),
        ("auto_lock", "manual", []),
    ],
)
async def test_lock_action_maps_to_an_access(zigbee, action, source_name, expected_accesses):
    await zigbee.send_report("lock", action=action, action_source_name=source_name)
    assert zigbee.list_accesses() == expected_accesses


async def test_retained_action_is_not_an_access(zigbee):
    await zigbee.send_message("lock", {"action": "unlock", "linkquality": 90}, is_retained=True)
    assert zigbee.list_accesses() == []


async def test_contact_true_means_closed(zigbee):
    await zigbee.send_report("contact", contact=False)
    await zigbee.send_report("contact", contact=True)
    assert [state.open for state in zigbee.list_states()] == [True, False]


async def test_opening_a_locked_door_is_forced_once_at_the_time_of_opening(zigbee):
    await zigbee.send_report("contact", contact=False)
    await zigbee.send_report("contact", contact=False, battery=90)
    await zigbee.advance_time(3)
    assert zigbee.list_accesses() == [FORCED]
    assert zigbee.events[-1].age == timedelta(seconds=3)


async def test_opening_an_unlocked_door_is_not_forced(zigbee):
    await zigbee.send_report("lock", lock_state="unlocked")
    await zigbee.advance_time(60)
    await zigbee.send_report("contact", contact=False)
    await zigbee.advance_time(3)
    assert zigbee.list_accesses() == []


@pytest.mark.parametrize(("delay_seconds", "expected_accesses"), [(1, []), (11, [FORCED])])
async def test_relock_has_a_grace_period(zigbee, delay_seconds, expected_accesses):
    await zigbee.send_report("lock", lock_state="unlocked")
    await zigbee.advance_time(60)
    await zigbee.send_report("lock", lock_state="locked")
    await zigbee.advance_time(delay_seconds)
    await zigbee.send_report("contact", contact=False)
    await zigbee.advance_time(3)
    assert zigbee.list_accesses() == expected_accesses


async def test_exit_that_the_lock_reports_after_the_contact_is_not_forced(zigbee):
    await zigbee.send_report("contact", contact=False)
    await zigbee.advance_time(1)
    await zigbee.send_report("lock", action="manual_unlock", action_source_name="manual")
    await zigbee.advance_time(3)
    assert zigbee.list_accesses() == [("granted", "manual")]


async def test_replayed_contact_is_not_forced(zigbee):
    await zigbee.restart_bridge()
    await zigbee.complete_refresh("lock", state="LOCK", lock_state="locked")
    await zigbee.send_message("contact", {"contact": False})
    await zigbee.send_report("contact", contact=False, battery=90)
    await zigbee.advance_time(3)
    assert zigbee.list_accesses() == []


async def test_opening_in_the_first_message_after_a_restart_is_forced(zigbee):
    await zigbee.restart_bridge()
    await zigbee.complete_refresh("lock", state="LOCK", lock_state="locked")
    await zigbee.send_report("contact", contact=False, battery=90)
    await zigbee.advance_time(3)
    assert zigbee.list_accesses() == [FORCED]
