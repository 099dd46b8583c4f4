from tests.factories import GatewayFactory
from tests.helpers import get_error

SERIAL = "GWABCDEFGHIJKLMNOP2345"


def add_gateway(api, site, serial=SERIAL):
    return api.post(f"/sites/{site.id}/gateways", {"serial": serial})


def test_new_gateway_is_offline_and_has_never_been_seen(owner_api, site):
    gateway = add_gateway(owner_api, site).json()

    assert (gateway["status"], gateway["lastSeenAt"]) == ("offline", None)


def test_typed_serial_is_normalized(owner_api, site):
    assert add_gateway(owner_api, site, " gw-abcd efgh-ijkl-mnop-2345 ").json()["serial"] == SERIAL


def test_adding_twice_returns_the_same_gateway(owner_api, site):
    assert add_gateway(owner_api, site).json() == add_gateway(owner_api, site).json()


def test_serial_of_another_site_is_refused(owner_api, site):
    GatewayFactory(serial=SERIAL)

    assert get_error(add_gateway(owner_api, site)) == (400, "serial_in_other_site", "serial")


def test_device_serial_is_refused(owner_api, site):
    response = add_gateway(owner_api, site, "00124B0029F3A1C7")

    assert get_error(response) == (400, "invalid_gateway_serial", "serial")


def test_device_count_omits_removed_devices(owner_api, site, gateway, light):
    gateway.add_device("light", state="removed")

    assert owner_api.get(f"/sites/{site.id}/gateways").json()[0]["deviceCount"] == 1
