from urllib.parse import urlencode

import pytest
from django.apps import apps

from luxward.energy.tasks import roll_up_buckets
from luxward.workflows.tasks import purge_sites
from tests.factories import PASSWORD, DoorGrantFactory, SceneActionFactory, SiteFactory
from tests.helpers import ApiClient, encode_image, get_error


@pytest.fixture
def delete_site(owner_api, site):
    return lambda name=site.name: owner_api.delete(f"/sites/{site.id}?{urlencode({'name': name})}")


def delete_account(api, password=PASSWORD):
    return api.post("/me/delete", {"password": password})


def test_wrong_site_name_is_refused(delete_site):
    assert get_error(delete_site("Harbour")) == (400, "name_mismatch", "name")


def test_site_disappears_for_every_member_at_once(occupant_api, delete_site):
    delete_site(" harbour  office ")

    assert occupant_api.get("/sites").json() == []


def test_gateway_serial_is_free_at_once(gateway, delete_site):
    delete_site()
    other_site = SiteFactory()

    response = ApiClient(other_site.owner).post(
        f"/sites/{other_site.id}/gateways", {"serial": gateway.row.serial}
    )

    assert response.status_code == 201


def test_request_leaves_readings_to_the_task(gateway, pir, delete_site):
    gateway.send_motion(pir)

    delete_site()

    assert pir.readings.count() == 2


def test_task_deletes_every_record_but_the_accounts(
    owner_api, clock, zone, gateway, occupant, light, pir, door, delete_site
):
    meter = gateway.add_device("meter")
    gateway.send_report(gateway.build_reading(meter, 1), gateway.build_reading(meter, 2))
    owner_api.send_command(zone, "mode", mode="antitheft")
    gateway.send_motion(pir)
    DoorGrantFactory(device=door, membership=occupant)
    owner_api.open_door(door)
    owner_api.run_scene(SceneActionFactory(device=light).scene)
    owner_api.create_schedule(zone, "10:00", "11:00")
    owner_api.create_closed_day(zone, "2027-02-01", "2027-02-01")
    owner_api.invite_person(zone.site)
    roll_up_buckets()
    delete_site()

    purge_sites()

    models = [model for model in apps.get_models() if model._base_manager.exists()]
    assert {model._meta.app_label for model in models} <= {"accounts", "auth", "contenttypes"}


def test_owner_cannot_delete_their_account(owner_api):
    assert get_error(delete_account(owner_api)) == (400, "owns_sites", None)


def test_account_can_be_deleted_straight_after_its_site(owner_api, delete_site):
    delete_site()

    delete_account(owner_api)

    assert owner_api.get("/me").status_code == 401


def test_account_deletion_needs_the_password(manager_api):
    assert get_error(delete_account(manager_api, "incorrect")) == (
        400,
        "wrong_password",
        "password",
    )


def test_account_deletion_deletes_the_photo(manager_api, media_directory):
    manager_api.upload_photo(encode_image())

    delete_account(manager_api)

    assert list(media_directory.rglob("*.jpg")) == []


def test_access_log_outlives_an_account(owner_api, manager_api, site, door):
    manager_api.open_door(door)

    delete_account(manager_api)

    [event] = owner_api.list_access_events(site)
    assert (event["personName"], event["userId"]) == ("Minh", None)
