from enum import StrEnum


class ZoneMode(StrEnum):
    AUTO = "auto"
    MANUAL = "manual"
    STEALTH = "stealth"
    OFF = "off"

    @property
    def stops_aircon(self) -> bool:
        return self is ZoneMode.OFF
