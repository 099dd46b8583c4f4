"""Settings of pytest."""

import os

from config.base_settings import DATABASES
from dev.settings import *  # noqa: F403

# The process id keeps simultaneous runs apart.
TEST_DATABASE_NAME = f"luxward_pytest_{os.getpid()}"
DATABASES["default"]["TEST"] = {"NAME": TEST_DATABASE_NAME}
SOCKET_CHANNEL = f"{TEST_DATABASE_NAME}:sockets"

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
