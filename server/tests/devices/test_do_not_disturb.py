import asyncio
from datetime import datetime

import pytest

from perron.devices.do_not_disturb import is_do_not_disturb_active, send_due_summaries
from perron.models.device_token import DeviceToken
from tests.support.devices import push_anomaly, push_arrival, push_ringing_call, update_preferences

BEFORE_MIDNIGHT = datetime.fromisoformat("2027-01-15T23:30-05:00")
AFTER_MIDNIGHT = datetime.fromisoformat("2027-01-16T02:00-05:00")
MORNING = datetime.fromisoformat("2027-01-16T07:00-05:00")


@pytest.fixture
async def active_night_schedule(client, clock, iphone):
    schedule = {"start": "22:00", "end": "07:00"}
    await update_preferences(client, iphone, anomalies=True, doNotDisturb=schedule)
    clock.set_time(BEFORE_MIDNIGHT)


async def list_pushed_titles(context):
    await context.gateways.jobs.run_jobs(context)
    return [payload.title for _, payload in context.gateways.push.sends]


@pytest.mark.parametrize(
    ("start", "end", "local_time", "expected"),
    [
        ("22:00", "07:00", "21:59", False),
        ("22:00", "07:00", "22:00", True),
        ("22:00", "07:00", "00:00", True),
        ("22:00", "07:00", "06:59", True),
        ("22:00", "07:00", "07:00", False),
        ("13:00", "15:00", "14:00", True),
        ("13:00", "15:00", "23:00", False),
    ],
)
def test_the_period_includes_its_start_and_excludes_its_end(start, end, local_time, expected):
    device = DeviceToken(time_zone="America/Toronto", dnd_start=start, dnd_end=end)
    instant = datetime.fromisoformat(f"2027-01-15T{local_time}-05:00")

    assert is_do_not_disturb_active(device, instant) is expected


def test_the_period_follows_the_time_zone_of_the_device():
    device = DeviceToken(time_zone="Asia/Tokyo", dnd_start="22:00", dnd_end="07:00")

    assert not is_do_not_disturb_active(device, BEFORE_MIDNIGHT)


@pytest.mark.usefixtures("active_night_schedule")
class TestAcrossMidnight:
    async def test_arrivals_are_held_back(self, context, clock, entry_point, resident):
        await push_arrival(context, entry_point, resident.unit)
        clock.set_time(AFTER_MIDNIGHT)
        await push_arrival(context, entry_point, resident.unit)

        await send_due_summaries(context)

        assert await list_pushed_titles(context) == []

    async def test_calls_still_ring(self, context, gateways, resident):
        await push_ringing_call(context, resident)

        await gateways.jobs.run_jobs(context)

        assert [token for token, _ in gateways.push.sends] == ["voip-token"]

    async def test_anomalies_still_notify(self, context, entry_point):
        await push_anomaly(context, entry_point)

        assert await list_pushed_titles(context) == ["Unusual activity"]

    async def test_one_summary_follows_the_period(self, context, clock, entry_point, resident):
        await push_arrival(context, entry_point, resident.unit)
        await push_arrival(context, entry_point, resident.unit)
        clock.set_time(MORNING)

        await asyncio.gather(send_due_summaries(context), send_due_summaries(context))

        assert await list_pushed_titles(context) == ["2 arrivals"]

    async def test_no_summary_follows_a_period_without_arrivals(self, context, clock):
        clock.set_time(MORNING)

        await send_due_summaries(context)

        assert await list_pushed_titles(context) == []
