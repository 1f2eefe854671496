from perron.auth.callers import UserCaller
from perron.auth.socket_callers import load_user_caller
from perron.context import AppContext
from perron.realtime.socket_router import SocketRouter
from perron.unlocks.app_unlock import unlock_from_app
from perron.unlocks.schemas import UnlockPayload, UnlockReply

socket_router = SocketRouter()


@socket_router.on_event("unlock", load_user_caller)
async def unlock_entry_point(
    context: AppContext, caller: UserCaller, payload: UnlockPayload
) -> UnlockReply:
    return await unlock_from_app(context, caller, payload)
