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


async def load_labels_by_key(session: AsyncSession, building_id: UUID) -> dict[str, str]:
    """Labels are compared here because PostgreSQL's `lower` depends on the database's locale."""
    # One array is several times cheaper to fetch than a row and an id for each unit.
    statement = select(func.array_agg(Unit.label)).where(Unit.building_id == building_id)
    labels = (await session.exec(statement)).one() or []
    return {get_label_key(label): label for label in labels}


async def get_or_create_unit_id(transaction: Transaction, building_id: UUID, label: str) -> UUID:
    """The caller holds the building's lock."""
    labels = await load_labels_by_key(transaction.session, building_id)
    if stored_label := labels.get(get_label_key(label)):
        statement = select(Unit.id).filter_by(building_id=building_id, label=stored_label)
        return (await transaction.session.exec(statement)).one()
    require_unit_capacity(len(labels) + 1)
    unit = Unit(building_id=building_id, label=label, directory_name=label)
    transaction.session.add(unit)
    await transaction.session.flush()
    return unit.id


def _require_unique_label(label: str, labels: dict[str, str], own_label: str | None) -> None:
    if labels.get(get_label_key(label), own_label) != own_label:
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
        labels = await load_labels_by_key(transaction.session, building_id)
        _require_unique_label(unit.label, labels, own_label=None)
        require_unit_capacity(len(labels) + 1)
        transaction.session.add(unit)
        emit_directory_update(transaction, building_id)
    return unit


async def update_unit(
    context: AppContext, building_id: UUID, unit_id: UUID, changes: UnitChanges
) -> None:
    async with context.begin() as transaction:
        unit = await _lock_unit(transaction, building_id, unit_id)
        if changes.label is not None and changes.label != unit.label:
            labels = await load_labels_by_key(transaction.session, building_id)
            _require_unique_label(changes.label, labels, own_label=unit.label)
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
