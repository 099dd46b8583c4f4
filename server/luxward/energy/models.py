from django.db import models

from luxward.core.models import BaseModel
from luxward.devices.models import Device
from luxward.sites.models import Site
from luxward.zones.models import Zone


class EnergyBucket(models.Model):
    meter = models.ForeignKey(
        Device, on_delete=models.CASCADE, related_name="energy_buckets", db_index=False
    )
    start = models.DateTimeField()
    kwh = models.FloatField(default=0)
    covered_seconds = models.FloatField(default=0, help_text="Time between accepted readings.")
    covered_until = models.DateTimeField()
    anchor_at = models.DateTimeField(help_text="The earliest reading that contributes.")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["meter", "start"], name="unique_energy_bucket")
        ]

    def __str__(self) -> str:
        return f"{self.kwh} kWh from {self.start.isoformat()}"


class OccupancyBucket(models.Model):
    zone = models.ForeignKey(Zone, on_delete=models.CASCADE, related_name="+", db_index=False)
    start = models.DateTimeField()
    occupied_seconds = models.FloatField(default=0)
    known_seconds = models.FloatField(default=0, help_text="Time with a sensor online.")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["zone", "start"], name="unique_occupancy_bucket")
        ]

    def __str__(self) -> str:
        return f"{self.occupied_seconds} s occupied from {self.start.isoformat()}"


class RollupRequest(BaseModel):
    """The site's buckets from `since` onwards need rebuilding."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="rollup_requests")
    since = models.DateTimeField()


class BaselineDay(BaseModel):
    """A complete day on which every zone stayed in Manual."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="baseline_days")
    date = models.DateField()
    kwh = models.FloatField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["site", "date"], name="unique_baseline_day")]
