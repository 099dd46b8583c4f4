from django.urls import include, path

from config.urls import handler404 as handler404
from dev import cameras

urlpatterns = [
    path(cameras.LIVE_STREAM_PATH, cameras.serve_live_stream),
    path(cameras.DEAD_STREAM_PATH, cameras.serve_dead_stream),
    path("", include("config.urls")),
]
