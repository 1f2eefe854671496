"""Storage of a controller's journal. A report can arrive late, and more than once."""

from datetime import datetime, timedelta
from uuid import UUID

from perron.access_codes.keypad_locks import get_keypad_state_for_update
from perron.access_codes.redemption import load_code_owner
from perron.alerts.service import raise_anomaly_alert, record_open_duration
from perron.context import AppContext, Transaction
from perron.controllers.schemas import (
    AnomalyReport,
    DatedReport,
    DoorClosedReport,
    OfflineEntryReport,
)
from perron.core.clock import from_epoch_ms
from perron.core.rows import insert_new_row
from perron.models.access_code import AccessCode
from perron.models.alert import AnomalyKind
from perron.models.entry_point import EntryPoint
from perron.models.unlock_event import UnlockMethod, UnlockReason
from perron.unlocks.code_uses import adjust_code_uses
from perron.unlocks.outcomes import announce_outcome
from perron.unlocks.requests import UnlockRequest, build_event

# With these the controller did not check the code, so the entry was not a guess.
UNCHECKED_REASONS = {UnlockReason.KEYPAD_LOCKED, UnlockReason.CONTROLLER_OFFLINE}


async def record_anomaly(
    context: AppContext, entry_point: EntryPoint, report: AnomalyReport
) -> None:
    async with context.begin() as transaction:
        await raise_anomaly_alert(
            transaction,
            entry_point,
            AnomalyKind(report.kind),
            at=_get_occurrence_time(context, report),
            alert_id=report.anomaly_id,
        )


async def record_door_closed(
    context: AppContext, entry_point: EntryPoint, report: DoorClosedReport
) -> None:
    duration_seconds = max(1, round(report.open_duration_ms / 1000))
    async with context.begin() as transaction:
        await record_open_duration(transaction, entry_point.id, report.anomaly_id, duration_seconds)


async def record_offline_entry(
    context: AppContext, entry_point: EntryPoint, report: OfflineEntryReport
) -> None:
    """Log what the controller did, even with a code that was revoked or spent meanwhile."""
    occurred_at = _get_occurrence_time(context, report)
    reason = UnlockReason(report.refusal_reason) if report.refusal_reason else None
    async with context.begin() as transaction:
        access_code = await _find_code(transaction, entry_point, report.code_id)
        user, unit = None, None
        if access_code:
            user, unit = await load_code_owner(transaction.session, access_code)
        request = UnlockRequest(
            report.request_id, entry_point, UnlockMethod.CODE, occurred_at, user, unit, access_code
        )
        event = build_event(request, reason, occurred_at)
        event.was_offline = True
        if not await insert_new_row(transaction.session, event):
            return

        if reason is None and access_code:
            await adjust_code_uses(transaction, access_code.id, +1)
        elif reason is not None and reason not in UNCHECKED_REASONS:
            await _merge_failure(transaction, entry_point, occurred_at, report.locked_until_ms)
        await announce_outcome(transaction, event)


def _get_occurrence_time(context: AppContext, report: DatedReport) -> datetime:
    now = context.clock.get_time()
    if report.occurred_at_ms is None:
        return now
    # The controller's clock is an upper bound, and a row dated in the future would stay on top.
    return min(from_epoch_ms(report.occurred_at_ms), now)


async def _find_code(
    transaction: Transaction, entry_point: EntryPoint, code_id: UUID | None
) -> AccessCode | None:
    access_code = await transaction.session.get(AccessCode, code_id) if code_id else None
    if access_code is None or access_code.building_id != entry_point.building_id:
        return None
    return access_code


async def _merge_failure(
    transaction: Transaction,
    entry_point: EntryPoint,
    occurred_at: datetime,
    locked_until_ms: int | None,
) -> None:
    """Carry an offline failure over, so that reconnecting does not lift a lockout."""
    keypad = await get_keypad_state_for_update(transaction.session, entry_point.id)
    keypad.failure_times = [*keypad.failure_times, occurred_at]
    if locked_until_ms is not None:
        longest_lock = timedelta(seconds=transaction.context.settings.keypad_long_lock_seconds)
        lock_end = min(from_epoch_ms(locked_until_ms), occurred_at + longest_lock)
        keypad.locked_until = max(lock_end, keypad.locked_until or lock_end)
