from fastapi import APIRouter, UploadFile

from perron.auth.dependencies import Context, CurrentManager
from perron.resident_import import service
from perron.resident_import.schemas import ImportPlan

router = APIRouter(prefix="/buildings/{building_id}/resident-imports", tags=["residents"])


@router.post("/preview")
async def preview_resident_import(
    context: Context, manager: CurrentManager, file: UploadFile
) -> ImportPlan:
    """Return what importing the CSV file would do, and change nothing."""
    return await service.preview_import(context, manager.building.id, await file.read())


@router.post("")
async def import_residents(
    context: Context, manager: CurrentManager, file: UploadFile
) -> ImportPlan:
    return await service.apply_import(context, manager.building.id, await file.read())
