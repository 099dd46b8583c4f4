"""What each device type accepts and reports."""

from dataclasses import dataclass

from django.utils.translation import gettext as _

from luxward.core.errors import FieldError
from luxward_control.devices import DeviceAction, DeviceType, ReadingKind


@dataclass(frozen=True)
class DeviceProfile:
    actions: tuple[DeviceAction, ...] = ()
    """The actions that `POST /commands` and scenes accept."""
    state_fields: tuple[str, ...] = ()
    reading_kind: ReadingKind | None = None
    has_stream: bool = False
    """The phone reaches the device directly, so no gateway confirms it or reports on it."""


DEVICE_PROFILES: dict[str, DeviceProfile] = {
    DeviceType.LIGHT: DeviceProfile(
        actions=(DeviceAction.ON, DeviceAction.OFF, DeviceAction.DIM),
        state_fields=("on", "level"),
    ),
    DeviceType.AIRCON: DeviceProfile(
        actions=(DeviceAction.ON, DeviceAction.OFF, DeviceAction.SETPOINT),
        state_fields=("on", "setpoint_c", "aircon_mode", "fan_mode"),
    ),
    DeviceType.PIR: DeviceProfile(reading_kind=ReadingKind.OCCUPANCY),
    DeviceType.LUX: DeviceProfile(reading_kind=ReadingKind.LUX),
    DeviceType.TEMP: DeviceProfile(reading_kind=ReadingKind.TEMP),
    DeviceType.METER: DeviceProfile(reading_kind=ReadingKind.KWH),
    DeviceType.DOOR: DeviceProfile(state_fields=("locked", "open")),
    DeviceType.CAMERA: DeviceProfile(has_stream=True),
}

STREAM_DEVICE_TYPES = [type for type, profile in DEVICE_PROFILES.items() if profile.has_stream]


def validate_action(device_type: str, action: str) -> None:
    if action not in DEVICE_PROFILES[device_type].actions:
        raise FieldError("action", "unsupported_action", _("This device cannot do that."))
