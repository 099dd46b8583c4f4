import logging

from luxward.access.models import AccessEvent
from luxward.alerts.conditions import Condition
from luxward.alerts.models import AlertKind
from luxward.devices.registry import DEVICE_PROFILES
from luxward.ingestion.batch import Batch
from luxward.ingestion.messages import ReceivedReport
from luxward.ingestion.readings import apply_reading
from luxward.ingestion.security import check_intrusion
from luxward.ingestion.states import apply_state, is_outdated
from luxward_control.devices import AccessResult, DeviceType
from luxward_control.messages import GatewayEvent

logger = logging.getLogger(__name__)


def apply_report(batch: Batch, report: ReceivedReport) -> None:
    """Apply the events of `report` whose sequences are not stored yet."""
    gateway = batch.gateways[report.gateway_id]
    for event in sorted(report.events, key=lambda event: event.sequence):
        if event.sequence > gateway.last_sequence:
            gateway.last_sequence = event.sequence
            _apply_event(batch, report, event)
    gateway.last_sequence = max(gateway.last_sequence, report.last_sequence)

    if gateway.has_backlog and not report.has_more:
        batch.resumed_gateway_ids.add(gateway.id)
    gateway.has_backlog = report.has_more


def _apply_event(batch: Batch, report: ReceivedReport, event: GatewayEvent) -> None:
    device = batch.devices_by_key.get((report.gateway_id, event.serial, event.type, event.endpoint))
    reading_kind = DEVICE_PROFILES[event.type].reading_kind
    # A timestamp in the future would make every later event look outdated.
    at = min(event.at, batch.now)

    if device and event.state:
        if not is_outdated(at, device.state_reported_at):
            apply_state(batch, device, event.state, at)
    elif device and event.reading and event.reading.kind is reading_kind:
        if event.is_snapshot and device.last_reading.get(reading_kind) == event.reading.value:
            return
        apply_reading(batch, device, event.reading, at)
        if event.is_motion:
            check_intrusion(batch, batch.zones[device.zone_id], at, event.zone_mode)
    elif device and event.access and event.type is DeviceType.DOOR:
        batch.new_access_events.append(
            AccessEvent(site=device.site, device=device, at=at, **event.access.model_dump())
        )
        if event.access.result is AccessResult.FORCED:
            batch.conditions.append(Condition(AlertKind.DOOR_FORCED, device, at))
    else:
        logger.warning(
            "Skipped event %d of gateway %s: no %s device %r accepts it",
            event.sequence,
            report.gateway_id,
            event.type,
            event.serial,
        )
