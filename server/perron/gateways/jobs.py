"""Publication of background jobs to Celery."""

from concurrent.futures import ThreadPoolExecutor

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from perron.core.messaging import Job
from perron.settings import Settings

logger = structlog.stdlib.get_logger(__name__)

BROKER_TIMEOUT_SECONDS = 5


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("perron", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:jobs:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    return celery_app


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_app(settings)
        # Publishing blocks, so a slow broker would otherwise stall the event loop.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-publisher")

    def enqueue(self, job: Job, delay_seconds: float = 0) -> None:
        self._executor.submit(self._publish_job, job, delay_seconds)

    def _publish_job(self, job: Job, delay_seconds: float) -> None:
        try:
            self._celery_app.send_task(
                job.job_name, args=[job.model_dump_json()], countdown=delay_seconds or None
            )
        except OperationalError:
            logger.error("job_not_published", job_name=job.job_name)
