from perron.context import AppContext
from perron.kiosks import pairing
from perron.task_router import TaskRouter

task_router = TaskRouter()


@task_router.on_interval(seconds=600)
async def delete_expired_pairings(context: AppContext) -> None:
    await pairing.delete_expired_pairings(context)
