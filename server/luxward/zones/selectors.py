from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from luxward.zones.models import ClosedDay


def list_recent_closed_days() -> QuerySet[ClosedDay]:
    """Return the closed days that can affect this week or a later one, in any timezone."""
    earliest_date = timezone.now().date() - timedelta(days=8)
    return ClosedDay.objects.filter(last_date__gte=earliest_date).order_by("first_date", "id")
