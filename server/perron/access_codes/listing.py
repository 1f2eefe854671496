"""Reading a member's own codes."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.access_codes.queries import build_owner_condition, get_owned_code
from perron.access_codes.schemas import (
    MAX_ACTIVE_CODES,
    AccessCodeDetail,
    AccessCodeEntryPointSummary,
    AccessCodePage,
    AccessCodeQuery,
    AccessCodeUse,
)
from perron.auth.callers import Member
from perron.context import AppContext
from perron.core.pagination import restrict_to_page, split_page
from perron.core.time_zones import to_local_time
from perron.models.access_code import AccessCode, AccessCodeStatus, build_status_condition
from perron.models.access_code_entry_point import AccessCodeEntryPoint
from perron.models.entry_point import EntryPoint
from perron.models.unlock_event import UnlockEvent, UnlockResult


async def list_codes(context: AppContext, member: Member, query: AccessCodeQuery) -> AccessCodePage:
    now = context.clock.get_time()
    is_active = build_status_condition(AccessCodeStatus.ACTIVE, now)
    created_at = col(AccessCode.created_at)
    statement = select(AccessCode).where(build_owner_condition(member.building.id, member.user.id))
    if query.status is not None:
        statement = statement.where(build_status_condition(query.status, now))
    active_statement = statement.where(is_active).order_by(created_at.desc())
    past_statement = restrict_to_page(
        statement.where(~is_active), created_at, col(AccessCode.id), query
    )

    async with context.open_read_session() as session:
        active_codes = (await session.exec(active_statement)).all() if query.cursor is None else []
        past_codes, next_cursor = split_page(
            (await session.exec(past_statement)).all(), query, lambda row: (row.created_at, row.id)
        )
        return AccessCodePage(
            items=await load_details(session, [*active_codes, *past_codes], member, now),
            next_cursor=next_cursor,
            active_limit=MAX_ACTIVE_CODES,
        )


async def get_code(context: AppContext, member: Member, code_id: UUID) -> AccessCodeDetail:
    async with context.open_read_session() as session:
        access_code = await get_owned_code(session, member, code_id)
        [detail] = await load_details(session, [access_code], member, context.clock.get_time())
    return detail


async def load_details(
    session: AsyncSession, access_codes: Sequence[AccessCode], member: Member, now: datetime
) -> list[AccessCodeDetail]:
    time_zone = member.building.timezone
    code_ids = [access_code.id for access_code in access_codes]
    entry_points_by_code_id = await _load_entry_points(session, code_ids)
    uses_by_code_id = await _load_uses(session, code_ids, time_zone)
    return [
        AccessCodeDetail(
            id=row.id,
            label=row.label,
            category=row.category,
            status=row.get_status(now),
            entry_points=entry_points_by_code_id[row.id],
            valid_from=to_local_time(row.valid_from, time_zone),
            valid_until=to_local_time(row.valid_until, time_zone),
            max_uses=row.max_uses,
            uses=row.uses,
            use_history=uses_by_code_id[row.id],
            revoked_at=to_local_time(row.revoked_at, time_zone) if row.revoked_at else None,
            created_at=to_local_time(row.created_at, time_zone),
        )
        for row in access_codes
    ]


async def _load_entry_points(
    session: AsyncSession, code_ids: list[UUID]
) -> defaultdict[UUID, list[AccessCodeEntryPointSummary]]:
    statement = (
        select(AccessCodeEntryPoint.access_code_id, EntryPoint)
        .join(EntryPoint)
        .where(col(AccessCodeEntryPoint.access_code_id).in_(code_ids))
        .order_by(col(EntryPoint.created_at), col(EntryPoint.id))
    )
    entry_points_by_code_id = defaultdict(list)
    for code_id, entry_point in await session.exec(statement):
        summary = AccessCodeEntryPointSummary.model_validate(entry_point)
        entry_points_by_code_id[code_id].append(summary)
    return entry_points_by_code_id


async def _load_uses(
    session: AsyncSession, code_ids: list[UUID], time_zone: str
) -> defaultdict[UUID | None, list[AccessCodeUse]]:
    statement = (
        select(UnlockEvent)
        .where(col(UnlockEvent.code_id).in_(code_ids), UnlockEvent.result == UnlockResult.SUCCESS)
        .order_by(col(UnlockEvent.at).desc())
    )
    uses_by_code_id = defaultdict(list)
    for event in await session.exec(statement):
        use = AccessCodeUse(
            id=event.id,
            entry_point_name=event.entry_point_name,
            at=to_local_time(event.at, time_zone),
        )
        uses_by_code_id[event.code_id].append(use)
    return uses_by_code_id
