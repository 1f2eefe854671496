from perron.auth.callers import KioskCaller
from perron.auth.socket_callers import load_kiosk_caller
from perron.context import AppContext
from perron.core.schemas import EmptyPayload
from perron.kiosks.schemas import KioskDeviceReport
from perron.kiosks.tablet import save_device_report
from perron.realtime.socket_router import SocketRouter

socket_router = SocketRouter()


@socket_router.on_event("kiosk:report", load_kiosk_caller)
async def report_device_state(
    context: AppContext, caller: KioskCaller, payload: KioskDeviceReport
) -> EmptyPayload:
    await save_device_report(context, caller, payload)
    return EmptyPayload()
