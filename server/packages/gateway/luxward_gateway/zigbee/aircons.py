"""Air-con units: `climate` devices that can cool."""

import math
from collections.abc import Mapping

from luxward_control.devices import AirconMode, DeviceAction, FanMode
from luxward_control.messages import AirconValue, DeviceState
from luxward_gateway.driver import DeviceError
from luxward_gateway.zigbee.actuators import Actuator
from luxward_gateway.zigbee.device import StateFields
from luxward_gateway.zigbee.payloads import Expose, Properties, get_number

SYSTEM_MODES = {mode: mode.value for mode in AirconMode} | {AirconMode.FAN: "fan_only"}
AIRCON_MODES = {system_mode: mode for mode, system_mode in SYSTEM_MODES.items()}
# In order of preference for cooling. Many units have only a heating setpoint, used in every mode.
SETPOINT_NAMES = (
    "occupied_cooling_setpoint",
    "current_heating_setpoint",
    "occupied_heating_setpoint",
)


class Aircon(Actuator):
    STATE_FEATURE_NAMES = ("state", "system_mode", "fan_mode", *SETPOINT_NAMES)

    async def execute_action(
        self, action: DeviceAction, value: Mapping[str, object]
    ) -> DeviceState:
        if action is DeviceAction.OFF:
            values = self._encode_power("OFF") or self._encode_option("system_mode", "off")
            return await self._send_command(values)
        if action in (DeviceAction.ON, DeviceAction.SETPOINT):
            settings = AirconValue.model_validate(value)
            return await self._apply_settings(settings, should_start=action is DeviceAction.ON)
        return await super().execute_action(action, value)

    async def _apply_settings(self, settings: AirconValue, *, should_start: bool) -> DeviceState:
        mode = settings.aircon_mode or self.state.aircon_mode or AirconMode.COOL
        mode_values = self._encode_option("system_mode", SYSTEM_MODES[mode])
        values = self._encode_power("ON") if should_start else {}
        # `system_mode` starts a unit that has no power switch, so it is deferred to the next `on`.
        can_write_mode = self.state.on or "state" in self._features
        if should_start or (can_write_mode and settings.aircon_mode):
            values |= mode_values
        if settings.setpoint_c is not None:
            values |= self._encode_setpoint(settings.setpoint_c, mode)
        # A unit without `fan_mode` always controls its own fan.
        is_fan_implicit = settings.fan_mode is FanMode.AUTO and "fan_mode" not in self._features
        if settings.fan_mode and not is_fan_implicit:
            values |= self._encode_option("fan_mode", settings.fan_mode.value)
        if values:
            await self._send_command(values)
        self._update_state({"aircon_mode": mode, **self._decode_setpoint(values, mode)})
        return self.state

    def _encode_power(self, state: str) -> dict[str, object]:
        return {self._features["state"].property: state} if "state" in self._features else {}

    def _encode_option(self, name: str, option: str) -> dict[str, object]:
        feature = self._features.get(name)
        if feature is None or option not in feature.values:
            raise DeviceError(f"the unit does not support {name} {option!r}")
        return {feature.property: option}

    def _encode_setpoint(self, setpoint_c: float, mode: AirconMode) -> dict[str, object]:
        feature = self._find_setpoint_feature(mode)
        if feature is None:
            raise DeviceError("the unit exposes no setpoint")
        minimum, maximum = feature.value_min or 0, feature.value_max or math.inf
        if not minimum <= setpoint_c <= maximum:
            raise DeviceError(f"setpoint_c {setpoint_c} is not between {minimum} and {maximum}")
        if step := feature.value_step:
            setpoint_c = round(round(setpoint_c / step) * step, 2)
        return {feature.property: setpoint_c}

    def _find_setpoint_feature(self, mode: AirconMode | None) -> Expose | None:
        names = SETPOINT_NAMES[::-1] if mode is AirconMode.HEAT else SETPOINT_NAMES
        return next((self._features[name] for name in names if name in self._features), None)

    def _decode_fields(self, values: Properties) -> StateFields:
        options = {name: values.get(feature.property) for name, feature in self._features.items()}
        fields: dict[str, object] = {}
        if options.get("state") in ("ON", "OFF"):
            fields["on"] = options["state"] == "ON" and options["system_mode"] != "off"
        elif "state" not in options and isinstance(options["system_mode"], str):
            fields["on"] = options["system_mode"] != "off"
        if mode := AIRCON_MODES.get(str(options["system_mode"])):
            fields["aircon_mode"] = mode
        if options.get("fan_mode") in list(FanMode):
            fields["fan_mode"] = options["fan_mode"]
        return {**fields, **self._decode_setpoint(values, mode or self.state.aircon_mode)}

    def _decode_setpoint(self, values: Properties, mode: AirconMode | None) -> StateFields:
        feature = self._find_setpoint_feature(mode)
        setpoint_c = get_number(values, feature.property) if feature else None
        return {} if setpoint_c is None else {"setpoint_c": setpoint_c}
