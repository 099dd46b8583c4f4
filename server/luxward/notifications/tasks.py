from celery import shared_task
from django.core.cache import cache

from luxward.notifications.mail_delivery import deliver_due_mail

LOCK_KEY = "send_due_mail"
LOCK_TIMEOUT_SECONDS = 60


@shared_task
def send_due_mail() -> None:
    # One task at a time, so that a slow SMTP server cannot occupy every worker process.
    if cache.add(LOCK_KEY, True, LOCK_TIMEOUT_SECONDS):
        try:
            deliver_due_mail()
        finally:
            cache.delete(LOCK_KEY)
