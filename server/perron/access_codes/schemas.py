from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from perron.core.pagination import Page, PageQuery
from perron.core.schemas import EpochMs, SingleLine, SixDigitCode, WireModel
from perron.core.time_zones import WallClock
from perron.models.access_code import AccessCodeCategory, AccessCodeStatus
from perron.models.entry_point import EntryPointKind

MAX_ACTIVE_CODES = 20
MAX_LABEL_LENGTH = 40
MAX_USES = 10
MAX_WINDOW_MINUTES = 7 * 24 * 60
MAX_ENTRY_POINTS = 200
MAX_ATTEMPT_NUMBER = 10_000


class DurationWindow(WireModel):
    """Starts when the server receives the request, whatever the phone's clock shows."""

    duration_minutes: int = Field(ge=1, le=MAX_WINDOW_MINUTES)


class WallClockWindow(WireModel):
    """Times on the building's clocks, without an offset. A null `validFrom` means now."""

    valid_from: WallClock | None
    valid_until: WallClock


class AccessCodeCreate(WireModel):
    request_id: UUID = Field(description="A retry repeats it, and replaces the earlier code.")
    attempt_number: int = Field(
        default=1, ge=1, le=MAX_ATTEMPT_NUMBER, description="Increases with each retry."
    )
    label: Annotated[str, StringConstraints(min_length=1, max_length=MAX_LABEL_LENGTH), SingleLine]
    category: AccessCodeCategory
    entry_point_ids: list[UUID] = Field(min_length=1, max_length=MAX_ENTRY_POINTS)
    window: DurationWindow | WallClockWindow
    max_uses: int = Field(ge=1, le=MAX_USES)


class AccessCodeEntryPointSummary(WireModel):
    id: UUID
    name: str
    kind: EntryPointKind


class AccessCodeUse(WireModel):
    id: UUID
    entry_point_name: str
    at: datetime


class AccessCodeDetail(WireModel):
    id: UUID
    label: str
    category: AccessCodeCategory
    status: AccessCodeStatus
    entry_points: list[AccessCodeEntryPointSummary]
    valid_from: datetime
    valid_until: datetime
    max_uses: int
    uses: int
    use_history: list[AccessCodeUse] = Field(description="Newest first.")
    revoked_at: datetime | None
    created_at: datetime


class CreatedAccessCode(WireModel):
    code: str = Field(description="The six digits. No other response holds them.")
    access_code: AccessCodeDetail


class AccessCodeQuery(PageQuery):
    status: AccessCodeStatus | None = None


class AccessCodePage(Page[AccessCodeDetail]):
    active_limit: int


class CodeEntry(WireModel):
    request_id: UUID
    code: SixDigitCode = Field(repr=False)
    deadline_ms: EpochMs


class CodeEntryOutcome(StrEnum):
    OPENED = "opened"
    NOT_VALID = "not_valid"
    NO_RESPONSE = "no_response"
    LOCKED = "locked"


class CodeEntryResult(WireModel):
    """It omits the reason for a refusal, which would help someone who is guessing."""

    outcome: CodeEntryOutcome
    open_duration_ms: int | None = None
    locked_until_ms: EpochMs | None = None
