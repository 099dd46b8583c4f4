from enum import StrEnum, auto

from django.db import models

from luxward.core.models import MAX_NAME_LENGTH, BaseModel, list_choices
from luxward.devices.models import Device
from luxward.sites.models import Site


class SceneIcon(StrEnum):
    LIGHTBULB = auto()
    SUNRISE = auto()
    SUN = auto()
    MOON = auto()
    PRESENTATION = auto()
    MEETING = auto()
    CLEANING = auto()
    COFFEE = auto()
    SHOPPING = auto()
    DELIVERY = auto()
    PARTY = auto()
    LEAF = auto()


class Scene(BaseModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="scenes")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    icon = models.CharField(choices=list_choices(SceneIcon), default=SceneIcon.LIGHTBULB.value)


class SceneAction(BaseModel):
    scene = models.ForeignKey(Scene, on_delete=models.CASCADE, related_name="actions")
    device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="scene_actions")
    action = models.CharField()
    value = models.JSONField(default=dict)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["scene", "device"], name="one_action_per_device")
        ]
