from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise

from luxward_control.modes import ZoneMode

MODE_LABELS: dict[str, StrPromise] = {
    ZoneMode.AUTO: _("Auto"),
    ZoneMode.MANUAL: _("Manual"),
    ZoneMode.STEALTH: _("Stealth"),
    ZoneMode.ANTITHEFT: _("Anti-theft"),
    ZoneMode.OFF: _("Off"),
}
