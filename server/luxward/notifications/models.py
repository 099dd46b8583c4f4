from django.db import models
from django.utils import timezone

from luxward.accounts.models import SessionToken
from luxward.core.models import BaseModel


class OutgoingMail(BaseModel):
    """A message that has not been accepted by the SMTP server yet."""

    key = models.CharField(unique=True, help_text="A newer message replaces one with this key.")
    recipient = models.EmailField()
    subject = models.CharField()
    text_body = models.TextField()
    html_body = models.TextField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)


class PushToken(BaseModel):
    """A phone that can show notifications. Signing out on the phone deletes it."""

    session = models.OneToOneField(
        SessionToken, on_delete=models.CASCADE, related_name="push_token"
    )
    value = models.CharField(unique=True)
