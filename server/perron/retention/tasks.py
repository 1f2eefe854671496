from perron.retention import service
from perron.task_router import TaskRouter

INTERVAL_SECONDS = 3600

task_router = TaskRouter()
register_hourly_task = task_router.on_interval(seconds=INTERVAL_SECONDS)

register_hourly_task(service.delete_expired_snapshots)
register_hourly_task(service.delete_orphaned_snapshots)
register_hourly_task(service.delete_expired_activity)
register_hourly_task(service.delete_expired_sign_in_records)
