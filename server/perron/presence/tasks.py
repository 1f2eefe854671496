from perron.context import AppContext
from perron.presence.offline_notices import raise_offline_alerts
from perron.task_router import TaskRouter

task_router = TaskRouter()


@task_router.on_interval(seconds=15)
async def notify_managers_of_outages(context: AppContext) -> None:
    await raise_offline_alerts(context)
