"""Socket events that every kind of peer uses."""

from perron.context import AppContext
from perron.core.clock import to_epoch_ms
from perron.core.schemas import EmptyPayload, EpochMs, WireModel
from perron.realtime.socket_router import SocketPeer, SocketRouter

socket_router = SocketRouter()


class ClockSyncReply(WireModel):
    server_time_ms: EpochMs


async def accept_any_peer(_context: AppContext, peer: SocketPeer) -> SocketPeer:
    """Skip the database check: the time is public, and a query would skew the measurement."""
    return peer


@socket_router.on_event("clock:sync", accept_any_peer)
async def sync_clock(
    context: AppContext, caller: SocketPeer, payload: EmptyPayload
) -> ClockSyncReply:
    return ClockSyncReply(server_time_ms=to_epoch_ms(context.clock.get_time()))
