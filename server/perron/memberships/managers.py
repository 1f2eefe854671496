"""The provider's operations: onboarding a building and choosing its managers."""

from collections import defaultdict
from uuid import UUID

from sqlmodel import col, select

from perron.auth.members import reconnect_user_sockets
from perron.buildings.locking import lock_building
from perron.buildings.schemas import NewBuilding
from perron.context import AppContext, Transaction
from perron.core.errors import ConflictError, NotFoundError
from perron.memberships.errors import AlreadyMemberError
from perron.memberships.invitations import Invitee, invite_members
from perron.memberships.queries import find_membership
from perron.memberships.removal import mark_removed, remove_member
from perron.models.building import Building
from perron.models.membership import Membership, MembershipRole, MembershipStatus
from perron.models.user import User


async def onboard_building(
    context: AppContext, values: NewBuilding, manager_email: str
) -> Building:
    building = Building(**dict(values), created_at=context.clock.get_time())
    async with context.begin() as transaction:
        await _require_new_building(transaction, values.name, manager_email)
        transaction.session.add(building)
        await transaction.session.flush()
        await invite_members(
            transaction, building, MembershipRole.MANAGER, [Invitee(manager_email)]
        )
    return building


async def _require_new_building(transaction: Transaction, name: str, manager_email: str) -> None:
    """Refuse a repeated command, because nothing can delete the duplicate building."""
    session = transaction.session
    for building_id in (await session.exec(select(Building.id).where(Building.name == name))).all():
        if await find_membership(session, building_id, MembershipRole.MANAGER, manager_email):
            raise ConflictError(f"{manager_email} already manages {name} ({building_id})")


async def add_manager(context: AppContext, building_id: UUID, email: str) -> None:
    async with context.begin() as transaction:
        building = await lock_building(transaction, building_id)
        if await find_membership(transaction.session, building_id, MembershipRole.MANAGER, email):
            raise AlreadyMemberError(f"{email} already manages {building.name}")
        await invite_members(transaction, building, MembershipRole.MANAGER, [Invitee(email)])


async def remove_manager(context: AppContext, building_id: UUID, email: str) -> None:
    """A manager who also lives in the building keeps their sessions and codes as a resident."""
    async with context.begin() as transaction:
        session = transaction.session
        building = await lock_building(transaction, building_id)
        membership = await find_membership(session, building_id, MembershipRole.MANAGER, email)
        if membership is None:
            raise NotFoundError(f"{email} does not manage {building.name}")
        if await find_membership(session, building_id, MembershipRole.RESIDENT, email):
            mark_removed(transaction, membership)
            reconnect_user_sockets(transaction, membership.user_id)
        else:
            await remove_member(transaction, membership)


async def list_manager_emails(context: AppContext) -> dict[UUID, list[str]]:
    """Return the addresses of invited and active managers by building id."""
    statement = (
        select(Membership.building_id, User.email)
        .join(User, col(User.id) == Membership.user_id)
        .where(
            Membership.role == MembershipRole.MANAGER,
            Membership.status != MembershipStatus.REMOVED,
        )
        .order_by(col(User.email))
    )
    emails_by_building_id = defaultdict(list)
    async with context.open_read_session() as session:
        for building_id, email in await session.exec(statement):
            emails_by_building_id[building_id].append(email)
    return emails_by_building_id
