"""Push delivery to iOS through the operator's relay, in gorush's request format."""

import ssl
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

import httpx2
from pydantic import BaseModel, ValidationError

from perron.settings import Settings

GORUSH_IOS_PLATFORM = 1
DEAD_TOKEN_REASONS = frozenset({"BadDeviceToken", "ExpiredToken", "Unregistered"})


@dataclass(frozen=True)
class RingPayload:
    """A VoIP push. iOS rings for every one, so it can never carry a cancellation."""

    data: dict[str, str]
    expires_at: datetime


@dataclass(frozen=True)
class NotificationPayload:
    data: dict[str, str]
    expires_at: datetime
    title: str
    body: str
    collapse_id: str


PushPayload = RingPayload | NotificationPayload


class PushUnavailableError(Exception):
    """The push was not delivered, and a retry can succeed."""


class DeadTokenError(Exception):
    """The token no longer addresses a device."""


class PushSender(Protocol):
    async def send(self, token: str, payload: PushPayload) -> None: ...


class RelayFailure(BaseModel):
    error: str


class RelayResponse(BaseModel):
    """gorush reports `success` regardless. In sync mode, it lists failures in `logs`."""

    logs: list[RelayFailure] | None = None


class RelayPushSender:
    def __init__(self, relay_url: str, topic: str, timeout_seconds: float) -> None:
        self._push_url = f"{relay_url.rstrip('/')}/api/push"
        self._topic = topic
        self._timeout_seconds = timeout_seconds
        self._ssl_context = ssl.create_default_context()

    async def send(self, token: str, payload: PushPayload) -> None:
        response = await self._post_notification(self._build_notification(token, payload))
        reasons = {failure.error for failure in response.logs or []}
        if reasons & DEAD_TOKEN_REASONS:
            raise DeadTokenError(f"The push service refused the token: {sorted(reasons)}")
        if reasons:
            raise PushUnavailableError(f"The relay reported a failure: {sorted(reasons)}")

    def _build_notification(self, token: str, payload: PushPayload) -> dict[str, object]:
        notification: dict[str, object] = {
            "tokens": [token],
            "platform": GORUSH_IOS_PLATFORM,
            "priority": "high",
            "expiration": int(payload.expires_at.timestamp()),
            "data": payload.data,
        }
        if isinstance(payload, RingPayload):
            return notification | {"topic": f"{self._topic}.voip", "push_type": "voip"}
        return notification | {
            "topic": self._topic,
            "push_type": "alert",
            "alert": {"title": payload.title, "body": payload.body},
            "sound": "default",
            "collapse_id": payload.collapse_id,
        }

    async def _post_notification(self, notification: dict[str, object]) -> RelayResponse:
        try:
            async with httpx2.AsyncClient(
                timeout=self._timeout_seconds, verify=self._ssl_context
            ) as client:
                response = await client.post(self._push_url, json={"notifications": [notification]})
        except httpx2.HTTPError as error:
            raise PushUnavailableError(f"The relay request failed: {error!r}") from error
        # raise_for_status would put the address, which can hold a password, in the log.
        if not response.is_success:
            raise PushUnavailableError(f"The relay responded with HTTP {response.status_code}")
        try:
            return RelayResponse.model_validate_json(response.content)
        except ValidationError as error:
            raise PushUnavailableError("The relay's response is not in gorush's format") from error


def create_push_sender(settings: Settings) -> PushSender | None:
    """Return None when `push_relay_url` is unset, so that no push leaves the server."""
    if settings.push_relay_url is None:
        return None
    return RelayPushSender(
        settings.push_relay_url, settings.push_ios_topic, settings.push_relay_timeout_seconds
    )
