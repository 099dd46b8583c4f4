from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection

from luxward.schedules.models import Schedule
from tests.factories import SceneFactory, SiteFactory, ZoneFactory
from tests.helpers import ApiClient, get_error


def test_acceptance_check_6_overlapping_schedule(owner_api, zone):
    owner_api.create_schedule(zone, "09:00", "18:00")

    response = owner_api.create_schedule(zone, "17:00", "20:00", targetMode="off")

    [error] = response.json()["errors"]
    assert error["detail"] == "Overlaps Stealth, Monday 09:00 to 18:00, in Open office."


def test_overnight_conflict_names_the_other_schedules_start_day(owner_api, zone):
    owner_api.create_schedule(zone, "22:00", "06:00", days=[0], endsNextDay=True)

    assert owner_api.create_schedule(zone, "05:00", "09:00").json()["params"] == {
        "zoneName": "Open office",
        "day": "0",
        "start": "22:00",
        "end": "06:00",
        "targetMode": "stealth",
        "sceneName": "",
    }


def test_adjacent_schedules_do_not_conflict(owner_api, zone):
    owner_api.create_schedule(zone, "09:00", "18:00")

    assert owner_api.create_schedule(zone, "18:00", "22:00").status_code == 201


def test_disabled_schedule_conflicts_only_when_it_is_enabled(owner_api, zone):
    owner_api.create_schedule(zone, "09:00", "18:00")
    disabled = owner_api.create_schedule(zone, "10:00", "11:00", enabled=False).json()

    response = owner_api.patch(f"/schedules/{disabled['id']}", {"enabled": True})

    assert get_error(response) == (400, "schedule_conflict", "start")


def test_new_scene_replaces_the_mode(owner_api, site, zone):
    schedule = owner_api.create_schedule(zone, "09:00", "18:00").json()

    response = owner_api.patch(
        f"/schedules/{schedule['id']}", {"sceneId": SceneFactory(site=site).id}
    )

    assert response.json()["targetMode"] is None


@pytest.mark.parametrize(
    ("end", "fields", "expected_code", "expected_field"),
    [
        ("06:00", {}, "end_before_start", "end"),
        ("23:00", {"days": []}, "empty", "days"),
        ("23:00", {"targetMode": None}, "required", "targetMode"),
    ],
)
def test_invalid_schedule_is_refused(owner_api, zone, end, fields, expected_code, expected_field):
    response = owner_api.create_schedule(zone, "22:00", end, **fields)

    assert get_error(response) == (400, expected_code, expected_field)


def test_scene_of_another_site_is_not_found(owner_api, zone):
    scene = SceneFactory(site=SiteFactory())

    assert owner_api.create_schedule(zone, "09:00", "10:00", sceneId=scene.id).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_only_one_of_several_concurrent_saves_succeeds(site, zone):
    clients = [ApiClient(site.owner) for _ in range(6)]
    barrier = Barrier(len(clients))

    def save_schedule(api):
        barrier.wait()
        status_code = api.create_schedule(zone, "09:00", "18:00").status_code
        connection.close()
        return status_code

    with ThreadPoolExecutor(len(clients)) as executor:
        assert sorted(executor.map(save_schedule, clients)) == [201] + [400] * 5


def test_copy_has_the_same_window_and_target(owner_api, site, zone):
    schedule = owner_api.create_schedule(zone, "22:00", "06:00", endsNextDay=True).json()
    zone_id = str(ZoneFactory(site=site).id)

    [copy] = owner_api.post(f"/schedules/{schedule['id']}/copy", {"zoneIds": [zone_id]}).json()

    assert copy == schedule | {"id": copy["id"], "zoneId": zone_id}


def test_conflict_in_one_zone_prevents_every_copy(owner_api, site, zone):
    free_zone, busy_zone = ZoneFactory.create_batch(2, site=site)
    owner_api.create_schedule(busy_zone, "09:00", "10:00")
    schedule = owner_api.create_schedule(zone, "09:00", "18:00").json()

    owner_api.post(f"/schedules/{schedule['id']}/copy", {"zoneIds": [free_zone.id, busy_zone.id]})

    assert Schedule.objects.count() == 2
