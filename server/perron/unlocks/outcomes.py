"""Changes to an access log row, and what follows from each."""

from perron.auth.members import list_resident_ids
from perron.context import Transaction
from perron.models.unlock_event import UnlockEvent, UnlockReason
from perron.realtime import rooms
from perron.realtime.events import FeedUpdateEvent
from perron.unlocks.code_uses import adjust_code_uses, announce_code_opening
from perron.unlocks.requests import get_result


async def settle_event(
    transaction: Transaction, event: UnlockEvent, reason: UnlockReason | None
) -> None:
    """Apply an acknowledgement or a timeout to the locked `event`. A repeat changes nothing."""
    was_pending = event.pending_until is not None
    is_late_acknowledgement = (
        event.reason == UnlockReason.NO_ACKNOWLEDGEMENT and reason != event.reason
    )
    if not was_pending and not is_late_acknowledgement:
        return

    event.result = get_result(reason)
    event.reason = reason
    event.pending_until = None
    if event.code_id and was_pending and reason is not None:
        await adjust_code_uses(transaction, event.code_id, -1)
    elif event.code_id and not was_pending and reason is None:
        await adjust_code_uses(transaction, event.code_id, +1)
    await announce_outcome(transaction, event)


async def announce_outcome(transaction: Transaction, event: UnlockEvent) -> None:
    user_ids = []
    # The notice carries the building's id, which a non-member must not learn.
    if event.actor_user_id and event.reason != UnlockReason.NOT_A_MEMBER:
        user_ids.append(event.actor_user_id)
    if event.unit_id:
        user_ids += await list_resident_ids(transaction.session, event.unit_id)
    transaction.emit(
        FeedUpdateEvent(building_id=event.building_id),
        rooms.get_managers_room(event.building_id),
        *map(rooms.get_user_room, user_ids),
    )
    if event.code_id and event.reason is None:
        await announce_code_opening(transaction, event)
