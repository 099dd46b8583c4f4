from collections.abc import Collection
from dataclasses import dataclass
from typing import ClassVar
from uuid import UUID

from luxward.notifications.push import PushSender


@dataclass(frozen=True)
class RecordedPush:
    user_id: UUID
    title: str
    body: str
    alert_id: UUID | None


class RecordingPushSender(PushSender):
    """Keeps messages in memory for tests, and delivers none."""

    messages: ClassVar[list[RecordedPush]] = []

    def send(
        self, user_ids: Collection[UUID], title: str, body: str, alert_id: UUID | None = None
    ) -> None:
        self.messages.extend(RecordedPush(user_id, title, body, alert_id) for user_id in user_ids)
