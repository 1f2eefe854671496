"""What a manager sees and changes of a building's paired kiosks."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.access_codes import keypad_locks
from perron.context import AppContext, Transaction
from perron.core.clock import to_epoch_ms
from perron.core.errors import NotFoundError
from perron.core.time_zones import to_local_time
from perron.kiosks.events import emit_kiosk_update
from perron.kiosks.manager_pin import hash_pin
from perron.kiosks.schemas import ManagedKiosk
from perron.kiosks.unpairing import delete_kiosk
from perron.models.building import Building
from perron.models.entry_point import EntryPoint
from perron.models.kiosk import Kiosk


async def list_kiosks(context: AppContext, building: Building) -> list[ManagedKiosk]:
    statement = (
        select(Kiosk, EntryPoint)
        .join(EntryPoint)
        .where(Kiosk.building_id == building.id)
        .order_by(col(Kiosk.paired_at), col(Kiosk.id))
    )
    async with context.open_read_session() as session:
        rows = (await session.exec(statement)).all()
        return await build_managed_kiosks(context, session, building, rows)


async def build_managed_kiosks(
    context: AppContext,
    session: AsyncSession,
    building: Building,
    rows: Sequence[tuple[Kiosk, EntryPoint]],
) -> list[ManagedKiosk]:
    lock_ends = await keypad_locks.get_keypad_lock_ends(
        session, [entry_point.id for _, entry_point in rows], context.clock.get_time()
    )
    managed_kiosks = []
    for kiosk, entry_point in rows:
        locked_until = lock_ends.get(entry_point.id)
        managed_kiosks.append(
            ManagedKiosk(
                id=kiosk.id,
                name=kiosk.name,
                entry_point_id=entry_point.id,
                entry_point_name=entry_point.name,
                status=kiosk.status,
                last_seen_at=kiosk.last_seen_at
                and to_local_time(kiosk.last_seen_at, building.timezone),
                keypad_locked_until_ms=to_epoch_ms(locked_until) if locked_until else None,
                lock_state=kiosk.lock_state,
                camera_allowed=kiosk.camera_allowed,
                microphone_allowed=kiosk.microphone_allowed,
            )
        )
    return managed_kiosks


async def _lock_kiosk(transaction: Transaction, building: Building, kiosk_id: UUID) -> Kiosk:
    statement = select(Kiosk).where(Kiosk.id == kiosk_id, Kiosk.building_id == building.id)
    kiosk = (await transaction.session.exec(statement.with_for_update())).one_or_none()
    if kiosk is None:
        raise NotFoundError(f"Kiosk {kiosk_id} not found")
    return kiosk


async def rename_kiosk(context: AppContext, building: Building, kiosk_id: UUID, name: str) -> None:
    async with context.begin() as transaction:
        kiosk = await _lock_kiosk(transaction, building, kiosk_id)
        kiosk.name = name
        emit_kiosk_update(transaction, building.id)


async def change_pin(context: AppContext, building: Building, kiosk_id: UUID, pin: str) -> None:
    pin_hash = await hash_pin(context, kiosk_id, pin)
    async with context.begin() as transaction:
        kiosk = await _lock_kiosk(transaction, building, kiosk_id)
        kiosk.manager_pin_hash = pin_hash
        emit_kiosk_update(transaction, building.id)


async def clear_keypad_lock(context: AppContext, building: Building, kiosk_id: UUID) -> None:
    statement = (
        select(EntryPoint).join(Kiosk).where(Kiosk.id == kiosk_id, Kiosk.building_id == building.id)
    )
    async with context.begin() as transaction:
        entry_point = (await transaction.session.exec(statement)).one_or_none()
        if entry_point is None:
            raise NotFoundError(f"Kiosk {kiosk_id} not found")
        await keypad_locks.clear_keypad_lock(transaction, entry_point)


async def unpair_kiosk(context: AppContext, building: Building, kiosk_id: UUID) -> None:
    async with context.begin() as transaction:
        await delete_kiosk(transaction, await _lock_kiosk(transaction, building, kiosk_id))
