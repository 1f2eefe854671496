"""Holding back arrivals during a device's do-not-disturb period, and the summary after it."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, update

from perron.context import AppContext, Transaction
from perron.core.time_zones import to_local_time
from perron.devices import texts
from perron.devices.dispatch import Notification, dispatch_notification
from perron.devices.recipients import Recipient, list_recipients
from perron.devices.schemas import NotificationCategory
from perron.models.device_token import DeviceToken


def is_do_not_disturb_active(device: DeviceToken, instant: datetime) -> bool:
    if device.dnd_start is None or device.dnd_end is None:
        return False
    time_of_day = f"{to_local_time(instant, device.time_zone):%H:%M}"
    if device.dnd_start < device.dnd_end:
        return device.dnd_start <= time_of_day < device.dnd_end
    return time_of_day >= device.dnd_start or time_of_day < device.dnd_end


async def hold_back_arrival(
    transaction: Transaction, recipients: Sequence[Recipient], building_id: UUID
) -> list[Recipient]:
    """Count the arrival for each of `recipients` in do-not-disturb, and return the others."""
    now = transaction.context.clock.get_time()
    held_ids = {device.id for device, _ in recipients if is_do_not_disturb_active(device, now)}
    if held_ids:
        await transaction.session.exec(
            update(DeviceToken)
            .where(col(DeviceToken.id).in_(held_ids))
            .values(
                held_arrival_count=DeviceToken.held_arrival_count + 1, held_building_id=building_id
            )
        )
    return [recipient for recipient in recipients if recipient.device.id not in held_ids]


async def send_due_summaries(context: AppContext) -> None:
    async with context.open_read_session() as session:
        recipients = await list_recipients(session, col(DeviceToken.held_arrival_count) > 0)
    for recipient in recipients:
        if not is_do_not_disturb_active(recipient.device, context.clock.get_time()):
            await _send_summary(context, recipient)


async def _send_summary(context: AppContext, recipient: Recipient) -> None:
    async with context.begin() as transaction:
        # The row lock keeps two concurrent runs from both sending the summary.
        device = await transaction.session.get(
            DeviceToken, recipient.device.id, with_for_update=True
        )
        if device is None or device.held_building_id is None:
            return
        summary = Notification(
            category=NotificationCategory.ARRIVALS,
            title=texts.build_summary_title(device.held_arrival_count),
            body=texts.SUMMARY_BODY,
            building_id=device.held_building_id,
        )
        device.held_arrival_count = 0
        device.held_building_id = None
        if device.arrivals:
            dispatch_notification(transaction, [recipient], summary)
