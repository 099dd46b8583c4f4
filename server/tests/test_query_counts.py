"""The query count of each route is independent of the size of the site and of the request."""

import json
from datetime import timedelta

import pytest
from django.utils import timezone

from luxward.energy.rollup import roll_up_all_sites
from luxward.ingestion.connections import store_inventory
from luxward.zones.models import ClosedDay
from luxward_control.devices import DeviceType
from luxward_control.messages import Inventory
from tests.factories import (
    AccessEventFactory,
    AccessGroupFactory,
    DoorGrantFactory,
    MembershipFactory,
    SceneActionFactory,
    UserFactory,
    ZoneFactory,
)
from tests.fake_gateway import FakeGateway
from tests.helpers import ApiClient, count_queries, encode_image, roll_back_changes
from tests.permissions.route_table import (
    CLOSED_DAY,
    COMMAND,
    DEVICE,
    MANAGERS,
    OK,
    ROUTES,
    SCENE,
    WINDOW,
    fill_placeholders,
)

# Requests that take another code path than the route's entry in `ROUTES`.
ROUTE_VARIANTS = [
    ("GET /alerts", (OK, OK, OK), None),
    ("GET /devices/{meter}/history", MANAGERS, None),
    ("GET /sites/{site}/energy?period=month", MANAGERS, None),
    ("GET /sites/{site}/energy?period=week&meterId={meter}", MANAGERS, None),
    ("GET /sites/{site}/occupancy-heatmap?period=month&zoneId={zone}", MANAGERS, None),
    ("GET /sites/{site}/memberships?search=user&groupId={group}", MANAGERS, None),
    ("DELETE /zones/{zone}?moveDevicesTo={other_zone}", MANAGERS, None),
    ("PATCH /devices/{device}", MANAGERS, {"zoneId": "{other_zone}"}),
    ("POST /memberships/{manager}/revoke", MANAGERS, None),
    (
        "POST /commands",
        MANAGERS,
        COMMAND | {"zoneId": "{zone}", "action": "mode", "value": {"mode": "off"}},
    ),
]
READ_ROUTES = [row for row in ROUTES + ROUTE_VARIANTS if row[0].startswith("GET ")]
WRITE_ROUTES = [row for row in ROUTES + ROUTE_VARIANTS if row not in READ_ROUTES]


@pytest.fixture
def callers(owner_api, manager_api, occupant_api):
    """In the order of a route's expected results."""
    return {"owner": owner_api, "manager": manager_api, "occupant": occupant_api}


@pytest.fixture
def count_at_both_sizes(rows, manager, occupant, gateway, callers, events):
    """Return a function that returns the results of `count` on a small and on a large site."""
    rows.manager, rows.occupant = manager, occupant
    rows.site.baseline_kwh_per_day = 100
    rows.site.save()

    def grow_and_count(count):
        results = []
        for indexes in (range(1), range(1, 11)):
            for index in indexes:
                add_zone(rows, callers["owner"], events, index)
                extend_rows(rows, callers, gateway, index)
            roll_up_all_sites()
            results.append(count())
        return results

    return grow_and_count


def assert_all_succeeded(responses):
    assert [response.json() for response in responses if response.status_code >= 300] == []


def add_zone(rows, api, events, index):
    """Add a zone with one object of each kind and a day of history. The owner also gains a site."""
    site = rows.site
    zone = ZoneFactory(site=site)
    ZoneFactory(site__owner=site.owner)
    gateway = FakeGateway(zone, events)
    devices = {type: gateway.add_device(type.value) for type in DeviceType}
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
    group.members.add(member, rows.membership, rows.occupant)
    rows.group.members.add(member)
    for holder in (member, rows.membership, rows.occupant):
        DoorGrantFactory(device=devices["door"], membership=holder, valid_on_closed_days=False)
    for holder in (group, rows.group):
        DoorGrantFactory(device=devices["door"], group=holder)
    AccessEventFactory(device=devices["door"], user=rows.occupant.user)
    SceneActionFactory(device=devices["light"], scene=rows.scene)
    ClosedDay.objects.get(id=rows.closed_day.id).zones.add(zone)
    date = f"2027-04-{index + 1:02}"
    assert_all_succeeded(
        [
            api.open_door(devices["door"]),
            api.run_scene(SceneActionFactory(device=devices["light"], scene__name=date).scene),
            api.create_schedule(zone, "03:00", "04:00", sceneId=rows.scene.id),
            api.create_closed_day(zone, date, date),
        ]
    )
    gateway.execute_commands()


