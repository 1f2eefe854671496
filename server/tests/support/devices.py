from uuid import uuid4

from perron.devices.notifications import push_alert, push_incoming_call
from perron.models.alert import Alert, AlertAudience, AlertSeverity, AlertType, AnomalyKind
from perron.models.call import Call, CallState

IPHONE_TOKENS = {"token": "notification-token", "voipToken": "voip-token"}


async def register_device(client, login, tokens=None, time_zone="America/Toronto"):
    body = {"tokens": tokens, "timeZone": time_zone}
    return await client.put("/me/device", json=body, headers=login.headers)


async def update_preferences(client, login, **changes):
    return await client.patch("/me/device/preferences", json=changes, headers=login.headers)


async def list_notifications(socket):
    await socket.flush_events()
    return [event["notification"] for event in socket.get_payloads("notification:show")]


async def push_arrival(context, entry_point, unit):
    return await _push_alert(
        context,
        entry_point,
        type=AlertType.ARRIVAL,
        audience=AlertAudience.UNIT,
        audience_id=unit.id,
    )


async def push_anomaly(context, entry_point, audience=AlertAudience.MEMBERS):
    return await _push_alert(
        context,
        entry_point,
        type=AlertType.ANOMALY,
        anomaly_kind=AnomalyKind.FORCED_OPEN,
        audience=audience,
        audience_id=entry_point.building_id,
    )


async def push_ringing_call(context, resident):
    call = Call(
        building_id=resident.unit.building_id,
        kiosk_id=None,
        unit_id=resident.unit.id,
        entry_point_id=uuid4(),
        kiosk_public_key="key",
        kiosk_signature="signature",
        room_name="call",
        state=CallState.RINGING,
        started_at=context.clock.get_time(),
        deadline_at=context.clock.get_time_after(60),
    )
    async with context.begin() as transaction:
        transaction.session.add(call)
        await push_incoming_call(transaction, [resident.user.id], call_id=call.id)
    return call


async def _push_alert(context, entry_point, **values):
    alert = Alert(
        building_id=entry_point.building_id,
        entry_point_id=entry_point.id,
        entry_point_name=entry_point.name,
        severity=AlertSeverity.LOW,
        **values,
    )
    async with context.begin() as transaction:
        await push_alert(transaction, alert)
    return alert
