import asyncio
from datetime import UTC, datetime

import pytest
from aiohttp import test_utils, web

from dev.settings import create_development_settings
from perron.gateways.push import (
    DeadTokenError,
    NotificationPayload,
    PushUnavailableError,
    RelayPushSender,
    RingPayload,
    create_push_sender,
)

EXPIRY = datetime.fromtimestamp(1_800_000_000, UTC)
RING = RingPayload({"callId": "1"}, EXPIRY)


class FakeRelay:
    def __init__(self):
        self.notifications = []
        self.response = web.json_response({"success": "ok", "logs": []})
        self.is_stalled = False
        self.url = None

    async def handle_push(self, request):
        self.notifications += (await request.json())["notifications"]
        if self.is_stalled:
            await asyncio.Event().wait()
        return self.response

    def report_failure(self, reason):
        logs = [{"type": "failed-push", "error": reason}]
        self.response = web.json_response({"success": "ok", "logs": logs})


@pytest.fixture
async def relay():
    fake_relay = FakeRelay()
    app = web.Application()
    app.router.add_post("/api/push", fake_relay.handle_push)
    async with test_utils.TestServer(app) as server:
        fake_relay.url = str(server.make_url("/"))
        yield fake_relay


@pytest.fixture
def sender(relay):
    return RelayPushSender(relay.url, "ca.perron.app", timeout_seconds=20)


async def test_a_ring_is_a_voip_push_on_the_voip_topic(relay, sender):
    await sender.send("abc", RING)

    assert relay.notifications == [
        {
            "tokens": ["abc"],
            "platform": 1,
            "priority": "high",
            "topic": "ca.perron.app.voip",
            "push_type": "voip",
            "expiration": 1_800_000_000,
            "data": {"callId": "1"},
        }
    ]


async def test_a_notification_is_an_alert_push_on_the_app_topic(relay, sender):
    await sender.send("abc", NotificationPayload({}, EXPIRY, "Title", "Body", collapse_id="2"))

    [notification] = relay.notifications
    assert (notification["topic"], notification["push_type"]) == ("ca.perron.app", "alert")
    assert notification["alert"] == {"title": "Title", "body": "Body"}


@pytest.mark.parametrize(
    ("reason", "expected_error"),
    [
        ("Unregistered", DeadTokenError),
        ("BadDeviceToken", DeadTokenError),
        ("ServiceUnavailable", PushUnavailableError),
    ],
)
async def test_a_failure_under_a_successful_status_is_raised(relay, sender, reason, expected_error):
    relay.report_failure(reason)

    with pytest.raises(expected_error, match=reason):
        await sender.send("abc", RING)


async def test_an_error_status_can_be_retried(relay, sender):
    relay.response = web.Response(status=502)

    with pytest.raises(PushUnavailableError, match="HTTP 502"):
        await sender.send("abc", RING)


async def test_a_response_in_another_format_can_be_retried(relay, sender):
    relay.response = web.Response(text="<html>")

    with pytest.raises(PushUnavailableError, match="format"):
        await sender.send("abc", RING)


async def test_a_stalled_relay_times_out(relay):
    relay.is_stalled = True
    sender = RelayPushSender(relay.url, "ca.perron.app", timeout_seconds=0.1)

    with pytest.raises(PushUnavailableError, match="Timeout"):
        await sender.send("abc", RING)


def test_there_is_no_sender_without_a_relay_address():
    assert create_push_sender(create_development_settings(push_relay_url=None)) is None
