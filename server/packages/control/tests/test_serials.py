import pytest

from luxward_control.serials import (
    derive_gateway_serial,
    is_device_serial,
    is_gateway_serial,
    normalize_serial,
)

GATEWAY_SERIAL = "GWMDQFXUNRSWXS7FARF6TR"


@pytest.mark.parametrize(
    "text",
    [
        "00124B00AF",
        " 00124b00af\n",
        "0x00124b00af",
        "00:12:4b:00:af",
        "0012-4B00 AF",
        "0012\N{EN DASH}4B00\N{NON-BREAKING HYPHEN}A\N{MINUS SIGN}F",
        "0012\N{NO-BREAK SPACE}4B00\N{ZERO WIDTH SPACE}AF",
        "\N{FULLWIDTH DIGIT ZERO}0\N{FULLWIDTH COLON}124\N{FULLWIDTH LATIN SMALL LETTER B}00AF",
    ],
)
def test_typed_variants_normalize_to_one_serial(text):
    assert normalize_serial(text) == "00124B00AF"


@pytest.mark.parametrize("serial", ["AB12", "A" * 64, "GW1234"])
def test_accepts_a_device_serial(serial):
    assert is_device_serial(serial)


@pytest.mark.parametrize("serial", ["", "AB1", "A" * 65, "AB_12", "ÄB12", "AB12\n", GATEWAY_SERIAL])
def test_rejects_a_device_serial(serial):
    assert not is_device_serial(serial)


@pytest.mark.parametrize("serial", [GATEWAY_SERIAL[:-1], GATEWAY_SERIAL + "A", "GW" + "1" * 20])
def test_rejects_a_gateway_serial(serial):
    assert not is_gateway_serial(serial)


def test_derives_the_gateway_serial_from_the_secret_as_text():
    serial = derive_gateway_serial("0" * 64)

    assert serial == GATEWAY_SERIAL
    assert is_gateway_serial(serial)
