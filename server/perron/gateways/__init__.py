"""Outside systems. An entry point chooses the implementations and hands them in."""

from dataclasses import dataclass

from perron.core.clock import Clock
from perron.core.messaging import JobQueue
from perron.gateways.email import EmailSender, SmtpEmailSender
from perron.gateways.jobs import CeleryJobQueue
from perron.gateways.push import PushSender, create_push_sender
from perron.gateways.snapshot_storage import SnapshotStorage
from perron.settings import Settings


@dataclass(frozen=True)
class Gateways:
    clock: Clock
    email: EmailSender
    jobs: JobQueue
    push: PushSender | None
    snapshots: SnapshotStorage


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        clock=Clock(),
        email=SmtpEmailSender(settings),
        jobs=CeleryJobQueue(settings),
        push=create_push_sender(settings),
        snapshots=SnapshotStorage(settings.snapshot_storage_url),
    )
