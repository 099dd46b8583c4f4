import pytest

from luxward.workflows.tasks import sweep_deadlines


@pytest.mark.parametrize(("at", "expected_status"), [("09:00:30", 200), ("09:00:31", 503)])
def test_health_needs_a_recent_sweep(anonymous_api, clock, at, expected_status):
    sweep_deadlines()
    clock.jump_to(at)

    assert anonymous_api.get("/health").status_code == expected_status


def test_health_names_an_unreachable_redis(anonymous_api, clock, settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"
    sweep_deadlines()

    expected = {"healthy": False, "postgresql": True, "redis": False, "sweepAgeSeconds": 0}
    assert anonymous_api.get("/health").json() == expected
