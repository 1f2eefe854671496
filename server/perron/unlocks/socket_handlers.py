from uuid import UUID

from perron.auth.socket_callers import get_session_id
from perron.context import AppContext
from perron.realtime.socket_router import SocketRouter
from perron.unlocks.app_unlock import unlock_from_app
from perron.unlocks.schemas import UnlockPayload, UnlockReply

socket_router = SocketRouter()


@socket_router.on_event("unlock", get_session_id)
async def unlock_entry_point(
    context: AppContext, session_id: UUID, payload: UnlockPayload
) -> UnlockReply:
    return await unlock_from_app(context, session_id, payload)
