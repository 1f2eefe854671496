"""Creation and update of alerts, for the features that detect arrivals and anomalies."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from perron.alerts.audiences import list_audience_rooms
from perron.alerts.schemas import AlertNewEvent, AlertUpdateEvent, SnapshotRequestEvent
from perron.alerts.serialization import serialize_alert
from perron.context import Transaction
from perron.core.rows import get_row, insert_new_row
from perron.devices.notifications import push_alert
from perron.models.access_code import AccessCode
from perron.models.alert import Alert, AlertAudience, AlertSeverity, AlertType, AnomalyKind
from perron.models.building import Building
from perron.models.call import Call
from perron.models.entry_point import EntryPoint
from perron.realtime import rooms

# A picture taken later than this would show someone other than the alert's subject.
SNAPSHOT_WINDOW = timedelta(seconds=30)

EQUIPMENT_KINDS = frozenset({AnomalyKind.CONTROLLER_OFFLINE, AnomalyKind.KIOSK_OFFLINE})


async def raise_arrival_alert(
    transaction: Transaction,
    entry_point: EntryPoint,
    source: Call | AccessCode,
    unit_id: UUID | None,
    *,
    at: datetime | None = None,
) -> None:
    """Alert the unit that was called or that owns the code; without a unit, the code's owner."""
    now = transaction.context.clock.get_time()
    call = source if isinstance(source, Call) else None
    access_code = source if isinstance(source, AccessCode) else None
    if unit_id is not None:
        audience, audience_id = AlertAudience.UNIT, unit_id
    elif access_code is not None:
        audience, audience_id = AlertAudience.USER, access_code.created_by
    else:
        raise ValueError("unit_id is required when source is a call")
    alert = Alert(
        building_id=entry_point.building_id,
        audience=audience,
        audience_id=audience_id,
        entry_point_id=entry_point.id,
        entry_point_name=entry_point.name,
        type=AlertType.ARRIVAL,
        severity=AlertSeverity.LOW,
        call_id=call.id if call else None,
        code_id=access_code.id if access_code else None,
        code_label=access_code.label if access_code else None,
        at=at or now,
        created_at=now,
    )
    await _insert_and_publish(transaction, alert, call)


async def raise_anomaly_alert(
    transaction: Transaction,
    entry_point: EntryPoint,
    kind: AnomalyKind,
    *,
    at: datetime | None = None,
    alert_id: UUID | None = None,
) -> None:
    """Alert the building, or only its managers for equipment. A repeated `alert_id` is ignored."""
    now = transaction.context.clock.get_time()
    alert = Alert(
        id=alert_id or uuid4(),
        building_id=entry_point.building_id,
        audience=AlertAudience.MANAGERS if kind in EQUIPMENT_KINDS else AlertAudience.MEMBERS,
        audience_id=entry_point.building_id,
        entry_point_id=entry_point.id,
        entry_point_name=entry_point.name,
        type=AlertType.ANOMALY,
        anomaly_kind=kind,
        severity=AlertSeverity.HIGH if kind == AnomalyKind.FORCED_OPEN else AlertSeverity.MEDIUM,
        at=at or now,
        created_at=now,
    )
    await _insert_and_publish(transaction, alert, call=None)


async def record_open_duration(
    transaction: Transaction, entry_point_id: UUID, alert_id: UUID, duration_seconds: int
) -> None:
    """Store how long the door stayed open. An alert of another entry point is ignored."""
    alert = await transaction.session.get(Alert, alert_id)
    if alert is not None and alert.entry_point_id == entry_point_id:
        alert.duration_seconds = duration_seconds
        await emit_alert_update(transaction, alert)


async def emit_alert_update(transaction: Transaction, alert: Alert) -> None:
    transaction.emit(
        AlertUpdateEvent(building_id=alert.building_id, alert_id=alert.id),
        *await list_audience_rooms(transaction.session, alert),
    )


async def _insert_and_publish(transaction: Transaction, alert: Alert, call: Call | None) -> None:
    session = transaction.session
    if alert.anomaly_kind not in EQUIPMENT_KINDS and alert.created_at < alert.at + SNAPSHOT_WINDOW:
        alert.snapshot_due_at = alert.at + SNAPSHOT_WINDOW
    if not await insert_new_row(session, alert):
        return

    building = await get_row(session, Building, alert.building_id)
    transaction.emit(
        AlertNewEvent(alert=serialize_alert(transaction.context, alert, call, building.timezone)),
        *await list_audience_rooms(session, alert),
    )
    if alert.snapshot_due_at is not None:
        transaction.emit(
            SnapshotRequestEvent(alert_id=alert.id),
            rooms.get_entry_point_kiosks_room(alert.entry_point_id),
        )
    await push_alert(transaction, alert)
