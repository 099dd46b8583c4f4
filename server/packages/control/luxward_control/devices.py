"""Enumerations that the server and the gateways share."""

from enum import StrEnum, auto


class DeviceType(StrEnum):
    LIGHT = auto()
    AIRCON = auto()
    PIR = auto()
    LUX = auto()
    TEMP = auto()
    METER = auto()
    DOOR = auto()
    CAMERA = auto()


class ReadingKind(StrEnum):
    OCCUPANCY = auto()
    TEMP = auto()
    LUX = auto()
    KWH = auto()


class DeviceAction(StrEnum):
    ON = auto()
    OFF = auto()
    DIM = auto()
    SETPOINT = auto()
    OPEN_DOOR = auto()


class AirconMode(StrEnum):
    COOL = auto()
    HEAT = auto()
    DRY = auto()
    FAN = auto()
    AUTO = auto()


class FanMode(StrEnum):
    AUTO = auto()
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class StateSource(StrEnum):
    """The cause of a device's state change. Only `MANUAL` starts an override."""

    COMMAND = auto()
    MANUAL = auto()
    AUTOMATION = auto()
    REJOIN = auto()


class AccessResult(StrEnum):
    GRANTED = auto()
    DENIED = auto()
    FORCED = auto()


class AccessMethod(StrEnum):
    APP = auto()
    CARD = auto()
    MANUAL = auto()
