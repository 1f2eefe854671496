import asyncio

import pytest
import redis.exceptions

from perron.realtime.redis_outbox import RedisOutbox
from tests.support.waiting import WAIT_TIMEOUT_SECONDS


class FakePipeline:
    """A write that finishes when the test completes `result`."""

    def __init__(self):
        self.messages = []
        self.result = asyncio.get_running_loop().create_future()

    def publish(self, _channel, message):
        self.messages.append(message)

    async def execute(self):
        await self.result


class FakeRedis:
    def __init__(self):
        self.writes = asyncio.Queue()

    def pipeline(self, **_options):
        pipeline = FakePipeline()
        self.writes.put_nowait(pipeline)
        return pipeline

    async def wait_for_write(self):
        return await asyncio.wait_for(self.writes.get(), WAIT_TIMEOUT_SECONDS)


@pytest.fixture
def fake_redis():
    return FakeRedis()


@pytest.fixture
def outbox(fake_redis):
    return RedisOutbox(fake_redis)


@pytest.fixture
async def first_write(fake_redis, outbox):
    outbox.queue_message("channel", "first")
    return await fake_redis.wait_for_write()


async def test_messages_queued_during_a_write_form_the_next_batch(fake_redis, outbox, first_write):
    outbox.queue_message("channel", "second")
    await asyncio.sleep(0)
    outbox.queue_message("channel", "third")

    first_write.result.set_result(None)

    assert (await fake_redis.wait_for_write()).messages == ["second", "third"]


async def test_a_failed_batch_is_not_sent_again(fake_redis, outbox, first_write):
    outbox.queue_message("channel", "second")

    first_write.result.set_exception(redis.exceptions.ConnectionError())

    assert (await fake_redis.wait_for_write()).messages == ["second"]


async def test_a_waiter_does_not_wait_for_later_messages(fake_redis, outbox, first_write):
    waiter = asyncio.create_task(outbox.wait_until_sent())
    await asyncio.sleep(0)
    outbox.queue_message("channel", "second")

    first_write.result.set_result(None)
    await asyncio.wait_for(waiter, WAIT_TIMEOUT_SECONDS)

    assert not (await fake_redis.wait_for_write()).result.done()
