"""The canonical form of device and gateway serials."""

import base64
import hashlib
import re
import unicodedata

DEVICE_SERIAL_PATTERN = re.compile(r"[A-Z0-9]{4,64}")
GATEWAY_SERIAL_PATTERN = re.compile(r"GW[A-Z2-7]{20}")
HEX_PREFIX_PATTERN = re.compile(r"^(0X)+")
# Unicode's dash punctuation and invisible format characters, such as the zero-width space.
SEPARATOR_CATEGORIES = frozenset({"Pd", "Cf"})
SEPARATOR_CHARACTERS = frozenset(":\N{MINUS SIGN}")


def normalize_serial(text: str) -> str:
    """Return `text` in upper case, without spaces, dashes, colons or a leading `0x`."""
    characters = unicodedata.normalize("NFKC", text).upper()
    compact = "".join(character for character in characters if not _is_separator(character))
    return HEX_PREFIX_PATTERN.sub("", compact)


def is_gateway_serial(serial: str) -> bool:
    """Return whether the normalized `serial` is `GW` followed by 20 base32 characters."""
    return GATEWAY_SERIAL_PATTERN.fullmatch(serial) is not None


def is_device_serial(serial: str) -> bool:
    """Return whether the normalized `serial` is 4 to 64 letters and digits, and no gateway's."""
    return DEVICE_SERIAL_PATTERN.fullmatch(serial) is not None and not is_gateway_serial(serial)


def derive_gateway_serial(secret: str) -> str:
    """Return the serial of the gateway that holds `secret`, hashed as text."""
    digest = hashlib.sha256(secret.encode()).digest()
    return "GW" + base64.b32encode(digest).decode()[:20]


def _is_separator(character: str) -> bool:
    return (
        character.isspace()
        or character in SEPARATOR_CHARACTERS
        or unicodedata.category(character) in SEPARATOR_CATEGORIES
    )
