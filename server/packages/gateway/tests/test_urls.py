import pytest

from luxward_gateway.urls import InvalidUrlError, parse_broker_url, parse_server_url

BROKER_OPTIONS = {"username": None, "password": None, "base_topic": "zigbee2mqtt"}


@pytest.mark.parametrize(
    "url",
    ["https://example.com", "http://localhost:8000", "http://127.0.0.1", "http://[::1]:8000"],
)
def test_accepts_https_and_loopback_http(url):
    assert parse_server_url(url) == url


@pytest.mark.parametrize(
    "url", [" https://example.com ", "HTTPS://example.com", "https://example.com/"]
)
def test_normalizes_the_server_url(url):
    assert parse_server_url(url) == "https://example.com"


@pytest.mark.parametrize(
    "host", ["example.com", "192.0.2.1", "localhost.example.com", "127.0.0.1.example.com"]
)
def test_refuses_http_to_a_remote_host(host):
    with pytest.raises(InvalidUrlError, match="must use https://"):
        parse_server_url(f"http://{host}")


@pytest.mark.parametrize(
    "url",
    [
        "",
        "example.com",
        "ws://example.com",
        "https://",
        "https://[::1",
        "https://example.com:port",
        "https://example.com/api",
    ],
)
def test_malformed_server_url_gets_the_expected_format(url):
    with pytest.raises(InvalidUrlError, match=r"--server-url must be https://HOST\[:PORT\]"):
        parse_server_url(url)


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("mqtt://localhost", ("localhost", 1883, False)),
        ("mqtts://example.com", ("example.com", 8883, True)),
        ("mqtt://[::1]:1884", ("::1", 1884, False)),
    ],
)
def test_broker_url_sets_the_host_port_and_tls(url, expected):
    broker = parse_broker_url(url, **BROKER_OPTIONS)

    assert (broker.hostname, broker.port, broker.use_tls) == expected


@pytest.mark.parametrize("url", ["mqtt://user:hunter2@localhost", "mqtt://user:hunter2"])
def test_refuses_a_password_in_a_url_without_repeating_it(url):
    with pytest.raises(InvalidUrlError) as error:
        parse_broker_url(url, **BROKER_OPTIONS)

    assert "hunter2" not in str(error.value)
