"""Validation of the server's and the broker's URLs."""

from ipaddress import ip_address
from urllib.parse import SplitResult, urlsplit

from luxward_gateway.zigbee.broker import BrokerSettings

DEFAULT_BROKER_PORTS = {"mqtt": 1883, "mqtts": 8883}


class InvalidUrlError(Exception):
    """The message never repeats the URL, which may contain a password."""


def parse_server_url(text: str) -> str:
    """Return the server's origin. The secret is sent on connect, so HTTP is for loopback only."""
    url = _split_url(text, option="--server-url", schemes=["https", "http"])
    if url.scheme == "http" and not is_loopback(str(url.hostname)):
        raise InvalidUrlError("--server-url must use https:// unless its host is loopback")
    return f"{url.scheme}://{url.netloc}"


def parse_broker_url(
    text: str, *, username: str | None, password: str | None, base_topic: str
) -> BrokerSettings:
    url = _split_url(text, option="--broker-url", schemes=list(DEFAULT_BROKER_PORTS))
    return BrokerSettings(
        hostname=str(url.hostname),
        port=url.port or DEFAULT_BROKER_PORTS[url.scheme],
        username=username,
        password=password,
        use_tls=url.scheme == "mqtts",
        base_topic=base_topic,
    )


def is_loopback(hostname: str) -> bool:
    try:
        return ip_address(hostname).is_loopback
    except ValueError:
        return hostname == "localhost"


def _split_url(text: str, *, option: str, schemes: list[str]) -> SplitResult:
    formats = " or ".join(f"{scheme}://HOST[:PORT]" for scheme in schemes)
    try:
        url = urlsplit(text.strip().rstrip("/"))
        is_valid = url.scheme in schemes and url.hostname and url.port != 0 and not url.path
    except ValueError:
        is_valid = False
    if not is_valid:
        raise InvalidUrlError(f"{option} must be {formats}")
    if url.username is not None:
        raise InvalidUrlError(f"{option} must not contain a username or password")
    return url
