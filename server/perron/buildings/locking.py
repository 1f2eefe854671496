"""Serialization of the changes that managers make to one building."""

from uuid import UUID

from perron.context import Transaction
from perron.models.building import Building


async def lock_building(transaction: Transaction, building_id: UUID) -> Building:
    """Hold the building's row until commit, so that uniqueness and limit checks cannot race.

    The lock is FOR NO KEY UPDATE, which does not block the inserts of unlocks and calls.
    """
    return await transaction.session.get_one(
        Building, building_id, with_for_update={"key_share": True}
    )
