from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from perron.auth import profile, sessions, sign_in
from perron.auth.dependencies import ClientAddress, Context, CurrentUser
from perron.auth.schemas import (
    Profile,
    ProfileUpdate,
    RefreshRequest,
    SignedInDevice,
    SignInCodeRequest,
    SignInResult,
    SignInVerification,
    TokenPair,
)

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code", status_code=HTTPStatus.NO_CONTENT)
async def request_sign_in_code(
    context: Context, client_address: ClientAddress, body: SignInCodeRequest
) -> None:
    await sign_in.send_sign_in_code(context, body, client_address)


@router.post("/auth/verify")
async def verify_sign_in_code(
    context: Context, client_address: ClientAddress, body: SignInVerification
) -> SignInResult:
    return await sign_in.verify_sign_in_code(context, body, client_address)


@router.post("/auth/refresh")
async def refresh_tokens(context: Context, body: RefreshRequest) -> TokenPair:
    return await sessions.rotate_tokens(context, body.refresh_token)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(context: Context, caller: CurrentUser) -> None:
    await sessions.sign_out_session(context, caller, caller.user_session.id)


@router.get("/me")
async def get_profile(context: Context, caller: CurrentUser) -> Profile:
    return profile.build_profile(context, caller)


@router.patch("/me")
async def update_profile(context: Context, caller: CurrentUser, body: ProfileUpdate) -> Profile:
    return await profile.save_profile(context, caller, body)


@router.get("/me/sessions")
async def list_signed_in_devices(context: Context, caller: CurrentUser) -> list[SignedInDevice]:
    return await sessions.list_signed_in_devices(context, caller)


@router.delete("/me/sessions/{session_id}", status_code=HTTPStatus.NO_CONTENT)
async def sign_out_device(context: Context, caller: CurrentUser, session_id: UUID) -> None:
    await sessions.sign_out_session(context, caller, session_id)
