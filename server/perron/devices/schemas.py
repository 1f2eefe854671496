from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from perron.core.messaging import Job, ServerEvent
from perron.core.schemas import WireModel
from perron.core.time_zones import TimeZoneName

PushToken = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9-]{1,256}$")]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class DeliveryStatus(StrEnum):
    """Whether the server can reach a device while its app is closed."""

    READY = "ready"
    NO_RELAY = "no_relay"
    NO_TOKEN = "no_token"


class NotificationCategory(StrEnum):
    ARRIVALS = "arrivals"
    ANOMALIES = "anomalies"
    MISSED_CALLS = "missedCalls"


class DeviceTokens(WireModel):
    token: PushToken
    voip_token: PushToken | None


class DeviceRegistration(WireModel):
    """`tokens` is null when the system issued none, which keeps the stored tokens."""

    tokens: DeviceTokens | None
    time_zone: TimeZoneName


class DoNotDisturbSchedule(WireModel):
    """In the device's time zone. An `end` before `start` is on the next day."""

    start: TimeOfDay
    end: TimeOfDay

    @model_validator(mode="after")
    def reject_empty_period(self) -> Self:
        if self.start == self.end:
            raise ValueError("start and end must differ")
        return self


class NotificationPreferences(WireModel):
    calls: bool
    arrivals: bool
    anomalies: bool
    do_not_disturb: DoNotDisturbSchedule | None


class NotificationPreferencesUpdate(WireModel):
    """An omitted field is unchanged. A null `doNotDisturb` turns the schedule off."""

    calls: bool | None = None
    arrivals: bool | None = None
    anomalies: bool | None = None
    do_not_disturb: DoNotDisturbSchedule | None = None


class RegisteredDevice(WireModel):
    preferences: NotificationPreferences
    delivery_status: DeliveryStatus


class ScheduledRing(WireModel):
    delay_seconds: int


class NotificationContent(WireModel):
    """Opaque ids and generic text only, because it can pass through the relay and Apple."""

    id: UUID
    category: NotificationCategory
    title: str
    body: str
    building_id: UUID
    alert_id: UUID | None


class NotificationShowEvent(ServerEvent):
    """A notification that the device's preferences allow. If `isPushed`, the system shows it."""

    event_name = "notification:show"
    notification: NotificationContent
    is_pushed: bool


class CallTestEvent(ServerEvent):
    """Rings the device that requested a test."""

    event_name = "call:test"
    call_id: UUID


class SendCallPushJob(Job):
    job_name = "devices.send_call_push"
    device_id: UUID
    call_id: UUID


class SendTestRingJob(Job):
    job_name = "devices.send_test_ring"
    device_id: UUID
    call_id: UUID
    expires_at: datetime


class SendNotificationPushJob(Job):
    job_name = "devices.send_notification_push"
    device_id: UUID
    notification: NotificationContent
