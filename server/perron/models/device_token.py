from uuid import UUID

from sqlmodel import Field

from perron.models.base import Record, create_enum_type
from perron.models.user_session import DevicePlatform


class DeviceToken(Record, table=True):
    """A session's push registration. It is deleted when the session ends."""

    __tablename__ = "device_tokens"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", unique=True)
    platform: DevicePlatform = Field(sa_type=create_enum_type(DevicePlatform))
    token: str | None = None
