"""Two weeks of access events. The server's own rules decide the result of each member's attempt."""

import random
from collections.abc import Iterator
from datetime import date, datetime, time

from django.utils import timezone

from dev.demo.commands import settle_command
from dev.demo.people import DAY_SHIFT, WEEKDAYS
from luxward.access.doors.selectors import list_doors
from luxward.access.grants.selectors import get_grants_by_membership
from luxward.access.models import AccessEvent, DoorGrant
from luxward.access.rules import SiteCalendar, find_denial_reason
from luxward.commands.models import Command, CommandAction, CommandStatus
from luxward.commands.origin import CommandOrigin
from luxward.devices.models import Device
from luxward.sites.models import Membership, MembershipStatus, Site
from luxward.zones.models import Cause
from luxward_control.devices import AccessMethod, AccessResult
from luxward_control.time_windows import MINUTES_PER_DAY, ONE_DAY, Interval, TimeWindow, list_days

DAY_COUNT = 14
# When the members whom no window restricts come and go.
WORKING_HOURS = TimeWindow(WEEKDAYS, time(8), time(18))
ENTRY_PROBABILITY = 0.8
MANAGER_ENTRY_PROBABILITY = 0.4
RANDOM_ATTEMPT_PROBABILITY = 0.03
# For each door and day.
GATEWAY_EVENT_PROBABILITIES = {
    (AccessResult.GRANTED, AccessMethod.CARD): 0.7,
    (AccessResult.GRANTED, AccessMethod.MANUAL): 0.15,
    (AccessResult.DENIED, AccessMethod.CARD): 0.15,
    (AccessResult.FORCED, AccessMethod.MANUAL): 0.05,
}


def seed_access_log() -> None:
    generator = random.Random(0)
    now = timezone.now()
    events = [
        event
        for site in Site.objects.order_by("name")
        for event in _generate_site_events(site, generator)
        if event.at < now
    ]
    Command.objects.bulk_create(event.command for event in events if event.command)
    AccessEvent.objects.bulk_create(events)


def _generate_site_events(site: Site, generator: random.Random) -> Iterator[AccessEvent]:
    def sample_times(intervals: list[Interval], probability: float) -> Iterator[datetime]:
        for interval in intervals:
            if generator.random() < probability:
                yield interval.start + (interval.end - interval.start) * generator.betavariate(1, 2)

    first_day = timezone.localdate(timezone=site.tzinfo) - ONE_DAY * DAY_COUNT
    days = list_days(first_day, DAY_COUNT + 1)
    daytimes = _list_occurrences(DAY_SHIFT, days, site)
    workdays = _list_occurrences(WORKING_HOURS, days, site)
    doors = list(list_doors().filter(site=site))
    members = site.memberships.filter(status=MembershipStatus.ACTIVE).select_related("user")
    grants_by_membership = get_grants_by_membership(members)

    for door in doors:
        for (result, method), probability in GATEWAY_EVENT_PROBABILITIES.items():
            for at in sample_times(daytimes, probability):
                yield AccessEvent(site=site, device=door, result=result, method=method, at=at)

    for member in members.order_by("email"):
        grants = grants_by_membership[member.id]
        patterns = [(generator.choice(doors), daytimes, RANDOM_ATTEMPT_PROBABILITY)]
        if member.can_manage:
            patterns += [(door, workdays, MANAGER_ENTRY_PROBABILITY) for door in doors]
        for grant in grants:
            valid_days = [day for day in days if day >= (grant.valid_from or day)]
            is_all_day = grant.window.duration_minutes == MINUTES_PER_DAY
            intervals = (
                workdays if is_all_day else _list_occurrences(grant.window, valid_days, site)
            )
            patterns.append((grant.device, intervals, ENTRY_PROBABILITY))
        for door, intervals, probability in patterns:
            for at in sample_times(intervals, probability):
                yield _build_attempt(member, door, grants, at)


def _list_occurrences(window: TimeWindow, days: list[date], site: Site) -> list[Interval]:
    return [interval for day in days if (interval := window.get_occurrence(day, site.tzinfo))]


def _build_attempt(
    member: Membership, door: Device, grants: list[DoorGrant], at: datetime
) -> AccessEvent:
    door_grants = [grant for grant in grants if grant.device_id == door.id]
    calendar = SiteCalendar(member.site.tzinfo)
    reason = None if member.can_manage else find_denial_reason(door_grants, calendar, at)
    return build_app_event(member, door, at, reason or "")


def build_app_event(member: Membership, door: Device, at: datetime, reason: str) -> AccessEvent:
    """Return an unsaved event. An empty `reason` makes it granted, with a confirmed command."""
    event = AccessEvent(
        site_id=member.site_id,
        device=door,
        user=member.user,
        person_name=member.user.display_name if member.user else "",
        method=AccessMethod.APP,
        result=AccessResult.DENIED if reason else AccessResult.GRANTED,
        reason=reason,
        at=at,
    )
    if not reason:
        origin = CommandOrigin(Cause.USER, event.person_name, member.user, at)
        value = {"unlock_seconds": 5}
        event.command = origin.build_device_command(door, CommandAction.OPEN_DOOR, value)
        settle_command(event.command, CommandStatus.DONE)
    return event
