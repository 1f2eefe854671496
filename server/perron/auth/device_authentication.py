"""Loading of paired kiosks and enrolled controllers."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from perron.auth.callers import ControllerCaller, KioskCaller
from perron.context import AppContext
from perron.core.errors import UnauthorizedError
from perron.core.hashing import hash_credential
from perron.models.building import Building
from perron.models.entry_point import EntryPoint
from perron.models.kiosk import Kiosk, KioskStatus

KIOSK_CREDENTIAL_PREFIX = "kiosk_"
CONTROLLER_CREDENTIAL_PREFIX = "controller_"

# Built once, because they run for every request and socket event. A null parameter matches no row.
_SELECT_KIOSK = (
    select(Kiosk, EntryPoint, Building)
    .join(EntryPoint, col(EntryPoint.id) == Kiosk.entry_point_id)
    .join(Building, col(Building.id) == EntryPoint.building_id)
    .where(
        (col(Kiosk.id) == bindparam("id")) | (col(Kiosk.credential_hash) == bindparam("hash")),
        Kiosk.status != KioskStatus.UNPAIRED,
    )
)
_SELECT_CONTROLLER = (
    select(EntryPoint, Building)
    .join(Building)
    .where(
        (col(EntryPoint.controller_id) == bindparam("id"))
        | (col(EntryPoint.controller_credential_hash) == bindparam("hash"))
    )
)


def _build_parameters(id_or_credential: UUID | str) -> dict[str, object]:
    if isinstance(id_or_credential, UUID):
        return {"id": id_or_credential, "hash": None}
    return {"id": None, "hash": hash_credential(id_or_credential)}


async def authenticate_kiosk(context: AppContext, id_or_credential: UUID | str) -> KioskCaller:
    """Load a kiosk by its credential, or by the id that its socket's handshake proved."""
    async with context.open_read_session() as session:
        result = await session.exec(_SELECT_KIOSK, params=_build_parameters(id_or_credential))
        row = result.one_or_none()
    if row is None:
        raise UnauthorizedError("The credential does not belong to a paired kiosk")
    return KioskCaller(*row)


async def authenticate_controller(
    context: AppContext, id_or_credential: UUID | str
) -> ControllerCaller:
    """Load a controller by its credential, or by the id that its socket's handshake proved."""
    async with context.open_read_session() as session:
        result = await session.exec(_SELECT_CONTROLLER, params=_build_parameters(id_or_credential))
        row = result.one_or_none()
    if row is None or row[0].controller_id is None:
        raise UnauthorizedError("The credential does not belong to an enrolled controller")
    return ControllerCaller(row[0].controller_id, *row)
