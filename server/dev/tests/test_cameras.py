import pytest

from dev.cameras import DEAD_STREAM_PATH, LIVE_STREAM_PATH, VIDEO_PATH, update_stream_urls

VIDEO = VIDEO_PATH.read_bytes()


def test_request_without_a_range_gets_the_whole_video(client):
    assert client.get(f"/{LIVE_STREAM_PATH}").content == VIDEO


@pytest.mark.parametrize(
    ("byte_range", "first", "last"),
    [("0-1", 0, 1), ("100-", 100, len(VIDEO) - 1), ("5-99999999", 5, len(VIDEO) - 1)],
)
def test_range_request_gets_only_those_bytes(client, byte_range, first, last):
    response = client.get(f"/{LIVE_STREAM_PATH}", headers={"Range": f"bytes={byte_range}"})

    assert response.status_code == 206
    assert response["Content-Range"] == f"bytes {first}-{last}/{len(VIDEO)}"
    assert response.content == VIDEO[first : last + 1]


def test_range_after_the_end_is_refused(client):
    response = client.get(f"/{LIVE_STREAM_PATH}", headers={"Range": f"bytes={len(VIDEO)}-"})

    assert response.status_code == 416


@pytest.mark.parametrize(
    ("stream_path", "expected_host"), [(DEAD_STREAM_PATH, "new.test"), ("own.m3u8", "old.test")]
)
def test_only_demo_cameras_follow_the_public_url(gateway, settings, stream_path, expected_host):
    camera = gateway.add_device("camera", stream_url=f"http://old.test/{stream_path}")
    settings.PUBLIC_URL = "http://new.test"

    update_stream_urls()

    camera.refresh_from_db()
    assert camera.stream_url == f"http://{expected_host}/{stream_path}"
