import pytest

from luxward.devices.models import ConfigRefresh
from tests.helpers import get_error

CONTACT_SERIAL = "00158D0001A2B3C4"


def update_contact_serial(api, device, text):
    return api.patch(f"/devices/{device.id}", {"contactSerial": text})


@pytest.mark.parametrize("text", [" 0x00158d0001a2b3c4 ", "00:15:8d:00:01:a2:b3:c4"])
def test_contact_serial_is_normalized(owner_api, door, text):
    update_contact_serial(owner_api, door, text)

    assert owner_api.get_device(door)["settings"]["contactSerial"] == CONTACT_SERIAL


@pytest.mark.parametrize("text", ["", "  "])
def test_blank_text_clears_the_contact_serial(owner_api, door, text):
    update_contact_serial(owner_api, door, CONTACT_SERIAL)

    update_contact_serial(owner_api, door, text)

    assert owner_api.get_device(door)["settings"]["contactSerial"] == ""


def test_rename_keeps_the_contact_serial(owner_api, door):
    update_contact_serial(owner_api, door, CONTACT_SERIAL)

    owner_api.patch(f"/devices/{door.id}", {"name": "Side door"})

    assert owner_api.get_device(door)["settings"]["contactSerial"] == CONTACT_SERIAL


@pytest.mark.parametrize("text", ["AB1", "--", "door/1", "GW" + "A" * 20])
def test_invalid_contact_serial_is_rejected(owner_api, door, text):
    response = update_contact_serial(owner_api, door, text)

    assert get_error(response) == (400, "invalid_serial", "contactSerial")


def test_light_cannot_have_a_contact_serial(owner_api, light):
    response = update_contact_serial(owner_api, light, CONTACT_SERIAL)

    assert get_error(response) == (400, "contact_sensor_unsupported", "contactSerial")


def test_contact_serial_change_requests_a_config_refresh(owner_api, door):
    ConfigRefresh.objects.all().delete()

    update_contact_serial(owner_api, door, CONTACT_SERIAL)

    assert ConfigRefresh.objects.get().gateway_id == door.gateway_id
