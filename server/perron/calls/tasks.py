from sqlmodel import col

from perron.calls.schemas import ExpireCallJob
from perron.calls.termination import expire_overdue_calls
from perron.context import AppContext
from perron.models.call import Call
from perron.task_router import TaskRouter

SWEEP_INTERVAL_SECONDS = 10

task_router = TaskRouter()


@task_router.on_job(ExpireCallJob)
async def expire_call(context: AppContext, job: ExpireCallJob) -> None:
    await expire_overdue_calls(context, col(Call.id) == job.call_id)


@task_router.on_interval(seconds=SWEEP_INTERVAL_SECONDS)
async def sweep_overdue_calls(context: AppContext) -> None:
    """End the calls whose job was lost with a worker or the broker."""
    await expire_overdue_calls(context)
