"""Messages exchanged with the server. docs/controller-protocol.md is the reference."""

from typing import ClassVar, Literal
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_OPEN_DURATION_MS = 30_000

CommandResult = Literal["opened", "expired", "clock_unknown"]
DoorPosition = Literal["open", "closed", "unknown"]
AnomalyKind = Literal[
    "forced_open", "held_open", "loitering", "tailgating", "repeated_failed_codes"
]
RefusalReason = Literal[
    "code_unknown",
    "code_not_yet_valid",
    "code_expired",
    "code_used",
    "keypad_locked",
    "controller_offline",
]


class Message(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class ClockReply(Message):
    server_time_ms: int


class HeartbeatReply(Message):
    interval_ms: int = Field(gt=0)
    passage_limit: int


class UnlockCommand(Message):
    command_id: UUID
    deadline_ms: int
    open_duration_ms: int = Field(gt=0, le=MAX_OPEN_DURATION_MS)
    code_id: UUID | None = None


class VisitorActivity(Message):
    duration_ms: int


class CodeEntry(Message):
    request_id: UUID = Field(default_factory=uuid4)
    code: str = Field(repr=False)
    deadline_ms: int


class LockoutRule(Message):
    failure_count: int
    window_ms: int
    lock_ms: int


class Lockout(Message):
    short_rule: LockoutRule
    long_rule: LockoutRule
    failure_times_ms: list[int]
    locked_until_ms: int


class CachedCode(Message):
    code_id: UUID
    code_hash: str
    valid_from_ms: int
    valid_until_ms: int
    remaining_uses: int


class CodeCache(Message):
    key: str = Field(repr=False)
    expires_at_ms: int
    codes: list[CachedCode]
    lockout: Lockout


class CodeCacheReply(Message):
    cache: CodeCache | None


class Report(Message):
    """A message that stays in the journal until the server has stored it."""

    event_name: ClassVar[str]


class Acknowledgement(Report):
    event_name = "controller:acknowledge"

    command_id: UUID
    result: CommandResult


class AnomalyReport(Report):
    event_name = "controller:anomaly"

    anomaly_id: UUID = Field(default_factory=uuid4)
    kind: AnomalyKind


class DoorClosedReport(Report):
    event_name = "controller:door-closed"

    anomaly_id: UUID
    open_duration_ms: int


class OfflineEntryReport(Report):
    """A code entered while offline. The door opened if `refusal_reason` is None."""

    event_name = "controller:offline-entry"

    request_id: UUID = Field(default_factory=uuid4)
    code_id: UUID | None = None
    refusal_reason: RefusalReason | None
    locked_until_ms: int | None = None
