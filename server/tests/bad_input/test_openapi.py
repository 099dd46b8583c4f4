"""Schemathesis over every operation of openapi.yaml, as the owner of the `rows` fixture's site."""

import json
import re
from functools import partial
from pathlib import Path

import schemathesis
from django.core.cache import caches
from hypothesis import given, note
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from schemathesis.transport.wsgi import WSGI_TRANSPORT

from tests.bad_input.fuzz_settings import limit_examples
from tests.helpers import roll_back_changes
from tests.permissions.route_table import PLACEHOLDER, ROUTES, fill_placeholders

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.yaml")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
VALID_BODIES = {PLACEHOLDER.sub("{}", route): body for route, _, body in ROUTES if body}


def serve_wsgi(api, environ, start_response):
    """Forward a request to `api`, which authenticates it and keeps the transaction open."""
    response = api.request(**environ)
    start_response(f"{response.status_code} {response.reason_phrase}", list(response.items()))
    return list(response)


def insert_row_ids(value, rows, field_name=""):
    """Replace each UUID in `value` with the id of the row that its field is named after."""
    if isinstance(value, dict):
        return {name: insert_row_ids(item, rows, name) for name, item in value.items()}
    if isinstance(value, list):
        return [insert_row_ids(item, rows, field_name) for item in value]
    if isinstance(value, str) and UUID_PATTERN.fullmatch(value):
        for row_name, row in vars(rows).items():
            if to_snake(field_name).endswith((f"{row_name}_id", f"{row_name}_ids")):
                return str(row.id)
    return value


def list_bodies(case, rows):
    """Return the generated body, and each of its fields merged into an otherwise valid body."""
    body = insert_row_ids(case.body, rows)
    template = VALID_BODIES.get(PLACEHOLDER.sub("{}", case.operation.label))
    if template is None or not isinstance(body, dict):
        return [body]
    valid_body = json.loads(fill_placeholders(json.dumps(template), rows))
    return [body, *(valid_body | {name: value} for name, value in body.items())]


@limit_examples(4)
@given(data=st.data(), mode=st.sampled_from(schemathesis.GenerationMode))
def check_operation(rows, owner_api, operation, data, mode):
    case = data.draw(operation.as_strategy(mode))
    case.path_parameters = insert_row_ids(case.path_parameters, rows)
    case.query = insert_row_ids(case.query, rows)
    # The clock is frozen, so the request rate limit would otherwise never reset.
    caches["process"].clear()

    for body in list_bodies(case, rows):
        case.body = body
        note(f"body: {body!r}")
        with roll_back_changes():
            response = WSGI_TRANSPORT.send(
                case, app=partial(serve_wsgi, owner_api), base_url="http://localhost"
            )
        case.validate_response(response, checks=CHECKS)


def test_responses_match_the_schema(rows, owner_api, subtests):
    # Subtests share `rows`, which takes longer to create than an operation takes to check.
    for operation in OPERATIONS:
        with subtests.test(operation.label):
            check_operation(rows, owner_api, operation)
