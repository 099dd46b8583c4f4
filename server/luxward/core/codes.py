"""Random codes that a person can read out over the phone."""

from textwrap import wrap
from typing import Any

from django.utils.crypto import get_random_string
from rest_framework import serializers

from luxward_control.serials import normalize_serial

# No 0, O, 1, I, L or U, which are misread. 12 of these 30 characters hold 58 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 12


def generate_code() -> str:
    return get_random_string(CODE_LENGTH, CODE_ALPHABET)


def format_code(code: str) -> str:
    return "-".join(wrap(code, 4))


class CodeField(serializers.CharField):
    """Accepts a code in any case and grouping, or a link whose fragment is the code."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=200, **options)

    def to_internal_value(self, data: Any) -> str:
        code = normalize_serial(super().to_internal_value(data).rpartition("#")[2])
        if not code:
            self.fail("blank")
        return code
