"""Loading of the signed-in user, with session and memberships checked in the database."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, bindparam
from sqlmodel import col, select, update

from perron.auth.callers import Member, UserCaller
from perron.auth.errors import SessionEndedError
from perron.auth.tokens import TokenKind, decode_token
from perron.context import AppContext
from perron.models.building import Building
from perron.models.membership import Membership, MembershipRole, MembershipStatus
from perron.models.unit import Unit
from perron.models.user import User
from perron.models.user_session import SessionEndReason, UserSession

# Built once, because it runs for every request and socket event.
SELECT_CALLER = (
    select(UserSession, User, Building, Unit)
    .add_columns(col(Membership.role), col(Membership.assigned_at))
    .select_from(UserSession)
    .join(User, col(User.id) == UserSession.user_id)
    .outerjoin(
        Membership,
        and_(col(Membership.user_id) == User.id, col(Membership.status) == MembershipStatus.ACTIVE),
    )
    .outerjoin(Building, col(Building.id) == Membership.building_id)
    .outerjoin(Unit, col(Unit.id) == Membership.unit_id)
    .where(col(UserSession.id) == bindparam("session_id"))
)

CALLER_UNITS = (
    SELECT_CALLER.with_only_columns(
        col(UserSession.user_id), col(User.display_name), col(Membership.unit_id)
    )
    .where(col(UserSession.end_reason).is_(None))
    .subquery()
)
"""The units of the open session `session_id`, for a write that authorizes its own caller."""


async def load_session_caller(context: AppContext, session_id: UUID) -> UserCaller:
    async with context.open_read_session() as session:
        result = await session.exec(SELECT_CALLER, params={"session_id": session_id})  # type: ignore[call-overload]  # SQLModel types at most four columns.
        return build_user_caller(result.all())


def build_user_caller(rows: Sequence[Row[Any]]) -> UserCaller:
    """Convert the rows of `SELECT_CALLER`. Raise `SessionEndedError` unless the session is open."""
    if not rows:
        raise SessionEndedError(SessionEndReason.EXPIRED)
    user_session, user = rows[0].UserSession, rows[0].User
    if user_session.end_reason is not None:
        raise SessionEndedError(user_session.end_reason)

    members: dict[UUID, Member] = {}
    for row in rows:
        if row.Building is None:
            continue
        member = members.setdefault(row.Building.id, Member(user, row.Building))
        if row.role == MembershipRole.MANAGER:
            member.is_manager = True
        else:
            member.unit = row.Unit
            member.unit_assigned_at = row.assigned_at
    return UserCaller(user, user_session, members)


async def authenticate_access_token(context: AppContext, access_token: str) -> UserCaller:
    claims = decode_token(context, access_token, TokenKind.ACCESS)
    caller = await load_session_caller(context, claims.session_id)
    if claims.generation > caller.user_session.confirmed_generation:
        await _confirm_generation(context, claims.session_id, claims.generation)
    return caller


async def _confirm_generation(context: AppContext, session_id: UUID, generation: int) -> None:
    """Record that the device holds `generation`, which retires every earlier refresh token."""
    async with context.begin() as transaction:
        await transaction.session.exec(
            update(UserSession)
            .where(
                col(UserSession.id) == session_id,
                col(UserSession.confirmed_generation) < generation,
            )
            .values(confirmed_generation=generation)
        )
