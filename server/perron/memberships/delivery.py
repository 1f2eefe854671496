"""Delivery of invitation emails.

The due time is stored with the membership, so a lost job or a killed worker only delays an email.
"""

from uuid import UUID

import structlog
from sqlmodel import col, select, update

from perron.context import AppContext
from perron.gateways.email import EmailUnavailableError, OutgoingEmail
from perron.memberships.emails import build_invitation_email
from perron.models.building import Building
from perron.models.membership import Membership
from perron.models.unit import Unit
from perron.models.user import User
from perron.realtime.events import DirectoryUpdateEvent
from perron.realtime.rooms import get_managers_room

logger = structlog.stdlib.get_logger(__name__)

DELIVERY_INTERVAL_SECONDS = 60
LEASE_SECONDS = 300
FIRST_RETRY_DELAY_SECONDS = 60
MAX_ATTEMPT_COUNT = 12
"""With a delay that doubles, the last attempt is about 34 hours after the first."""


async def send_due_invitations(context: AppContext) -> None:
    """Send emails one at a time until none is due or the next periodic run takes over."""
    deadline = context.clock.get_time_after(DELIVERY_INTERVAL_SECONDS)
    changed_building_ids: set[UUID] = set()
    while context.clock.get_time() < deadline and (lease := await _lease_invitation(context)):
        membership, email = lease
        is_sent = await _send_email(context, membership, email)
        await _record_attempt(context, membership, is_sent)
        if not is_sent or membership.invitation_failure_count > 0:
            changed_building_ids.add(membership.building_id)
    for building_id in changed_building_ids:
        await context.events.emit(
            DirectoryUpdateEvent(building_id=building_id), [get_managers_room(building_id)]
        )


async def _lease_invitation(context: AppContext) -> tuple[Membership, OutgoingEmail] | None:
    """Postpone one due invitation, so that no concurrent run sends it too."""
    statement = (
        select(Membership, User.email, Building, Unit.label)
        .join(User, col(User.id) == Membership.user_id)
        .join(Building, col(Building.id) == Membership.building_id)
        .outerjoin(Unit, col(Unit.id) == Membership.unit_id)
        .where(col(Membership.invitation_due_at) <= context.clock.get_time())
        # Newest first, so that a single invitation does not wait behind a large import.
        .order_by(col(Membership.invitation_due_at).desc())
        .limit(1)
        .with_for_update(of=Membership, skip_locked=True)
    )
    async with context.begin() as transaction:
        row = (await transaction.session.exec(statement)).first()
        if row is None:
            return None
        membership, recipient, building, unit_label = row
        membership.invitation_due_at = context.clock.get_time_after(LEASE_SECONDS)
    return membership, build_invitation_email(recipient, building, unit_label)


async def _send_email(context: AppContext, membership: Membership, email: OutgoingEmail) -> bool:
    try:
        await context.gateways.email.send(email)
    except EmailUnavailableError:
        logger.warning("invitation_not_sent", membership_id=str(membership.id))
        return False
    return True


async def _record_attempt(context: AppContext, membership: Membership, is_sent: bool) -> None:
    failure_count = 0 if is_sent else membership.invitation_failure_count + 1
    due_at = None
    if 0 < failure_count < MAX_ATTEMPT_COUNT:
        due_at = context.clock.get_time_after(FIRST_RETRY_DELAY_SECONDS * 2 ** (failure_count - 1))
    async with context.begin() as transaction:
        await transaction.session.exec(
            update(Membership)
            .where(
                col(Membership.id) == membership.id,
                # A resend or a removal during the attempt has changed the due time, and stands.
                col(Membership.invitation_due_at) == membership.invitation_due_at,
            )
            .values(invitation_due_at=due_at, invitation_failure_count=failure_count)
        )
