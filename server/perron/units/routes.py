from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from perron.auth.dependencies import Context, CurrentManager
from perron.auth.schemas import UnitReference
from perron.units import service
from perron.units.schemas import NewUnit, UnitChanges, UnitSummary

router = APIRouter(prefix="/buildings/{building_id}/units", tags=["units"])


@router.get("")
async def list_units(context: Context, manager: CurrentManager) -> list[UnitSummary]:
    """Return every unit in natural order: 2 before 10."""
    return await service.list_units(context, manager.building.id)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_unit(context: Context, manager: CurrentManager, body: NewUnit) -> UnitReference:
    unit = await service.create_unit(context, manager.building.id, body)
    return UnitReference.model_validate(unit)


@router.patch("/{unit_id}", status_code=HTTPStatus.NO_CONTENT)
async def update_unit(
    context: Context, manager: CurrentManager, unit_id: UUID, body: UnitChanges
) -> None:
    await service.update_unit(context, manager.building.id, unit_id, body)


@router.delete("/{unit_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_unit(context: Context, manager: CurrentManager, unit_id: UUID) -> None:
    await service.delete_unit(context, manager.building.id, unit_id)
