from collections import Counter

from benchmarks.fleet import GATEWAYS_PER_SITE, SITE_COUNT
from benchmarks.sites import create_site_setup
from fault_tests.gateways import connect_gateways, wait_until_synchronized
from fault_tests.polling import wait_until
from fault_tests.records import list_readings
from luxward.sockets.database import run_with_database


async def test_200_gateways_reconnect_at_once_and_deliver_their_backlogs(stack, tmp_path):
    await stack.restore_processes()
    sites = [
        await run_with_database(create_site_setup, GATEWAYS_PER_SITE) for _ in range(SITE_COUNT)
    ]
    setups = [gateway for site in sites for gateway in site.gateways]

    async with connect_gateways(setups, stack.server_urls, tmp_path) as gateways:
        stack.processes["first_server"].kill_group()
        stack.processes["second_server"].kill_group()
        await wait_until(lambda: not any(gateway.agent.is_connected for gateway in gateways))
        for gateway in gateways:
            gateway.publish_reading()

        await stack.restore_processes()
        await wait_until_synchronized(gateways)

    readings = await run_with_database(list_readings, [setup.site for setup in sites])
    assert len(readings) == 200
    assert Counter(readings) == Counter(gateway.readings[0] for gateway in gateways)
