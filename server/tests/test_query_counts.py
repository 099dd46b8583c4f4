"""The query count of each GET route is independent of the size of the site."""

from datetime import timedelta

from django.utils import timezone

from luxward.energy.rollup import roll_up_all_sites
from luxward.ingestion.connections import store_inventory
from luxward_control.devices import DeviceType
from luxward_control.messages import Inventory
from tests.factories import (
    AccessEventFactory,
    AccessGroupFactory,
    DoorGrantFactory,
    MembershipFactory,
    SceneActionFactory,
    ZoneFactory,
)
from tests.fake_gateway import FakeGateway
from tests.helpers import count_queries
from tests.permissions.route_table import ROUTES, fill_placeholders

GET_ROUTES = [route for route, _, _ in ROUTES if route.startswith("GET ")]


def add_rows(rows, api, events, index):
    """Add a zone with one object of each kind and a day of history, and extend `rows`' lists."""
    site = rows.site
    zone = ZoneFactory(site=site)
    ZoneFactory(site__owner=site.owner)
    gateway = FakeGateway(zone, events)
    devices = {type: gateway.add_device(type.value) for type in DeviceType}
    gateway.add_device("light", zone=rows.zone)
    store_inventory(gateway.row.id, Inventory(devices=[{"serial": f"ABC{index}", "type": "pir"}]))

    for hours in (26, 25, 2, 1):
        at = timezone.now() - timedelta(hours=hours)
        gateway.send_report(
            gateway.build_reading(devices["meter"], 100 - hours, at),
            gateway.build_reading(devices["pir"], 1 - hours % 2, at),
            gateway.build_reading(devices["temp"], 22, at),
        )
    gateway.send_state(devices["pir"], batteryPercent=1)

    member = MembershipFactory(site=site, zone=zone)
    group = AccessGroupFactory(site=site)
    for holder in ({"membership": member}, {"membership": rows.membership}, {"group": group}):
        DoorGrantFactory(device=devices["door"], **holder)
    AccessEventFactory(device=devices["door"])
    date = f"2027-04-{index + 1:02}"
    responses = [
        api.patch(
            f"/access-groups/{group.id}", {"addMembershipIds": [member.id, rows.membership.id]}
        ),
        api.invite_person(site, f"invited{index}@example.com"),
        api.open_door(devices["door"]),
        api.run_scene(SceneActionFactory(device=devices["light"], scene__name=date).scene),
        api.send_command(rows.zone, "dim", level=index + 1),
        api.create_schedule(zone, "01:00", "02:00"),
        api.create_schedule(rows.zone, f"{index + 10}:00", f"{index + 10}:30"),
        api.create_closed_day(zone, date, date),
    ]
    assert [response.json() for response in responses if response.status_code >= 300] == []
    gateway.execute_commands()


def count_route_queries(route, rows, api):
    def read_response():
        response = api.get(fill_placeholders(route, rows).removeprefix("GET "))
        assert response.status_code == 200, route
        # A streaming response runs its queries while it is read.
        response.getvalue()

    return count_queries(read_response)


def test_query_count_is_the_same_on_a_small_and_a_large_site(rows, owner_api, events):
    query_counts = []
    for indexes in (range(1), range(1, 11)):
        for index in indexes:
            add_rows(rows, owner_api, events, index)
        roll_up_all_sites()
        query_counts.append(
            {route: count_route_queries(route, rows, owner_api) for route in GET_ROUTES}
        )

    small_site_counts, large_site_counts = query_counts
    assert large_site_counts == small_site_counts
