"""The members, groups and grants of the demo sites."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import time

from dev.demo.description import DemoSite
from dev.demo.sites import GREEN_BASKET, HARBOUR_POINT, RIVERSIDE
from luxward.sites.models import MembershipStatus, Role
from luxward_control.time_windows import TimeWindow

EVERY_DAY = frozenset(range(7))
WEEKDAYS = frozenset(range(1, 6))

ALWAYS = TimeWindow(EVERY_DAY, time(0), time(0), ends_next_day=True)
OFFICE_HOURS = TimeWindow(WEEKDAYS, time(7), time(19))
DAY_SHIFT = TimeWindow(EVERY_DAY, time(6), time(17))
NIGHT_SHIFT = TimeWindow(WEEKDAYS, time(21), time(2), ends_next_day=True)
SHOP_HOURS = TimeWindow(EVERY_DAY, time(6), time(23, 30))
DELIVERY_HOURS = TimeWindow(frozenset({1, 3, 5}), time(5), time(8))
THURSDAY_MORNING = TimeWindow(frozenset({4}), time(9), time(12))
SATURDAY_MORNING = TimeWindow(frozenset({6}), time(9), time(12))


@dataclass(frozen=True)
class DemoGrant:
    door_name: str
    window: TimeWindow
    valid_day_count: int | None = None
    """Counted from the day of seeding. None has no validity dates."""
    disarm_zone_names: tuple[str, ...] = ()


@dataclass(frozen=True)
class DemoMember:
    name: str
    group_name: str | None = None
    zone_name: str | None = None
    role: Role = Role.OCCUPANT
    status: MembershipStatus = MembershipStatus.ACTIVE
    grants: tuple[DemoGrant, ...] = ()

    @property
    def email(self) -> str:
        return f"{self.name.split()[0].lower()}@example.com"


@dataclass(frozen=True, kw_only=True)
class DemoAccess:
    site: DemoSite
    grants_by_group: Mapping[str, tuple[DemoGrant, ...]]
    members: tuple[DemoMember, ...]


def build_members(names: str, group_name: str, zone_name: str | None = None) -> list[DemoMember]:
    """Return one occupant for each of the comma-separated `names`."""
    return [DemoMember(name, group_name, zone_name) for name in names.split(", ")]


HARBOUR_POINT_ACCESS = DemoAccess(
    site=HARBOUR_POINT,
    grants_by_group={
        "Staff": (DemoGrant("Main entrance", ALWAYS),),
        "Cleaners": (DemoGrant("Main entrance", NIGHT_SHIFT, disarm_zone_names=("Records room",)),),
    },
    members=(
        DemoMember("Minh Nguyen", role=Role.MANAGER),
        DemoMember(
            "Priya Rao",
            "Staff",
            "Open office",
            grants=(DemoGrant("Store room door", THURSDAY_MORNING),),
        ),
        DemoMember(
            "Daniel Koh",
            "Staff",
            "Server room",
            grants=(DemoGrant("Server room door", OFFICE_HOURS),),
        ),
        DemoMember(
            "Hannah Lee", "Staff", "Reception", grants=(DemoGrant("Store room door", OFFICE_HOURS),)
        ),
        *build_members(
            "Aisha Rahman, Ben Carter, Chloe Lim, Elena Petrova, Farid Ismail, Grace Wong, "
            "Ivan Horvat, Jia Hui Teo, Lucas Moreau, Mei Ling Goh, Nadia Hassan, Oliver Grant, "
            "Sanjay Pillai, Wei Jie Ong, Yuki Tanaka",
            "Staff",
            "Open office",
        ),
        DemoMember(
            "Rosa Santos",
            "Cleaners",
            grants=(DemoGrant("Store room door", SATURDAY_MORNING, valid_day_count=22),),
        ),
        *build_members("Siti Aminah, Joseph Reyes", "Cleaners"),
        DemoMember(
            "Tom Becker", grants=(DemoGrant("Server room door", DAY_SHIFT, valid_day_count=1),)
        ),
        DemoMember("Kim Park", zone_name="Open office", status=MembershipStatus.INVITED),
        DemoMember("Victor Chua", status=MembershipStatus.REVOKED),
    ),
)

GREEN_BASKET_ACCESS = DemoAccess(
    site=GREEN_BASKET,
    grants_by_group={
        "Shop floor": (DemoGrant("Staff entrance", SHOP_HOURS),),
        "Deliveries": (DemoGrant("Loading bay door", DELIVERY_HOURS),),
    },
    members=(
        DemoMember("Minh Nguyen", role=Role.MANAGER),
        *build_members("Linh Trần, Huy Phạm, Mai Lê", "Shop floor", "Checkouts"),
        *build_members("Quang Võ, Thu Đặng", "Shop floor", "Fresh produce"),
        *build_members("Khoa Bùi, Nam Hoàng", "Deliveries"),
    ),
)

RIVERSIDE_ACCESS = DemoAccess(
    site=RIVERSIDE,
    grants_by_group={
        "Residents": (DemoGrant("Street door", ALWAYS),),
        "Weekday permits": (DemoGrant("Street door", OFFICE_HOURS),),
    },
    members=(
        DemoMember("Alex Tan", role=Role.MANAGER),
        *build_members("Amelia Hughes, George Okafor, Isla Murray", "Residents"),
        *build_members("Callum Reid, Zara Ahmed", "Weekday permits"),
    ),
)

DEMO_ACCESS = (HARBOUR_POINT_ACCESS, GREEN_BASKET_ACCESS, RIVERSIDE_ACCESS)
