from django.db import transaction

from luxward.core.events import publish_event
from tests.helpers import run_commit_hooks


def test_event_is_emitted_only_after_commit(events):
    with run_commit_hooks():
        publish_event("example", lambda: 1, rooms=["room"])
        assert events == []

    assert events.list_payloads("example", "room") == [1]


def test_event_of_a_rolled_back_transaction_is_discarded(events):
    with run_commit_hooks(), transaction.atomic():
        publish_event("example", lambda: 1, rooms=["room"])
        transaction.set_rollback(True)

    assert events == []
