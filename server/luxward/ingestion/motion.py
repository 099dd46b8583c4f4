"""The effect of a motion sensor's change on its zone."""

from dataclasses import replace
from datetime import datetime

from luxward.automation.rule_inputs import build_motion_sensors
from luxward.devices.models import Device
from luxward.ingestion.batch import Batch
from luxward.occupancy.history import list_occupancy_transitions
from luxward_control.occupancy import update_occupancy


def apply_motion_change(batch: Batch, sensor: Device, at: datetime) -> None:
    """Update the occupancy as of `at`. The evaluation sees only the batch's last reading."""
    zone = batch.zones[sensor.zone_id]
    sensors = build_motion_sensors(batch.get_live_zone(zone))
    previous = zone.memory.occupancy
    occupancy = update_occupancy(previous, sensors, zone.vacancy_timeout, at)
    zone.memory = replace(zone.memory, occupancy=occupancy)

    # The history stays in order when a backlog follows another gateway's newer readings.
    changed_at = max(at, occupancy.motion_ended_at or at)
    batch.new_transitions += list_occupancy_transitions(zone, previous, changed_at)
    batch.zones_to_evaluate.add(zone)
