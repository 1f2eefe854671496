"""Opening of a door.

Call `record_request` or `record_refusal` in the transaction that authorizes the request, and
`execute_request` after it has committed.
"""

from dataclasses import dataclass
from uuid import UUID

from perron.context import AppContext, Transaction
from perron.core.clock import to_epoch_ms
from perron.core.errors import ConflictError
from perron.core.metrics import UNLOCKS
from perron.core.rows import insert_new_row
from perron.models.unlock_event import UnlockEvent, UnlockMethod, UnlockReason
from perron.realtime.rooms import get_controller_room
from perron.unlocks.code_uses import adjust_code_uses
from perron.unlocks.notices import notify_visitor_activity
from perron.unlocks.outcomes import announce_outcome
from perron.unlocks.requests import UnlockRequest, build_event, get_result
from perron.unlocks.schemas import UnlockCommandEvent, UnlockReply
from perron.unlocks.waiting import poll_outcome, subscribe_to_outcome, wait_for_outcome


@dataclass(frozen=True)
class RecordedRequest:
    event: UnlockEvent
    controller_id: UUID | None = None
    """The recipient of the command. None for a refusal or a repeat, which send nothing."""
    is_repeat: bool = False


async def record_request(transaction: Transaction, request: UnlockRequest) -> RecordedRequest:
    """Log an authorized request.

    The caller has reserved one use of `request.access_code`; it is returned unless the door opens.
    """
    context = transaction.context
    if reason := _find_refusal_reason(context, request):
        recorded = await record_refusal(transaction, request, reason)
    else:
        event = build_event(request, UnlockReason.NO_ACKNOWLEDGEMENT, context.clock.get_time())
        latest_deadline = context.clock.get_time_after(context.settings.unlock_timeout_seconds)
        event.pending_until = min(request.deadline, latest_deadline)
        recorded = await _store_event(transaction, event, request.entry_point.controller_id)

    if request.access_code and recorded.controller_id is None:
        await adjust_code_uses(transaction, request.access_code.id, -1)
    return recorded


async def record_refusal(
    transaction: Transaction, request: UnlockRequest, reason: UnlockReason
) -> RecordedRequest:
    """Log a refusal. A repeated request id keeps the outcome that it already has."""
    event = build_event(request, reason, transaction.context.clock.get_time())
    recorded = await _store_event(transaction, event, controller_id=None)
    if not recorded.is_repeat:
        await announce_outcome(transaction, event)
    return recorded


async def find_code_request(
    transaction: Transaction, request_id: UUID, entry_point_id: UUID
) -> RecordedRequest | None:
    """Return the earlier code entry of `request_id`, so that a repeat reserves no use."""
    event = await transaction.session.get(UnlockEvent, request_id)
    if event and (event.entry_point_id, event.method) == (entry_point_id, UnlockMethod.CODE):
        return RecordedRequest(event, is_repeat=True)
    return None


async def execute_request(context: AppContext, recorded: RecordedRequest) -> UnlockReply:
    """Send the command, if there is one, and wait for the outcome until the deadline."""
    open_duration_ms = round(context.settings.door_open_seconds * 1000)
    reason = await _send_and_wait(context, recorded, open_duration_ms)
    result = get_result(reason)
    if not recorded.is_repeat:
        UNLOCKS.labels(recorded.event.method, result).inc()
    return UnlockReply(
        result=result, reason=reason, open_duration_ms=open_duration_ms if reason is None else 0
    )


async def _send_and_wait(
    context: AppContext, recorded: RecordedRequest, open_duration_ms: int
) -> UnlockReason | None:
    event = recorded.event
    if event.pending_until is None:
        return event.reason
    if recorded.controller_id is None:
        # A repeat sends no command, so it learns the outcome from the row alone.
        return await poll_outcome(context, event.id, event.pending_until)

    command = UnlockCommandEvent(
        command_id=event.id,
        deadline_ms=to_epoch_ms(event.pending_until),
        open_duration_ms=open_duration_ms,
        code_id=event.code_id,
    )
    with subscribe_to_outcome(context, recorded.controller_id, event.id) as outcome:
        await context.events.emit(command, [get_controller_room(recorded.controller_id)])
        return await wait_for_outcome(context, outcome, event.id, event.pending_until)


def _find_refusal_reason(context: AppContext, request: UnlockRequest) -> UnlockReason | None:
    if not request.entry_point.enabled:
        return UnlockReason.ENTRY_POINT_DISABLED
    if request.deadline <= context.clock.get_time():
        return UnlockReason.REQUEST_EXPIRED
    if not request.entry_point.online or request.entry_point.controller_id is None:
        return UnlockReason.CONTROLLER_OFFLINE
    return None


async def _store_event(
    transaction: Transaction, event: UnlockEvent, controller_id: UUID | None
) -> RecordedRequest:
    if await insert_new_row(transaction.session, event):
        if event.method == UnlockMethod.CODE:
            await notify_visitor_activity(transaction, event.entry_point_id)
        return RecordedRequest(event, controller_id)

    original = await transaction.session.get_one(UnlockEvent, event.id)
    if _get_origin(original) != _get_origin(event):
        raise ConflictError(f"requestId {event.id} belongs to another request")
    return RecordedRequest(original, is_repeat=True)


def _get_origin(event: UnlockEvent) -> tuple[UUID, UnlockMethod, UUID | None]:
    return event.entry_point_id, event.method, event.actor_user_id
