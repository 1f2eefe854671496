from datetime import datetime
from typing import Literal
from uuid import UUID

from perron.alerts.schemas import AlertRead
from perron.core.schemas import WireModel
from perron.models.unlock_event import UnlockMethod, UnlockResult


class FeedAlert(AlertRead):
    kind: Literal["alert"] = "alert"


class FeedUnlock(WireModel):
    kind: Literal["unlock"] = "unlock"
    id: UUID
    entry_point_name: str
    method: UnlockMethod
    result: UnlockResult
    actor_name: str | None
    is_own: bool
    at: datetime


FeedItem = FeedAlert | FeedUnlock
