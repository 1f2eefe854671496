"""Paged reads of a building's access log."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_
from sqlmodel import col, select

from perron.access_log.schemas import (
    AccessLogEntry,
    AccessLogFilter,
    AccessLogPage,
    AccessLogQuery,
)
from perron.context import AppContext
from perron.core.pagination import restrict_to_page, split_page
from perron.core.time_zones import from_wall_clock, to_local_time
from perron.models.building import Building
from perron.models.unlock_event import UnlockEvent, build_settled_condition


def build_filter_condition(
    building: Building, log_filter: AccessLogFilter, now: datetime
) -> ColumnElement[bool]:
    conditions = [col(UnlockEvent.building_id) == building.id, build_settled_condition(now)]
    if log_filter.start is not None:
        conditions.append(
            col(UnlockEvent.at) >= from_wall_clock(log_filter.start, building.timezone)
        )
    if log_filter.end is not None:
        conditions.append(col(UnlockEvent.at) < from_wall_clock(log_filter.end, building.timezone))
    if log_filter.entry_point_id is not None:
        conditions.append(col(UnlockEvent.entry_point_id) == log_filter.entry_point_id)
    return and_(*conditions)


def _build_entry(event: UnlockEvent, building: Building) -> AccessLogEntry:
    entry = AccessLogEntry.model_validate(event)
    entry.at = to_local_time(event.at, building.timezone)
    return entry


async def list_entries(
    context: AppContext, building: Building, query: AccessLogQuery
) -> AccessLogPage:
    condition = build_filter_condition(building, query, context.clock.get_time())
    statement = restrict_to_page(
        select(UnlockEvent).where(condition), col(UnlockEvent.at), col(UnlockEvent.id), query
    )
    async with context.open_read_session() as session:
        rows = (await session.exec(statement)).all()
    events, next_cursor = split_page(rows, query, lambda event: (event.at, event.id))
    return AccessLogPage(
        items=[_build_entry(event, building) for event in events], next_cursor=next_cursor
    )
