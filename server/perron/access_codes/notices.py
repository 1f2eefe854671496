from collections.abc import Sequence

from sqlmodel import col, select

from perron.context import Transaction
from perron.models.access_code import AccessCode
from perron.models.access_code_entry_point import AccessCodeEntryPoint
from perron.realtime.events import CodeUpdateEvent
from perron.realtime.rooms import get_user_room
from perron.unlocks.notices import notify_codes_changed


async def emit_code_changes(transaction: Transaction, access_codes: Sequence[AccessCode]) -> None:
    """Notify the owners and the controllers of `access_codes`, which belong to one building."""
    if not access_codes:
        return
    owner_rooms = {get_user_room(access_code.created_by) for access_code in access_codes}
    transaction.emit(CodeUpdateEvent(building_id=access_codes[0].building_id), *owner_rooms)

    code_ids = [access_code.id for access_code in access_codes]
    statement = select(AccessCodeEntryPoint.entry_point_id).where(
        col(AccessCodeEntryPoint.access_code_id).in_(code_ids)
    )
    await notify_codes_changed(transaction, set(await transaction.session.exec(statement)))
