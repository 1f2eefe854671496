from datetime import datetime
from uuid import UUID

from perron.core.pagination import Page, PageQuery
from perron.core.schemas import WireModel
from perron.core.time_zones import WallClock
from perron.models.access_code import AccessCodeCategory
from perron.models.base import Language
from perron.models.unlock_event import UnlockMethod, UnlockReason, UnlockResult


class AccessLogFilter(WireModel):
    """`start` is inclusive and `end` exclusive. Both are times on the building's clocks."""

    start: WallClock | None = None
    end: WallClock | None = None
    entry_point_id: UUID | None = None


class AccessLogQuery(AccessLogFilter, PageQuery):
    pass


class AccessLogExportQuery(AccessLogFilter):
    language: Language = Language.ENGLISH


class AccessLogEntry(WireModel):
    id: UUID
    at: datetime
    entry_point_name: str
    method: UnlockMethod
    result: UnlockResult
    reason: UnlockReason | None
    actor_name: str | None
    """The user who unlocked, or who created the code."""
    unit_label: str | None
    code_category: AccessCodeCategory | None
    was_offline: bool


class AccessLogPage(Page[AccessLogEntry]):
    pass
