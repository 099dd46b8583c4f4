"""Validation of a gateway's messages, which precedes their grouping."""

import logging
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import ValidationError

from luxward_control.messages import MAX_SEQUENCE, CommandAck, GatewayEvent, Report

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ReceivedReport:
    gateway_id: UUID
    events: list[GatewayEvent]
    last_sequence: int
    """The highest sequence in the report, including those of invalid events."""
    has_more: bool


@dataclass(frozen=True)
class ReceivedAck:
    gateway_id: UUID
    ack: CommandAck


ReceivedMessage = ReceivedReport | ReceivedAck


def parse_report(gateway_id: UUID, payload: Any) -> ReceivedReport:
    """Return the valid events of `payload`. Raise `ValidationError` if it is not a report."""
    report = Report.model_validate(payload)
    events = []
    for item in report.events:
        try:
            events.append(GatewayEvent.model_validate(item))
        except ValidationError as error:
            logger.warning("Skipped an event of gateway %s: %s", gateway_id, describe_error(error))
    last_sequence = max(map(_read_sequence, report.events), default=0)
    return ReceivedReport(gateway_id, events, last_sequence, report.has_more)


def describe_error(error: ValidationError) -> str:
    """Return the first problem in `error`, without the input, which can be secret or large."""
    detail = error.errors(include_input=False, include_url=False)[0]
    location = ".".join(map(str, detail["loc"])) or "payload"
    return f"{location}: {detail['msg']}"


def _read_sequence(item: Any) -> int:
    match item:
        case {"sequence": int(sequence)} if sequence <= MAX_SEQUENCE:
            return sequence
        case _:
            return 0
