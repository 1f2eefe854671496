from sqlmodel import col

from perron.context import AppContext
from perron.models.entry_point import EntryPoint
from perron.presence.controllers import mark_controllers_offline
from perron.presence.kiosks import mark_kiosks_offline
from perron.presence.offline_notices import raise_offline_alerts
from perron.task_router import TaskRouter

# Added to `presence_timeout_seconds`, this bounds how long a silent device shows as online.
SWEEP_INTERVAL_SECONDS = 3

task_router = TaskRouter()


@task_router.on_interval(seconds=SWEEP_INTERVAL_SECONDS)
async def mark_silent_devices_offline(context: AppContext) -> None:
    """Covers the devices whose socket never reported closing, as when its API process died."""
    cutoff = context.clock.get_time_after(-context.settings.presence_timeout_seconds)
    await mark_controllers_offline(context, col(EntryPoint.last_seen_at) < cutoff)
    await mark_kiosks_offline(context, last_seen_before=cutoff)


@task_router.on_interval(seconds=15)
async def notify_managers_of_outages(context: AppContext) -> None:
    await raise_offline_alerts(context)
