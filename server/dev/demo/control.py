"""The scenes, schedules and closed days of the demo sites."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import time

from dev.demo.description import DemoSite
from dev.demo.people import ALWAYS, DELIVERY_HOURS, EVERY_DAY, SATURDAY_MORNING, WEEKDAYS
from dev.demo.sites import GREEN_BASKET, HARBOUR_POINT, RIVERSIDE
from luxward.scenes.models import SceneIcon
from luxward_control.modes import ZoneMode
from luxward_control.time_windows import TimeWindow

BEFORE_WORK = TimeWindow(WEEKDAYS, time(7, 30), time(8))
WORKDAY = TimeWindow(WEEKDAYS, time(8), time(19))
AFTER_WORK = TimeWindow(WEEKDAYS, time(19), time(22))
TRADING_HOURS = TimeWindow(EVERY_DAY, time(6), time(22))
NIGHT = TimeWindow(EVERY_DAY, time(22), time(6), ends_next_day=True)


@dataclass(frozen=True)
class DemoScene:
    name: str
    icon: SceneIcon
    levels_by_zone: Mapping[str, int]
    setpoints_by_zone: Mapping[str, int | None] = field(default_factory=dict)
    """None switches the zone's air-con off."""


@dataclass(frozen=True)
class DemoSchedule:
    zone_names: tuple[str, ...]
    window: TimeWindow
    mode: ZoneMode | None = None
    scene_name: str | None = None
    enabled: bool = True


@dataclass(frozen=True)
class DemoClosedDay:
    name: str
    zone_names: tuple[str, ...]
    day_offset: int
    """Of the first date, from the day of seeding."""
    day_count: int = 1


@dataclass(frozen=True, kw_only=True)
class DemoControl:
    site: DemoSite
    scenes: tuple[DemoScene, ...]
    schedules: tuple[DemoSchedule, ...]
    closed_days: tuple[DemoClosedDay, ...]


WORKSPACES = ("Open office", "Meeting room", "Reception")
SALES_FLOOR = ("Fresh produce", "Checkouts")
PARKING_LEVELS = ("Ground level", "Basement")

# Nothing here addresses the Store room, so that it responds to motion at any hour.
HARBOUR_POINT_CONTROL = DemoControl(
    site=HARBOUR_POINT,
    scenes=(
        DemoScene(
            "Open up",
            SceneIcon.SUNRISE,
            {"Open office": 80, "Reception": 100, "Corridor": 70},
            {"Open office": 24, "Reception": 24},
        ),
        DemoScene(
            "Presentation", SceneIcon.PRESENTATION, {"Meeting room": 20}, {"Meeting room": 23}
        ),
        DemoScene("Cleaning", SceneIcon.CLEANING, dict.fromkeys((*WORKSPACES, "Corridor"), 100)),
        DemoScene(
            "Close down",
            SceneIcon.MOON,
            dict.fromkeys(WORKSPACES, 0) | {"Corridor": 20},
            dict.fromkeys(WORKSPACES),
        ),
    ),
    schedules=(
        DemoSchedule(("Reception",), BEFORE_WORK, scene_name="Open up"),
        DemoSchedule(WORKSPACES, WORKDAY, ZoneMode.AUTO),
        DemoSchedule(("Open office", "Corridor"), AFTER_WORK, ZoneMode.STEALTH),
        DemoSchedule(("Corridor", "Reception"), NIGHT, ZoneMode.STEALTH),
        DemoSchedule(("Meeting room",), NIGHT, ZoneMode.OFF),
        DemoSchedule(("Records room",), ALWAYS, ZoneMode.ANTITHEFT),
        DemoSchedule(("Open office",), SATURDAY_MORNING, scene_name="Cleaning", enabled=False),
    ),
    closed_days=(
        DemoClosedDay("Company retreat", WORKSPACES, day_offset=26, day_count=3),
        DemoClosedDay("Electrical inspection", WORKSPACES, day_offset=58),
    ),
)

GREEN_BASKET_CONTROL = DemoControl(
    site=GREEN_BASKET,
    scenes=(
        DemoScene(
            "Trading",
            SceneIcon.SHOPPING,
            dict.fromkeys(SALES_FLOOR, 100),
            {"Fresh produce": 21, "Checkouts": 24},
        ),
        DemoScene("Delivery", SceneIcon.DELIVERY, {"Loading bay": 100}),
        DemoScene("Quiet hour", SceneIcon.LEAF, dict.fromkeys(SALES_FLOOR, 50)),
    ),
    schedules=(
        DemoSchedule(SALES_FLOOR, TRADING_HOURS, ZoneMode.AUTO),
        DemoSchedule(SALES_FLOOR, NIGHT, ZoneMode.STEALTH),
        DemoSchedule(("Cash office",), NIGHT, ZoneMode.ANTITHEFT),
        DemoSchedule(("Loading bay",), DELIVERY_HOURS, scene_name="Delivery"),
    ),
    closed_days=(DemoClosedDay("Floor refit", SALES_FLOOR, day_offset=19, day_count=2),),
)

RIVERSIDE_CONTROL = DemoControl(
    site=RIVERSIDE,
    scenes=(
        DemoScene("Match day", SceneIcon.PARTY, dict.fromkeys((*PARKING_LEVELS, "Stairwell"), 100)),
        DemoScene("Sweeping", SceneIcon.CLEANING, dict.fromkeys(PARKING_LEVELS, 80)),
    ),
    schedules=(DemoSchedule((*PARKING_LEVELS, "Stairwell"), NIGHT, ZoneMode.STEALTH),),
    closed_days=(DemoClosedDay("Line painting", ("Basement",), day_offset=12),),
)

DEMO_CONTROL = (HARBOUR_POINT_CONTROL, GREEN_BASKET_CONTROL, RIVERSIDE_CONTROL)
