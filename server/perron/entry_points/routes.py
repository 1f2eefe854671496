from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from perron.auth.dependencies import Context, CurrentManager, CurrentMember
from perron.entry_points import deletion, service
from perron.entry_points.schemas import (
    ControllerCredential,
    EntryPointChanges,
    EntryPointSummary,
    EntryPointUsage,
    NewEntryPoint,
)

router = APIRouter(prefix="/buildings/{building_id}/entry-points", tags=["entry points"])


@router.get("")
async def list_entry_points(context: Context, member: CurrentMember) -> list[EntryPointSummary]:
    return await service.list_entry_points(context, member)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_entry_point(
    context: Context, manager: CurrentManager, body: NewEntryPoint
) -> EntryPointSummary:
    return await service.create_entry_point(context, manager, body)


@router.patch("/{entry_point_id}")
async def update_entry_point(
    context: Context, manager: CurrentManager, entry_point_id: UUID, body: EntryPointChanges
) -> EntryPointSummary:
    return await service.update_entry_point(context, manager, entry_point_id, body)


@router.get("/{entry_point_id}/usage")
async def get_entry_point_usage(
    context: Context, manager: CurrentManager, entry_point_id: UUID
) -> EntryPointUsage:
    return await deletion.get_usage(context, manager.building.id, entry_point_id)


@router.delete("/{entry_point_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_entry_point(
    context: Context, manager: CurrentManager, entry_point_id: UUID
) -> None:
    await deletion.delete_entry_point(context, manager.building.id, entry_point_id)


@router.post("/{entry_point_id}/controller", status_code=HTTPStatus.CREATED)
async def enrol_controller(
    context: Context, manager: CurrentManager, entry_point_id: UUID
) -> ControllerCredential:
    """Issue a credential that is shown only once. The previous controller is disconnected."""
    credential = await service.issue_controller_credential(
        context, manager.building.id, entry_point_id
    )
    return ControllerCredential(credential=credential)
