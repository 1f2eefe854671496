import asyncio

from perron.core.background_tasks import BackgroundTasks
from perron.runtime import open_context


async def append_after_delay(values, value):
    await asyncio.sleep(0.01)
    values.append(value)


async def raise_error():
    raise RuntimeError("The task failed")


async def test_shutdown_waits_for_a_running_task(settings, gateways):
    values = []

    async with open_context(settings, gateways) as context:
        context.background_tasks.start_task(append_after_delay(values, "finished"))

    assert values == ["finished"]


async def test_a_failed_task_does_not_end_the_wait_for_the_others():
    tasks, values = BackgroundTasks(), []
    tasks.start_task(raise_error())
    tasks.start_task(append_after_delay(values, "finished"))

    await tasks.wait_for_tasks()

    assert values == ["finished"]
