from http import HTTPStatus

from fastapi import APIRouter

from perron.auth.dependencies import Context, CurrentManager
from perron.buildings import service
from perron.buildings.schemas import BuildingSettings, BuildingSettingsChanges

router = APIRouter(prefix="/buildings/{building_id}/settings", tags=["buildings"])


@router.get("")
async def get_building_settings(manager: CurrentManager) -> BuildingSettings:
    return BuildingSettings.model_validate(manager.building)


@router.patch("", status_code=HTTPStatus.NO_CONTENT)
async def update_building_settings(
    context: Context, manager: CurrentManager, body: BuildingSettingsChanges
) -> None:
    await service.update_settings(context, manager.building.id, body)
