"""The member's latest alerts and their unit's latest unlocks, merged."""

from collections.abc import Sequence

from sqlalchemy import union
from sqlmodel import col, select

from perron.alerts.queries import list_alerts
from perron.alerts.schemas import AlertQuery
from perron.auth.callers import Member
from perron.context import AppContext
from perron.core.time_zones import to_local_time
from perron.feed.schemas import FeedAlert, FeedItem, FeedUnlock
from perron.models.unlock_event import UnlockEvent, UnlockMethod, build_settled_condition

FEED_LENGTH = 20

# An opening by code is in the feed as its arrival alert.
FEED_METHODS = (UnlockMethod.APP, UnlockMethod.CALL)


async def _list_unlock_events(context: AppContext, member: Member) -> Sequence[UnlockEvent]:
    latest_ids = (
        select(UnlockEvent.id)
        .where(
            UnlockEvent.building_id == member.building.id,
            col(UnlockEvent.method).in_(FEED_METHODS),
            build_settled_condition(context.clock.get_time()),
        )
        .order_by(col(UnlockEvent.at).desc())
        .limit(FEED_LENGTH)
    )
    sources = [latest_ids.where(UnlockEvent.actor_user_id == member.user.id)]
    if member.unit is not None:
        sources.append(
            latest_ids.where(
                UnlockEvent.unit_id == member.unit.id,
                col(UnlockEvent.at) >= member.unit_assigned_at,
            )
        )
    async with context.open_read_session() as session:
        statement = select(UnlockEvent).where(col(UnlockEvent.id).in_(union(*sources)))
        return (await session.exec(statement)).all()


async def list_feed_items(context: AppContext, member: Member) -> list[FeedItem]:
    alerts = await list_alerts(context, member, AlertQuery(limit=FEED_LENGTH))
    items: list[FeedItem] = [FeedAlert.model_validate(alert) for alert in alerts.items]
    items += [
        FeedUnlock(
            id=event.id,
            entry_point_name=event.entry_point_name,
            method=event.method,
            result=event.result,
            actor_name=event.actor_name,
            is_own=event.actor_user_id == member.user.id,
            at=to_local_time(event.at, member.building.timezone),
        )
        for event in await _list_unlock_events(context, member)
    ]
    # Datetimes of one zone compare by wall clock, which repeats when daylight time ends.
    return sorted(items, key=lambda item: item.at.timestamp(), reverse=True)[:FEED_LENGTH]
