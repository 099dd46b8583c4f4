"""Random sequences of readings, mode changes, downtime and time, through the real services."""

from datetime import timedelta

from django.db import transaction
from django.db.models import Sum
from django.utils import timezone
from hypothesis import settings, strategies
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from luxward.alerts.models import Alert
from luxward_control.modes import ZoneMode
from tests.factories import ZoneFactory
from tests.fake_gateway import FakeGateway
from tests.helpers import OFF, START_TIME

SENSOR_INDEXES = strategies.integers(0, 1)
DURATIONS = strategies.sampled_from([1, 30, 599, 600, 3600, 8000]).map(
    lambda count: timedelta(seconds=count)
)


def count_intrusions():
    return Alert.objects.filter(kind="intrusion").aggregate(total=Sum("count", default=0))["total"]


class ZoneMachine(RuleBasedStateMachine):
    def __init__(self, api, site, clock, events):
        super().__init__()
        self.savepoint = transaction.savepoint()
        clock.jump_to(START_TIME)
        events.clear()
        self.api, self.clock, self.zone = api, clock, ZoneFactory(site=site)
        self.gateway = FakeGateway(self.zone, events)
        self.light = self.gateway.add_device("light")
        self.sensors = [self.gateway.add_device("pir") for _ in range(2)]
        self.mode = ZoneMode.AUTO
        self.values = [0, 0]

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint)

    @rule(index=SENSOR_INDEXES, values=strategies.sampled_from([[0], [1], [1, 0], [0, 1]]))
    def report_readings(self, index, values):
        previous_count = count_intrusions()
        self.gateway.send_report(
            *(self.gateway.build_reading(self.sensors[index], value) for value in values)
        )
        self.values[index] = values[-1]

        expected_increase = sum(values) if self.mode is ZoneMode.ANTITHEFT else 0
        assert count_intrusions() == previous_count + expected_increase

    @rule(index=SENSOR_INDEXES)
    def report_late_zero(self, index):
        self.gateway.send_reading(self.sensors[index], 0, at=START_TIME - timedelta(hours=1))

    @rule(index=SENSOR_INDEXES)
    def disconnect_sensor(self, index):
        self.gateway.send_state(self.sensors[index], online=False)
        self.values[index] = 0

    @rule(mode=strategies.sampled_from(ZoneMode))
    def select_mode(self, mode):
        self.api.send_command(self.zone, "mode", mode=mode)
        self.mode = mode

    @rule(duration=DURATIONS)
    def advance_time(self, duration):
        self.clock.advance_to(timezone.now() + duration)

    @rule(downtime=DURATIONS)
    def restart_server(self, downtime):
        """No process holds state, so a restart is time without a sweep, then a reconnection."""
        self.clock.jump_to(timezone.now() + downtime)
        self.gateway.send_heartbeat()

    @invariant()
    def check_occupied_auto_zone_is_lit(self):
        commands = self.gateway.execute_commands()
        self.light.refresh_from_db()
        if self.mode is ZoneMode.AUTO and any(self.values):
            assert OFF not in commands
            assert self.light.last_reading["on"]


def test_occupied_zone_stays_lit_and_armed_motion_leaves_an_alert(owner_api, site, clock, events):
    run_state_machine_as_test(
        lambda: ZoneMachine(owner_api, site, clock, events),
        settings=settings(max_examples=25, stateful_step_count=20),
    )
