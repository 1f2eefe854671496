"""Sending through the relay, from the worker."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, update

from perron.context import AppContext
from perron.devices import texts
from perron.devices.dispatch import uses_relay
from perron.devices.recipients import Recipient, list_recipients
from perron.devices.schemas import (
    CallTestEvent,
    SendCallPushJob,
    SendNotificationPushJob,
    SendTestRingJob,
)
from perron.gateways.push import DeadTokenError, NotificationPayload, PushPayload, RingPayload
from perron.models.call import Call, CallState
from perron.models.device_token import DeviceToken
from perron.realtime.rooms import get_session_room

NOTIFICATION_LIFETIME_SECONDS = 24 * 3600


async def send_call_push(context: AppContext, job: SendCallPushJob) -> None:
    """Reads the call on every attempt, so retries stop as soon as it no longer rings."""
    async with context.open_read_session() as session:
        call = await session.get(Call, job.call_id)
    if call is None or call.get_state_at(context.clock.get_time()) is not CallState.RINGING:
        return
    recipient = await _find_recipient(context, job.device_id)
    if recipient is None:
        return
    caller_name = texts.CALLER_NAME.get_text(recipient.language)
    payload = _build_ring_payload("call", call.id, caller_name, call.deadline_at)
    await _send_push(context, recipient.device.voip_token, payload)


async def send_test_ring(context: AppContext, job: SendTestRingJob) -> None:
    """Uses only the transport that reaches the closed app, so that no other can mask a fault."""
    recipient = await _find_recipient(context, job.device_id)
    if recipient is None or job.expires_at <= context.clock.get_time():
        return
    device, language = recipient
    if uses_relay(context, device):
        caller_name = texts.TEST_CALLER_NAME.get_text(language)
        payload = _build_ring_payload("test_ring", job.call_id, caller_name, job.expires_at)
        await _send_push(context, device.voip_token, payload)
    else:
        event = CallTestEvent(call_id=job.call_id)
        await context.events.emit(event, [get_session_room(device.session_id)])


async def send_notification_push(context: AppContext, job: SendNotificationPushJob) -> None:
    recipient = await _find_recipient(context, job.device_id)
    if recipient is None:
        return
    content = job.notification
    payload = NotificationPayload(
        data=content.model_dump(
            mode="json", include={"building_id", "alert_id"}, exclude_none=True
        ),
        expires_at=context.clock.get_time_after(NOTIFICATION_LIFETIME_SECONDS),
        title=content.title,
        body=content.body,
        collapse_id=str(content.id),
    )
    await _send_push(context, recipient.device.token, payload)


def _build_ring_payload(
    ring_type: str, call_id: UUID, caller_name: str, expires_at: datetime
) -> RingPayload:
    data = {"type": ring_type, "callId": str(call_id), "callerName": caller_name}
    return RingPayload(data, expires_at)


async def _find_recipient(context: AppContext, device_id: UUID) -> Recipient | None:
    """Return None for a device that has signed out since the job was enqueued."""
    async with context.open_read_session() as session:
        recipients = await list_recipients(session, col(DeviceToken.id) == device_id)
    return recipients[0] if recipients else None


async def _send_push(context: AppContext, token: str | None, payload: PushPayload) -> None:
    if token is None or context.gateways.push is None:
        return
    try:
        await context.gateways.push.send(token, payload)
    except DeadTokenError:
        await _remove_dead_token(context, token)


async def _remove_dead_token(context: AppContext, token: str) -> None:
    """Keeps the row: the device's preferences apply again when it registers a new token."""
    async with context.begin() as transaction:
        for column in (col(DeviceToken.token), col(DeviceToken.voip_token)):
            await transaction.session.exec(
                update(DeviceToken).where(column == token).values({column: None})
            )
