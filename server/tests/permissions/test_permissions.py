"""Every route and socket event against every kind of caller."""

import json
from types import SimpleNamespace
from uuid import uuid4

import pytest
from django.urls import get_resolver, resolve

from luxward.accounts.services import hash_token
from luxward.sockets.schema import APP_EVENTS
from luxward.sockets.subscriptions import get_rooms_by_token
from tests.helpers import roll_back_changes
from tests.permissions.event_table import EVENTS
from tests.permissions.route_table import OK, PLACEHOLDER, ROUTES, fill_placeholders


def list_methods(view):
    view_class = getattr(view, "view_class", None)
    return set(view_class().allowed_methods) - {"OPTIONS"} if view_class else {"GET"}


@pytest.mark.parametrize(("route", "expected", "body"), ROUTES, ids=[row[0] for row in ROUTES])
def test_route_answers_each_caller_by_role(rows, callers, route, expected, body):
    method, path = fill_placeholders(route, rows).split()
    content = fill_placeholders(json.dumps(body), rows) if body else ""

    results = {}
    for name, api in callers.items():
        with roll_back_changes():
            status_code = api.generic(method, path, content, "application/json").status_code
        results[name] = OK if status_code < 300 else status_code

    assert results == dict(zip(callers, expected, strict=True))


@pytest.mark.parametrize("case", EVENTS)
def test_event_reaches_each_caller_by_role(rows, callers, gateway, events, case):
    expected_recipients, trigger_event = EVENTS[case]
    digests = {name: hash_token(api.token) for name, api in callers.items()}
    rooms_by_token = get_rooms_by_token(digests.values())
    events.clear()

    trigger_event(SimpleNamespace(**vars(rows) | callers | {"gateway": gateway}))

    rooms = {room for event in events if event.name == case.split()[0] for room in event.rooms}
    recipients = {name for name in callers if rooms & rooms_by_token.get(digests[name], set())}
    assert recipients == expected_recipients


def test_table_covers_every_route():
    patterns = [
        pattern for app in get_resolver("config.urls").url_patterns for pattern in app.url_patterns
    ]
    expected = {
        (method, str(pattern.pattern))
        for pattern in patterns
        for method in list_methods(pattern.callback)
    }

    requests = [PLACEHOLDER.sub(str(uuid4()), route).split() for route, _, _ in ROUTES]
    covered = {(method, resolve(path.partition("?")[0]).route) for method, path in requests}
    assert covered == expected


def test_table_covers_every_event():
    assert {case.split()[0] for case in EVENTS} == set(APP_EVENTS)
