import logging
from datetime import timedelta
from time import monotonic

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from luxward.notifications.models import OutgoingMail

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 12
# A run ends before the task's lock expires.
MAX_RUN_SECONDS = 30


def deliver_due_mail() -> None:
    """Send due messages until one fails. Its delay doubles with each attempt, for 34 hours."""
    deadline = monotonic() + MAX_RUN_SECONDS
    while monotonic() < deadline and (mail := _claim_next_mail()):
        try:
            send_mail(
                mail.subject, mail.text_body, None, [mail.recipient], html_message=mail.html_body
            )
        except (OSError, ValueError) as error:
            logger.warning("Attempt %d for mail %s failed: %r", mail.attempt_count, mail.key, error)
            if mail.attempt_count < MAX_ATTEMPT_COUNT:
                return
        mail.delete()


@transaction.atomic
def _claim_next_mail() -> OutgoingMail | None:
    """Schedule the retry before sending, so that a crash during the attempt loses nothing."""
    now = timezone.now()
    due_mail = OutgoingMail.objects.filter(next_attempt_at__lte=now).order_by("next_attempt_at")
    mail = due_mail.select_for_update(skip_locked=True).first()
    if mail:
        mail.next_attempt_at = now + FIRST_RETRY_DELAY * 2**mail.attempt_count
        mail.attempt_count += 1
        mail.save()
    return mail
