"""Deletion of an entry point, and its effect on codes and kiosks. Its log rows remain."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select

from perron.access_codes.revocation import remove_entry_point_from_codes
from perron.buildings.locking import lock_building
from perron.context import AppContext
from perron.controllers.enrolment import remove_controller
from perron.controllers.status import emit_entry_update
from perron.entry_points.queries import get_entry_point
from perron.entry_points.schemas import EntryPointUsage
from perron.kiosks.unpairing import unpair_entry_point_kiosks
from perron.models.access_code import AccessCode, AccessCodeStatus, build_status_condition
from perron.models.access_code_entry_point import AccessCodeEntryPoint
from perron.models.kiosk import Kiosk


async def get_usage(
    context: AppContext, building_id: UUID, entry_point_id: UUID
) -> EntryPointUsage:
    count_entry_points_per_code = (
        select(func.count())
        .select_from(AccessCodeEntryPoint)
        .join(AccessCode)
        .where(
            AccessCode.building_id == building_id,
            build_status_condition(AccessCodeStatus.ACTIVE, context.clock.get_time()),
        )
        .group_by(col(AccessCode.id))
        .having(func.bool_or(AccessCodeEntryPoint.entry_point_id == entry_point_id))
    )
    count_kiosks = select(func.count()).where(Kiosk.entry_point_id == entry_point_id)
    async with context.open_read_session() as session:
        await get_entry_point(session, building_id, entry_point_id)
        entry_point_counts = (await session.exec(count_entry_points_per_code)).all()
        kiosk_count = (await session.exec(count_kiosks)).one()
    return EntryPointUsage(
        shared_code_count=sum(count > 1 for count in entry_point_counts),
        exclusive_code_count=sum(count == 1 for count in entry_point_counts),
        kiosk_count=kiosk_count,
    )


async def delete_entry_point(context: AppContext, building_id: UUID, entry_point_id: UUID) -> None:
    async with context.begin() as transaction:
        await lock_building(transaction, building_id)
        entry_point = await get_entry_point(transaction.session, building_id, entry_point_id)
        await remove_entry_point_from_codes(transaction, entry_point)
        await unpair_entry_point_kiosks(transaction, entry_point.id)
        remove_controller(transaction, entry_point)
        await transaction.session.delete(entry_point)
        emit_entry_update(transaction, entry_point)
