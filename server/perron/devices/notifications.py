"""What other features call to reach users' devices. No function here waits for the relay."""

from collections.abc import Collection
from uuid import UUID

from perron.context import Transaction
from perron.devices import texts
from perron.devices.dispatch import Notification, dispatch_notification, uses_relay
from perron.devices.do_not_disturb import hold_back_arrival
from perron.devices.recipients import list_alert_recipients, list_call_recipients
from perron.devices.schemas import NotificationCategory, SendCallPushJob
from perron.models.alert import Alert, AlertType


async def push_incoming_call(
    transaction: Transaction, user_ids: Collection[UUID], *, call_id: UUID
) -> None:
    """Wake the iPhones of `user_ids`. Other devices ring on the `call:ring` event alone."""
    for device, _ in await list_call_recipients(transaction.session, user_ids):
        if uses_relay(transaction.context, device):
            transaction.enqueue(SendCallPushJob(device_id=device.id, call_id=call_id))


async def push_missed_call(
    transaction: Transaction,
    user_ids: Collection[UUID],
    *,
    building_id: UUID,
    alert_id: UUID | None,
) -> None:
    notification = Notification(
        category=NotificationCategory.MISSED_CALLS,
        title=texts.MISSED_CALL_TITLE,
        body=texts.MISSED_CALL_BODY,
        building_id=building_id,
        alert_id=alert_id,
    )
    recipients = await list_call_recipients(transaction.session, user_ids)
    dispatch_notification(transaction, recipients, notification)


async def push_alert(transaction: Transaction, alert: Alert) -> None:
    """Notify the audience of `alert`, subject to each device's toggles and do-not-disturb."""
    recipients = await list_alert_recipients(transaction.session, alert)
    if alert.type is AlertType.ARRIVAL:
        recipients = await hold_back_arrival(transaction, recipients, alert.building_id)
    dispatch_notification(transaction, recipients, _build_alert_notification(alert))


def _build_alert_notification(alert: Alert) -> Notification:
    if alert.anomaly_kind is not None:
        category, title = NotificationCategory.ANOMALIES, texts.ANOMALY_TITLE
        body = texts.ANOMALY_BODIES[alert.anomaly_kind]
    else:
        category, title = NotificationCategory.ARRIVALS, texts.ARRIVAL_TITLE
        body = texts.CODE_ARRIVAL_BODY if alert.code_id else texts.CALL_ARRIVAL_BODY
    return Notification(category, title, body, alert.building_id, alert.id)
