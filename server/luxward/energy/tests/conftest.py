import pytest

from tests.helpers import parse_site_time


@pytest.fixture
def meter(gateway):
    return gateway.add_device("meter", name="Main meter")


@pytest.fixture
def send_counter(clock, gateway, meter):
    """Return a function that sends each value of `{site time: value}` at that time."""

    def send_values(values, device=meter):
        for at, value in values.items():
            clock.jump_to(at)
            gateway.send_reading(device, value)

    return send_values


@pytest.fixture
def send_late_counter(gateway, meter):
    def send_values(values, device=meter):
        events = [
            gateway.build_reading(device, value, parse_site_time(at))
            for at, value in values.items()
        ]
        gateway.send_report(*events)

    return send_values


@pytest.fixture
def get_energy(owner_api, site):
    return lambda **query: owner_api.get(f"/sites/{site.id}/energy", query).json()


@pytest.fixture
def update_site(owner_api, site):
    return lambda **changes: owner_api.patch(f"/sites/{site.id}", changes)
