"""Conditions and locks that the access code services share."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.auth.callers import Member
from perron.core.errors import NotFoundError
from perron.models.access_code import AccessCode, AccessCodeStatus, build_status_condition


def build_owner_condition(building_id: UUID, user_id: UUID) -> ColumnElement[bool]:
    return (col(AccessCode.building_id) == building_id) & (col(AccessCode.created_by) == user_id)


async def lock_building_codes(session: AsyncSession, building_id: UUID) -> None:
    """Serialize the creation and revocation of a building's codes until the transaction ends.

    Whether a code is active depends on the time, so no constraint can enforce unique digits or
    the limit of active codes.
    """
    lock_key = func.hashtextextended(f"access-codes:{building_id}", 0)
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))


async def count_active_codes(session: AsyncSession, member: Member, now: datetime) -> int:
    statement = select(func.count()).where(
        build_owner_condition(member.building.id, member.user.id),
        build_status_condition(AccessCodeStatus.ACTIVE, now),
    )
    return (await session.exec(statement)).one()


async def get_owned_code(session: AsyncSession, member: Member, code_id: UUID) -> AccessCode:
    statement = select(AccessCode).where(
        build_owner_condition(member.building.id, member.user.id), AccessCode.id == code_id
    )
    access_code = (await session.exec(statement)).first()
    if access_code is None:
        raise NotFoundError(f"Access code {code_id} not found")
    return access_code
