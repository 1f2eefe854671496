"""Whether each paired kiosk is online."""

from datetime import datetime

from sqlmodel import col, update

from perron.auth.callers import KioskCaller
from perron.context import AppContext
from perron.models.kiosk import Kiosk, KioskStatus
from perron.realtime.events import KioskUpdateEvent
from perron.realtime.rooms import get_managers_room


async def record_kiosk_heartbeat(context: AppContext, caller: KioskCaller) -> None:
    async with context.begin() as transaction:
        kiosk = await transaction.session.get(
            Kiosk, caller.kiosk.id, with_for_update={"key_share": True}
        )
        # A heartbeat that races with unpairing must not make the kiosk active again.
        if kiosk is None or kiosk.status == KioskStatus.UNPAIRED:
            return
        if kiosk.status == KioskStatus.OFFLINE:
            building_id = caller.building.id
            transaction.emit(
                KioskUpdateEvent(building_id=building_id), get_managers_room(building_id)
            )
        kiosk.status = KioskStatus.ACTIVE
        kiosk.last_seen_at = context.clock.get_time()


async def mark_kiosks_offline(context: AppContext, last_seen_before: datetime) -> None:
    async with context.begin() as transaction:
        result = await transaction.session.exec(
            update(Kiosk)
            .where(
                col(Kiosk.status) == KioskStatus.ACTIVE, col(Kiosk.last_seen_at) < last_seen_before
            )
            .values(status=KioskStatus.OFFLINE)
            .returning(col(Kiosk.building_id))
        )
        for building_id in set(result.scalars()):
            transaction.emit(
                KioskUpdateEvent(building_id=building_id), get_managers_room(building_id)
            )
