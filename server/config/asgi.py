import gc
import os
import sys

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# This import loads models, so it follows Django's set-up.
from luxward.sockets.application import create_application  # noqa: E402

application = create_application(http_application)

# Without this, every full garbage collection scans all imported modules and pauses ingestion.
gc.freeze()
# At the default of 700, one group of reports triggers many collections that free almost nothing.
gc.set_threshold(20_000)
# A thread needs the GIL back after each query. At the default it can wait 5 ms each time.
sys.setswitchinterval(0.001)
