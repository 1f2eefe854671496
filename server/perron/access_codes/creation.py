"""Creation of a code, safe to retry after a lost response."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, func, select

from perron.access_codes.errors import (
    ActiveCodeLimitError,
    CodeEntryPointUnavailableError,
    CodeRequestSupersededError,
)
from perron.access_codes.hashing import hash_access_code, hash_offline_code
from perron.access_codes.listing import load_details
from perron.access_codes.queries import (
    build_owner_condition,
    count_active_codes,
    lock_building_codes,
)
from perron.access_codes.schemas import MAX_ACTIVE_CODES, AccessCodeCreate, CreatedAccessCode
from perron.access_codes.windows import resolve_window
from perron.auth.callers import Member
from perron.context import AppContext, Transaction
from perron.core.errors import NotFoundError, ServiceUnavailableError
from perron.core.hashing import generate_six_digit_code
from perron.models.access_code import AccessCode
from perron.models.access_code_entry_point import AccessCodeEntryPoint
from perron.models.entry_point import EntryPoint
from perron.models.membership import Membership, MembershipStatus
from perron.unlocks.notices import emit_code_changes

MAX_GENERATION_ATTEMPTS = 50


async def create_code(
    context: AppContext, member: Member, request: AccessCodeCreate
) -> CreatedAccessCode:
    building = member.building
    now = context.clock.get_time()
    valid_from, valid_until = resolve_window(request.window, building.timezone, now)
    entry_point_ids = set(request.entry_point_ids)

    async with context.begin() as transaction:
        session = transaction.session
        await lock_building_codes(session, building.id)
        await _require_active_membership(transaction, member)
        await _require_enabled_entry_points(transaction, building.id, entry_point_ids)
        await _delete_earlier_attempt(transaction, member, request)
        if await count_active_codes(session, member, now) >= MAX_ACTIVE_CODES:
            raise ActiveCodeLimitError(f"A member may hold at most {MAX_ACTIVE_CODES} active codes")

        code = await _generate_unique_code(transaction, building.id)
        access_code = AccessCode(
            building_id=building.id,
            created_by=member.user.id,
            request_id=request.request_id,
            attempt_number=request.attempt_number,
            label=request.label,
            category=request.category,
            code_hash=hash_access_code(context.settings, building.id, code),
            valid_from=valid_from,
            valid_until=valid_until,
            max_uses=request.max_uses,
            created_at=now,
        )
        await insert_code(transaction, access_code, code, entry_point_ids)
        [detail] = await load_details(session, [access_code], member, now)
    return CreatedAccessCode(code=code, access_code=detail)


async def insert_code(
    transaction: Transaction, access_code: AccessCode, code: str, entry_point_ids: Collection[UUID]
) -> None:
    """Store `access_code`, and the offline hash of its digits `code` for each entry point."""
    transaction.session.add(access_code)
    await transaction.session.flush()
    transaction.session.add_all(
        AccessCodeEntryPoint(
            access_code_id=access_code.id,
            entry_point_id=entry_point_id,
            offline_hash=hash_offline_code(transaction.context.settings, entry_point_id, code),
        )
        for entry_point_id in entry_point_ids
    )
    await emit_code_changes(transaction, [access_code])


async def _require_active_membership(transaction: Transaction, member: Member) -> None:
    """Check again under the lock, or a resident removed during the request would keep a code."""
    statement = select(Membership.id).where(
        Membership.building_id == member.building.id,
        Membership.user_id == member.user.id,
        Membership.status == MembershipStatus.ACTIVE,
    )
    if (await transaction.session.exec(statement)).first() is None:
        raise NotFoundError(f"Building {member.building.id} not found")


async def _require_enabled_entry_points(
    transaction: Transaction, building_id: UUID, entry_point_ids: set[UUID]
) -> None:
    statement = select(func.count()).where(
        EntryPoint.building_id == building_id,
        col(EntryPoint.id).in_(entry_point_ids),
        col(EntryPoint.enabled),
    )
    if (await transaction.session.exec(statement)).one() != len(entry_point_ids):
        raise CodeEntryPointUnavailableError(
            f"entryPointIds must be enabled entry points of building {building_id}"
        )


async def _delete_earlier_attempt(
    transaction: Transaction, member: Member, request: AccessCodeCreate
) -> None:
    """Delete the code whose response was lost. Its digits are not stored, so cannot be resent."""
    statement = select(AccessCode).where(
        build_owner_condition(member.building.id, member.user.id),
        AccessCode.request_id == request.request_id,
    )
    stored_code = (await transaction.session.exec(statement.with_for_update())).first()
    if stored_code is None:
        return
    # An attempt delayed in the network must not replace the code that its retry has shown.
    if request.attempt_number < stored_code.attempt_number or stored_code.uses > 0:
        raise CodeRequestSupersededError(
            f"The code of requestId {request.request_id} is from a later attempt or has been used"
        )
    await emit_code_changes(transaction, [stored_code])
    await transaction.session.delete(stored_code)


async def _generate_unique_code(transaction: Transaction, building_id: UUID) -> str:
    """Avoid used and revoked codes too until their window ends, since guests still try them."""
    context = transaction.context
    for _ in range(MAX_GENERATION_ATTEMPTS):
        code = generate_six_digit_code()
        statement = select(AccessCode.id).where(
            AccessCode.building_id == building_id,
            AccessCode.code_hash == hash_access_code(context.settings, building_id, code),
            AccessCode.valid_until > context.clock.get_time(),
        )
        if (await transaction.session.exec(statement)).first() is None:
            return code
    raise ServiceUnavailableError(f"No unique code found in {MAX_GENERATION_ATTEMPTS} attempts")
