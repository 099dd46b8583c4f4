from django.db import models

from luxward.core.models import list_choices
from luxward.core.time_windows import TimeWindowModel
from luxward.scenes.models import Scene
from luxward.sites.models import Site
from luxward.zones.models import Zone
from luxward_control.modes import ZoneMode


class Schedule(TimeWindowModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="schedules")
    zone = models.ForeignKey(Zone, on_delete=models.CASCADE, related_name="schedules")
    target_mode = models.CharField(choices=list_choices(ZoneMode), blank=True)
    scene = models.ForeignKey(Scene, on_delete=models.CASCADE, null=True, related_name="schedules")
    enabled = models.BooleanField(default=True)
    revision = models.PositiveIntegerField(default=1)

    class Meta(TimeWindowModel.Meta):
        constraints = [
            *TimeWindowModel.Meta.constraints,
            models.CheckConstraint(
                name="schedule_has_one_target",
                condition=models.Q(target_mode="") ^ models.Q(scene__isnull=True),
            ),
        ]
