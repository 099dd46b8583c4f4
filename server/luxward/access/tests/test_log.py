import csv

import pytest

from tests.factories import AccessEventFactory
from tests.helpers import count_queries, get_error, parse_site_time


def export_rows(api, site):
    response = api.get(f"/sites/{site.id}/access-events/export", headers={"Accept": "text/csv"})
    return list(csv.reader(response.content.decode("utf-8-sig").splitlines()))


@pytest.mark.parametrize(
    "access",
    [
        {"result": "granted", "method": "card"},
        {"result": "granted", "method": "manual"},
        {"result": "forced", "method": "manual"},
    ],
)
def test_opening_at_the_door_is_logged(owner_api, site, gateway, door, access):
    gateway.send_report(gateway.build_event(door, access=access))

    [event] = owner_api.list_access_events(site)
    assert access.items() <= event.items()


def test_log_keeps_events_of_a_removed_door_and_person(
    owner_api, occupant_api, site, occupant, door
):
    occupant_api.open_door(door)

    owner_api.post(f"/memberships/{occupant.id}/revoke")
    owner_api.delete(f"/zones/{door.zone_id}")

    [event] = owner_api.list_access_events(site)
    assert (event["personName"], event["doorName"]) == ("Priya", "Main entrance")


def test_occupant_reads_only_their_own_events(owner_api, occupant_api, site, door):
    owner_api.open_door(door)
    occupant_api.open_door(door)

    assert [event["personName"] for event in occupant_api.list_access_events(site)] == ["Priya"]


def test_occupant_cannot_filter_for_another_person(owner_api, occupant_api, site, door):
    owner_api.open_door(door)

    assert occupant_api.list_access_events(site, userId=site.owner_id) == []


@pytest.mark.parametrize("parameter", ["deviceId", "userId", "result"])
def test_filter_selects_matching_events(owner_api, site, gateway, door, parameter):
    AccessEventFactory(device=gateway.add_device("door"))
    match = AccessEventFactory(device=door, user=site.owner, result="denied")
    values = {"deviceId": door.id, "userId": site.owner_id, "result": "denied"}

    events = owner_api.list_access_events(site, **{parameter: values[parameter]})

    assert [event["id"] for event in events] == [str(match.id)]


def test_date_filter_uses_site_time(owner_api, site, door):
    for at in ("Mon 23:59", "Tue 00:00", "Tue 23:59", "Wed 00:00"):
        AccessEventFactory(device=door, at=parse_site_time(at))

    events = owner_api.list_access_events(site, firstDate="2027-01-05", lastDate="2027-01-05")

    assert [event["at"][8:16] for event in events] == ["05T23:59", "05T00:00"]


def test_pages_hold_each_event_once_despite_equal_timestamps(owner_api, site, door):
    expected_ids = [str(event.id) for event in AccessEventFactory.create_batch(120, device=door)]

    events = owner_api.list_all_pages(f"/sites/{site.id}/access-events")

    assert sorted(event["id"] for event in events) == sorted(expected_ids)


@pytest.mark.parametrize("cursor", ["not base64", "cD14"])
def test_invalid_cursor_is_not_found(owner_api, site, cursor):
    assert owner_api.get(f"/sites/{site.id}/access-events", {"cursor": cursor}).status_code == 404


def test_query_count_is_independent_of_the_event_count(owner_api, site, gateway, door):
    expected_count = count_queries(lambda: owner_api.list_access_events(site))
    for _ in range(5):
        owner_api.open_door(gateway.add_device("door"))

    assert count_queries(lambda: owner_api.list_access_events(site)) == expected_count


def test_export_has_site_time_and_readable_values(owner_api, occupant_api, site, occupant, door):
    occupant_api.open_door(door)

    header, row = export_rows(owner_api, site)

    assert dict(zip(header, row, strict=True)) == {
        "Time (Asia/Singapore)": "2027-01-04 09:00:00",
        "Door": "Main entrance",
        "Person": "Priya",
        "E-mail": occupant.email,
        "Result": "Denied",
        "Method": "App",
        "Note": "No access to this door",
    }


@pytest.mark.parametrize(
    ("name", "expected_cell"), [("=1+1", "'=1+1"), ('Nguyễn, "Kim"', 'Nguyễn, "Kim"')]
)
def test_export_keeps_names_as_text(owner_api, site, door, name, expected_cell):
    AccessEventFactory(device=door, person_name=name)

    assert export_rows(owner_api, site)[1][2] == expected_cell


def test_export_above_the_row_limit_is_refused(monkeypatch, owner_api, site, door):
    monkeypatch.setattr("luxward.access.log.export.MAX_ROW_COUNT", 2)
    AccessEventFactory.create_batch(3, device=door)

    response = owner_api.get(f"/sites/{site.id}/access-events/export")

    assert get_error(response) == (400, "export_too_large", None)


@pytest.mark.parametrize("timezone", ["Europe/Brussels", "CET"])
def test_export_applies_daylight_saving(owner_api, site, door, timezone):
    owner_api.patch(f"/sites/{site.id}", {"timezone": timezone})
    AccessEventFactory(device=door, at="2026-07-01T22:30:59.999Z")

    assert export_rows(owner_api, site)[1][0] == "2026-07-02 00:30:59"
