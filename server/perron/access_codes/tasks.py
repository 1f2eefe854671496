from datetime import timedelta

from sqlmodel import col, delete

from perron.context import AppContext
from perron.models.access_code import AccessCode
from perron.task_router import TaskRouter

task_router = TaskRouter()


@task_router.on_interval(seconds=3600)
async def delete_old_access_codes(context: AppContext) -> None:
    """Labels name guests, so a code is kept no longer than its access log rows."""
    cutoff = context.clock.get_time() - timedelta(days=context.settings.log_retention_days)
    async with context.begin() as transaction:
        await transaction.session.exec(
            delete(AccessCode).where(col(AccessCode.valid_until) < cutoff)
        )
