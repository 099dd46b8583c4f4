"""Production settings, the default."""

from config.base_settings import *  # noqa: F403
from config.base_settings import env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
