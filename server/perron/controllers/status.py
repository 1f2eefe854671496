"""An entry point's live status, and the notice that the entry point changed."""

from datetime import datetime
from uuid import UUID

from perron.context import Transaction
from perron.core.messaging import ServerEvent
from perron.core.schemas import WireModel
from perron.core.time_zones import to_local_time
from perron.models.building import Building
from perron.models.entry_point import DoorPosition, EntryPoint
from perron.realtime import rooms


class EntryPointStatus(WireModel):
    online: bool
    door_position: DoorPosition
    last_seen_at: datetime | None


class EntryUpdateEvent(ServerEvent):
    """A client patches its copy with `status`, or refetches if `status` is null."""

    event_name = "entry:update"
    building_id: UUID
    entry_point_id: UUID
    status: EntryPointStatus | None = None


def build_entry_point_status(entry_point: EntryPoint, building: Building) -> EntryPointStatus:
    last_seen_at = entry_point.last_seen_at
    return EntryPointStatus(
        online=entry_point.online,
        door_position=entry_point.door_position,
        last_seen_at=to_local_time(last_seen_at, building.timezone) if last_seen_at else None,
    )


def build_entry_update(
    entry_point: EntryPoint, status: EntryPointStatus | None
) -> EntryUpdateEvent:
    return EntryUpdateEvent(
        building_id=entry_point.building_id, entry_point_id=entry_point.id, status=status
    )


def emit_entry_update(
    transaction: Transaction, entry_point: EntryPoint, status: EntryPointStatus | None = None
) -> None:
    transaction.emit(
        build_entry_update(entry_point, status),
        rooms.get_members_room(entry_point.building_id),
        rooms.get_entry_point_kiosks_room(entry_point.id),
    )
