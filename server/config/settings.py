"""Production settings, the default. They assume the TLS proxy of docs/deployment.md."""

from django.core.exceptions import ImproperlyConfigured

from config.base_settings import *  # noqa: F403
from config.base_settings import MIDDLEWARE, env

# The thresholds of `check --deploy`, which Uvicorn and Celery do not run.
MIN_SECRET_KEY_LENGTH = 50
MIN_DISTINCT_CHARACTERS = 5

SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH or len(set(SECRET_KEY)) < MIN_DISTINCT_CHARACTERS:
    raise ImproperlyConfigured(
        f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters, "
        f"{MIN_DISTINCT_CHARACTERS} of them distinct"
    )

# The loopback hosts and the redirect exemption let a local probe request /health without TLS.
ALLOWED_HOSTS = [*env.list("ALLOWED_HOSTS"), "localhost", "127.0.0.1"]
SECURE_REDIRECT_EXEMPT = [r"^health$"]

PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
MEDIA_ROOT = env.str("MEDIA_ROOT")

MIDDLEWARE = [*MIDDLEWARE, "django.middleware.clickjacking.XFrameOptionsMiddleware"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# W003 requires the CSRF middleware. Requests authenticate with a bearer token, never a cookie.
SILENCED_SYSTEM_CHECKS = ["security.W003"]
