from datetime import timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from luxward_control.messages import ConfigZone
from luxward_control.time_windows import TimeWindow
from luxward_control.zone_calendar import Calendar, ScheduleRule
from luxward_control.zone_state import ZoneMemory, ZoneSettings
from packages.gateway.tests.fake_server import ZONE_ID


def build_zone_config(*, vacancy_seconds=600, lux=None, aircon=None, schedules=(), **fields):
    timeout = timedelta(seconds=vacancy_seconds)
    defaults = {
        "id": ZONE_ID,
        "settings": ZoneSettings(vacancy_timeout=timeout, lux=lux, aircon=aircon),
        "memory": ZoneMemory(),
        "calendar": Calendar(ZoneInfo("UTC"), tuple(schedules)),
    }
    return ConfigZone(**defaults | fields)


def build_daily_schedule(mode, start, end):
    window = TimeWindow(frozenset(range(7)), start, end)
    return ScheduleRule(id=uuid4(), revision=1, window=window, mode=mode)
