"""The demo data's entry point. A feature adds its own module and one entry in `SEED_STEPS`."""

from django.db import transaction

from dev.demo.seed_access_log import seed_access_log
from dev.demo.seed_accounts import seed_accounts
from dev.demo.seed_activity import seed_activity
from dev.demo.seed_alerts import seed_alerts
from dev.demo.seed_cameras import seed_cameras
from dev.demo.seed_control import seed_control
from dev.demo.seed_energy import seed_energy
from dev.demo.seed_occupancy import seed_occupancy
from dev.demo.seed_people import seed_people
from dev.demo.seed_sensors import seed_sensors
from dev.demo.seed_sites import seed_sites
from luxward.accounts.models import User

SEED_STEPS = (
    seed_accounts,
    seed_sites,
    seed_people,
    seed_access_log,
    seed_control,
    seed_activity,
    seed_cameras,
    seed_alerts,
    seed_occupancy,
    seed_energy,
    seed_sensors,
)


@transaction.atomic
def seed_demo_data() -> bool:
    """Run `SEED_STEPS` in order if the database has no account, and return whether they ran."""
    if User.objects.exists():
        return False
    for seed_step in SEED_STEPS:
        seed_step()
    return True
