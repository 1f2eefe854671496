"""Reading of alerts. Every query is restricted to the member's audiences."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.alerts import audiences
from perron.alerts.schemas import AlertPage, AlertQuery, AlertRead, AlertSummary
from perron.alerts.serialization import serialize_alert
from perron.auth.callers import Member
from perron.context import AppContext
from perron.core.errors import NotFoundError
from perron.core.pagination import restrict_to_page, split_page
from perron.models.alert import NEEDS_REVIEW, Alert, AlertType
from perron.models.alert_read_marker import AlertReadMarker
from perron.models.call import Call

MAX_COUNT = 100

_SELECT_ALERT_AND_CALL = select(Alert, Call).outerjoin(Call, col(Call.id) == Alert.call_id)


async def find_readable_alert(
    session: AsyncSession, member: Member, alert_id: UUID
) -> tuple[Alert, Call | None]:
    statement = _SELECT_ALERT_AND_CALL.where(
        Alert.id == alert_id, or_(*audiences.list_readable_conditions(member))
    )
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"Alert {alert_id} not found")
    return row


async def get_alert(context: AppContext, member: Member, alert_id: UUID) -> AlertRead:
    async with context.open_read_session() as session:
        alert, call = await find_readable_alert(session, member, alert_id)
    return serialize_alert(context, alert, call, member.building.timezone)


def _list_query_conditions(member: Member, query: AlertQuery) -> list[ColumnElement[bool]]:
    match query.type:
        case AlertType.ARRIVAL:
            conditions = audiences.list_arrival_conditions(member)
        case AlertType.ANOMALY:
            conditions = audiences.list_anomaly_conditions(member)
        case None:
            conditions = audiences.list_readable_conditions(member)
    if query.needs_review:
        return [and_(condition, NEEDS_REVIEW) for condition in conditions]
    return conditions


async def list_alerts(context: AppContext, member: Member, query: AlertQuery) -> AlertPage:
    # One index scan for each audience keeps the cost of a page independent of the table's size.
    candidate_ids = union_all(
        *(
            restrict_to_page(select(Alert.id).where(condition), col(Alert.at), col(Alert.id), query)
            for condition in _list_query_conditions(member, query)
        )
    )
    statement = restrict_to_page(
        _SELECT_ALERT_AND_CALL.where(col(Alert.id).in_(candidate_ids)),
        col(Alert.at),
        col(Alert.id),
        query,
    )
    async with context.open_read_session() as session:
        rows = (await session.exec(statement)).all()
    page_rows, next_cursor = split_page(rows, query, lambda row: (row[0].at, row[0].id))
    time_zone = member.building.timezone
    return AlertPage(
        items=[serialize_alert(context, alert, call, time_zone) for alert, call in page_rows],
        next_cursor=next_cursor,
    )


async def _count_alerts(session: AsyncSession, conditions: Sequence[ColumnElement[bool]]) -> int:
    matches = union_all(
        *(select(Alert.id).where(condition).limit(MAX_COUNT) for condition in conditions)
    ).limit(MAX_COUNT)
    return (await session.exec(select(func.count()).select_from(matches.subquery()))).one()


async def get_alert_summary(context: AppContext, member: Member) -> AlertSummary:
    review_query = AlertQuery(type=AlertType.ANOMALY, needs_review=True, limit=1)
    async with context.open_read_session() as session:
        marker = await session.get(AlertReadMarker, (member.user.id, member.building.id))
        is_unread = col(Alert.created_at) > (marker.read_at if marker else member.user.created_at)
        unread_count = await _count_alerts(
            session,
            [condition & is_unread for condition in audiences.list_readable_conditions(member)],
        )
        needs_review_count = (
            await _count_alerts(session, _list_query_conditions(member, review_query))
            if member.is_manager
            else 0
        )
    latest = (await list_alerts(context, member, review_query)).items if needs_review_count else []
    return AlertSummary(
        unread_count=unread_count,
        needs_review_count=needs_review_count,
        latest_needing_review=latest[0] if latest else None,
    )
