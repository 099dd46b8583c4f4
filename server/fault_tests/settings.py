"""Settings of the server processes, the worker and beat in the fault tests."""

from config.base_settings import *  # noqa: F403
from config.base_settings import REST_FRAMEWORK, env

SECRET_KEY = "fault-tests-only"
ALLOWED_HOSTS = ["127.0.0.1"]
PUBLIC_URL = "http://127.0.0.1"

EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = env.str("EMAIL_FILE_PATH")

# One user sends every unlock request.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]["open_door"] = "1000/minute"
