from luxward.alerts.models import Alert
from luxward.devices.models import Device
from luxward.readings.models import Reading
from luxward.workflows.devices.history import list_history_points


def test_every_online_sensor_has_a_complete_chart():
    sensors = Device.objects.filter(type__in=["pir", "lux", "temp"])
    sensors.update(state="online")

    values = [point.value for sensor in sensors for point in list_history_points(sensor)]

    assert values
    assert None not in values


def test_motion_readings_match_the_occupancy_transitions():
    sensor = Device.objects.get(type="pir", zone__name="Records room")
    readings = list(sensor.readings.order_by("at").values_list("at", "value"))
    transitions = sensor.zone.transitions.filter(signal="occupied", at__gt=readings[0][0])

    assert transitions.exists()
    assert set(readings[1:]) == set(transitions.values_list("at", "value"))


def test_only_sensors_with_a_temperature_alert_exceed_their_limit():
    readings = Reading.objects.filter(kind="temp").prefetch_related("device")

    device_ids = {row.device_id for row in readings if row.value > row.device.settings.max_temp_c}

    assert device_ids == {alert.source_id for alert in Alert.objects.filter(kind="temp_range")}
