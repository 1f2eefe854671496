"""Reads of a building's current members."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func
from sqlalchemy import select as select_columns
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.memberships.schemas import ResidentStatus, ResidentSummary
from perron.models.membership import Membership, MembershipRole, MembershipStatus
from perron.models.unit import Unit
from perron.models.user import User


def build_member_condition(building_id: UUID, role: MembershipRole) -> ColumnElement[bool]:
    """Match the invited and active memberships that have `role` in the building."""
    return and_(
        col(Membership.building_id) == building_id,
        col(Membership.role) == role,
        col(Membership.status) != MembershipStatus.REMOVED,
    )


async def find_membership(
    session: AsyncSession, building_id: UUID, role: MembershipRole, email: str
) -> Membership | None:
    statement = (
        select(Membership)
        .join(User, col(User.id) == Membership.user_id)
        .where(build_member_condition(building_id, role), User.email == email)
    )
    return (await session.exec(statement)).first()


async def count_residents(session: AsyncSession, building_id: UUID) -> int:
    is_resident = build_member_condition(building_id, MembershipRole.RESIDENT)
    return (await session.exec(select(func.count()).where(is_resident))).one()


async def load_residents(
    session: AsyncSession, building_id: UUID, *conditions: ColumnElement[bool]
) -> list[ResidentSummary]:
    is_active = col(Membership.status) == MembershipStatus.ACTIVE
    status = case(
        (is_active, ResidentStatus.ACTIVE.value),
        (col(Membership.invitation_failure_count) > 0, ResidentStatus.UNDELIVERED.value),
        else_=ResidentStatus.INVITED.value,
    )
    # Until an invitee joins, the name on their account is not this building's to see.
    name = case(
        (is_active & col(User.display_name).is_not(None), col(User.display_name)),
        else_=col(Membership.invited_name),
    )
    statement: Select[UUID, str | None, str, UUID | None, str, str] = (
        select_columns(
            col(Membership.id),
            name.label("name"),
            col(User.email),
            col(Membership.unit_id),
            col(Unit.label).label("unit_label"),
            status.label("status"),
        )
        .join(User, col(User.id) == Membership.user_id)
        .join(Unit, col(Unit.id) == Membership.unit_id)
        .where(build_member_condition(building_id, MembershipRole.RESIDENT), *conditions)
    )
    connection = await session.connection()
    rows = (await connection.execute(statement)).mappings()
    return [ResidentSummary.model_validate(dict(row)) for row in rows]
