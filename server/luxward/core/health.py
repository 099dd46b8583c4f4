from datetime import timedelta

import redis
from django.conf import settings
from django.core.cache import cache
from django.db import DatabaseError
from django.utils import timezone

LAST_SWEEP_KEY = "last_sweep_at"
MAX_SWEEP_AGE = timedelta(seconds=30)


def record_sweep() -> None:
    cache.set(LAST_SWEEP_KEY, timezone.now(), timeout=None)


def check_health() -> dict[str, bool | float | None]:
    try:
        last_sweep_at = cache.get(LAST_SWEEP_KEY)
        has_database = True
    except DatabaseError:
        last_sweep_at, has_database = None, False
    sweep_age = timezone.now() - last_sweep_at if last_sweep_at else None
    has_redis = _ping_redis()
    return {
        "healthy": has_redis and sweep_age is not None and sweep_age <= MAX_SWEEP_AGE,
        "postgresql": has_database,
        "redis": has_redis,
        "sweepAgeSeconds": None if sweep_age is None else round(sweep_age.total_seconds(), 1),
    }


def _ping_redis() -> bool:
    try:
        with redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_OPTIONS) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
