"""Settings of `npm run dev` and of the end-to-end tests."""

from pathlib import Path

from config.base_settings import *  # noqa: F403
from config.base_settings import DATABASES, INSTALLED_APPS, MIDDLEWARE, REST_FRAMEWORK, env

SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000")
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"

# The browser preview is served from another port than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Retry-After"]

# Every end-to-end test signs up from the same address.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] |= dict.fromkeys(
    ["sign_up", "sign_in", "invite_code", "password_reset"], "1000/minute"
)

DEV_STATE_DIRECTORY = Path(__file__).resolve().parents[2] / ".local" / DATABASES["default"]["NAME"]

EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = DEV_STATE_DIRECTORY / "mail"
DEFAULT_FROM_EMAIL = "Luxward <luxward@example.com>"
MEDIA_ROOT = DEV_STATE_DIRECTORY / "media"
