"""Creation of memberships, for one person or for thousands in the same number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from perron.auth.members import emit_directory_update, reconnect_user_sockets
from perron.context import Transaction
from perron.memberships.errors import ResidentLimitError
from perron.memberships.schemas import SendInvitationsJob
from perron.models.building import Building
from perron.models.membership import Membership, MembershipRole, MembershipStatus
from perron.models.user import User
from perron.models.user_session import UserSession

MAX_RESIDENTS = 10_000
MEMBERSHIP_KEY_COLUMNS = ("user_id", "building_id", "role")


@dataclass(frozen=True)
class Invitee:
    email: str
    name: str | None = None
    unit_id: UUID | None = None


def require_resident_capacity(resident_count: int) -> None:
    if resident_count > MAX_RESIDENTS:
        raise ResidentLimitError(
            f"A building has at most {MAX_RESIDENTS} residents, not {resident_count}",
            {"limit": MAX_RESIDENTS},
        )


async def invite_members(
    transaction: Transaction, building: Building, role: MembershipRole, invitees: Sequence[Invitee]
) -> None:
    """Give `role` to `invitees`, none of whom holds it, and schedule their emails.

    Sign-in activates an invitation, so a user who is already signed in is active at once.
    """
    now = transaction.context.clock.get_time()
    user_ids = await _get_or_create_user_ids(transaction, building, invitees)
    signed_in_user_ids = await _list_signed_in_user_ids(transaction, list(user_ids.values()))
    rows = [
        {
            "id": uuid4(),
            "user_id": user_ids[invitee.email],
            "building_id": building.id,
            "role": role,
            "unit_id": invitee.unit_id,
            "status": MembershipStatus.ACTIVE
            if user_ids[invitee.email] in signed_in_user_ids
            else MembershipStatus.INVITED,
            "invited_name": invitee.name,
            "assigned_at": now,
            "invitation_due_at": now,
            "invitation_failure_count": 0,
        }
        for invitee in invitees
    ]
    # The conflicting row is a removed membership, which the new one replaces.
    statement = insert(Membership)
    await transaction.session.exec(
        statement.on_conflict_do_update(
            index_elements=MEMBERSHIP_KEY_COLUMNS, set_=dict(statement.excluded.items())
        ),
        params=rows,
    )
    for user_id in signed_in_user_ids:
        reconnect_user_sockets(transaction, user_id)
    emit_directory_update(transaction, building.id)
    transaction.enqueue(SendInvitationsJob())


async def _get_or_create_user_ids(
    transaction: Transaction, building: Building, invitees: Sequence[Invitee]
) -> dict[str, UUID]:
    # Sorted, so that concurrent imports into two buildings cannot deadlock.
    emails = sorted(invitee.email for invitee in invitees)
    now = transaction.context.clock.get_time()
    await transaction.session.exec(
        insert(User).on_conflict_do_nothing(),
        params=[
            User(email=email, language=building.language, created_at=now).model_dump()
            for email in emails
        ],
    )
    rows = await transaction.session.exec(
        select(User.email, User.id).where(col(User.email).in_(emails))
    )
    return dict(rows.all())


async def _list_signed_in_user_ids(transaction: Transaction, user_ids: list[UUID]) -> set[UUID]:
    statement = select(UserSession.user_id).where(
        col(UserSession.user_id).in_(user_ids), col(UserSession.ended_at).is_(None)
    )
    return set(await transaction.session.exec(statement))
