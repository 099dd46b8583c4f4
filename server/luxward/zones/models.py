from datetime import timedelta

from django.db import models
from django.utils import timezone

from luxward.core.models import MAX_NAME_LENGTH, BaseModel, list_choices
from luxward.sites.models import Site
from luxward.zones.artwork import ZoneArtwork
from luxward_control.occupancy import Occupancy, OccupancyStatus
from luxward_control.zone_state import StatusCode, ZoneMode


class Zone(BaseModel):
    """A room or area. Its row lock also guards its devices and their commands."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="zones")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    artwork = models.CharField(choices=list_choices(ZoneArtwork))
    vacancy_timeout_min = models.PositiveSmallIntegerField(default=10)

    mode = models.CharField(choices=list_choices(ZoneMode), default=ZoneMode.AUTO.value)
    mode_selected_at = models.DateTimeField(default=timezone.now)
    override_started_at = models.DateTimeField(null=True)
    override_actor_name = models.CharField(blank=True, help_text="Blank for a wall switch.")

    occupancy_status = models.CharField(
        choices=list_choices(OccupancyStatus), default=OccupancyStatus.NO_SENSOR.value
    )
    presence_started_at = models.DateTimeField(null=True)
    motion_ended_at = models.DateTimeField(null=True)

    status_code = models.CharField(default=StatusCode.NO_LIGHTS.value)
    status_until = models.DateTimeField(null=True)
    next_evaluation_at = models.DateTimeField(null=True, db_index=True)

    revision = models.PositiveBigIntegerField(default=1)
    updated_at = models.DateTimeField(default=timezone.now)

    @property
    def vacancy_timeout(self) -> timedelta:
        return timedelta(minutes=self.vacancy_timeout_min)

    @property
    def occupancy(self) -> Occupancy:
        status = OccupancyStatus(self.occupancy_status)
        return Occupancy(status, self.presence_started_at, self.motion_ended_at)

    @occupancy.setter
    def occupancy(self, occupancy: Occupancy) -> None:
        self.occupancy_status = occupancy.status
        self.presence_started_at = occupancy.presence_started_at
        self.motion_ended_at = occupancy.motion_ended_at
