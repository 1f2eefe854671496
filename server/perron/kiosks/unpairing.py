"""Unpairing, which ends a tablet's calls, closes its socket and deletes its credential."""

from uuid import UUID

from sqlmodel import select

from perron.calls.termination import end_kiosk_calls
from perron.context import Transaction
from perron.kiosks.events import emit_kiosk_update
from perron.models.kiosk import Kiosk
from perron.realtime import rooms


async def delete_kiosk(transaction: Transaction, kiosk: Kiosk) -> None:
    await end_kiosk_calls(transaction, kiosk.id)
    await transaction.session.delete(kiosk)
    await transaction.session.flush()
    transaction.close_sockets(rooms.get_kiosk_room(kiosk.id))
    if kiosk.building_id is not None:
        emit_kiosk_update(transaction, kiosk.building_id)


async def unpair_entry_point_kiosks(transaction: Transaction, entry_point_id: UUID) -> None:
    statement = select(Kiosk).where(Kiosk.entry_point_id == entry_point_id).with_for_update()
    for kiosk in (await transaction.session.exec(statement)).all():
        await delete_kiosk(transaction, kiosk)
