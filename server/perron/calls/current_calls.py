"""The calls in progress, from which a client recovers after missing an event."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from perron.auth.callers import KioskCaller, UserCaller
from perron.calls.participants import list_unit_ids
from perron.calls.schemas import KioskCall, ResidentCall, ResidentCallStatus
from perron.calls.serializers import build_kiosk_call, build_resident_call
from perron.calls.termination import expire_overdue_calls
from perron.context import AppContext
from perron.models.call import Call
from perron.models.kiosk import Kiosk


async def list_resident_calls(context: AppContext, caller: UserCaller) -> list[ResidentCall]:
    rows = await _list_calls_in_progress(context, col(Call.unit_id).in_(list_unit_ids(caller)))
    return [
        build_resident_call(
            context,
            call,
            kiosk,
            caller.require_member(call.building_id).building,
            _get_status(caller, call),
        )
        for call, kiosk in rows
        if caller.user.id not in call.declined_by or call.answered_by == caller.user.id
    ]


async def find_kiosk_call(context: AppContext, caller: KioskCaller) -> KioskCall | None:
    rows = await _list_calls_in_progress(context, col(Call.kiosk_id) == caller.kiosk.id)
    return next((build_kiosk_call(context, call) for call, _kiosk in rows), None)


async def _list_calls_in_progress(
    context: AppContext, condition: ColumnElement[bool]
) -> Sequence[tuple[Call, Kiosk]]:
    statement = select(Call, Kiosk).join(Kiosk).where(col(Call.ended_at).is_(None), condition)
    async with context.open_read_session() as session:
        open_rows = (await session.exec(statement.order_by(col(Call.started_at)))).all()
    now = context.clock.get_time()
    rows = [(call, kiosk) for call, kiosk in open_rows if call.is_in_progress(now)]
    if len(rows) < len(open_rows):
        await expire_overdue_calls(context, condition)
    return rows


def _get_status(caller: UserCaller, call: Call) -> ResidentCallStatus:
    if call.answering_session_id is None:
        return ResidentCallStatus.RINGING
    if call.answering_session_id == caller.user_session.id:
        return ResidentCallStatus.ANSWERED_HERE
    return ResidentCallStatus.ANSWERED_ELSEWHERE
