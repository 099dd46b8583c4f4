import pytest
from asgiref.testing import ApplicationCommunicator
from django.core.asgi import get_asgi_application

from luxward.core.body_limit import BodyLimitMiddleware


def start_request(path, headers):
    scope = {"type": "http", "method": "POST", "path": path, "headers": headers}
    return ApplicationCommunicator(BodyLimitMiddleware(get_asgi_application()), scope)


@pytest.mark.parametrize(("path", "size"), [("/sites", b"262145"), ("/me/photo", b"10485761")])
async def test_declared_size_is_refused_before_the_body_is_sent(path, size):
    request = start_request(path, [(b"content-length", size)])

    assert (await request.receive_output(timeout=20))["status"] == 413


async def test_chunked_body_is_refused_when_it_passes_the_limit():
    request = start_request("/sites", [])

    for _ in range(3):
        await request.send_input(
            {"type": "http.request", "body": bytes(100_000), "more_body": True}
        )

    assert (await request.receive_output(timeout=20))["status"] == 413
