"""Entry of a code at a kiosk or at a controller's keypad."""

from dataclasses import replace
from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.access_codes.hashing import hash_access_code
from perron.access_codes.keypad_locks import get_keypad_state_for_update, record_failure
from perron.access_codes.schemas import CodeEntry, CodeEntryOutcome, CodeEntryResult
from perron.context import AppContext, Transaction
from perron.core.clock import from_epoch_ms, to_epoch_ms
from perron.models.access_code import AccessCode, AccessCodeStatus
from perron.models.access_code_entry_point import AccessCodeEntryPoint
from perron.models.entry_point import EntryPoint
from perron.models.keypad_state import KeypadState
from perron.models.membership import Membership, MembershipRole, MembershipStatus
from perron.models.unit import Unit
from perron.models.unlock_event import UnlockMethod, UnlockReason, UnlockResult
from perron.models.user import User
from perron.unlocks import service as unlocks
from perron.unlocks.requests import UnlockRequest
from perron.unlocks.schemas import UnlockReply

REFUSAL_REASONS_BY_STATUS = {
    AccessCodeStatus.USED: UnlockReason.CODE_USED,
    AccessCodeStatus.EXPIRED: UnlockReason.CODE_EXPIRED,
    AccessCodeStatus.REVOKED: UnlockReason.CODE_REVOKED,
}


async def redeem_code(
    context: AppContext, entry_point: EntryPoint, entry: CodeEntry
) -> CodeEntryResult:
    async with context.begin() as transaction:
        keypad = await get_keypad_state_for_update(transaction.session, entry_point.id)
        recorded = await unlocks.find_code_request(transaction, entry.request_id, entry_point.id)
        if recorded is None:
            recorded = await _record_entry(transaction, entry_point, keypad, entry)
        lock_end = keypad.get_lock_end(context.clock.get_time())
    return _build_result(await unlocks.execute_request(context, recorded), lock_end)


async def load_code_owner(
    session: AsyncSession, access_code: AccessCode
) -> tuple[User, Unit | None]:
    """Return the code's creator, and their unit if they live in its building."""
    is_residency = (
        (col(Membership.user_id) == User.id)
        & (col(Membership.building_id) == access_code.building_id)
        & (col(Membership.role) == MembershipRole.RESIDENT)
        & (col(Membership.status) == MembershipStatus.ACTIVE)
    )
    statement = (
        select(User, Unit)
        .outerjoin(Membership, is_residency)
        .outerjoin(Unit, col(Unit.id) == Membership.unit_id)
        .where(User.id == access_code.created_by)
    )
    return (await session.exec(statement)).one()


async def _record_entry(
    transaction: Transaction, entry_point: EntryPoint, keypad: KeypadState, entry: CodeEntry
) -> unlocks.RecordedRequest:
    now = transaction.context.clock.get_time()
    request = UnlockRequest(
        entry.request_id, entry_point, UnlockMethod.CODE, from_epoch_ms(entry.deadline_ms)
    )
    if keypad.get_lock_end(now) is not None:
        return await unlocks.record_refusal(transaction, request, UnlockReason.KEYPAD_LOCKED)

    access_code = await _find_code_for_update(transaction, entry_point, entry.code)
    if access_code is None:
        await record_failure(transaction, entry_point, keypad)
        return await unlocks.record_refusal(transaction, request, UnlockReason.CODE_UNKNOWN)

    user, unit = await load_code_owner(transaction.session, access_code)
    request = replace(request, access_code=access_code, user=user, unit=unit)
    if reason := await _find_refusal_reason(transaction.session, access_code, entry_point, now):
        await record_failure(transaction, entry_point, keypad)
        return await unlocks.record_refusal(transaction, request, reason)

    access_code.uses += 1
    return await unlocks.record_request(transaction, request)


async def _find_code_for_update(
    transaction: Transaction, entry_point: EntryPoint, code: str
) -> AccessCode | None:
    """Return the building's latest code with these digits. Any earlier one has expired."""
    building_id = entry_point.building_id
    code_hash = hash_access_code(transaction.context.settings, building_id, code)
    statement = (
        select(AccessCode)
        .where(AccessCode.building_id == building_id, AccessCode.code_hash == code_hash)
        .order_by(col(AccessCode.valid_until).desc())
        .limit(1)
        .with_for_update()
    )
    return (await transaction.session.exec(statement)).first()


async def _find_refusal_reason(
    session: AsyncSession, access_code: AccessCode, entry_point: EntryPoint, now: datetime
) -> UnlockReason | None:
    if reason := REFUSAL_REASONS_BY_STATUS.get(access_code.get_status(now)):
        return reason
    if now < access_code.valid_from:
        return UnlockReason.CODE_NOT_YET_VALID
    if await session.get(AccessCodeEntryPoint, (access_code.id, entry_point.id)) is None:
        return UnlockReason.CODE_WRONG_ENTRY_POINT
    return None


def _build_result(reply: UnlockReply, lock_end: datetime | None) -> CodeEntryResult:
    if reply.result == UnlockResult.SUCCESS:
        return CodeEntryResult(
            outcome=CodeEntryOutcome.OPENED, open_duration_ms=reply.open_duration_ms
        )
    if lock_end is not None:
        return CodeEntryResult(
            outcome=CodeEntryOutcome.LOCKED, locked_until_ms=to_epoch_ms(lock_end)
        )
    if reply.result == UnlockResult.FAILED:
        return CodeEntryResult(outcome=CodeEntryOutcome.NO_RESPONSE)
    return CodeEntryResult(outcome=CodeEntryOutcome.NOT_VALID)
