import email
import email.policy

import pytest
from aiosmtpd.controller import Controller

from luxward.notifications.models import OutgoingMail
from luxward.notifications.tasks import send_due_mail


class SmtpInbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.reply.startswith("250"):
            message = email.message_from_bytes(envelope.content, policy=email.policy.default)
            self.messages.append(message)
        return self.reply


@pytest.fixture
def inbox(settings, unused_tcp_port):
    """A real SMTP server on loopback, with Django's SMTP backend pointed at it."""
    controller = Controller(SmtpInbox(), "127.0.0.1", unused_tcp_port, ready_timeout=30)
    controller.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = controller.hostname, controller.port
    settings.EMAIL_USE_TLS = False
    yield controller.handler
    controller.stop()


def test_invitation_is_delivered_once_over_smtp(owner_api, site, inbox):
    site.name = "Chợ Bến Thành"
    site.save()
    invitation = owner_api.invite_person(site).json()

    send_due_mail()
    send_due_mail()

    [message] = inbox.messages
    assert message["To"] == "kim@example.com"
    assert message["Subject"] == "Alex invited you to Chợ Bến Thành"
    assert invitation["inviteCode"] in message.get_body(["plain"]).get_content()


def test_refused_mail_is_retried_after_a_minute(owner_api, clock, site, inbox):
    owner_api.invite_person(site)
    inbox.reply = "451 Try again later"
    send_due_mail()
    inbox.reply = "250 OK"

    send_due_mail()
    assert len(inbox.messages) == 0

    clock.advance_by(minutes=1)
    send_due_mail()
    assert len(inbox.messages) == 1


def test_mail_is_discarded_after_twelve_attempts(owner_api, clock, site, inbox):
    owner_api.invite_person(site)
    inbox.reply = "550 No such user"

    for _ in range(12):
        send_due_mail()
        clock.advance_by(days=1)

    assert not OutgoingMail.objects.exists()
