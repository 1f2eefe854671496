"""Lookup of an entry point within one building."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from perron.buildings.locking import lock_building
from perron.context import Transaction
from perron.core.errors import NotFoundError
from perron.models.entry_point import EntryPoint


async def get_entry_point(
    session: AsyncSession, building_id: UUID, entry_point_id: UUID
) -> EntryPoint:
    entry_point = await session.get(EntryPoint, entry_point_id)
    if entry_point is None or entry_point.building_id != building_id:
        raise NotFoundError(f"Entry point {entry_point_id} not found")
    return entry_point


async def lock_entry_point(
    transaction: Transaction, building_id: UUID, entry_point_id: UUID
) -> EntryPoint:
    """Lock the building against other managers, and the row against its controller's reports."""
    await lock_building(transaction, building_id)
    entry_point = await get_entry_point(transaction.session, building_id, entry_point_id)
    await transaction.session.refresh(entry_point, with_for_update={"key_share": True})
    return entry_point
