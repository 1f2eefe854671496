from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from perron.models.base import Record, create_enum_type


class CallState(StrEnum):
    RINGING = "ringing"
    CONNECTED = "connected"
    ENDED = "ended"
    MISSED = "missed"
    DECLINED = "declined"


class Call(Record, table=True):
    __tablename__ = "calls"
    __table_args__ = (Index(None, "unit_id", "started_at"),)

    building_id: UUID = Field(foreign_key="buildings.id", ondelete="CASCADE")
    kiosk_id: UUID | None = Field(foreign_key="kiosks.id", ondelete="SET NULL", index=True)
    unit_id: UUID | None = Field(foreign_key="units.id", ondelete="SET NULL")
    room_name: str
    state: CallState = Field(sa_type=create_enum_type(CallState))
    answered_by: UUID | None = Field(default=None, foreign_key="users.id", ondelete="SET NULL")
    started_at: datetime
    deadline_at: datetime
    """When a ringing call is missed, or a connected call reaches its maximum duration."""
    ended_at: datetime | None = None
