from fastapi import APIRouter

from perron.auth.dependencies import Context, CurrentMember
from perron.entry_points import service
from perron.entry_points.schemas import EntryPointSummary

router = APIRouter(prefix="/buildings/{building_id}/entry-points", tags=["entry points"])


@router.get("")
async def list_entry_points(context: Context, member: CurrentMember) -> list[EntryPointSummary]:
    return await service.list_entry_points(context, member)
