"""Mail is stored with the transaction that causes it, and a Celery task sends it."""

from collections.abc import Collection, Iterable
from dataclasses import asdict, dataclass, field
from datetime import datetime

from django.template.loader import render_to_string
from django.utils import timezone

from luxward.notifications.models import OutgoingMail


@dataclass(frozen=True, kw_only=True)
class Mail:
    key: str
    recipient: str
    subject: str
    introduction: str
    code: str = ""
    link: str = ""
    link_label: str = ""
    footnote: str = ""
    send_at: datetime = field(default_factory=timezone.now)


def queue_mail(messages: Collection[Mail]) -> None:
    cancel_mail(message.key for message in messages)
    OutgoingMail.objects.bulk_create(
        OutgoingMail(
            key=message.key,
            recipient=message.recipient,
            next_attempt_at=message.send_at,
            subject=" ".join(message.subject.split()),
            text_body=render_to_string("notifications/mail.txt", asdict(message)),
            html_body=render_to_string("notifications/mail.html", asdict(message)),
        )
        for message in messages
    )


def cancel_mail(keys: Iterable[str]) -> None:
    OutgoingMail.objects.filter(key__in=list(keys)).delete()
