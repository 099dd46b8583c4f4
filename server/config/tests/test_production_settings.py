"""Each test starts a process, because Django loads its settings once."""

import json
import secrets
import subprocess
import sys
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
VALID_SECRET_KEY = secrets.token_urlsafe(50)
ENVIRONMENT = {
    "ALLOWED_HOSTS": "luxward.example.com",
    "PUBLIC_URL": "https://luxward.example.com",
    "DEFAULT_FROM_EMAIL": "luxward@example.com",
    "MEDIA_ROOT": "media",
}
REQUEST_SCRIPT = """
import json
from unittest.mock import patch
from django.test import Client

with patch("luxward.core.views.check_health", return_value=dict(healthy=True)):
    response = Client().get({path!r}, headers={headers!r})
print(json.dumps(dict(response.headers, status=response.status_code)))
"""


def run_python(*arguments, secret_key=VALID_SECRET_KEY):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=ENVIRONMENT if secret_key is None else ENVIRONMENT | {"SECRET_KEY": secret_key},
        capture_output=True,
        text=True,
    )


def get_response(path, headers):
    script = REQUEST_SCRIPT.format(path=path, headers=headers)
    result = run_python("manage.py", "shell", "--no-imports", "--command", script)
    assert result.returncode == 0, result.stderr
    return json.loads(result.stdout)


def test_default_settings_pass_the_deployment_checks():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("secret_key", "expected_error"),
    [
        pytest.param(None, "Set the SECRET_KEY environment variable", id="missing"),
        pytest.param(VALID_SECRET_KEY[:49], "SECRET_KEY must have at least 50", id="short"),
        pytest.param("abcd" * 20, "5 of them distinct", id="repetitive"),
    ],
)
def test_server_refuses_to_start_without_a_strong_secret_key(secret_key, expected_error):
    result = run_python("-m", "config.asgi", secret_key=secret_key)

    assert result.returncode == 1
    assert expected_error in result.stderr


def test_plain_http_is_redirected_to_https():
    response = get_response("/me", {"Host": "luxward.example.com"})

    assert response["Location"] == "https://luxward.example.com/me"


def test_request_from_the_tls_proxy_reaches_the_api_with_hsts():
    response = get_response("/me", {"Host": "luxward.example.com", "X-Forwarded-Proto": "https"})

    assert response["status"] == 401
    assert response["Strict-Transport-Security"].startswith("max-age=31536000")


def test_local_probe_reaches_health_without_tls():
    response = get_response("/health", {"Host": "127.0.0.1:8000"})

    assert response["status"] == 200
