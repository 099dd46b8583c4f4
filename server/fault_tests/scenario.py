"""One fault in mid-traffic, from the first event to the recovery."""

import asyncio
from collections.abc import Callable
from contextlib import AsyncExitStack, suppress
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from fault_tests.gateways import connect_gateways, wait_until_synchronized
from fault_tests.phones import connect_phone, send_request
from fault_tests.polling import wait_until
from fault_tests.records import create_manager, create_site, load_rows
from fault_tests.traffic import Traffic
from luxward.sockets.application import RECHECK_INTERVAL_SECONDS
from luxward.sockets.database import run_with_database

HEALTHY_TRAFFIC_SECONDS = 2
# The vacancy deadline is due one second into the outage.
VACANCY_DELAY = timedelta(seconds=HEALTHY_TRAFFIC_SECONDS + 1)
# The extra second is for the recheck's own queries.
RECHECK_DELAY = timedelta(seconds=RECHECK_INTERVAL_SECONDS + 1)


@dataclass(frozen=True)
class Fault:
    process_name: str
    signal_process: Callable
    duration_seconds: float


class Scenario:
    """Runs a fault on a new site. The attributes are the results that the tests inspect."""

    def __init__(self, stack):
        self._stack = stack

    async def run_fault(self, fault, state_directory):
        self.started_at = timezone.now()
        await self._stack.restore_processes()
        self._setup = await run_with_database(create_site)
        self._member = await run_with_database(create_manager, self._setup.site)
        async with AsyncExitStack() as clients:
            self.gateways = await clients.enter_async_context(
                connect_gateways(self._setup.gateways, self._stack.server_urls, state_directory)
            )
            self._owner_phones = await self._connect_phones(clients, self._setup.token)
            self.member_phones = await self._connect_phones(clients, self._member.token)
            await self._start_vacancy_timeouts()
            await self._run_outage(fault)
            self.recovery_doors = await self.traffic.unlock_across_processes()
            await wait_until_synchronized(self.gateways)
            # After a timeout, the tests report which result is missing.
            with suppress(TimeoutError):
                await wait_until(self._is_settled)
            self.rows = await run_with_database(load_rows, self._setup.site)

    def list_unlocks(self):
        return [unlock for gateway in self.gateways for unlock in gateway.driver.unlocks]

    def list_armed_zone_ids(self):
        return [gateway.list_devices("pir")[1].zone_id for gateway in self.gateways]

    def list_unpushed_zone_ids(self):
        """A push that no phone confirms is delivered by mail."""
        mail = self._stack.read_mail()
        return [id for id in self.list_armed_zone_ids() if f"Motion in {id.hex}" not in mail]

    def count_lit_auto_zones(self):
        return sum(item.driver.is_light_on(item.list_devices("light")[0]) for item in self.gateways)

    async def _connect_phones(self, clients, token):
        urls = self._stack.server_urls
        return [await clients.enter_async_context(connect_phone(url, token)) for url in urls]

    async def _start_vacancy_timeouts(self):
        sensors = {gateway: gateway.list_devices("pir")[0] for gateway in self.gateways}
        for gateway, sensor in sensors.items():
            gateway.publish_motion(sensor, 1, age=sensor.zone.vacancy_timeout)
        await wait_until(lambda: self.count_lit_auto_zones() == len(self.gateways))
        for gateway, sensor in sensors.items():
            gateway.publish_motion(sensor, 0, age=sensor.zone.vacancy_timeout - VACANCY_DELAY)

    async def _run_outage(self, fault):
        self.traffic = Traffic(self.gateways, self._stack.server_urls, self._setup.token)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self.traffic.generate_events())
            await self.traffic.wait_for_events(HEALTHY_TRAFFIC_SECONDS)
            # Two intrusions are awaiting their push at the fault, and two follow it.
            _publish_intrusions(self.gateways[:2])
            await wait_until(
                lambda: "alert" in self._owner_phones[0].list_events_since(self.started_at)
            )
            fault.signal_process(self._stack.processes[fault.process_name])
            _publish_intrusions(self.gateways[2:])
            revocation = tasks.create_task(self._revoke_member())
            await self.traffic.wait_for_events(fault.duration_seconds)

            await self._stack.restore_processes()
            await revocation
            await self.traffic.wait_for_events(HEALTHY_TRAFFIC_SECONDS)
            # The owner's events show that there was something to withhold from the member.
            await wait_until(
                lambda: all(item.list_events_since(self.recheck_at) for item in self._owner_phones)
            )
            self.traffic.is_stopped = True

    async def _revoke_member(self):
        """Retry the request, since it can succeed only while PostgreSQL runs."""
        url = f"{self._stack.server_urls[1]}/memberships/{self._member.membership_id}/revoke"
        await wait_until(lambda: send_request("POST", url, self._setup.token))
        self.recheck_at = timezone.now() + RECHECK_DELAY

    async def _is_settled(self):
        if self.count_lit_auto_zones() or self.list_unpushed_zone_ids():
            return False
        return not (await run_with_database(load_rows, self._setup.site)).pending_commands


def _publish_intrusions(gateways):
    for gateway in gateways:
        gateway.publish_motion(gateway.list_devices("pir")[1], 1)
