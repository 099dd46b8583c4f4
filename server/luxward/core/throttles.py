from django.core.cache import caches
from rest_framework.throttling import UserRateThrottle


class RequestRateThrottle(UserRateThrottle):
    """Limits each account, or each anonymous address. Counting in the process costs no query."""

    cache = caches["process"]
