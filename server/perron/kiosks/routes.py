from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from perron.auth.dependencies import (
    BearerToken,
    ClientAddress,
    Context,
    CurrentKiosk,
    CurrentManager,
)
from perron.kiosks import management, pairing, tablet
from perron.kiosks.schemas import (
    DirectoryEntry,
    KioskConfiguration,
    KioskPairing,
    KioskPinChange,
    KioskRename,
    ManagedKiosk,
    PairingCodeCheck,
    PairingProgress,
    PairingRequest,
    PendingPairing,
)

router = APIRouter(tags=["kiosks"])


@router.post("/kiosk/pairing", status_code=HTTPStatus.CREATED)
async def request_pairing_code(
    context: Context, client_address: ClientAddress, body: PairingRequest
) -> PendingPairing:
    return await pairing.start_pairing(context, body.identity_public_key, client_address)


@router.get("/kiosk/pairing")
async def get_pairing_progress(context: Context, credential: BearerToken) -> PairingProgress:
    return PairingProgress(status=await pairing.get_pairing_status(context, credential))


@router.delete("/kiosk/pairing", status_code=HTTPStatus.NO_CONTENT)
async def revoke_kiosk_credential(context: Context, credential: BearerToken) -> None:
    await pairing.revoke_credential(context, credential)


@router.get("/kiosk")
async def get_kiosk_configuration(context: Context, caller: CurrentKiosk) -> KioskConfiguration:
    return await tablet.load_configuration(context, caller)


@router.get("/kiosk/directory")
async def list_directory_entries(context: Context, caller: CurrentKiosk) -> list[DirectoryEntry]:
    return await tablet.list_directory_entries(context, caller.building.id)


@router.get("/buildings/{building_id}/kiosks")
async def list_kiosks(context: Context, manager: CurrentManager) -> list[ManagedKiosk]:
    return await management.list_kiosks(context, manager.building)


@router.post("/buildings/{building_id}/pairing-code-checks", status_code=HTTPStatus.NO_CONTENT)
async def check_pairing_code(
    context: Context, manager: CurrentManager, body: PairingCodeCheck
) -> None:
    await pairing.check_pairing_code(context, manager, body.pairing_code)


@router.post("/buildings/{building_id}/kiosks", status_code=HTTPStatus.CREATED)
async def pair_kiosk(context: Context, manager: CurrentManager, body: KioskPairing) -> ManagedKiosk:
    return await pairing.complete_pairing(context, manager, body)


@router.patch("/buildings/{building_id}/kiosks/{kiosk_id}", status_code=HTTPStatus.NO_CONTENT)
async def rename_kiosk(
    context: Context, manager: CurrentManager, kiosk_id: UUID, body: KioskRename
) -> None:
    await management.rename_kiosk(context, manager.building, kiosk_id, body.name)


@router.put("/buildings/{building_id}/kiosks/{kiosk_id}/pin", status_code=HTTPStatus.NO_CONTENT)
async def change_kiosk_pin(
    context: Context, manager: CurrentManager, kiosk_id: UUID, body: KioskPinChange
) -> None:
    await management.change_pin(context, manager.building, kiosk_id, body.pin)


@router.delete(
    "/buildings/{building_id}/kiosks/{kiosk_id}/keypad-lock", status_code=HTTPStatus.NO_CONTENT
)
async def clear_keypad_lock(context: Context, manager: CurrentManager, kiosk_id: UUID) -> None:
    await management.clear_keypad_lock(context, manager.building, kiosk_id)


@router.delete("/buildings/{building_id}/kiosks/{kiosk_id}", status_code=HTTPStatus.NO_CONTENT)
async def unpair_kiosk(context: Context, manager: CurrentManager, kiosk_id: UUID) -> None:
    await management.unpair_kiosk(context, manager.building, kiosk_id)
