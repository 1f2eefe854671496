"""Declaration of a feature's background jobs and periodic tasks."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, TypeVar

from perron.context import AppContext
from perron.core.messaging import Job

JobT = TypeVar("JobT", bound=Job)
JobHandler = Callable[[AppContext, JobT], Awaitable[None]]
PeriodicHandler = Callable[[AppContext], Awaitable[None]]


@dataclass(frozen=True)
class RetryPolicy:
    """Retries on `error_types` and on database or Redis outages, doubling the delay each time."""

    error_types: tuple[type[Exception], ...] = ()
    max_retry_count: int = 5
    first_delay_seconds: int = 1


@dataclass(frozen=True)
class JobRoute:
    job_type: type[Job]
    handler: JobHandler[Any]
    retry_policy: RetryPolicy


@dataclass(frozen=True)
class PeriodicRoute:
    handler: PeriodicHandler
    interval_seconds: float


class TaskRouter:
    """Handlers can run twice or concurrently, so each must be idempotent."""

    def __init__(self) -> None:
        self.job_routes: list[JobRoute] = []
        self.periodic_routes: list[PeriodicRoute] = []

    def on_job(
        self, job_type: type[JobT], retry_policy: RetryPolicy | None = None
    ) -> Callable[[JobHandler[JobT]], JobHandler[JobT]]:
        def register_handler(handler: JobHandler[JobT]) -> JobHandler[JobT]:
            self.job_routes.append(JobRoute(job_type, handler, retry_policy or RetryPolicy()))
            return handler

        return register_handler

    def on_interval(self, seconds: float) -> Callable[[PeriodicHandler], PeriodicHandler]:
        def register_handler(handler: PeriodicHandler) -> PeriodicHandler:
            self.periodic_routes.append(PeriodicRoute(handler, seconds))
            return handler

        return register_handler
