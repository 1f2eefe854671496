"""A call as its kiosk and its residents see it."""

from perron.calls.schemas import (
    KioskCall,
    KioskCallKey,
    MediaSettings,
    ResidentCall,
    ResidentCallStatus,
)
from perron.calls.turn import issue_ice_servers
from perron.context import AppContext
from perron.core.clock import to_epoch_ms
from perron.models.building import Building
from perron.models.call import Call
from perron.models.kiosk import Kiosk


def get_remaining_ms(context: AppContext, call: Call) -> int:
    return max(0, to_epoch_ms(call.deadline_at) - to_epoch_ms(context.clock.get_time()))


def _build_media_settings(context: AppContext, call: Call) -> MediaSettings:
    return MediaSettings(
        ice_servers=issue_ice_servers(context, call.room_name),
        peer_loss_timeout_ms=round(context.settings.peer_loss_timeout_seconds * 1000),
    )


def build_kiosk_call(context: AppContext, call: Call) -> KioskCall:
    return KioskCall(
        call_id=call.id,
        answering_peer_id=call.answering_session_id,
        resident_name=call.answered_by_name,
        media_settings=_build_media_settings(context, call),
        remaining_ms=get_remaining_ms(context, call),
    )


def build_resident_call(
    context: AppContext, call: Call, kiosk: Kiosk, building: Building, status: ResidentCallStatus
) -> ResidentCall:
    return ResidentCall(
        call_id=call.id,
        status=status,
        building_id=building.id,
        building_name=building.name,
        entry_point_id=call.entry_point_id,
        kiosk_name=kiosk.name,
        kiosk_key=KioskCallKey(
            identity_key=kiosk.identity_public_key,
            public_key=call.kiosk_public_key,
            signature=call.kiosk_signature,
        ),
        media_settings=_build_media_settings(context, call),
        remaining_ms=get_remaining_ms(context, call),
    )
