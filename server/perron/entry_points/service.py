"""Listing and editing of a building's entry points."""

from uuid import UUID

from sqlmodel import col, select

from perron.auth.callers import Member
from perron.buildings.locking import lock_building
from perron.context import AppContext, Transaction
from perron.controllers.enrolment import enrol_controller
from perron.controllers.status import emit_entry_update
from perron.core.time_zones import to_local_time
from perron.entry_points.errors import EntryPointLimitError, EntryPointNameTakenError
from perron.entry_points.queries import lock_entry_point
from perron.entry_points.schemas import EntryPointChanges, EntryPointSummary, NewEntryPoint
from perron.kiosks.events import emit_kiosk_update
from perron.models.entry_point import DoorPosition, EntryPoint
from perron.unlocks.notices import notify_codes_changed

MAX_ENTRY_POINTS = 100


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


async def _list_names(transaction: Transaction, building_id: UUID) -> list[str]:
    statement = select(EntryPoint.name).where(EntryPoint.building_id == building_id)
    return list(await transaction.session.exec(statement))


def _require_unique_name(name: str, other_names: list[str]) -> None:
    """Equal names would make Unlock and the access log ambiguous."""
    if name.casefold() in map(str.casefold, other_names):
        raise EntryPointNameTakenError(f"An entry point is already named {name!r}")


async def create_entry_point(
    context: AppContext, manager: Member, values: NewEntryPoint
) -> EntryPointSummary:
    async with context.begin() as transaction:
        building = await lock_building(transaction, manager.building.id)
        names = await _list_names(transaction, building.id)
        if len(names) >= MAX_ENTRY_POINTS:
            raise EntryPointLimitError(
                f"A building has at most {MAX_ENTRY_POINTS} entry points",
                {"limit": MAX_ENTRY_POINTS},
            )
        _require_unique_name(values.name, names)
        entry_point = EntryPoint(
            building_id=building.id,
            name=values.name,
            kind=values.kind,
            created_at=context.clock.get_time(),
        )
        transaction.session.add(entry_point)
        emit_entry_update(transaction, entry_point)
    return _build_summary(entry_point, manager)


async def update_entry_point(
    context: AppContext, manager: Member, entry_point_id: UUID, changes: EntryPointChanges
) -> EntryPointSummary:
    async with context.begin() as transaction:
        entry_point = await lock_entry_point(transaction, manager.building.id, entry_point_id)
        if changes.name is not None:
            other_names = await _list_names(transaction, entry_point.building_id)
            other_names.remove(entry_point.name)
            _require_unique_name(changes.name, other_names)
        entry_point.sqlmodel_update(changes.model_dump(exclude_none=True, by_alias=False))
        if changes.enabled is not None:
            await notify_codes_changed(transaction, [entry_point.id])
        emit_entry_update(transaction, entry_point)
        emit_kiosk_update(transaction, entry_point.building_id)
    return _build_summary(entry_point, manager)


async def issue_controller_credential(
    context: AppContext, building_id: UUID, entry_point_id: UUID
) -> str:
    async with context.begin() as transaction:
        entry_point = await lock_entry_point(transaction, building_id, entry_point_id)
        return enrol_controller(transaction, entry_point)
