"""Revocation by a code's owner or the provider, and when a member or entry point is removed."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update

from perron.access_codes.listing import load_details
from perron.access_codes.queries import build_owner_condition, get_owned_code, lock_building_codes
from perron.access_codes.schemas import AccessCodeDetail
from perron.auth.callers import Member
from perron.context import AppContext, Transaction
from perron.models.access_code import AccessCode
from perron.models.access_code_entry_point import AccessCodeEntryPoint
from perron.models.entry_point import EntryPoint
from perron.models.keypad_state import KeypadState
from perron.realtime.events import CodeUpdateEvent
from perron.realtime.rooms import get_members_room
from perron.unlocks.notices import emit_code_changes


async def revoke_code(context: AppContext, member: Member, code_id: UUID) -> AccessCodeDetail:
    async with context.begin() as transaction:
        access_code = await get_owned_code(transaction.session, member, code_id)
        await _revoke_matching_codes(transaction, col(AccessCode.id) == access_code.id)
        [detail] = await load_details(
            transaction.session, [access_code], member, context.clock.get_time()
        )
    return detail


async def revoke_member_codes(transaction: Transaction, building_id: UUID, user_id: UUID) -> None:
    await lock_building_codes(transaction.session, building_id)
    await _revoke_matching_codes(transaction, build_owner_condition(building_id, user_id))


async def revoke_building_codes(context: AppContext, building_id: UUID) -> None:
    async with context.begin() as transaction:
        await lock_building_codes(transaction.session, building_id)
        await _revoke_matching_codes(transaction, col(AccessCode.building_id) == building_id)


async def remove_entry_point_from_codes(transaction: Transaction, entry_point: EntryPoint) -> None:
    """Remove `entry_point` from every code, and revoke the codes that open nothing else."""
    session = transaction.session
    building_id = entry_point.building_id
    await lock_building_codes(session, building_id)
    # Keypad before codes is the lock order of redemption; the reverse order would deadlock.
    await session.exec(delete(KeypadState).where(col(KeypadState.entry_point_id) == entry_point.id))
    await session.exec(
        delete(AccessCodeEntryPoint).where(
            col(AccessCodeEntryPoint.entry_point_id) == entry_point.id
        )
    )
    has_entry_point = (
        select(AccessCodeEntryPoint)
        .where(AccessCodeEntryPoint.access_code_id == AccessCode.id)
        .exists()
    )
    await _revoke_matching_codes(
        transaction, (col(AccessCode.building_id) == building_id) & ~has_entry_point
    )
    transaction.emit(CodeUpdateEvent(building_id=building_id), get_members_room(building_id))


async def _revoke_matching_codes(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Mark used codes too, or a use returned by a silent door would make one active again."""
    now = transaction.context.clock.get_time()
    statement = (
        update(AccessCode)
        .where(condition, col(AccessCode.revoked_at).is_(None), col(AccessCode.valid_until) > now)
        .values(revoked_at=now)
        .returning(AccessCode)
    )
    revoked_codes = (await transaction.session.exec(statement)).scalars().all()
    await emit_code_changes(transaction, revoked_codes)
