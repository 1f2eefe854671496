"""Removal of a membership, and of the access that it gave."""

from perron.access_codes.revocation import revoke_member_codes
from perron.auth.members import emit_directory_update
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
    """Also revoke the member's codes, and end their calls, sessions, sockets and pushes."""
    was_active = membership.status == MembershipStatus.ACTIVE
    mark_removed(transaction, membership)
    if was_active:
        await revoke_member_codes(transaction, membership.building_id, membership.user_id)
        await end_user_calls(transaction, membership.user_id, membership.building_id)
        await end_user_sessions(
            transaction, membership.user_id, SessionEndReason.MEMBERSHIP_REMOVED
        )
