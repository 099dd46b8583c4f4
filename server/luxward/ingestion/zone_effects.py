"""The effect of a confirmed change of a light or an air-con unit on its zone."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from luxward.automation.manual_changes import adopt_aircon_state, start_override
from luxward.devices.models import Device
from luxward.ingestion.batch import Batch
from luxward.zones.activity import build_activity
from luxward.zones.models import MANUAL_CAUSES, ActivityKind, Cause
from luxward_control.device_targets import get_light_level
from luxward_control.devices import DeviceType
from luxward_control.overrides import can_override


@dataclass(frozen=True, kw_only=True)
class DeviceChange:
    device: Device
    values: dict[str, Any]
    at: datetime
    cause: str
    actor_name: str = ""
    is_single_device: bool = False


def apply_change_to_zone(batch: Batch, change: DeviceChange) -> None:
    zone = batch.zones[change.device.zone_id]
    is_light = change.device.type == DeviceType.LIGHT
    is_aircon = change.device.type == DeviceType.AIRCON

    if change.cause in MANUAL_CAUSES:
        if is_aircon:
            adopt_aircon_state(zone, change.device, change.values)
        if can_override(change.device.type, zone.mode):
            start_override(zone, at=change.at, cause=change.cause, actor_name=change.actor_name)

    if is_light and change.cause != Cause.CONSTANT_LUX:
        # The lights on one wall switch report separately, within the same second.
        at = change.at.replace(microsecond=0) if change.cause == Cause.WALL_SWITCH else change.at
        level = get_light_level(change.device.last_reading)
        batch.new_activity.append(
            build_activity(
                zone,
                ActivityKind.LIGHTS_CHANGED,
                at=at,
                cause=change.cause,
                actor_name=change.actor_name,
                level=None if change.cause == Cause.SCENE else level,
                device_name=change.device.name if change.is_single_device else "",
            )
        )
