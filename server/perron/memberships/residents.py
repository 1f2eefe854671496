"""A manager's operations on residents."""

from uuid import UUID

from sqlmodel import col, select

from perron.auth.members import emit_directory_update
from perron.buildings.locking import lock_building
from perron.calls.termination import end_user_calls
from perron.context import AppContext, Transaction
from perron.core.errors import NotFoundError
from perron.memberships.errors import AlreadyMemberError
from perron.memberships.invitations import Invitee, invite_members, require_resident_capacity
from perron.memberships.queries import (
    build_member_condition,
    count_residents,
    find_membership,
    load_residents,
)
from perron.memberships.removal import remove_member
from perron.memberships.schemas import ResidentInvitation, ResidentSummary, SendInvitationsJob
from perron.memberships.unit_listing import name_vacant_unit, unlist_resident
from perron.models.membership import Membership, MembershipRole
from perron.models.user import User
from perron.realtime.events import MembershipUpdateEvent
from perron.realtime.rooms import get_user_room
from perron.units.rules import get_natural_sort_key
from perron.units.service import get_or_create_unit_id

RESEND_RATE_LIMIT = "3 per hour"


async def list_residents(context: AppContext, building_id: UUID) -> list[ResidentSummary]:
    async with context.open_read_session() as session:
        residents = await load_residents(session, building_id)
    return sorted(
        residents,
        key=lambda resident: (
            get_natural_sort_key(resident.unit_label),
            resident.name or resident.email,
        ),
    )


async def invite_resident(
    context: AppContext, building_id: UUID, invitation: ResidentInvitation
) -> ResidentSummary:
    role = MembershipRole.RESIDENT
    async with context.begin() as transaction:
        session = transaction.session
        building = await lock_building(transaction, building_id)
        if await find_membership(session, building_id, role, invitation.email):
            raise AlreadyMemberError("email already belongs to a resident of this building")
        require_resident_capacity(await count_residents(session, building_id) + 1)
        unit_id = await get_or_create_unit_id(transaction, building_id, invitation.unit_label)
        await name_vacant_unit(session, unit_id, invitation.name)
        await invite_members(
            transaction, building, role, [Invitee(invitation.email, invitation.name, unit_id)]
        )
        [resident] = await load_residents(session, building_id, col(User.email) == invitation.email)
    return resident


async def _lock_resident(
    transaction: Transaction, building_id: UUID, resident_id: UUID
) -> Membership:
    await lock_building(transaction, building_id)
    statement = select(Membership).where(
        Membership.id == resident_id, build_member_condition(building_id, MembershipRole.RESIDENT)
    )
    membership = (await transaction.session.exec(statement.with_for_update())).first()
    if membership is None:
        raise NotFoundError(f"Resident {resident_id} not found")
    return membership


async def resend_invitation(context: AppContext, building_id: UUID, resident_id: UUID) -> None:
    await context.rate_limiter.count_request(
        RESEND_RATE_LIMIT, "invitations per resident", f"{building_id}:{resident_id}"
    )
    async with context.begin() as transaction:
        membership = await _lock_resident(transaction, building_id, resident_id)
        membership.invitation_due_at = context.clock.get_time()
        membership.invitation_failure_count = 0
        emit_directory_update(transaction, building_id)
        transaction.enqueue(SendInvitationsJob())


async def move_resident(
    context: AppContext, building_id: UUID, resident_id: UUID, unit_label: str
) -> None:
    async with context.begin() as transaction:
        membership = await _lock_resident(transaction, building_id, resident_id)
        unit_id = await get_or_create_unit_id(transaction, building_id, unit_label)
        if unit_id == membership.unit_id:
            return
        session = transaction.session
        was_name_listed = await unlist_resident(session, membership)
        # A move must not publish a name that the manager kept off the kiosk.
        if was_name_listed:
            [resident] = await load_residents(
                session, building_id, col(Membership.id) == resident_id
            )
            await name_vacant_unit(session, unit_id, resident.name)
        await end_user_calls(transaction, membership.user_id, building_id)
        membership.unit_id = unit_id
        membership.assigned_at = context.clock.get_time()
        transaction.emit(MembershipUpdateEvent(), get_user_room(membership.user_id))
        emit_directory_update(transaction, building_id)


async def remove_resident(context: AppContext, building_id: UUID, resident_id: UUID) -> None:
    async with context.begin() as transaction:
        membership = await _lock_resident(transaction, building_id, resident_id)
        await unlist_resident(transaction.session, membership)
        await remove_member(transaction, membership)
