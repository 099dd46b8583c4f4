from django.db import models


class ServerUptime(models.Model):
    """One row: the period for which at least one server process has accepted gateways."""

    available_since = models.DateTimeField()
    last_seen_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"available since {self.available_since.isoformat()}"
