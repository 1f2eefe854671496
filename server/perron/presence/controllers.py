"""Whether each entry point's controller is online."""

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from perron.auth.callers import ControllerCaller
from perron.context import AppContext
from perron.controllers.status import (
    build_entry_point_status,
    build_entry_update,
    emit_entry_update,
)
from perron.core.errors import UnauthorizedError
from perron.models.building import Building
from perron.models.entry_point import DoorPosition, EntryPoint, EntryPointKind
from perron.presence.schemas import ControllerHeartbeatReply
from perron.realtime.rooms import get_managers_room

GARAGE_PASSAGE_LIMIT = 1
DEFAULT_PASSAGE_LIMIT = 4


async def record_controller_heartbeat(
    context: AppContext, caller: ControllerCaller, socket_id: str, door_position: DoorPosition
) -> ControllerHeartbeatReply:
    async with context.begin() as transaction:
        entry_point = await transaction.session.get(
            EntryPoint, caller.entry_point.id, with_for_update={"key_share": True}
        )
        if entry_point is None or entry_point.controller_id != caller.controller_id:
            raise UnauthorizedError("The controller was replaced or removed")
        was_online, previous_position = entry_point.online, entry_point.door_position
        entry_point.online = True
        entry_point.door_position = door_position
        entry_point.controller_socket_id = socket_id
        entry_point.last_seen_at = context.clock.get_time()

        status = build_entry_point_status(entry_point, caller.building)
        if not was_online:
            emit_entry_update(transaction, entry_point, status)
        elif door_position != previous_position:
            # Managers only: each swing of a lobby door would otherwise wake every phone.
            transaction.emit(
                build_entry_update(entry_point, status), get_managers_room(entry_point.building_id)
            )

    is_garage = entry_point.kind == EntryPointKind.GARAGE
    return ControllerHeartbeatReply(
        interval_ms=round(context.settings.heartbeat_interval_seconds * 1000),
        passage_limit=GARAGE_PASSAGE_LIMIT if is_garage else DEFAULT_PASSAGE_LIMIT,
    )


async def mark_controllers_offline(context: AppContext, *conditions: ColumnElement[bool]) -> None:
    async with context.begin() as transaction:
        rows = await transaction.session.exec(
            select(EntryPoint, Building)
            .join(Building)
            .where(col(EntryPoint.online), *conditions)
            .order_by(col(EntryPoint.id))
            .with_for_update(of=EntryPoint, key_share=True)
        )
        for entry_point, building in rows:
            entry_point.online = False
            entry_point.door_position = DoorPosition.UNKNOWN
            status = build_entry_point_status(entry_point, building)
            emit_entry_update(transaction, entry_point, status)
