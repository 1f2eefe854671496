"""The effects of a door's outcome on the access code that requested it."""

from uuid import UUID

from perron.alerts.service import raise_arrival_alert
from perron.context import Transaction
from perron.models.access_code import AccessCode
from perron.models.entry_point import EntryPoint
from perron.models.unlock_event import UnlockEvent
from perron.unlocks.notices import emit_code_changes


async def adjust_code_uses(transaction: Transaction, code_id: UUID, difference: int) -> None:
    await transaction.session.flush()
    access_code = await transaction.session.get(
        AccessCode, code_id, with_for_update=True, populate_existing=True
    )
    if access_code is None:
        return
    # A late or offline opening can arrive after the last use was spent elsewhere.
    access_code.uses = max(0, min(access_code.uses + difference, access_code.max_uses))
    await emit_code_changes(transaction, [access_code])


async def announce_code_opening(transaction: Transaction, event: UnlockEvent) -> None:
    access_code = await transaction.session.get(AccessCode, event.code_id)
    entry_point = await transaction.session.get(EntryPoint, event.entry_point_id)
    if access_code and entry_point:
        await emit_code_changes(transaction, [access_code])
        await raise_arrival_alert(transaction, entry_point, access_code, event.unit_id, at=event.at)
