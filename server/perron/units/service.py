"""The units of a building's directory."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.auth.members import emit_directory_update, list_resident_ids
from perron.buildings.locking import lock_building
from perron.context import AppContext, Transaction
from perron.core.errors import NotFoundError
from perron.models.membership import Membership, MembershipStatus
from perron.models.unit import Unit
from perron.realtime.events import MembershipUpdateEvent
from perron.realtime.rooms import get_user_room
from perron.units.errors import UnitLabelTakenError, UnitOccupiedError
from perron.units.rules import get_label_key, get_natural_sort_key, require_unit_capacity
from perron.units.schemas import NewUnit, UnitChanges, UnitSummary


async def list_units(context: AppContext, building_id: UUID) -> list[UnitSummary]:
    statement = (
        select(
            Unit,
            func.count().filter(col(Membership.status) == MembershipStatus.ACTIVE),
            func.count().filter(col(Membership.status) == MembershipStatus.INVITED),
        )
        .outerjoin(Membership, col(Membership.unit_id) == Unit.id)
        .where(Unit.building_id == building_id)
        .group_by(col(Unit.id))
    )
    async with context.open_read_session() as session:
        rows = (await session.exec(statement)).all()
    summaries = [
        UnitSummary(
            id=unit.id,
            label=unit.label,
            directory_name=unit.directory_name,
            hidden_from_kiosk=unit.hidden_from_kiosk,
            active_resident_count=active_count,
            invited_resident_count=invited_count,
        )
        for unit, active_count, invited_count in rows
    ]
    return sorted(summaries, key=lambda unit: (get_natural_sort_key(unit.label), unit.label))


async def load_unit_ids_by_label_key(session: AsyncSession, building_id: UUID) -> dict[str, UUID]:
    """Labels are compared here because PostgreSQL's `lower` depends on the database's locale."""
    rows = await session.exec(select(Unit.label, Unit.id).where(Unit.building_id == building_id))
    return {get_label_key(label): unit_id for label, unit_id in rows}


async def get_or_create_unit_id(transaction: Transaction, building_id: UUID, label: str) -> UUID:
    """The caller holds the building's lock."""
    unit_ids = await load_unit_ids_by_label_key(transaction.session, building_id)
    if unit_id := unit_ids.get(get_label_key(label)):
        return unit_id
    require_unit_capacity(len(unit_ids) + 1)
    unit = Unit(building_id=building_id, label=label, directory_name=label)
    transaction.session.add(unit)
    await transaction.session.flush()
    return unit.id


def _require_unique_label(unit: Unit, label: str, unit_ids: dict[str, UUID]) -> None:
    if unit_ids.get(get_label_key(label), unit.id) != unit.id:
        raise UnitLabelTakenError(f"A unit is already labelled {label!r}")


async def _lock_unit(transaction: Transaction, building_id: UUID, unit_id: UUID) -> Unit:
    await lock_building(transaction, building_id)
    unit = await transaction.session.get(Unit, unit_id)
    if unit is None or unit.building_id != building_id:
        raise NotFoundError(f"Unit {unit_id} not found")
    return unit


async def create_unit(context: AppContext, building_id: UUID, values: NewUnit) -> Unit:
    unit = Unit(building_id=building_id, label=values.label, directory_name=values.directory_name)
    async with context.begin() as transaction:
        await lock_building(transaction, building_id)
        unit_ids = await load_unit_ids_by_label_key(transaction.session, building_id)
        _require_unique_label(unit, unit.label, unit_ids)
        require_unit_capacity(len(unit_ids) + 1)
        transaction.session.add(unit)
        emit_directory_update(transaction, building_id)
    return unit


async def update_unit(
    context: AppContext, building_id: UUID, unit_id: UUID, changes: UnitChanges
) -> None:
    async with context.begin() as transaction:
        unit = await _lock_unit(transaction, building_id, unit_id)
        if changes.label is not None and changes.label != unit.label:
            unit_ids = await load_unit_ids_by_label_key(transaction.session, building_id)
            _require_unique_label(unit, changes.label, unit_ids)
            resident_ids = await list_resident_ids(transaction.session, unit.id)
            transaction.emit(MembershipUpdateEvent(), *map(get_user_room, resident_ids))
        unit.sqlmodel_update(changes.model_dump(exclude_none=True, by_alias=False))
        emit_directory_update(transaction, building_id)


async def delete_unit(context: AppContext, building_id: UUID, unit_id: UUID) -> None:
    """Refuse an occupied unit, so that nobody loses access as a side effect."""
    async with context.begin() as transaction:
        unit = await _lock_unit(transaction, building_id, unit_id)
        count_residents = select(func.count()).where(Membership.unit_id == unit.id)
        if resident_count := (await transaction.session.exec(count_residents)).one():
            raise UnitOccupiedError(f"Unit {unit_id} has {resident_count} residents")
        await transaction.session.delete(unit)
        emit_directory_update(transaction, building_id)
