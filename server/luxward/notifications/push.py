from abc import ABC, abstractmethod
from collections.abc import Collection
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from luxward.notifications.models import PushToken


class PushSender(ABC):
    """Delivers notifications to users' phones. The `PUSH_SENDER` setting names the subclass."""

    @transaction.atomic
    def register(self, token: PushToken) -> None:
        """Store the unsaved `token` as the only one of its session and of its phone."""
        PushToken.objects.filter(value=token.value).exclude(session=token.session).delete()
        PushToken.objects.update_or_create(session=token.session, defaults={"value": token.value})

    @abstractmethod
    def send(
        self, user_ids: Collection[UUID], title: str, body: str, alert_id: UUID | None = None
    ) -> None:
        """Notify every phone of each user. After an exception the call is repeated later."""


def get_push_sender() -> PushSender:
    sender_class: type[PushSender] = import_string(settings.PUSH_SENDER)
    return sender_class()
