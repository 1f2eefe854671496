"""Loading of paired kiosks and enrolled controllers."""

from sqlalchemy import ColumnElement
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


async def find_kiosk_caller(context: AppContext, condition: ColumnElement[bool]) -> KioskCaller:
    statement = (
        select(Kiosk, EntryPoint, Building)
        .join(EntryPoint, col(EntryPoint.id) == Kiosk.entry_point_id)
        .join(Building, col(Building.id) == EntryPoint.building_id)
        .where(condition, Kiosk.status != KioskStatus.UNPAIRED)
    )
    async with context.open_read_session() as session:
        row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise UnauthorizedError("The credential does not belong to a paired kiosk")
    return KioskCaller(*row)


async def find_controller_caller(
    context: AppContext, condition: ColumnElement[bool]
) -> ControllerCaller:
    statement = select(EntryPoint, Building).join(Building).where(condition)
    async with context.open_read_session() as session:
        row = (await session.exec(statement)).one_or_none()
    if row is None or row[0].controller_id is None:
        raise UnauthorizedError("The credential does not belong to an enrolled controller")
    return ControllerCaller(row[0].controller_id, *row)


async def authenticate_kiosk_credential(context: AppContext, credential: str) -> KioskCaller:
    return await find_kiosk_caller(
        context, col(Kiosk.credential_hash) == hash_credential(credential)
    )


async def authenticate_controller_credential(
    context: AppContext, credential: str
) -> ControllerCaller:
    return await find_controller_caller(
        context, col(EntryPoint.controller_credential_hash) == hash_credential(credential)
    )
