"""Notices that other features send to door controllers."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from perron.context import Transaction
from perron.core.messaging import ServerEvent
from perron.models.access_code import AccessCode
from perron.models.access_code_entry_point import AccessCodeEntryPoint
from perron.models.entry_point import EntryPoint
from perron.realtime.events import CodeUpdateEvent
from perron.realtime.rooms import get_controller_room, get_user_room
from perron.unlocks.schemas import CodesChangedEvent, VisitorActivityEvent

_SELECT_CONTROLLER_IDS = select(col(EntryPoint.controller_id)).where(
    col(EntryPoint.id).in_(bindparam("entry_point_ids"))
)


async def notify_visitor_activity(
    transaction: Transaction, entry_point_id: UUID, duration: timedelta = timedelta()
) -> None:
    """Restart the loitering timer `duration` from now. A later notice replaces this one."""
    event = VisitorActivityEvent(duration_ms=duration // timedelta(milliseconds=1))
    await _notify_controllers(transaction, [entry_point_id], event)


async def notify_codes_changed(transaction: Transaction, entry_point_ids: Iterable[UUID]) -> None:
    await _notify_controllers(transaction, entry_point_ids, CodesChangedEvent())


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


async def _notify_controllers(
    transaction: Transaction, entry_point_ids: Iterable[UUID], event: ServerEvent
) -> None:
    controller_ids = await transaction.session.exec(
        _SELECT_CONTROLLER_IDS, params={"entry_point_ids": list(entry_point_ids)}
    )
    transaction.emit(event, *map(get_controller_room, filter(None, controller_ids)))
