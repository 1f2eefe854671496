"""Who takes part in a call: its kiosk and the current residents of its unit."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from perron.auth.callers import KioskCaller, UserCaller
from perron.auth.members import list_resident_ids
from perron.core.errors import NotFoundError
from perron.core.rows import find_row
from perron.models.call import Call


def _is_participant(caller: UserCaller | KioskCaller, call: Call) -> bool:
    if isinstance(caller, KioskCaller):
        return call.kiosk_id == caller.kiosk.id
    return call.unit_id in list_unit_ids(caller)


def list_unit_ids(caller: UserCaller) -> list[UUID]:
    return [member.unit.id for member in caller.members_by_building_id.values() if member.unit]


async def load_call(
    session: AsyncSession,
    caller: UserCaller | KioskCaller,
    call_id: UUID,
    *,
    for_update: bool = False,
) -> Call:
    """Raise `NotFoundError` for a non-participant, which hides whether the call exists."""
    call = await find_row(session, Call, call_id, for_update=for_update)
    if call is None or not _is_participant(caller, call):
        raise NotFoundError(f"Call {call_id} not found")
    return call


async def list_callee_ids(session: AsyncSession, call: Call) -> Sequence[UUID]:
    return await list_resident_ids(session, call.unit_id) if call.unit_id else []


async def list_ringing_user_ids(session: AsyncSession, call: Call) -> set[UUID]:
    return set(await list_callee_ids(session, call)) - set(call.declined_by)