def extend_rows(rows, callers, gateway, index):
    """Add devices, schedules, invitations and pending commands to the objects that routes name."""
    api = callers["owner"]
    devices = {type: gateway.add_device(type.value) for type in DeviceType}
    gateway.send_state(devices["pir"], batteryPercent=1)
    assert_all_succeeded(
        [
            callers["manager"].invite_person(rows.site, f"invited{index}@example.com"),
            callers["manager"].open_door(devices["door"]),
            api.send_command(rows.zone, "dim", level=index + 1),
            api.create_schedule(rows.zone, f"{index + 10}:00", f"{index + 10}:30", days=[2]),
        ]
    )


def count_request_queries(send_request):
    """Return the query count of a request that must succeed, and undo its changes."""

    def read_response():
        response = send_request()
        assert_all_succeeded([response])
        # A streaming response runs its queries while it is read.
        response.getvalue()

    with roll_back_changes():
        return count_queries(read_response)


def count_route_queries(route, body, rows, api):
    method, path = fill_placeholders(route, rows).split()
    content = fill_placeholders(json.dumps(body, default=str), rows) if body else ""
    return count_request_queries(lambda: api.generic(method, path, content, "application/json"))


def build_bulk_bodies(rows):
    """Return, by route, a body whose list names every suitable object of the site."""
    site = rows.site
    zone_ids = [zone.id for zone in site.zones.exclude(id=rows.zone.id)]
    door_ids = [door.id for door in site.devices.filter(type="door")]
    group_ids = [group.id for group in site.access_groups.all()]
    member_ids = [member.id for member in site.memberships.all()]
    meter_ids = [meter.id for meter in site.devices.filter(type="meter")]
    lights = site.devices.filter(type="light")
    scene = SCENE | {"actions": [{"deviceId": light.id, "action": "on"} for light in lights]}
    new_devices = [
        DEVICE | {"serial": f"A1B2{index}", "zoneId": light.zone_id, "gatewayId": light.gateway_id}
        for index, light in enumerate(lights)
    ]
    invitations = {
        "emails": [f"new{index}@example.com" for index in range(len(member_ids))],
        "role": "occupant",
        "groupIds": group_ids,
    }
    return {
        "PATCH /sites/{site}": {"subMeterIds": meter_ids, "maxLightLevel": 50},
        "POST /sites/{site}/closed-days": CLOSED_DAY | {"zoneIds": zone_ids},
        "PUT /closed-days/{closed_day}": CLOSED_DAY | {"zoneIds": zone_ids},
        "POST /schedules/{schedule}/copy": {"zoneIds": zone_ids},
        "POST /sites/{site}/scenes": scene,
        "PUT /scenes/{scene}": scene,
        "POST /sites/{site}/devices/batch": {"devices": new_devices},
        "POST /sites/{site}/door-grants/batch": WINDOW | {"deviceIds": door_ids},
        "POST /sites/{site}/memberships/batch": invitations,
        "PATCH /memberships/{manager}": {"groupIds": group_ids},
        "PATCH /access-groups/{group}": {"addMembershipIds": member_ids},
    }


@pytest.mark.parametrize("routes", [READ_ROUTES, WRITE_ROUTES], ids=["reads", "writes"])
def test_query_count_is_independent_of_site_size(rows, callers, count_at_both_sizes, routes):
    def count_routes():
        return {
            (name, route, json.dumps(body)): count_route_queries(route, body, rows, api)
            for route, expected_results, body in routes
            for (name, api), expected in zip(callers.items(), expected_results, strict=False)
            if expected == OK
        }

    small_site_counts, large_site_counts = count_at_both_sizes(count_routes)

    assert large_site_counts == small_site_counts


def test_query_count_is_independent_of_list_length(rows, owner_api, count_at_both_sizes):
    def count_routes():
        return {
            route: count_route_queries(route, body, rows, owner_api)
            for route, body in build_bulk_bodies(rows).items()
        }

    short_list_counts, long_list_counts = count_at_both_sizes(count_routes)

    assert long_list_counts == short_list_counts


def test_accepting_an_invitation_takes_a_constant_query_count(rows, count_at_both_sizes):
    api = ApiClient(UserFactory(email=rows.invitation.email))
    body = {"inviteCode": rows.invitation.inviteCode}

    small_site_count, large_site_count = count_at_both_sizes(
        lambda: count_request_queries(lambda: api.post("/invitations/accept", body))
    )

    assert large_site_count == small_site_count


def test_uploading_a_photo_takes_a_constant_query_count(owner_api, count_at_both_sizes):
    small_site_count, large_site_count = count_at_both_sizes(
        lambda: count_request_queries(lambda: owner_api.upload_photo(encode_image()))
    )

    assert large_site_count == small_site_count
