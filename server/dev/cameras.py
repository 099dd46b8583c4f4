"""The demo cameras' streams, served by the development API."""

import re
from http import HTTPStatus
from pathlib import Path

from django.conf import settings
from django.db.models import F
from django.http import HttpRequest, HttpResponse

from luxward.devices.models import Device

VIDEO_PATH = Path(__file__).resolve().parents[2] / "dev" / "demo-camera.mp4"
LIVE_STREAM_PATH = "demo-cameras/live.mp4"
DEAD_STREAM_PATH = "demo-cameras/dead.mp4"
BYTE_RANGE_PATTERN = re.compile(r"bytes=(\d+)-(\d*)")


def serve_live_stream(request: HttpRequest) -> HttpResponse:
    """Honour a `Range` of "bytes=first-[last]", which iOS needs and Django does not implement."""
    video = VIDEO_PATH.read_bytes()
    headers = {"Accept-Ranges": "bytes", "Content-Type": "video/mp4"}
    byte_range = BYTE_RANGE_PATTERN.fullmatch(request.headers.get("Range", ""))
    if not byte_range:
        return HttpResponse(video, headers=headers)

    first, last = int(byte_range[1]), min(int(byte_range[2] or len(video)), len(video) - 1)
    if first > last:
        headers["Content-Range"] = f"bytes */{len(video)}"
        return HttpResponse(status=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE, headers=headers)
    headers["Content-Range"] = f"bytes {first}-{last}/{len(video)}"
    return HttpResponse(video[first : last + 1], status=HTTPStatus.PARTIAL_CONTENT, headers=headers)


def serve_dead_stream(request: HttpRequest) -> HttpResponse:
    return HttpResponse(status=HTTPStatus.SERVICE_UNAVAILABLE)


def build_stream_url(stream_path: str) -> str:
    return f"{settings.PUBLIC_URL}/{stream_path}"


def update_stream_urls() -> None:
    """Point the demo cameras at `PUBLIC_URL`, which changes with the machine's LAN address."""
    for stream_path in (LIVE_STREAM_PATH, DEAD_STREAM_PATH):
        url = build_stream_url(stream_path)
        cameras = Device.objects.filter(stream_url__endswith=stream_path).exclude(stream_url=url)
        cameras.update(stream_url=url, revision=F("revision") + 1)
