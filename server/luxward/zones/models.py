from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from luxward.core.dataclass_field import DataclassField
from luxward.core.models import MAX_NAME_LENGTH, BaseModel, list_choices
from luxward.sites.models import Site
from luxward.zones.artwork import ZoneArtwork
from luxward_control.aircon import AirconSettings
from luxward_control.constant_lux import LuxSettings
from luxward_control.devices import AirconMode, FanMode
from luxward_control.modes import ZoneMode
from luxward_control.zone_state import StatusCode, ZoneMemory

DEFAULT_SETPOINT_C = 24


class Cause(StrEnum):
    """What changed a zone or issued a command."""

    USER = "user"
    WALL_SWITCH = "wall_switch"
    SCENE = "scene"
    SCHEDULE = "schedule"
    SCHEDULE_END = "schedule_end"
    CLOSED_DAY = "closed_day"
    AUTHORISED_ENTRY = "authorised_entry"
    REARMING = "rearming"
    INTRUSION = "intrusion"
    MOTION = "motion"
    VACANCY = "vacancy"
    CONSTANT_LUX = "constant_lux"
    AUTOMATION = "automation"


MANUAL_CAUSES = (Cause.USER, Cause.WALL_SWITCH, Cause.SCENE)


class ActivityKind(StrEnum):
    MODE_CHANGED = "mode_changed"
    MODE_RESUMED = "mode_resumed"
    LIGHTS_CHANGED = "lights_changed"


class ClosedMode(StrEnum):
    OFF = ZoneMode.OFF.value
    ANTITHEFT = ZoneMode.ANTITHEFT.value


class Zone(BaseModel):
    """A room or area. Its row lock also guards its devices, their commands and its schedules."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="zones")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    artwork = models.CharField(choices=list_choices(ZoneArtwork))
    vacancy_timeout_min = models.PositiveSmallIntegerField(default=10)
    lux_target = models.PositiveSmallIntegerField(null=True)
    daylight_harvest = models.BooleanField(default=True)

    enabled_aircon_ids = ArrayField(
        models.UUIDField(), default=list, help_text="Units that were last switched on by hand."
    )
    setpoint_c = models.FloatField(null=True)
    aircon_mode = models.CharField(choices=list_choices(AirconMode), default=AirconMode.COOL.value)
    fan_mode = models.CharField(choices=list_choices(FanMode), default=FanMode.AUTO.value)
    learn_from_occupancy = models.BooleanField(default=False)
    expected_arrivals = ArrayField(models.DateTimeField(), default=list)
    arrivals_predicted_at = models.DateTimeField(null=True)

    memory = DataclassField(ZoneMemory, default=ZoneMemory)
    override_cause = models.CharField(blank=True)
    override_actor_name = models.CharField(blank=True)
    is_calendar_changed = models.BooleanField(default=False)
    due_scene_id = models.UUIDField(null=True, db_index=True, help_text="The sweep runs it.")

    status_code = models.CharField(default=StatusCode.NO_LIGHTS.value)
    status_until = models.DateTimeField(null=True)
    is_eco = models.BooleanField(default=False)
    is_lit = models.BooleanField(default=False)
    next_evaluation_at = models.DateTimeField(null=True, db_index=True)

    revision = models.PositiveBigIntegerField(default=1)
    updated_at = models.DateTimeField(default=timezone.now)

    @property
    def mode(self) -> ZoneMode:
        return self.memory.mode

    @property
    def vacancy_timeout(self) -> timedelta:
        return timedelta(minutes=self.vacancy_timeout_min)

    @property
    def lux_settings(self) -> LuxSettings | None:
        return LuxSettings(self.lux_target, self.daylight_harvest) if self.lux_target else None

    @property
    def aircon_settings(self) -> AirconSettings:
        setpoint_c = self.site.limit_setpoint(
            self.setpoint_c or DEFAULT_SETPOINT_C, self.aircon_mode
        )
        return AirconSettings(setpoint_c, AirconMode(self.aircon_mode), FanMode(self.fan_mode))


class ZoneActivity(BaseModel):
    zone = models.ForeignKey(
        Zone, on_delete=models.CASCADE, related_name="activity", db_index=False
    )
    at = models.DateTimeField()
    kind = models.CharField(choices=list_choices(ActivityKind))
    cause = models.CharField(choices=list_choices(Cause))
    actor_name = models.CharField(blank=True, help_text="The user's or the scene's name.")
    mode = models.CharField(choices=list_choices(ZoneMode), help_text="The mode after the change.")
    level = models.PositiveSmallIntegerField(null=True)
    device_name = models.CharField(blank=True, help_text="Set if only one light was addressed.")

    class Meta:
        indexes = [
            models.Index(
                name="mode_change", fields=["zone", "at"], condition=models.Q(kind="mode_changed")
            )
        ]
        # The lights of one change confirm separately, and this keeps one entry for all of them.
        constraints = [
            models.UniqueConstraint(fields=["zone", "at", "kind", "cause"], name="unique_activity")
        ]


class ClosedDay(BaseModel):
    """A range of dates on which `mode` replaces the schedules of `zones`."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="closed_days")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    first_date = models.DateField()
    last_date = models.DateField()
    mode = models.CharField(choices=list_choices(ClosedMode))
    zones = models.ManyToManyField(Zone, related_name="closed_days")
    revision = models.PositiveIntegerField(default=1)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="closed_dates_in_order",
                condition=models.Q(last_date__gte=models.F("first_date")),
            )
        ]

    @property
    def zone_ids(self) -> list[UUID]:
        return [zone.id for zone in self.zones.all()]
