"""Socket events of a call. A peer id is the session id of a resident's device."""

from uuid import UUID

from perron.calls.schemas import EncryptedSignal, KioskCall, ResidentCall
from perron.core.messaging import ServerEvent
from perron.models.call import CallEndReason


class CallRingEvent(ServerEvent):
    event_name = "call:ring"
    call: ResidentCall


class CallTakenEvent(ServerEvent):
    """Sent to every device of the unit. The one that answered also gets a successful reply."""

    event_name = "call:taken"
    call_id: UUID


class CallAnsweredEvent(ServerEvent):
    """Sent to the kiosk."""

    event_name = "call:answered"
    call: KioskCall


class CallDeclinedEvent(ServerEvent):
    """Tells the kiosk to close the previews of a resident who declined."""

    event_name = "call:declined"
    call_id: UUID
    peer_ids: list[UUID]


class CallEndedEvent(ServerEvent):
    event_name = "call:ended"
    call_id: UUID
    reason: CallEndReason


class CallSignalEvent(ServerEvent):
    event_name = "call:signal"
    call_id: UUID
    peer_id: UUID
    signal: EncryptedSignal


class CallUnlockedEvent(ServerEvent):
    """Tells the kiosk that the resident opened its door."""

    event_name = "call:unlocked"
    call_id: UUID
    open_duration_ms: int
