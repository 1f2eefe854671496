"""Notices that other features send to door controllers."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from perron.context import Transaction
from perron.core.messaging import ServerEvent
from perron.models.entry_point import EntryPoint
from perron.realtime.rooms import get_controller_room
from perron.unlocks.schemas import CodesChangedEvent, VisitorActivityEvent


async def notify_visitor_activity(
    transaction: Transaction, entry_point_id: UUID, duration: timedelta = timedelta()
) -> None:
    """Restart the loitering timer `duration` from now. A later notice replaces this one."""
    event = VisitorActivityEvent(duration_ms=duration // timedelta(milliseconds=1))
    await _notify_controllers(transaction, [entry_point_id], event)


async def notify_codes_changed(transaction: Transaction, entry_point_ids: Iterable[UUID]) -> None:
    await _notify_controllers(transaction, entry_point_ids, CodesChangedEvent())


async def _notify_controllers(
    transaction: Transaction, entry_point_ids: Iterable[UUID], event: ServerEvent
) -> None:
    controller_ids = await transaction.session.exec(
        select(col(EntryPoint.controller_id)).where(col(EntryPoint.id).in_(entry_point_ids))
    )
    transaction.emit(event, *map(get_controller_room, filter(None, controller_ids)))
