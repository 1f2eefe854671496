from perron.devices import delivery
from perron.devices.do_not_disturb import send_due_summaries
from perron.devices.schemas import SendCallPushJob, SendNotificationPushJob, SendTestRingJob
from perron.gateways.push import PushUnavailableError
from perron.task_router import RetryPolicy, TaskRouter

RING_RETRY_POLICY = RetryPolicy(error_types=(PushUnavailableError,), first_delay_seconds=1)
NOTIFICATION_RETRY_POLICY = RetryPolicy(error_types=(PushUnavailableError,), first_delay_seconds=10)

task_router = TaskRouter()
task_router.on_job(SendCallPushJob, RING_RETRY_POLICY)(delivery.send_call_push)
task_router.on_job(SendTestRingJob, RING_RETRY_POLICY)(delivery.send_test_ring)
task_router.on_job(SendNotificationPushJob, NOTIFICATION_RETRY_POLICY)(
    delivery.send_notification_push
)
task_router.on_interval(seconds=60)(send_due_summaries)
