"""Dimmable lights, dimmer channels, and relays that a site has added as lights."""

from collections.abc import Mapping

from luxward_control.devices import DeviceAction
from luxward_control.messages import DeviceState, DimValue
from luxward_gateway.driver import DeviceError
from luxward_gateway.zigbee.actuators import Actuator
from luxward_gateway.zigbee.device import StateFields
from luxward_gateway.zigbee.payloads import Properties, get_number

MAX_BRIGHTNESS = 254


class Light(Actuator):
    STATE_FEATURE_NAMES = ("state", "brightness")

    async def execute_action(
        self, action: DeviceAction, value: Mapping[str, object]
    ) -> DeviceState:
        if action not in (DeviceAction.ON, DeviceAction.OFF, DeviceAction.DIM):
            return await super().execute_action(action, value)
        level = DimValue.model_validate(value).level if action is DeviceAction.DIM else None
        is_on = action is not DeviceAction.OFF and level != 0
        values: dict[str, object] = {self._features["state"].property: "ON" if is_on else "OFF"}
        if level and (brightness := self._features.get("brightness")):
            values[brightness.property] = round(level * MAX_BRIGHTNESS / 100)
        return await self._send_command(values)

    async def start_blinking(self) -> None:
        for name, value in [("identify", "identify"), ("effect", "blink")]:
            if (feature := self._features.get(name)) and value in feature.values:
                return await self.node.write_properties({feature.property: value})
        raise DeviceError("the light exposes neither identify nor the blink effect")

    def _decode_fields(self, values: Properties) -> StateFields:
        fields: dict[str, object] = {}
        if (state := values.get(self._features["state"].property)) in ("ON", "OFF"):
            fields["on"] = state == "ON"
        if "brightness" not in self._features:
            fields["level"] = 100
        elif brightness := get_number(values, self._features["brightness"].property):
            fields["level"] = min(max(round(brightness * 100 / MAX_BRIGHTNESS), 1), 100)
        return fields
