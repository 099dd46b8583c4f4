"""Limits the invitation mail that one account can cause."""

from datetime import UTC

from django.core.cache import cache
from django.utils import timezone
from rest_framework.exceptions import Throttled

from luxward.sites.models import Membership
from luxward_control.time_windows import ONE_DAY, get_day_start

MAX_DAILY_INVITATIONS = 2500


def consume_invitation_quota(actor: Membership, invitation_count: int) -> None:
    now = timezone.now()
    seconds_left = (get_day_start(now.date() + ONE_DAY, UTC) - now).total_seconds()
    key = f"invitation_count:{actor.user_id}:{now.date()}"
    total_count = cache.get(key, 0) + invitation_count
    if total_count > MAX_DAILY_INVITATIONS:
        raise Throttled(seconds_left)
    cache.set(key, total_count, seconds_left)
