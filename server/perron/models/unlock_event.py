from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Index, or_, text
from sqlmodel import Field, col

from perron.models.access_code import AccessCodeCategory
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
    """An access log row, whose id is the request id.

    It copies names and has no foreign key to rows that it outlives.
    """

    __tablename__ = "unlock_events"
    __table_args__ = (
        Index(None, "building_id", "at", "id"),
        Index(None, "entry_point_id", "at", "id"),
        Index(None, "unit_id", "at", "id"),
        Index(None, "actor_user_id", "building_id", "at", "id"),
        Index(None, "pending_until", postgresql_where=text("pending_until IS NOT NULL")),
    )

    building_id: UUID = Field(foreign_key="buildings.id", ondelete="CASCADE")
    entry_point_id: UUID
    entry_point_name: str
    method: UnlockMethod = Field(sa_type=create_enum_type(UnlockMethod))
    actor_user_id: UUID | None = None
    """The user who unlocked, or who created the code."""
    actor_name: str | None = None
    unit_id: UUID | None = None
    unit_label: str | None = None
    code_id: UUID | None = Field(default=None, index=True)
    code_label: str | None = None
    code_category: AccessCodeCategory | None = Field(
        default=None, sa_type=create_enum_type(AccessCodeCategory)
    )
    result: UnlockResult = Field(sa_type=create_enum_type(UnlockResult))
    reason: UnlockReason | None = Field(default=None, sa_type=create_enum_type(UnlockReason))
    was_offline: bool = False
    """Whether the controller decided without the server, and reported afterwards."""
    pending_until: datetime | None = None
    """The command's deadline, while its acknowledgement is awaited.

    `result` is `failed` meanwhile, so the row is truthful even if the waiting process dies.
    """
    at: datetime


def build_settled_condition(now: datetime) -> ColumnElement[bool]:
    """Exclude the rows whose acknowledgement is still awaited."""
    pending_until = col(UnlockEvent.pending_until)
    return or_(pending_until.is_(None), pending_until <= now)
