"""A zone's occupancy, derived from its motion sensors."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from enum import StrEnum


class OccupancyStatus(StrEnum):
    OCCUPIED = "occupied"
    EMPTY = "empty"
    UNKNOWN = "unknown"
    NO_SENSOR = "no_sensor"


@dataclass(frozen=True)
class MotionSensor:
    is_online: bool
    has_motion: bool | None = None
    """None until the sensor's first reading."""
    changed_at: datetime | None = None
    """When `has_motion` last changed."""


@dataclass(frozen=True)
class Occupancy:
    status: OccupancyStatus = OccupancyStatus.NO_SENSOR
    presence_started_at: datetime | None = None
    """The latest motion in a zone that had timed out or had never been occupied."""
    motion_ended_at: datetime | None = None
    """When the zone last stopped being occupied. The vacancy timeout counts from here."""

    def get_vacancy_deadline(self, vacancy_timeout: timedelta) -> datetime | None:
        """Return when the timeout elapses, or None while occupied or if never occupied."""
        if self.status is OccupancyStatus.OCCUPIED or self.motion_ended_at is None:
            return None
        return self.motion_ended_at + vacancy_timeout

    def is_in_use(self, vacancy_timeout: timedelta, at: datetime) -> bool:
        """Return whether the zone is occupied or its vacancy timeout is running at `at`."""
        deadline = self.get_vacancy_deadline(vacancy_timeout)
        return self.status is OccupancyStatus.OCCUPIED or (deadline is not None and at < deadline)


def update_occupancy(
    previous: Occupancy, sensors: Sequence[MotionSensor], vacancy_timeout: timedelta, at: datetime
) -> Occupancy:
    """Return the occupancy that follows `previous`, given the state of `sensors` at `at`."""
    status = _derive_status(sensors)
    if status is previous.status:
        return previous
    # Motion is taken to end when its sensor goes offline, until a backlog shows an earlier end.
    has_ended_earlier = status is OccupancyStatus.EMPTY and at < (previous.motion_ended_at or at)
    if previous.status is OccupancyStatus.OCCUPIED or has_ended_earlier:
        # A backlog can arrive after another gateway's newer readings.
        ended_at = max([at, *(sensor.changed_at for sensor in sensors if sensor.changed_at)])
        return replace(previous, status=status, motion_ended_at=ended_at)
    if status is OccupancyStatus.OCCUPIED and not previous.is_in_use(vacancy_timeout, at):
        return replace(previous, status=status, presence_started_at=at)
    return replace(previous, status=status)


def _derive_status(sensors: Sequence[MotionSensor]) -> OccupancyStatus:
    if not sensors:
        return OccupancyStatus.NO_SENSOR
    readings = {sensor.has_motion for sensor in sensors if sensor.is_online}
    if True in readings:
        return OccupancyStatus.OCCUPIED
    if False in readings:
        return OccupancyStatus.EMPTY
    return OccupancyStatus.UNKNOWN
