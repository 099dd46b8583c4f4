from celery import shared_task

from luxward.alerts.pushes import push_due_alerts
from luxward.core.task_locks import run_exclusively


@shared_task
def send_due_pushes() -> None:
    run_exclusively(push_due_alerts, timeout_seconds=30)
