import json

from dev.demo.seed import seed_demo_data
from dev.demo.seed_accounts import LOGINS_PATH
from dev.demo.sites import DEMO_GATEWAYS, SPARE_GATEWAY
from luxward.accounts.services import verify_credentials
from luxward.devices.models import Device, Gateway
from luxward.sites.models import Membership, Site, SiteType
from luxward.zones.artwork import ZoneArtwork
from luxward.zones.models import Zone


def test_each_login_has_its_role_at_harbour_point():
    for login in json.loads(LOGINS_PATH.read_bytes()):
        user = verify_credentials(email=login["email"], password=login["password"])

        assert user.memberships.get(site__name="Harbour Point Office").role == login["role"]


def test_alex_owns_two_sites_and_manages_the_third():
    memberships = Membership.objects.filter(user__email="alex@example.com")

    assert dict(memberships.values_list("site__name", "role")) == {
        "Harbour Point Office": "owner",
        "Green Basket Market": "owner",
        "Riverside Car Park": "manager",
    }


def test_occupant_is_assigned_to_the_open_office():
    assert Membership.objects.get(email="priya@example.com").zone.name == "Open office"


def test_site_types_and_artwork_are_valid_choices():
    assert set(Site.objects.values_list("type", flat=True)) <= set(SiteType)
    assert set(Zone.objects.values_list("artwork", flat=True)) <= set(ZoneArtwork)


def test_adds_every_simulated_device_except_the_spares():
    expected = {
        (gateway.serial, room.name, gateway.derive_device_serial(room, device), device.type)
        for gateway in DEMO_GATEWAYS
        for room in gateway.rooms
        for device in room.devices
        if not device.is_spare
    }

    devices = Device.objects.exclude(type="camera").values_list(
        "gateway__serial", "zone__name", "serial", "type"
    )
    assert set(devices) == expected
    assert not Gateway.objects.filter(serial=SPARE_GATEWAY.serial).exists()


def test_second_run_keeps_the_changes_made_since_the_first():
    Zone.objects.filter(name="Store room").update(name="Archive")

    assert seed_demo_data() is False
    assert not Zone.objects.filter(name="Store room").exists()
