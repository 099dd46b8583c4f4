import gc
import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# This import loads models, so it follows Django's set-up.
from luxward.sockets.application import create_application  # noqa: E402

application = create_application(http_application)

# Without this, every full garbage collection scans all imported modules and pauses ingestion.
gc.freeze()
