"""Production settings, the default."""

from config.base_settings import *  # noqa: F403
from config.base_settings import env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
MEDIA_ROOT = env.str("MEDIA_ROOT")
