import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from fault_tests.processes import ProcessGroup
from fault_tests.scenario import Fault, Scenario
from luxward.commands.models import COMMAND_TIMEOUT
from luxward.sites.events import MEMBERSHIP_UPDATE

SHORT_OUTAGE_SECONDS = 4
# A fault that can delay a command lasts until some commands have expired.
LONG_OUTAGE_SECONDS = COMMAND_TIMEOUT.total_seconds() + 2
FAULTS = {
    "server_killed": Fault("first_server", ProcessGroup.kill_group, LONG_OUTAGE_SECONDS),
    "worker_killed": Fault("worker", ProcessGroup.kill_group, SHORT_OUTAGE_SECONDS),
    "beat_killed": Fault("beat", ProcessGroup.kill_group, SHORT_OUTAGE_SECONDS),
    "redis_killed": Fault("redis", ProcessGroup.kill_group, LONG_OUTAGE_SECONDS),
    "redis_suspended": Fault("redis", ProcessGroup.suspend_group, LONG_OUTAGE_SECONDS),
    "postgres_killed": Fault("postgres", ProcessGroup.kill_group, LONG_OUTAGE_SECONDS),
}
# The agent writes to disk between its expiry check and the driver call.
EXECUTION_MARGIN = timedelta(seconds=0.5)


@pytest.fixture(scope="module", params=FAULTS)
def scenario(request, stack, tmp_path_factory):
    scenario = Scenario(stack)
    asyncio.run(scenario.run_fault(FAULTS[request.param], tmp_path_factory.mktemp(request.param)))
    return scenario


def test_each_reading_is_stored_once(scenario):
    expected = [reading for gateway in scenario.gateways for reading in gateway.readings]

    assert Counter(scenario.rows.readings) == Counter(expected)


def test_no_card_swipe_is_lost(scenario):
    expected = [door_id for gateway in scenario.gateways for door_id in gateway.card_swipes]

    assert Counter(door_id for door_id, _ in set(scenario.rows.card_swipes)) == Counter(expected)


def test_no_card_swipe_is_logged_twice(scenario):
    assert max(Counter(scenario.rows.card_swipes).values()) == 1


def test_each_accepted_unlock_is_logged_once(scenario):
    row_counts = Counter(scenario.rows.logged_unlock_ids)

    assert {row_counts[command_id] for command_id in scenario.traffic.accepted_unlock_ids} == {1}


def test_no_door_unlocks_twice(scenario):
    assert max(Counter(serial for serial, _ in scenario.list_unlocks()).values()) == 1


def test_no_door_unlocks_after_its_command_expires(scenario):
    late_serials = [
        serial
        for serial, unlocked_at in scenario.list_unlocks()
        if unlocked_at > scenario.rows.unlocks_by_serial[serial].expires_at + EXECUTION_MARGIN
    ]

    assert late_serials == []


def test_doors_unlock_across_processes_after_recovery(scenario):
    unlocked_serials = {serial for serial, _ in scenario.list_unlocks()}

    assert {door.serial for door in scenario.recovery_doors} <= unlocked_serials


def test_every_command_completes_or_expires(scenario):
    assert scenario.rows.pending_commands == []


def test_every_vacancy_deadline_switches_its_light_off(scenario):
    assert scenario.count_lit_auto_zones() == 0


def test_each_intrusion_raises_one_alert(scenario):
    assert Counter(scenario.rows.intrusion_zone_ids) == Counter(scenario.list_armed_zone_ids())


def test_every_intrusion_is_pushed(scenario):
    assert scenario.list_unpushed_zone_ids() == []


def test_member_receives_events_before_the_revocation(scenario):
    assert all(phone.list_events_since(scenario.started_at) for phone in scenario.member_phones)


def test_revoked_member_receives_no_site_event_after_the_recheck(scenario):
    phones = scenario.member_phones
    names = {name for phone in phones for name in phone.list_events_since(scenario.recheck_at)}

    # Redis can delay the notice of the revocation itself.
    assert names <= {MEMBERSHIP_UPDATE}
