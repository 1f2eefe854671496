from http import HTTPStatus

from fastapi import APIRouter

from perron.auth.dependencies import Context, CurrentUser
from perron.devices import service
from perron.devices.schemas import (
    DeviceRegistration,
    NotificationPreferencesUpdate,
    RegisteredDevice,
    ScheduledRing,
)

router = APIRouter(prefix="/me/device", tags=["devices"])


@router.put("")
async def register_device(
    context: Context, caller: CurrentUser, body: DeviceRegistration
) -> RegisteredDevice:
    return await service.register_device(context, caller, body)


@router.patch("/preferences")
async def update_notification_preferences(
    context: Context, caller: CurrentUser, body: NotificationPreferencesUpdate
) -> RegisteredDevice:
    return await service.save_preferences(context, caller, body)


@router.post("/test-ring", status_code=HTTPStatus.ACCEPTED)
async def schedule_test_ring(context: Context, caller: CurrentUser) -> ScheduledRing:
    return await service.schedule_test_ring(context, caller)
