import pytest


@pytest.fixture
def is_eco_at(owner_api, clock, zone, gateway, pir):
    gateway.send_state(gateway.add_device("aircon"), on=True, setpointC=24)
    gateway.send_reading(pir, 0)

    def advance_and_read(destination):
        clock.advance_to(destination)
        return owner_api.get_zone(zone)["aircon"]["isEco"]

    return advance_and_read


def test_eco_is_suspended_from_20_minutes_before_to_30_after_an_expected_arrival(
    owner_api, zone, record_visits, is_eco_at
):
    record_visits([7, 14, 28], ("14:00", "15:00"))
    owner_api.patch(f"/zones/{zone.id}", {"learnFromOccupancy": True})

    assert list(map(is_eco_at, ["13:39", "13:40", "14:29", "14:30"])) == [True, False, False, True]


def test_two_of_four_same_weekdays_are_not_enough(owner_api, zone, record_visits, is_eco_at):
    record_visits([1, 2, 3, 7, 14], ("14:00", "15:00"))
    owner_api.patch(f"/zones/{zone.id}", {"learnFromOccupancy": True})

    assert is_eco_at("13:50")


def test_learning_is_off_by_default(record_visits, is_eco_at):
    record_visits([7, 14, 21, 28], ("14:00", "15:00"))

    assert is_eco_at("13:50")
