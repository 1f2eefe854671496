"""What members do with alerts: mark them read, acknowledge or dismiss."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from perron.alerts.queries import find_readable_alert
from perron.alerts.schemas import AlertRead, AlertReview, AlertUpdateEvent
from perron.alerts.serialization import serialize_alert
from perron.alerts.service import emit_alert_update
from perron.auth.callers import Member
from perron.context import AppContext
from perron.models.alert import AlertState
from perron.models.alert_read_marker import AlertReadMarker
from perron.realtime.rooms import get_user_room


async def review_alert(
    context: AppContext, manager: Member, alert_id: UUID, review: AlertReview
) -> AlertRead:
    """Record the first review. A later one changes nothing and returns the stored review."""
    async with context.begin() as transaction:
        alert, call = await find_readable_alert(transaction.session, manager, alert_id)
        await transaction.session.refresh(alert, with_for_update=True)
        if alert.state == AlertState.OPEN:
            alert.state = review.state
            alert.reviewer_name = manager.user.display_name
            alert.reviewed_at = context.clock.get_time()
            await emit_alert_update(transaction, alert)
    return serialize_alert(context, alert, call, manager.building.timezone)


async def mark_alerts_read(context: AppContext, member: Member) -> None:
    now = context.clock.get_time()
    async with context.begin() as transaction:
        await transaction.session.exec(
            insert(AlertReadMarker)
            .values(user_id=member.user.id, building_id=member.building.id, read_at=now)
            .on_conflict_do_update(index_elements=["user_id", "building_id"], set_={"read_at": now})
        )
        transaction.emit(
            AlertUpdateEvent(building_id=member.building.id, alert_id=None),
            get_user_room(member.user.id),
        )
