from collections.abc import Sequence

from perron.context import Transaction
from perron.models.access_code import AccessCode
from perron.realtime.events import CodeUpdateEvent
from perron.realtime.rooms import get_user_room


async def emit_code_changes(transaction: Transaction, access_codes: Sequence[AccessCode]) -> None:
    """Notify the owners of `access_codes`, which belong to one building."""
    if not access_codes:
        return
    owner_rooms = {get_user_room(access_code.created_by) for access_code in access_codes}
    transaction.emit(CodeUpdateEvent(building_id=access_codes[0].building_id), *owner_rooms)
