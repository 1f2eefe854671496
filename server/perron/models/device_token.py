from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from perron.models.base import Record, create_enum_type
from perron.models.user_session import DevicePlatform


class DeviceToken(Record, table=True):
    """A session's push registration and preferences. It is deleted when the session ends."""

    __tablename__ = "device_tokens"
    __table_args__ = (
        Index("ix_device_tokens_held", "id", postgresql_where=text("held_arrival_count > 0")),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", unique=True)
    platform: DevicePlatform = Field(sa_type=create_enum_type(DevicePlatform))
    token: str | None = Field(default=None, index=True)
    voip_token: str | None = Field(default=None, index=True)
    time_zone: str
    calls: bool = True
    arrivals: bool = True
    anomalies: bool | None = None
    """Null until the user chooses, which means on in the buildings that they manage."""
    dnd_start: str | None = None
    """`HH:MM` in `time_zone`. Null, with `dnd_end`, when do-not-disturb is off."""
    dnd_end: str | None = None
    held_arrival_count: int = 0
    """Arrivals held back by do-not-disturb since the last summary."""
    held_building_id: UUID | None = None
    """The building of the newest held arrival, which the summary opens."""
