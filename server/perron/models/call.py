from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Column, Index, Uuid, text
from sqlmodel import Field

from perron.models.base import Record, create_enum_type


class CallState(StrEnum):
    RINGING = "ringing"
    CONNECTED = "connected"
    ENDED = "ended"
    MISSED = "missed"
    DECLINED = "declined"


class CallEndReason(StrEnum):
    NO_ANSWER = "no_answer"
    DECLINED = "declined"
    HUNG_UP = "hung_up"
    TIME_LIMIT = "time_limit"
    CONNECTION_LOST = "connection_lost"
    VERIFICATION_FAILED = "verification_failed"
    ACCESS_REVOKED = "access_revoked"


class Call(Record, table=True):
    __tablename__ = "calls"
    __table_args__ = (
        Index(None, "unit_id", "started_at"),
        Index("ix_calls_open", "unit_id", postgresql_where=text("ended_at IS NULL")),
        Index(
            "uq_calls_open_kiosk_id",
            "kiosk_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    building_id: UUID = Field(foreign_key="buildings.id", ondelete="CASCADE")
    kiosk_id: UUID | None = Field(foreign_key="kiosks.id", ondelete="SET NULL", index=True)
    unit_id: UUID | None = Field(foreign_key="units.id", ondelete="SET NULL")
    entry_point_id: UUID
    room_name: str
    """Identifies the call's media to the TURN server."""
    kiosk_public_key: str
    """The kiosk's half of the key exchange, for a device that missed the ring event."""
    kiosk_signature: str
    state: CallState = Field(sa_type=create_enum_type(CallState))
    end_reason: CallEndReason | None = Field(default=None, sa_type=create_enum_type(CallEndReason))
    declined_by: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False)
    )
    answered_by: UUID | None = Field(default=None, foreign_key="users.id", ondelete="SET NULL")
    answered_by_name: str | None = None
    answering_session_id: UUID | None = None
    started_at: datetime
    answered_at: datetime | None = None
    deadline_at: datetime
    """When a ringing call is missed, or a connected call reaches its maximum duration."""
    ended_at: datetime | None = None

    def is_in_progress(self, now: datetime) -> bool:
        """Check the deadline too, since the job that ends an overdue call can be late or lost."""
        return self.ended_at is None and now < self.deadline_at

    def get_state_at(self, now: datetime) -> CallState:
        if self.ended_at is not None or self.is_in_progress(now):
            return self.state
        return CallState.MISSED if self.state == CallState.RINGING else CallState.ENDED
