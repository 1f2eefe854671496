from fastapi import APIRouter

from perron.auth.dependencies import Context, CurrentKiosk, CurrentUser
from perron.calls import current_calls
from perron.calls.schemas import KioskCall, ResidentCall

router = APIRouter(tags=["calls"])


@router.get("/me/calls/current")
async def list_current_calls(context: Context, caller: CurrentUser) -> list[ResidentCall]:
    """List the calls in progress to the caller's units, oldest first, except those declined."""
    return await current_calls.list_resident_calls(context, caller)


@router.get("/kiosk/calls/current")
async def get_current_kiosk_call(context: Context, caller: CurrentKiosk) -> KioskCall | None:
    """Return the kiosk's call in progress, or null."""
    return await current_calls.find_kiosk_call(context, caller)
