"""The Celery application. Run it with the thread pool: tasks share one event loop."""

import asyncio
import threading
from collections.abc import Awaitable

from celery import Celery

from perron.context import AppContext
from perron.core.error_mapping import OUTAGE_ERRORS
from perron.features import TASK_ROUTERS
from perron.gateways import Gateways
from perron.gateways.jobs import create_celery_app
from perron.runtime import Runtime
from perron.settings import Settings
from perron.task_router import JobRoute, PeriodicRoute

# Threads only wait on the event loop, so a slow mail server must not use them all up.
WORKER_THREAD_COUNT = 32
MAX_RETRY_DELAY_SECONDS = 1800


class EventLoopThread:
    """Runs the async services for Celery's threads. Pooled connections belong to one loop."""

    def __init__(self) -> None:
        self._loop = asyncio.new_event_loop()
        threading.Thread(target=self._loop.run_forever, name="event-loop", daemon=True).start()

    def run_until_complete(self, awaitable: Awaitable[None]) -> None:
        async def await_result() -> None:
            await awaitable

        asyncio.run_coroutine_threadsafe(await_result(), self._loop).result()


def register_job(
    celery_app: Celery, event_loop: EventLoopThread, context: AppContext, route: JobRoute
) -> None:
    @celery_app.task(
        name=route.job_type.job_name,
        shared=False,
        autoretry_for=(*OUTAGE_ERRORS, *route.retry_policy.error_types),
        max_retries=route.retry_policy.max_retry_count,
        retry_backoff=route.retry_policy.first_delay_seconds,
        retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
        retry_jitter=False,
    )
    def run_job(job_json: str) -> None:
        job = route.job_type.model_validate_json(job_json)
        event_loop.run_until_complete(route.handler(context, job))


def register_periodic_task(
    celery_app: Celery, event_loop: EventLoopThread, context: AppContext, route: PeriodicRoute
) -> None:
    @celery_app.task(name=f"{route.handler.__module__}.{route.handler.__name__}", shared=False)
    def run_periodic_task() -> None:
        event_loop.run_until_complete(route.handler(context))

    # Runs that queued up while no worker was alive expire, instead of delaying new jobs.
    celery_app.add_periodic_task(
        route.interval_seconds, run_periodic_task.s(), expires=route.interval_seconds * 2
    )


def create_worker(settings: Settings, gateways: Gateways) -> Celery:
    celery_app = create_celery_app(settings)
    celery_app.conf.update(worker_pool="threads", worker_concurrency=WORKER_THREAD_COUNT)
    event_loop = EventLoopThread()
    context = Runtime(settings, gateways).context
    for task_router in TASK_ROUTERS:
        for job_route in task_router.job_routes:
            register_job(celery_app, event_loop, context, job_route)
        for periodic_route in task_router.periodic_routes:
            register_periodic_task(celery_app, event_loop, context, periodic_route)
    return celery_app
