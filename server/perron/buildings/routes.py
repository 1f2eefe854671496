from fastapi import APIRouter

from perron.auth.dependencies import Context, CurrentManager
from perron.buildings import service
from perron.buildings.schemas import BuildingSettings

router = APIRouter(prefix="/buildings/{building_id}/settings", tags=["buildings"])


@router.get("")
async def get_building_settings(manager: CurrentManager) -> BuildingSettings:
    return BuildingSettings.model_validate(manager.building)


@router.put("")
async def save_building_settings(
    context: Context, manager: CurrentManager, body: BuildingSettings
) -> BuildingSettings:
    await service.save_settings(context, manager.building.id, body)
    return body
