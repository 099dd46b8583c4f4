import logging

from celery import shared_task

from luxward.alerts.services import raise_delayed_alerts
from luxward.automation.evaluation import evaluate_due_zones
from luxward.automation.expiry import expire_overdue_commands
from luxward.automation.scheduled_scenes import run_due_scenes
from luxward.core.health import record_sweep
from luxward.core.task_locks import run_exclusively
from luxward.ingestion.config import send_requested_configs
from luxward.ingestion.heartbeats import mark_silent_gateways_offline
from luxward.occupancy.learning import predict_due_arrivals
from luxward.workflows.accounts.services import mail_reset_code
from luxward.workflows.sites.deletion import purge_deleted_sites

logger = logging.getLogger(__name__)

SWEEP_STEPS = [
    expire_overdue_commands,
    mark_silent_gateways_offline,
    raise_delayed_alerts,
    predict_due_arrivals,
    evaluate_due_zones,
    run_due_scenes,
    send_requested_configs,
]


@shared_task
def sweep_deadlines() -> None:
    """Act on every deadline column that is due. A step that raises does not stop the others."""
    for step in SWEEP_STEPS:
        try:
            step()
        except Exception:
            logger.exception("Sweep step %s failed", step.__name__)
    record_sweep()


@shared_task
def purge_sites() -> None:
    run_exclusively(purge_deleted_sites, timeout_seconds=3600)


@shared_task
def send_reset_code(email: str) -> None:
    mail_reset_code(email)
