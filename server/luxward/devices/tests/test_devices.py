import pytest

from luxward.devices.models import Device
from tests.factories import DeviceFactory, GatewayFactory, ZoneFactory
from tests.helpers import count_queries, get_error, run_sweep

SERIAL = "00124B0029F3A1C7"


@pytest.fixture
def add_device(owner_api, site, zone, gateway):
    body = {
        "serial": SERIAL,
        "type": "light",
        "name": "Light 1",
        "zoneId": zone.id,
        "gatewayId": gateway.row.id,
    }
    return lambda **fields: owner_api.post(f"/sites/{site.id}/devices", body | fields)


def test_new_device_is_pending(add_device):
    assert add_device().json()["state"] == "pending"


def test_new_device_reaches_the_gateways_config(add_device, zone, events):
    add_device()
    run_sweep()

    [config] = events.list_payloads("config")
    assert config["devices"] == [
        {
            "serial": SERIAL,
            "type": "light",
            "endpoint": "",
            "zoneId": str(zone.id),
            "contactSerial": "",
        }
    ]


@pytest.mark.parametrize(("is_online", "expected_state"), [(True, "online"), (False, "pending")])
def test_only_an_online_report_confirms_a_device(
    add_device, owner_api, gateway, is_online, expected_state
):
    device = Device.objects.get(id=add_device().json()["id"])

    gateway.send_state(device, online=is_online)

    assert owner_api.get_device(device)["state"] == expected_state


@pytest.mark.parametrize("text", ["0x00124b0029f3a1c7", " 00:12:4B:00:29:F3:A1:C7\n"])
def test_typed_serial_is_normalized(add_device, text):
    assert add_device(serial=text).json()["serial"] == SERIAL


def test_text_that_is_no_serial_is_refused(add_device):
    assert get_error(add_device(serial="https://example.com")) == (400, "invalid_serial", "serial")


@pytest.mark.parametrize("other_type", ["light", "pir"])
def test_serial_of_another_site_is_refused(add_device, other_type):
    DeviceFactory(serial=SERIAL, type=other_type)

    assert get_error(add_device()) == (400, "serial_in_other_site", "serial")


def test_serial_of_a_removed_device_is_free(add_device):
    DeviceFactory(serial=SERIAL, state="removed")

    assert add_device().status_code == 201


def test_adding_twice_is_refused(add_device):
    add_device()

    assert get_error(add_device()) == (400, "device_already_added", "serial")


@pytest.mark.parametrize("fields", [{"type": "lux"}, {"endpoint": "l2"}])
def test_one_serial_can_have_several_types_and_endpoints(add_device, fields):
    add_device()

    assert add_device(**fields).status_code == 201


@pytest.mark.parametrize(
    ("field", "factory"), [("zoneId", ZoneFactory), ("gatewayId", GatewayFactory)]
)
def test_reference_to_another_site_is_not_found(add_device, field, factory):
    assert add_device(**{field: factory().id}).status_code == 404


def test_camera_is_online_once_saved(add_device):
    response = add_device(type="camera", streamUrl="https://camera.example.com/live.m3u8")

    assert response.json()["state"] == "online"


@pytest.mark.parametrize("fields", [{}, {"streamUrl": "rtsp://camera.example.com/live"}])
def test_camera_needs_an_http_stream_address(add_device, fields):
    response = add_device(type="camera", **fields)

    assert get_error(response) == (400, "invalid_stream_url", "streamUrl")


def test_query_count_is_independent_of_the_device_count(owner_api, zone, light):
    expected_count = count_queries(lambda: owner_api.get_device(light))
    DeviceFactory.create_batch(10, zone=zone)

    assert count_queries(lambda: owner_api.get_device(light)) == expected_count
