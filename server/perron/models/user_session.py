from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from perron.models.base import Record, create_enum_type


class DevicePlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class SessionEndReason(StrEnum):
    SIGNED_OUT = "signed_out"
    SIGNED_OUT_REMOTELY = "signed_out_remotely"
    MEMBERSHIP_REMOVED = "membership_removed"
    TOKEN_REUSED = "token_reused"
    EXPIRED = "expired"


class UserSession(Record, table=True):
    """One signed-in device. An ended session is kept so that the device can learn the reason."""

    __tablename__ = "user_sessions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    device_name: str
    platform: DevicePlatform = Field(sa_type=create_enum_type(DevicePlatform))
    token_generation: int = 0
    """Incremented by each refresh."""
    confirmed_generation: int = 0
    """The newest generation that the device has used, and therefore received."""
    created_at: datetime
    refreshed_at: datetime
    ended_at: datetime | None = None
    end_reason: SessionEndReason | None = Field(
        default=None, sa_type=create_enum_type(SessionEndReason)
    )
