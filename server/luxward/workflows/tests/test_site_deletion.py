from urllib.parse import urlencode

import pytest
from django.apps import apps

from luxward.energy.tasks import roll_up_buckets
from luxward.workflows.tasks import purge_sites
from tests.factories import DoorGrantFactory, SceneActionFactory, SiteFactory
from tests.helpers import ApiClient, get_error


@pytest.fixture
def delete_site(owner_api, site):
    return lambda name=site.name: owner_api.delete(f"/sites/{site.id}?{urlencode({'name': name})}")


def test_wrong_site_name_is_refused(delete_site):
    assert get_error(delete_site("Harbour")) == (400, "name_mismatch", "name")


def test_deleted_site_is_not_listed_before_the_purge(occupant_api, delete_site):
    delete_site(" harbour  office ")

    assert occupant_api.get("/sites").json() == []


def test_gateway_serial_can_be_claimed_before_the_purge(gateway, delete_site):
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
