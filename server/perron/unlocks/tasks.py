from sqlmodel import col, select

from perron.context import AppContext
from perron.models.unlock_event import UnlockEvent
from perron.task_router import TaskRouter
from perron.unlocks.waiting import settle_timeout

task_router = TaskRouter()


@task_router.on_interval(seconds=5)
async def settle_abandoned_requests(context: AppContext) -> None:
    """Settle the requests whose API process died, which returns their reserved code uses."""
    is_overdue = col(UnlockEvent.pending_until) <= context.clock.get_time()
    async with context.open_read_session() as session:
        event_ids = (await session.exec(select(UnlockEvent.id).where(is_overdue))).all()
    for event_id in event_ids:
        await settle_timeout(context, event_id)
