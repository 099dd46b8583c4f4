from datetime import UTC, timedelta

import pytest
import time_machine
from django.core.cache import caches
from django.utils import timezone, translation
from hypothesis import settings

from dev.push import RecordingPushSender
from luxward.alerts.tasks import send_due_pushes
from luxward.core.events import send_through_redis, set_event_sink
from luxward.devices.models import Gateway
from tests.factories import MembershipFactory, SiteFactory, ZoneFactory
from tests.fake_gateway import FakeGateway
from tests.helpers import START_TIME, ApiClient, EventLog, parse_site_time, run_sweep

settings.register_profile("repeatable", derandomize=True, deadline=None)
settings.load_profile("repeatable")


class Clock:
    """A frozen clock. While it advances, online gateways send heartbeats and the sweep runs."""

    def __init__(self, traveller):
        self._traveller = traveller

    def jump_to(self, destination):
        """Set the time without a heartbeat or a sweep, as during an outage."""
        if isinstance(destination, str):
            destination = parse_site_time(destination)
        self._traveller.move_to(destination.astimezone(UTC))

    def advance_to(self, destination):
        self.jump_to(destination)
        Gateway.objects.filter(status="online").update(last_seen_at=timezone.now())
        run_sweep()

    def advance_by(self, **duration):
        self.advance_to(timezone.now() + timedelta(**duration))


@pytest.fixture
def clock():
    with time_machine.travel(START_TIME.astimezone(UTC), tick=False) as traveller:
        yield Clock(traveller)


@pytest.fixture
def events(db):
    event_log = EventLog()
    set_event_sink(event_log.append)
    yield event_log
    set_event_sink(send_through_redis)


@pytest.fixture
def send_pushes(settings):
    """Return a function that runs the push task and returns everything sent so far."""
    settings.PUSH_SENDER = "dev.push.RecordingPushSender"
    RecordingPushSender.messages.clear()

    def run_task():
        send_due_pushes()
        return RecordingPushSender.messages

    return run_task


@pytest.fixture
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


@pytest.fixture(autouse=True)
def reset_request_state():
    caches["process"].clear()
    translation.deactivate()


@pytest.fixture
def site(clock, events):
    return SiteFactory(name="Harbour Office", owner__display_name="Alex")


@pytest.fixture
def zone(site):
    return ZoneFactory(site=site, name="Open office")


@pytest.fixture
def gateway(zone, events):
    return FakeGateway(zone, events)


@pytest.fixture
def light(gateway):
    return gateway.add_device("light", name="Pendant", last_reading={"on": False, "level": 100})


@pytest.fixture
def pir(gateway):
    return gateway.add_device("pir")


@pytest.fixture
def door(gateway):
    return gateway.add_device("door", name="Main entrance", last_reading={"locked": True})


@pytest.fixture
def manager(site):
    return MembershipFactory(site=site, role="manager", user__display_name="Minh")


@pytest.fixture
def manager_api(manager):
    return ApiClient(manager.user)


@pytest.fixture
def occupant(site, zone):
    return MembershipFactory(site=site, zone=zone, user__display_name="Priya")


@pytest.fixture
def anonymous_api(events):
    return ApiClient()


@pytest.fixture
def owner_api(site):
    return ApiClient(site.owner)


@pytest.fixture
def occupant_api(occupant):
    return ApiClient(occupant.user)
