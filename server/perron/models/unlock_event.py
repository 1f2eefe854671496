from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from perron.models.base import Record, create_enum_type


class UnlockMethod(StrEnum):
    APP = "app"
    CALL = "call"
    CODE = "code"


class UnlockResult(StrEnum):
    SUCCESS = "success"
    DENIED = "denied"
    FAILED = "failed"


class UnlockReason(StrEnum):
    CONTROLLER_OFFLINE = "controller_offline"
    NO_ACKNOWLEDGEMENT = "no_acknowledgement"
    REQUEST_EXPIRED = "request_expired"
    ENTRY_POINT_DISABLED = "entry_point_disabled"
    NOT_A_MEMBER = "not_a_member"
    CALL_NOT_CONNECTED = "call_not_connected"
    CODE_UNKNOWN = "code_unknown"
    CODE_NOT_YET_VALID = "code_not_yet_valid"
    CODE_EXPIRED = "code_expired"
    CODE_USED = "code_used"
    CODE_REVOKED = "code_revoked"
    CODE_WRONG_ENTRY_POINT = "code_wrong_entry_point"
    KEYPAD_LOCKED = "keypad_locked"


class UnlockEvent(Record, table=True):
    """An access log row. It copies names and has no foreign key to rows that it outlives."""

    __tablename__ = "unlock_events"
    __table_args__ = (
        Index(None, "building_id", "at", "id"),
        Index(None, "entry_point_id", "at", "id"),
        Index(None, "unit_id", "at", "id"),
        Index(None, "actor_user_id", "building_id", "at", "id"),
    )

    building_id: UUID = Field(foreign_key="buildings.id", ondelete="CASCADE")
    entry_point_id: UUID
    entry_point_name: str
    method: UnlockMethod = Field(sa_type=create_enum_type(UnlockMethod))
    actor_user_id: UUID | None = None
    actor_name: str | None = None
    unit_id: UUID | None = None
    unit_label: str | None = None
    code_id: UUID | None = Field(default=None, index=True)
    result: UnlockResult = Field(sa_type=create_enum_type(UnlockResult))
    reason: UnlockReason | None = Field(default=None, sa_type=create_enum_type(UnlockReason))
    at: datetime
