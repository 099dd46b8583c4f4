import os

from hypothesis import HealthCheck, settings

EXAMPLE_MULTIPLIER = int(os.environ.get("FUZZ_MULTIPLIER", "1"))


def limit_examples(example_count):
    """Return the settings of a test that shares its fixtures and rolls back each example."""
    return settings(
        max_examples=example_count * EXAMPLE_MULTIPLIER, suppress_health_check=list(HealthCheck)
    )
