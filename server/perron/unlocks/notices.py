"""Notices that other features send to door controllers."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from perron.context import Transaction
from perron.realtime.rooms import get_entry_point_controller_room
from perron.unlocks.schemas import CodesChangedEvent, VisitorActivityEvent


def notify_visitor_activity(
    transaction: Transaction, entry_point_id: UUID, duration: timedelta = timedelta()
) -> None:
    """Restart the loitering timer `duration` from now. A later notice replaces this one."""
    transaction.emit(
        VisitorActivityEvent(duration_ms=duration // timedelta(milliseconds=1)),
        get_entry_point_controller_room(entry_point_id),
    )


def notify_codes_changed(transaction: Transaction, entry_point_ids: Iterable[UUID]) -> None:
    transaction.emit(CodesChangedEvent(), *map(get_entry_point_controller_room, entry_point_ids))
