"""Membership queries and changes that sign-in and the other features share."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.context import Transaction
from perron.models.membership import Membership, MembershipStatus
from perron.models.user import User
from perron.realtime import rooms
from perron.realtime.events import DirectoryUpdateEvent

_SELECT_RESIDENT_IDS = select(Membership.user_id).where(
    col(Membership.unit_id) == bindparam("unit_id"), Membership.status == MembershipStatus.ACTIVE
)


async def list_resident_ids(session: AsyncSession, unit_id: UUID) -> Sequence[UUID]:
    """Return the user ids of the unit's active residents."""
    return (await session.exec(_SELECT_RESIDENT_IDS, params={"unit_id": unit_id})).all()


def emit_directory_update(transaction: Transaction, building_id: UUID) -> None:
    transaction.emit(
        DirectoryUpdateEvent(building_id=building_id),
        rooms.get_building_kiosks_room(building_id),
        rooms.get_managers_room(building_id),
    )


def reconnect_user_sockets(transaction: Transaction, user_id: UUID) -> None:
    """Apply a membership change to open sockets: they reconnect, rejoin rooms and refetch."""
    transaction.close_sockets(rooms.get_user_room(user_id))


async def activate_invitations(transaction: Transaction, user: User) -> None:
    result = await transaction.session.exec(
        update(Membership)
        .where(
            col(Membership.user_id) == user.id, col(Membership.status) == MembershipStatus.INVITED
        )
        .values(status=MembershipStatus.ACTIVE)
        .returning(col(Membership.building_id), col(Membership.invited_name))
    )
    invitations = result.all()
    for building_id, invited_name in invitations:
        user.display_name = user.display_name or invited_name
        emit_directory_update(transaction, building_id)
    if invitations:
        reconnect_user_sockets(transaction, user.id)
