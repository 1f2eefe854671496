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
from perron.units.service import load_unit_ids_by_label_key


async def preview_import(context: AppContext, building_id: UUID, content: bytes) -> ImportPlan:
    # Parsing thousands of rows on the event loop would delay unlocks and calls.
    rows, problems = await asyncio.to_thread(parse_file, content)
    async with context.open_read_session() as session:
        return await _plan_import(session, building_id, rows, problems)


async def apply_import(context: AppContext, building_id: UUID, content: bytes) -> ImportPlan:
    """Apply every row in one transaction, or none if any row has a problem."""
    rows, problems = await asyncio.to_thread(parse_file, content)
    async with context.begin() as transaction:
        building = await lock_building(transaction, building_id)
        plan = await _plan_import(transaction.session, building_id, rows, problems)
        if plan.problems:
            raise ImportRowsInvalidError(
                f"The file has {len(plan.problems)} problems, which the preview lists"
            )
        await _apply_plan(transaction, building, plan)
    return plan


async def _plan_import(
    session: AsyncSession, building_id: UUID, rows: list[ResidentRow], problems: list[ImportProblem]
) -> ImportPlan:
    directory = await _load_directory(
        session, building_id, {row.email for row in rows if row.email}
    )
    plan = build_plan(rows, problems, directory)
    require_unit_capacity(len(directory.unit_ids_by_label_key) + len(plan.new_units))
    resident_count = await count_residents(session, building_id)
    require_resident_capacity(resident_count + len(plan.list_invited_rows()))
    return plan


async def _load_directory(session: AsyncSession, building_id: UUID, emails: set[str]) -> Directory:
    statement = (
        select(User.email, Membership.unit_id)
        .join(Membership, col(Membership.user_id) == User.id)
        .where(
            Membership.building_id == building_id,
            Membership.role == MembershipRole.RESIDENT,
            col(User.email).in_(emails),
        )
    )
    residents = (await session.exec(statement)).all()
    # Only a removed resident has no unit.
    return Directory(
        unit_ids_by_label_key=await load_unit_ids_by_label_key(session, building_id),
        unit_ids_by_email={email: unit_id for email, unit_id in residents if unit_id is not None},
        removed_emails={email for email, unit_id in residents if unit_id is None},
    )


async def _apply_plan(transaction: Transaction, building: Building, plan: ImportPlan) -> None:
    transaction.session.add_all(
        Unit(building_id=building.id, label=unit.label, directory_name=unit.directory_name)
        for unit in plan.new_units
    )
    unit_ids = await load_unit_ids_by_label_key(transaction.session, building.id)
    invitees = [
        Invitee(row.email, row.name, unit_ids[get_label_key(row.unit_label)])
        for row in plan.list_invited_rows()
        if row.email is not None
    ]
    if invitees:
        await invite_members(transaction, building, MembershipRole.RESIDENT, invitees)
    elif plan.new_units:
        emit_directory_update(transaction, building.id)
