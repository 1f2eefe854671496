from uuid import UUID

from perron.context import Transaction
from perron.realtime import rooms
from perron.realtime.events import KioskUpdateEvent


def emit_kiosk_update(transaction: Transaction, building_id: UUID) -> None:
    transaction.emit(
        KioskUpdateEvent(building_id=building_id),
        rooms.get_building_kiosks_room(building_id),
        rooms.get_managers_room(building_id),
    )
