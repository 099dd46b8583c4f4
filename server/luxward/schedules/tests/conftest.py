import pytest


@pytest.fixture
def get_mode_at(owner_api, clock, zone):
    def advance_and_read(destination):
        clock.advance_to(destination)
        return owner_api.get_zone(zone)["mode"]

    return advance_and_read
