"""A building's settings, and the provider's view of all buildings."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from perron.buildings.locking import lock_building
from perron.buildings.schemas import BuildingSettingsChanges
from perron.context import AppContext
from perron.core.errors import ConflictError, NotFoundError
from perron.kiosks.events import emit_kiosk_update
from perron.models.building import Building
from perron.models.entry_point import EntryPoint
from perron.realtime.events import MembershipUpdateEvent
from perron.realtime.rooms import get_managers_room
from perron.unlocks.notices import notify_codes_changed


async def update_settings(
    context: AppContext, building_id: UUID, changes: BuildingSettingsChanges
) -> None:
    async with context.begin() as transaction:
        building = await lock_building(transaction, building_id)
        if changes.offline_codes_enabled is not None:
            entry_point_ids = await transaction.session.exec(
                select(EntryPoint.id).where(EntryPoint.building_id == building_id)
            )
            await notify_codes_changed(transaction, entry_point_ids.all())
        building.sqlmodel_update(changes.model_dump(exclude_none=True, by_alias=False))
        building.privacy_contact = building.privacy_contact or None
        emit_kiosk_update(transaction, building_id)
        transaction.emit(MembershipUpdateEvent(), get_managers_room(building_id))


async def list_buildings(context: AppContext) -> Sequence[Building]:
    statement = select(Building).order_by(col(Building.name), col(Building.created_at))
    async with context.open_read_session() as session:
        return (await session.exec(statement)).all()


async def find_building(context: AppContext, id_or_name: str) -> Building:
    matches = [
        building
        for building in await list_buildings(context)
        if id_or_name.casefold() in (str(building.id), building.name.casefold())
    ]
    if not matches:
        raise NotFoundError(f"No building has the id or name {id_or_name!r}")
    if len(matches) > 1:
        raise ConflictError(f"{len(matches)} buildings are named {id_or_name!r}; pass an id")
    return matches[0]
