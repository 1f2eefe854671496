from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from perron.auth.dependencies import Context, CurrentManager
from perron.memberships import residents
from perron.memberships.schemas import ResidentInvitation, ResidentMove, ResidentSummary

router = APIRouter(prefix="/buildings/{building_id}/residents", tags=["residents"])


@router.get("")
async def list_residents(context: Context, manager: CurrentManager) -> list[ResidentSummary]:
    """Return every invited and active resident, in the natural order of their units."""
    return await residents.list_residents(context, manager.building.id)


@router.post("", status_code=HTTPStatus.CREATED)
async def invite_resident(
    context: Context, manager: CurrentManager, body: ResidentInvitation
) -> ResidentSummary:
    return await residents.invite_resident(context, manager.building.id, body)


@router.post("/{resident_id}/invitation", status_code=HTTPStatus.NO_CONTENT)
async def resend_invitation(context: Context, manager: CurrentManager, resident_id: UUID) -> None:
    await residents.resend_invitation(context, manager.building.id, resident_id)


@router.patch("/{resident_id}", status_code=HTTPStatus.NO_CONTENT)
async def move_resident(
    context: Context, manager: CurrentManager, resident_id: UUID, body: ResidentMove
) -> None:
    await residents.move_resident(context, manager.building.id, resident_id, body.unit_label)


@router.delete("/{resident_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_resident(context: Context, manager: CurrentManager, resident_id: UUID) -> None:
    await residents.remove_resident(context, manager.building.id, resident_id)
