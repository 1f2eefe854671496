"""Typed FastAPI dependencies for routes."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from perron.auth.callers import KioskCaller, Member, UserCaller
from perron.auth.device_authentication import authenticate_kiosk
from perron.auth.user_authentication import authenticate_access_token
from perron.context import AppContext
from perron.core.errors import UnauthorizedError

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def get_client_address(request: Request) -> str:
    """Uvicorn has already applied X-Forwarded-For if the peer is a trusted proxy."""
    return request.client.host if request.client else "unknown"


async def get_bearer_token(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if authorization is None:
        raise UnauthorizedError("The Authorization header needs a bearer token")
    return authorization.credentials


Context = Annotated[AppContext, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]
BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_user(context: Context, token: BearerToken) -> UserCaller:
    return await authenticate_access_token(context, token)


async def get_current_kiosk(context: Context, token: BearerToken) -> KioskCaller:
    return await authenticate_kiosk(context, token)


CurrentUser = Annotated[UserCaller, Depends(get_current_user)]
CurrentKiosk = Annotated[KioskCaller, Depends(get_current_kiosk)]


async def get_current_member(caller: CurrentUser, building_id: UUID) -> Member:
    return caller.require_member(building_id)


async def get_current_manager(caller: CurrentUser, building_id: UUID) -> Member:
    return caller.require_manager(building_id)


CurrentMember = Annotated[Member, Depends(get_current_member)]
CurrentManager = Annotated[Member, Depends(get_current_manager)]
