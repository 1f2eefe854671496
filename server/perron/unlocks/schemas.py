from uuid import UUID

from perron.core.messaging import ServerEvent
from perron.core.schemas import EpochMs, WireModel
from perron.models.unlock_event import UnlockReason, UnlockResult


class UnlockPayload(WireModel):
    request_id: UUID
    entry_point_id: UUID
    deadline_ms: EpochMs


class UnlockReply(WireModel):
    result: UnlockResult
    reason: UnlockReason | None
    open_duration_ms: int
    """How long the door stays unlocked. Zero unless `result` is `success`."""


class UnlockCommandEvent(ServerEvent):
    """Tells a controller to pulse its relay, once, unless `deadline_ms` has passed."""

    event_name = "controller:unlock"
    command_id: UUID
    deadline_ms: EpochMs
    open_duration_ms: int
    code_id: UUID | None


class VisitorActivityEvent(ServerEvent):
    """Tells a controller that the person at its door is not loitering for `duration_ms`."""

    event_name = "controller:visitor-activity"
    duration_ms: int


class CodesChangedEvent(ServerEvent):
    """Tells a controller to fetch its offline code cache again."""

    event_name = "controller:codes-changed"
