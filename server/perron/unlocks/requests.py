"""A request to open a door, and its conversion to an access log row."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from perron.models.access_code import AccessCode
from perron.models.entry_point import EntryPoint
from perron.models.unit import Unit
from perron.models.unlock_event import UnlockEvent, UnlockMethod, UnlockReason, UnlockResult
from perron.models.user import User

# After these the same request could succeed, so they are `failed`; all others are `denied`.
FAILURE_REASONS = {
    UnlockReason.CONTROLLER_OFFLINE,
    UnlockReason.NO_ACKNOWLEDGEMENT,
    UnlockReason.REQUEST_EXPIRED,
}


@dataclass(frozen=True)
class UnlockRequest:
    """With `access_code`, `user` and `unit` are those of the code's creator."""

    request_id: UUID
    entry_point: EntryPoint
    method: UnlockMethod
    deadline: datetime
    user: User | None = None
    unit: Unit | None = None
    access_code: AccessCode | None = None


def get_result(reason: UnlockReason | None) -> UnlockResult:
    if reason is None:
        return UnlockResult.SUCCESS
    return UnlockResult.FAILED if reason in FAILURE_REASONS else UnlockResult.DENIED


def build_event(request: UnlockRequest, reason: UnlockReason | None, at: datetime) -> UnlockEvent:
    user, unit, access_code = request.user, request.unit, request.access_code
    return UnlockEvent(
        id=request.request_id,
        building_id=request.entry_point.building_id,
        entry_point_id=request.entry_point.id,
        entry_point_name=request.entry_point.name,
        method=request.method,
        actor_user_id=user.id if user else None,
        actor_name=user.display_name if user else None,
        unit_id=unit.id if unit else None,
        unit_label=unit.label if unit else None,
        code_id=access_code.id if access_code else None,
        code_label=access_code.label if access_code else None,
        code_category=access_code.category if access_code else None,
        result=get_result(reason),
        reason=reason,
        at=at,
    )
