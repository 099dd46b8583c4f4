"""The default `PushSender`, which needs no vendor."""

from collections.abc import Collection, Iterable
from datetime import timedelta
from uuid import UUID, uuid4

from django.utils import timezone
from django.utils.translation import gettext as _

from luxward.accounts.models import User
from luxward.core.camel_case import camelize_keys
from luxward.core.events import publish_event
from luxward.core.rooms import get_user_room
from luxward.notifications.mail import Mail, cancel_mail, queue_mail
from luxward.notifications.models import OutgoingMail
from luxward.notifications.push import PushSender
from luxward.notifications.serializers import PushEventSerializer

PUSH = "push"
CONFIRMATION_TIMEOUT = timedelta(seconds=15)


class SocketPushSender(PushSender):
    """Sends over the app's socket, and by e-mail to each user whose phone does not confirm it."""

    def send(
        self, user_ids: Collection[UUID], title: str, body: str, alert_id: UUID | None = None
    ) -> None:
        push_id = alert_id or uuid4()
        event = PushEventSerializer(
            {"id": push_id, "title": title, "body": body, "alert_id": alert_id}
        )
        publish_event(
            PUSH, lambda: camelize_keys(event.data), rooms=list(map(get_user_room, user_ids))
        )

        now = timezone.now()
        users = User.objects.filter(id__in=user_ids)
        users_with_phone = set(users.filter(session_tokens__push_token__isnull=False))
        messages = [
            Mail(
                key=_get_mail_key(push_id, user),
                recipient=user.email,
                subject=title,
                introduction=body,
                footnote=_("You get this by e-mail because the Luxward app was not open."),
                send_at=now + CONFIRMATION_TIMEOUT if user in users_with_phone else now,
            )
            for user in users
        ]
        queue_mail(messages)


def list_unsent_push_ids(user: User) -> list[UUID]:
    """Return the pushes whose mail to `user` is still queued."""
    prefix, suffix = f"{PUSH}:", f":{user.id}"
    messages = OutgoingMail.objects.filter(key__startswith=prefix, key__endswith=suffix)
    keys = messages.values_list("key", flat=True)
    return [UUID(key.removeprefix(prefix).removesuffix(suffix)) for key in keys]


def cancel_push_mail(*, push_ids: Iterable[UUID], user: User) -> None:
    cancel_mail(_get_mail_key(push_id, user) for push_id in push_ids)


def _get_mail_key(push_id: UUID, user: User) -> str:
    return f"{PUSH}:{push_id}:{user.id}"
