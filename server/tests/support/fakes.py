import re

from perron.features import TASK_ROUTERS
from perron.gateways.email import EmailUnavailableError

JOB_HANDLERS = {
    route.job_type: route.handler for router in TASK_ROUTERS for route in router.job_routes
}


class FakeEmailSender:
    def __init__(self):
        self.emails = []
        self.is_available = True

    async def send(self, email):
        if not self.is_available:
            raise EmailUnavailableError("SMTP delivery failed")
        self.emails.append(email)

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self.emails[-1].text).group()


class FakeJobQueue:
    def __init__(self):
        self.pending = []
        """`(job, delay_seconds)` pairs in the order enqueued."""

    def enqueue(self, job, delay_seconds=0):
        self.pending.append((type(job).model_validate_json(job.model_dump_json()), delay_seconds))

    async def run_jobs(self, context, max_delay_seconds=0):
        """Run the pending jobs delayed by at most `max_delay_seconds`, and those they enqueue."""
        while due := [entry for entry in self.pending if entry[1] <= max_delay_seconds]:
            self.pending.remove(due[0])
            job = due[0][0]
            await JOB_HANDLERS[type(job)](context, job)
