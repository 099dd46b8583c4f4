import pytest

from luxward.devices.models import Device
from tests.factories import DeviceFactory
from tests.helpers import count_queries


@pytest.mark.parametrize("column", ["id", "serial", "zone_id"])
def test_any_matches_the_listed_values(db, column):
    *expected_devices, _ = DeviceFactory.create_batch(3)
    values = {getattr(device, column) for device in expected_devices}

    assert set(Device.objects.filter(**{f"{column}__any": values})) == set(expected_devices)


@pytest.mark.parametrize("values", [[], [None]])
def test_any_matches_nothing_without_a_value(db, values):
    DeviceFactory()

    assert not Device.objects.filter(id__any=values).exists()


def test_any_runs_no_query_for_an_empty_list(db):
    assert count_queries(Device.objects.filter(id__any=[]).exists) == 0


def test_any_treats_array_syntax_as_text(db):
    device = DeviceFactory(serial="""{A,"B'}\\%s""")

    assert list(Device.objects.filter(serial__any=[device.serial, "NULL"])) == [device]
