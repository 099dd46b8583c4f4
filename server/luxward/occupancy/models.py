from enum import StrEnum

from django.db import models

from luxward.core.models import list_choices
from luxward.zones.models import Zone


class Signal(StrEnum):
    OCCUPIED = "occupied"
    LIT = "lit"


class ZoneTransition(models.Model):
    zone = models.ForeignKey(
        Zone, on_delete=models.CASCADE, related_name="transitions", db_index=False
    )
    signal = models.CharField(choices=list_choices(Signal))
    value = models.BooleanField(null=True, help_text="Null while occupancy is unknown.")
    at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["zone", "signal", "at"], name="transition_zone_signal_at")]

    def __str__(self) -> str:
        return f"{self.signal}={self.value} at {self.at.isoformat()}"
