"""Messages exchanged with a door controller. docs/controller-protocol.md is the reference."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from perron.core.schemas import EpochMs, WireModel

# The most that fits the alert's 32-bit column of seconds.
MAX_OPEN_DURATION_MS = (2**31 - 1) * 1000


class CommandAcknowledgement(WireModel):
    command_id: UUID
    result: Literal["opened", "expired", "clock_unknown"]


class DatedReport(WireModel):
    occurred_at_ms: EpochMs | None
    """Null if the controller could not tell the time."""


class AnomalyReport(DatedReport):
    anomaly_id: UUID
    kind: Literal["forced_open", "held_open", "loitering", "tailgating", "repeated_failed_codes"]


class DoorClosedReport(WireModel):
    anomaly_id: UUID
    open_duration_ms: int = Field(ge=0, le=MAX_OPEN_DURATION_MS)


class OfflineEntryReport(DatedReport):
    """A code entered while offline. The door opened if `refusal_reason` is null."""

    request_id: UUID
    code_id: UUID | None
    refusal_reason: (
        Literal[
            "code_unknown",
            "code_not_yet_valid",
            "code_expired",
            "code_used",
            "keypad_locked",
            "controller_offline",
        ]
        | None
    )
    locked_until_ms: EpochMs | None = None
    """Set if this entry locked the keypad."""


class LockoutRule(WireModel):
    failure_count: int
    window_ms: int
    lock_ms: int


class Lockout(WireModel):
    short_rule: LockoutRule
    long_rule: LockoutRule
    failure_times_ms: list[int]
    locked_until_ms: int
    """The end of the latest lock, or 0."""


class CachedCode(WireModel):
    code_id: UUID
    code_hash: str
    valid_from_ms: int
    valid_until_ms: int
    remaining_uses: int


class CodeCache(WireModel):
    key: str = Field(repr=False)
    expires_at_ms: int
    codes: list[CachedCode]
    lockout: Lockout


class CodeCacheReply(WireModel):
    cache: CodeCache | None
    """Null tells the controller to erase its cache."""
