from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from perron.models.base import Record, create_enum_type


class EntryPointKind(StrEnum):
    DOOR = "door"
    GARAGE = "garage"
    MAILROOM = "mailroom"


class DoorPosition(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    UNKNOWN = "unknown"


class EntryPoint(Record, table=True):
    __tablename__ = "entry_points"

    building_id: UUID = Field(foreign_key="buildings.id", ondelete="CASCADE", index=True)
    name: str
    kind: EntryPointKind = Field(sa_type=create_enum_type(EntryPointKind))
    enabled: bool = True
    controller_id: UUID | None = Field(default=None, unique=True)
    """Changes with the credential, which locks out sockets opened with the previous one."""
    controller_credential_hash: str | None = Field(default=None, unique=True)
    controller_socket_id: str | None = None
    """The socket of the last heartbeat. The closing of an older socket changes nothing."""
    online: bool = False
    last_seen_at: datetime | None = None
    door_position: DoorPosition = Field(
        default=DoorPosition.UNKNOWN, sa_type=create_enum_type(DoorPosition)
    )
    created_at: datetime
