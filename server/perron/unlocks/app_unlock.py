"""Authorization of an unlock from the Home screen."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.auth.callers import UserCaller
from perron.auth.user_authentication import SELECT_CALLER, build_user_caller
from perron.context import AppContext
from perron.core.clock import from_epoch_ms
from perron.core.errors import NotFoundError
from perron.models.entry_point import EntryPoint
from perron.models.unlock_event import UnlockMethod, UnlockReason
from perron.unlocks.requests import UnlockRequest
from perron.unlocks.schemas import UnlockPayload, UnlockReply
from perron.unlocks.service import execute_request, record_refusal, record_request

_SELECT_CALLER_AND_ENTRY_POINT = SELECT_CALLER.add_columns(EntryPoint).outerjoin(
    EntryPoint, col(EntryPoint.id) == bindparam("entry_point_id")
)


async def _load_caller_and_entry_point(
    session: AsyncSession, session_id: UUID, entry_point_id: UUID
) -> tuple[UserCaller, EntryPoint | None]:
    parameters = {"session_id": session_id, "entry_point_id": entry_point_id}
    rows = (await session.exec(_SELECT_CALLER_AND_ENTRY_POINT, params=parameters)).all()  # type: ignore[call-overload]  # SQLModel types at most four columns.
    return build_user_caller(rows), rows[0].EntryPoint


async def unlock_from_app(
    context: AppContext, session_id: UUID, payload: UnlockPayload
) -> UnlockReply:
    not_found_error = NotFoundError(f"Entry point {payload.entry_point_id} not found")
    async with context.begin(autocommit=True) as transaction:
        caller, entry_point = await _load_caller_and_entry_point(
            transaction.session, session_id, payload.entry_point_id
        )
        if entry_point is None:
            raise not_found_error
        member = caller.members_by_building_id.get(entry_point.building_id)
        request = UnlockRequest(
            request_id=payload.request_id,
            entry_point=entry_point,
            method=UnlockMethod.APP,
            deadline=from_epoch_ms(payload.deadline_ms),
            user=caller.user,
            unit=member.unit if member else None,
        )
        if member is None:
            recorded = await record_refusal(transaction, request, UnlockReason.NOT_A_MEMBER)
        else:
            recorded = await record_request(transaction, request)

    # Raised after the commit, which keeps the refusal's log row.
    if member is None:
        raise not_found_error
    return await execute_request(context, recorded)
