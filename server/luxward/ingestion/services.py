from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction

from luxward.access.log.services import record_access_events
from luxward.alerts.services import apply_conditions
from luxward.automation.evaluation import evaluate_live_zones
from luxward.commands.lifecycle import report_progress
from luxward.commands.models import Command
from luxward.core.bulk_writes import update_columns
from luxward.devices.events import publish_devices
from luxward.devices.models import Device, Gateway
from luxward.devices.services import request_config_refresh, save_devices
from luxward.energy.rollup import request_late_rollups
from luxward.ingestion.acknowledgements import apply_ack
from luxward.ingestion.batch import Batch
from luxward.ingestion.batch_loading import load_batch
from luxward.ingestion.config import get_config_fingerprint
from luxward.ingestion.handback import cancel_stale_commands, resume_zones
from luxward.ingestion.messages import ReceivedMessage, ReceivedReport
from luxward.ingestion.readings import READING_COLUMNS
from luxward.ingestion.reports import apply_report
from luxward.occupancy.history import store_reported_transitions
from luxward.readings.models import Reading
from luxward.zones.activity import record_activity
from luxward.zones.models import Zone
from luxward_control.devices import ReadingKind


@dataclass(frozen=True)
class IngestResult:
    last_sequences: dict[UUID, int]
    """By gateway id. A removed gateway has no entry."""
    site_ids_by_sensor: dict[UUID, UUID]
    """Covers the devices that have a new latest reading."""


@transaction.atomic
def ingest_messages(messages: Sequence[ReceivedMessage]) -> IngestResult:
    """Apply reports and acknowledgements in order. The query count is independent of their size."""
    batch = load_batch(messages)
    fingerprints = {zone: get_config_fingerprint(zone) for zone in batch.zones.values()}

    _apply_messages(batch, messages)
    _store_changes(batch)
    _evaluate_and_publish(batch)
    _refresh_changed_configs(batch, fingerprints)

    return IngestResult(
        last_sequences={id: gateway.last_sequence for id, gateway in batch.gateways.items()},
        site_ids_by_sensor={sensor.id: sensor.site_id for sensor in batch.devices_with_new_reading},
    )


def _apply_messages(batch: Batch, messages: Sequence[ReceivedMessage]) -> None:
    for message in messages:
        if message.gateway_id not in batch.gateways:
            continue
        if isinstance(message, ReceivedReport):
            apply_report(batch, message)
        else:
            apply_ack(batch, message)
    resume_zones(batch)


def _store_changes(batch: Batch) -> None:
    Reading.objects.bulk_create(batch.new_readings)
    save_devices(batch.devices_with_new_state)
    update_columns(
        Device, batch.devices_with_new_reading - batch.devices_with_new_state, READING_COLUMNS
    )
    update_columns(Command, batch.changed_commands, ["status", "error", "ack_at"])
    cancel_stale_commands(batch)
    request_late_rollups(_list_bucket_changes(batch), batch.now)
    record_activity(batch.new_activity)
    store_reported_transitions(batch.new_transitions, batch.now)
    update_columns(Gateway, batch.gateways.values(), ["last_sequence", "has_backlog"])


def _evaluate_and_publish(batch: Batch) -> None:
    """Publish new state before the settled commands, so that no control shows its old value."""
    live_zones = [batch.get_live_zone(zone) for zone in batch.zones_to_evaluate]
    evaluate_live_zones(live_zones, batch.now)
    publish_devices(batch.devices_with_new_state)
    record_access_events(batch.new_access_events)
    apply_conditions(batch.conditions)
    report_progress(batch.changed_commands)


def _refresh_changed_configs(batch: Batch, fingerprints: dict[Zone, tuple[object, ...]]) -> None:
    gateway_ids = {
        device.gateway_id
        for zone, fingerprint in fingerprints.items()
        if get_config_fingerprint(zone) != fingerprint
        for device in batch.devices_by_zone[zone.id]
    }
    request_config_refresh(gateway_ids | batch.resumed_gateway_ids)


def _list_bucket_changes(batch: Batch) -> list[tuple[UUID, datetime]]:
    meter_readings = [reading for reading in batch.new_readings if reading.kind == ReadingKind.KWH]
    return [
        *((batch.devices[reading.device_id].site_id, reading.at) for reading in meter_readings),
        *((transition.zone.site_id, transition.at) for transition in batch.new_transitions),
    ]
