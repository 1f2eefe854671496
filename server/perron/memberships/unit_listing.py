"""Keeps a default directory name in step with the unit's residents. A custom one is kept."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.memberships.queries import load_residents
from perron.models.membership import Membership
from perron.models.unit import Unit
from perron.models.user import User
from perron.units.directory_names import derive_directory_name


async def name_vacant_unit(session: AsyncSession, unit_id: UUID, resident_name: str | None) -> None:
    """Call this before the resident joins the unit."""
    unit = await session.get_one(Unit, unit_id)
    residents = await load_residents(session, unit.building_id, col(Membership.unit_id) == unit.id)
    if not residents and unit.directory_name == unit.label:
        unit.directory_name = derive_directory_name(unit.label, resident_name)


async def unlist_resident(session: AsyncSession, membership: Membership) -> bool:
    """Call this before the resident leaves the unit. Return whether kiosks showed their name."""
    unit = await session.get_one(Unit, membership.unit_id)
    user = await session.get_one(User, membership.user_id)
    own_names = _derive_names(unit, [membership.invited_name, user.display_name])
    if unit.directory_name not in own_names:
        return False
    other_residents = await load_residents(
        session,
        unit.building_id,
        col(Membership.unit_id) == unit.id,
        col(Membership.id) != membership.id,
    )
    other_names = _derive_names(unit, [resident.name for resident in other_residents])
    if unit.directory_name not in other_names:
        unit.directory_name = min(other_names, default=unit.label)
    return not unit.hidden_from_kiosk


def _derive_names(unit: Unit, resident_names: list[str | None]) -> set[str]:
    return {derive_directory_name(unit.label, name) for name in resident_names if name}
