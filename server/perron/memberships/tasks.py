from perron.context import AppContext
from perron.memberships.delivery import DELIVERY_INTERVAL_SECONDS, send_due_invitations
from perron.memberships.schemas import SendInvitationsJob
from perron.task_router import TaskRouter

task_router = TaskRouter()


@task_router.on_job(SendInvitationsJob)
async def send_invitations(context: AppContext, _job: SendInvitationsJob) -> None:
    await send_due_invitations(context)


@task_router.on_interval(seconds=DELIVERY_INTERVAL_SECONDS)
async def retry_invitations(context: AppContext) -> None:
    await send_due_invitations(context)
