"""Preview and application of a resident import, for the app and the command line."""

import asyncio
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.auth.members import emit_directory_update
from perron.buildings.locking import lock_building
from perron.context import AppContext, Transaction
from perron.memberships.invitations import Invitee, invite_members, require_resident_capacity
from perron.memberships.queries import count_residents
from perron.models.building import Building
from perron.models.membership import Membership, MembershipRole
from perron.models.unit import Unit
from perron.models.user import User
from perron.resident_import.errors import ImportRowsInvalidError
from perron.resident_import.planning import Directory, build_plan
from perron.resident_import.schemas import ImportPlan, ImportProblem, ResidentRow
from perron.resident_import.validation import parse_file
from perron.units.rules import get_label_key, require_unit_capacity
from perron.units.service import load_labels_by_key


async def preview_import(context: AppContext, building_id: UUID, content: bytes) -> ImportPlan:
    # Parsing thousands of rows on the event loop would delay unlocks and calls.
    rows, problems = await asyncio.to_thread(parse_file, content)
    async with context.open_read_session() as session:
        directory = await _load_directory(session, building_id, rows)
    return _plan_import(rows, problems, directory)


async def apply_import(context: AppContext, building_id: UUID, content: bytes) -> ImportPlan:
    """Apply every row in one transaction, or none if any row has a problem."""
    rows, problems = await asyncio.to_thread(parse_file, content)
    async with context.begin() as transaction:
        building = await lock_building(transaction, building_id)
        directory = await _load_directory(transaction.session, building_id, rows)
        plan = _plan_import(rows, problems, directory)
        if plan.problems:
            raise ImportRowsInvalidError(
                f"The file has {len(plan.problems)} problems, which the preview lists"
            )
        await _apply_plan(transaction, building, plan, directory)
    return plan


def _plan_import(
    rows: list[ResidentRow], problems: list[ImportProblem], directory: Directory
) -> ImportPlan:
    plan = build_plan(rows, problems, directory)
    require_unit_capacity(len(directory.labels_by_key) + len(plan.new_units))
    require_resident_capacity(directory.resident_count + len(plan.list_invited_rows()))
    return plan


async def _load_directory(
    session: AsyncSession, building_id: UUID, rows: list[ResidentRow]
) -> Directory:
    statement = (
        select(User.email, Unit.label)
        .join(Membership, col(Membership.user_id) == User.id)
        .outerjoin(Unit, col(Unit.id) == Membership.unit_id)
        .where(
            Membership.building_id == building_id,
            Membership.role == MembershipRole.RESIDENT,
            col(User.email).in_({row.email for row in rows if row.email}),
        )
    )
    residents = (await session.exec(statement)).all()
    # Only a removed resident has no unit.
    return Directory(
        labels_by_key=await load_labels_by_key(session, building_id),
        labels_by_email={email: label for email, label in residents if label},
        removed_emails={email for email, label in residents if not label},
        resident_count=await count_residents(session, building_id),
    )


async def _apply_plan(
    transaction: Transaction, building: Building, plan: ImportPlan, directory: Directory
) -> None:
    new_units = [
        Unit(building_id=building.id, label=unit.label, directory_name=unit.directory_name)
        for unit in plan.new_units
    ]
    unit_ids = await _load_existing_unit_ids(transaction.session, building.id, plan, directory)
    unit_ids |= {get_label_key(unit.label): unit.id for unit in new_units}
    transaction.session.add_all(new_units)
    await transaction.session.flush()
    invitees = [
        Invitee(row.email, row.name, unit_ids[get_label_key(row.unit_label)])
        for row in plan.list_invited_rows()
        if row.email is not None
    ]
    if invitees:
        await invite_members(transaction, building, MembershipRole.RESIDENT, invitees)
    elif plan.new_units:
        emit_directory_update(transaction, building.id)


async def _load_existing_unit_ids(
    session: AsyncSession, building_id: UUID, plan: ImportPlan, directory: Directory
) -> dict[str, UUID]:
    """Return the ids, by label key, of the units in `directory` that `plan` names."""
    label_keys = {get_label_key(row.unit_label) for row in plan.rows}
    labels = [directory.labels_by_key[key] for key in label_keys if key in directory.labels_by_key]
    statement = select(Unit.label, Unit.id).where(
        Unit.building_id == building_id, col(Unit.label).in_(labels)
    )
    return {get_label_key(label): unit_id for label, unit_id in await session.exec(statement)}
