from enum import StrEnum


class ZoneMode(StrEnum):
    AUTO = "auto"
    MANUAL = "manual"
    STEALTH = "stealth"
    ANTITHEFT = "antitheft"
    OFF = "off"

    @property
    def stops_aircon(self) -> bool:
        return self in (ZoneMode.OFF, ZoneMode.ANTITHEFT)
