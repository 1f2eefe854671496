"""Removal of a membership, and of the access that it gave."""

from uuid import UUID

from sqlmodel import select

from perron.access_codes.revocation import revoke_member_codes
from perron.auth.members import emit_directory_update, reconnect_user_sockets
from perron.auth.sessions import end_user_sessions
from perron.calls.termination import end_user_calls
from perron.context import Transaction
from perron.models.membership import Membership, MembershipStatus
from perron.models.user_session import SessionEndReason


def mark_removed(transaction: Transaction, membership: Membership) -> None:
    membership.status = MembershipStatus.REMOVED
    membership.unit_id = None
    membership.invitation_due_at = None
    emit_directory_update(transaction, membership.building_id)


async def remove_member(transaction: Transaction, membership: Membership) -> None:
    """Also revoke the member's codes, and end their calls, sockets and pushes.

    Sessions end with the user's last membership only. Otherwise any manager could sign out
    another building's resident, by inviting and then removing them.
    """
    user_id = membership.user_id
    was_active = membership.status == MembershipStatus.ACTIVE
    mark_removed(transaction, membership)
    if not was_active:
        return
    await revoke_member_codes(transaction, membership.building_id, user_id)
    await end_user_calls(transaction, user_id, membership.building_id)
    if await _has_active_membership(transaction, user_id):
        reconnect_user_sockets(transaction, user_id)
    else:
        await end_user_sessions(transaction, user_id, SessionEndReason.MEMBERSHIP_REMOVED)


async def _has_active_membership(transaction: Transaction, user_id: UUID) -> bool:
    statement = select(Membership.id).where(
        Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE
    )
    return (await transaction.session.exec(statement)).first() is not None
