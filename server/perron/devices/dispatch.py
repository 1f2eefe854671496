"""The choice of transport: the socket for every device, and also the relay for an iPhone."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID, uuid4

from perron.context import AppContext, Transaction
from perron.devices.recipients import Recipient
from perron.devices.schemas import (
    NotificationCategory,
    NotificationContent,
    NotificationShowEvent,
    SendNotificationPushJob,
)
from perron.devices.texts import LocalizedText
from perron.models.base import Language
from perron.models.device_token import DeviceToken
from perron.models.user_session import DevicePlatform
from perron.realtime.rooms import get_session_room


@dataclass(frozen=True)
class Notification:
    category: NotificationCategory
    title: LocalizedText
    body: LocalizedText
    building_id: UUID
    alert_id: UUID | None = None

    def build_content(self, language: Language) -> NotificationContent:
        return NotificationContent(
            # With the alert's id, a missed call replaces the arrival of the same visit.
            id=self.alert_id or uuid4(),
            category=self.category,
            title=self.title.get_text(language),
            body=self.body.get_text(language),
            building_id=self.building_id,
            alert_id=self.alert_id,
        )


def uses_relay(context: AppContext, device: DeviceToken) -> bool:
    return device.platform is DevicePlatform.IOS and context.gateways.push is not None


def dispatch_notification(
    transaction: Transaction, recipients: Iterable[Recipient], notification: Notification
) -> None:
    # Grouped so that a building-wide anomaly costs four events at most, not one for each device.
    device_groups: dict[tuple[Language, bool], list[DeviceToken]] = defaultdict(list)
    for device, language in recipients:
        is_pushed = uses_relay(transaction.context, device) and device.token is not None
        device_groups[language, is_pushed].append(device)

    for (language, is_pushed), devices in device_groups.items():
        content = notification.build_content(language)
        transaction.emit(
            NotificationShowEvent(notification=content, is_pushed=is_pushed),
            *(get_session_room(device.session_id) for device in devices),
        )
        if is_pushed:
            for device in devices:
                transaction.enqueue(
                    SendNotificationPushJob(device_id=device.id, notification=content)
                )
