import re
import string

from hypothesis import given
from hypothesis import strategies as st
from rest_framework.exceptions import ValidationError

from luxward.devices.serializers import parse_device_serial
from tests.bad_input.message_strategies import TEXTS

SEPARATORS = " \t\n:-\N{EN DASH}\N{MINUS SIGN}\N{NO-BREAK SPACE}\N{ZERO WIDTH SPACE}"


def parse_or_get_error_codes(text):
    try:
        return parse_device_serial(text)
    except ValidationError as error:
        return error.get_codes()


@given(TEXTS | st.text(string.ascii_letters + string.digits + SEPARATORS) | st.text("0xX1 -"))
def test_text_is_refused_or_parsed_to_a_canonical_serial(text):
    result = parse_or_get_error_codes(text)

    if result != ["invalid_serial"]:
        assert re.fullmatch("[A-Z0-9]{4,64}", result)
        assert parse_device_serial(result) == result


@given(st.text(string.hexdigits, min_size=4, max_size=64), st.sampled_from(["", "0x"]), st.data())
def test_case_prefix_and_separators_do_not_change_a_serial(digits, prefix, data):
    separators = st.text(SEPARATORS, max_size=2)
    text = "".join(data.draw(separators) + character for character in prefix + digits)

    assert parse_device_serial(text) == digits.upper()
