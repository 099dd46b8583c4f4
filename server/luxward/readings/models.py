from django.db import models

from luxward.core.models import list_choices
from luxward.devices.models import Device
from luxward_control.devices import ReadingKind


class Reading(models.Model):
    device = models.ForeignKey(
        Device, on_delete=models.CASCADE, related_name="readings", db_index=False
    )
    kind = models.CharField(choices=list_choices(ReadingKind))
    value = models.FloatField()
    at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["device", "at"], name="reading_device_at")]

    def __str__(self) -> str:
        return f"{self.kind}={self.value} at {self.at.isoformat()}"
