from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from perron.access_codes import creation, listing, redemption, revocation
from perron.access_codes.schemas import (
    AccessCodeCreate,
    AccessCodeDetail,
    AccessCodePage,
    AccessCodeQuery,
    CodeEntry,
    CodeEntryResult,
    CreatedAccessCode,
)
from perron.auth.dependencies import Context, CurrentKiosk, CurrentMember

router = APIRouter(tags=["access_codes"])


@router.get("/buildings/{building_id}/access-codes")
async def list_access_codes(
    context: Context, member: CurrentMember, query: Annotated[AccessCodeQuery, Query()]
) -> AccessCodePage:
    """List the caller's codes. All active ones lead the first page; `limit` pages the rest."""
    return await listing.list_codes(context, member, query)


@router.post("/buildings/{building_id}/access-codes", status_code=HTTPStatus.CREATED)
async def create_access_code(
    context: Context, member: CurrentMember, body: AccessCodeCreate, response: Response
) -> CreatedAccessCode:
    response.headers["Cache-Control"] = "no-store"
    return await creation.create_code(context, member, body)


@router.get("/buildings/{building_id}/access-codes/{code_id}")
async def get_access_code(
    context: Context, member: CurrentMember, code_id: UUID
) -> AccessCodeDetail:
    return await listing.get_code(context, member, code_id)


@router.post("/buildings/{building_id}/access-codes/{code_id}/revoke")
async def revoke_access_code(
    context: Context, member: CurrentMember, code_id: UUID
) -> AccessCodeDetail:
    """Revoke the code at once. A code that is no longer active keeps its status."""
    return await revocation.revoke_code(context, member, code_id)


@router.post("/kiosk/code-entries")
async def submit_code_entry(
    context: Context, caller: CurrentKiosk, body: CodeEntry
) -> CodeEntryResult:
    """Open the kiosk's door if the code is valid. A repeated `requestId` has no further effect."""
    return await redemption.redeem_code(context, caller.entry_point, body)
