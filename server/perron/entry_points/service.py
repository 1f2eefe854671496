"""Listing and editing of a building's entry points."""

from sqlmodel import col, select

from perron.auth.callers import Member
from perron.context import AppContext
from perron.core.time_zones import to_local_time
from perron.entry_points.schemas import EntryPointSummary
from perron.models.entry_point import DoorPosition, EntryPoint


def _build_summary(entry_point: EntryPoint, member: Member) -> EntryPointSummary:
    last_seen_at = entry_point.last_seen_at
    return EntryPointSummary(
        id=entry_point.id,
        name=entry_point.name,
        kind=entry_point.kind,
        enabled=entry_point.enabled,
        has_controller=entry_point.controller_id is not None,
        online=entry_point.online,
        last_seen_at=last_seen_at and to_local_time(last_seen_at, member.building.timezone),
        door_position=entry_point.door_position if member.is_manager else DoorPosition.UNKNOWN,
    )


async def list_entry_points(context: AppContext, member: Member) -> list[EntryPointSummary]:
    """Return the entry points in creation order. Only a manager receives the disabled ones."""
    statement = (
        select(EntryPoint)
        .where(EntryPoint.building_id == member.building.id)
        .order_by(col(EntryPoint.created_at), col(EntryPoint.id))
    )
    if not member.is_manager:
        statement = statement.where(EntryPoint.enabled)
    async with context.open_read_session() as session:
        entry_points = (await session.exec(statement)).all()
    return [_build_summary(entry_point, member) for entry_point in entry_points]
