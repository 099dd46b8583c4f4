from celery import shared_task

from luxward.core.task_locks import run_exclusively
from luxward.notifications.mail_delivery import deliver_due_mail


@shared_task
def send_due_mail() -> None:
    run_exclusively(deliver_due_mail)
