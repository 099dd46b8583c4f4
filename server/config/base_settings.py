"""Settings shared by every environment. `config.settings` adds production's."""

from pathlib import Path

import django_stubs_ext
import environ

from config.api_settings import DRF_STANDARDIZED_ERRORS as DRF_STANDARDIZED_ERRORS
from config.api_settings import REST_FRAMEWORK as REST_FRAMEWORK
from config.api_settings import SPECTACULAR_SETTINGS as SPECTACULAR_SETTINGS

django_stubs_ext.monkeypatch()

env = environ.Env()

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "drf_standardized_errors",
    "luxward.core",
    "luxward.accounts",
    "luxward.sites",
    "luxward.zones",
    "luxward.notifications",
    "luxward.devices",
    "luxward.readings",
    "luxward.commands",
    "luxward.alerts",
    "luxward.occupancy",
    "luxward.access",
    "luxward.scenes",
    "luxward.energy",
    "luxward.schedules",
    "luxward.automation",
    "luxward.ingestion",
    "luxward.workflows",
    "luxward.sockets",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024
BODY_LIMITS_BY_PATH = {"/me/photo": 10 * 1024 * 1024}

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

EMAIL_HOST = env.str("EMAIL_HOST", default="localhost")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=True)
EMAIL_TIMEOUT = 10

PUSH_SENDER = env.str("PUSH_SENDER", default="luxward.notifications.socket_push.SocketPushSender")

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("vi", "Tiếng Việt")]
LOCALE_PATHS = [Path(__file__).resolve().parents[1] / "locale"]

DATABASES = {"default": env.db("DATABASE_URL", default="postgres://localhost:5432/luxward")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
    # Ends the exponential backoff, so that a request reconnects as soon as PostgreSQL is back.
    "reconnect_timeout": 2,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
MAX_GROUP_EVENTS = env.int("MAX_GROUP_EVENTS", default=2000)

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

REDIS_URL = env.str("REDIS_URL", default="redis://localhost:6379/0")
REDIS_TIMEOUT_SECONDS = 2
REDIS_OPTIONS = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}
# Pub/sub channels ignore the Redis database number, so deployments are separated by a prefix.
REDIS_KEY_PREFIX = DATABASES["default"]["NAME"]
SOCKET_CHANNEL = f"{REDIS_KEY_PREFIX}:sockets"

# Shared throttle counts are in PostgreSQL, so sign-in and doors work while Redis is down.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "core_cache",
        "OPTIONS": {"MAX_ENTRIES": 20_000},
    },
    "process": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 20_000},
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:"}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
TASK_INTERVAL_SECONDS = {
    "luxward.workflows.tasks.sweep_deadlines": 1,
    "luxward.alerts.tasks.send_due_pushes": 1,
    "luxward.notifications.tasks.send_due_mail": 2,
    "luxward.energy.tasks.roll_up_buckets": 60,
    "luxward.workflows.tasks.purge_sites": 60,
}
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": seconds, "options": {"expires": 5 * seconds}}
    for task, seconds in TASK_INTERVAL_SECONDS.items()
}
# With one process for each task, a slow SMTP server or rollup cannot delay the sweep.
CELERY_WORKER_CONCURRENCY = len(TASK_INTERVAL_SECONDS)

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name}: {message}", "style": "{"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "loggers": {"django": {"handlers": []}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
}
