"""Creation, refresh, listing and termination of sessions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlmodel import col, delete, select, update

from perron.auth.callers import UserCaller
from perron.auth.errors import SessionEndedError
from perron.auth.schemas import SignedInDevice, TokenPair
from perron.auth.tokens import TokenKind, decode_token, issue_tokens
from perron.context import AppContext, Transaction
from perron.core.errors import NotFoundError
from perron.models.device_token import DeviceToken
from perron.models.user import User
from perron.models.user_session import DevicePlatform, SessionEndReason, UserSession
from perron.realtime.rooms import get_session_room


def start_session(
    transaction: Transaction, user_id: UUID, device_name: str, platform: DevicePlatform
) -> UserSession:
    now = transaction.context.clock.get_time()
    user_session = UserSession(
        user_id=user_id,
        device_name=device_name,
        platform=platform,
        created_at=now,
        refreshed_at=now,
    )
    transaction.session.add(user_session)
    return user_session


async def end_sessions(
    transaction: Transaction, condition: ColumnElement[bool], reason: SessionEndReason
) -> int:
    """End the open sessions that match `condition`, with their sockets and push registrations.

    Returns the number of sessions ended.
    """
    result = await transaction.session.exec(
        update(UserSession)
        .where(condition, col(UserSession.ended_at).is_(None))
        .values(ended_at=transaction.context.clock.get_time(), end_reason=reason)
        .returning(col(UserSession.id))
    )
    session_ids = result.scalars().all()
    await transaction.session.exec(
        delete(DeviceToken).where(col(DeviceToken.session_id).in_(session_ids))
    )
    for session_id in session_ids:
        transaction.close_sockets(get_session_room(session_id))
    return len(session_ids)


async def end_user_sessions(
    transaction: Transaction, user_id: UUID, reason: SessionEndReason
) -> None:
    await end_sessions(transaction, col(UserSession.user_id) == user_id, reason)


async def sign_out_session(context: AppContext, caller: UserCaller, session_id: UUID) -> None:
    is_current = session_id == caller.user_session.id
    async with context.begin() as transaction:
        ended_count = await end_sessions(
            transaction,
            and_(col(UserSession.id) == session_id, col(UserSession.user_id) == caller.user.id),
            SessionEndReason.SIGNED_OUT if is_current else SessionEndReason.SIGNED_OUT_REMOTELY,
        )
    if ended_count == 0:
        raise NotFoundError(f"Session {session_id} not found")


async def rotate_tokens(context: AppContext, refresh_token: str) -> TokenPair:
    """Exchange `refresh_token` for the next generation of tokens.

    A rotated token is a retry after a lost response until its successor has been used.
    After that it can only be a copy, and it ends the session.
    """
    claims = decode_token(context, refresh_token, TokenKind.REFRESH)
    async with context.begin() as transaction:
        session = transaction.session
        user_session = await session.get(UserSession, claims.session_id, with_for_update=True)
        if user_session is None:
            raise SessionEndedError(SessionEndReason.EXPIRED)
        if user_session.end_reason is not None:
            raise SessionEndedError(user_session.end_reason)
        if claims.generation >= user_session.confirmed_generation:
            user_session.confirmed_generation = claims.generation
            user_session.token_generation = claims.generation + 1
            user_session.refreshed_at = context.clock.get_time()
            user = await session.get_one(User, user_session.user_id)
            return issue_tokens(context, user, user_session)
        await end_sessions(
            transaction, col(UserSession.id) == user_session.id, SessionEndReason.TOKEN_REUSED
        )
    raise SessionEndedError(SessionEndReason.TOKEN_REUSED)


async def list_signed_in_devices(context: AppContext, caller: UserCaller) -> list[SignedInDevice]:
    lifetime = timedelta(days=context.settings.refresh_token_lifetime_days)
    statement = (
        select(UserSession)
        .where(
            UserSession.user_id == caller.user.id,
            col(UserSession.ended_at).is_(None),
            UserSession.refreshed_at > context.clock.get_time() - lifetime,
        )
        .order_by(col(UserSession.refreshed_at).desc())
    )
    async with context.open_read_session() as session:
        user_sessions = (await session.exec(statement)).all()
    return [
        SignedInDevice(
            session_id=user_session.id,
            device_name=user_session.device_name,
            platform=user_session.platform,
            is_current=user_session.id == caller.user_session.id,
            signed_in_at=user_session.created_at,
            last_active_at=user_session.refreshed_at,
        )
        for user_session in user_sessions
    ]
