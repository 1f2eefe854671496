"""An SMTP handler that keeps messages in memory instead of delivering them."""

import re
from collections import deque
from datetime import UTC, datetime
from email import message_from_bytes, policy
from uuid import UUID, uuid4

from aiosmtpd.smtp import SMTP, Envelope, Session

from perron.core.schemas import WireModel

MAX_EMAIL_COUNT = 500


class ReceivedEmail(WireModel):
    id: UUID
    recipient: str
    subject: str
    text: str
    code: str | None
    received_at: datetime


def parse_email(recipient: str, content: bytes) -> ReceivedEmail:
    message = message_from_bytes(content, policy=policy.default)
    subject = message.get("Subject", "")
    body = message.get_body(preferencelist=["plain"])
    code_match = re.search(r"\b[0-9]{6}\b", subject)
    return ReceivedEmail(
        id=uuid4(),
        recipient=recipient,
        subject=subject,
        text=body.get_content() if body else "",
        code=code_match.group() if code_match else None,
        received_at=datetime.now(UTC),
    )


class Inbox:
    def __init__(self) -> None:
        self._emails: deque[ReceivedEmail] = deque(maxlen=MAX_EMAIL_COUNT)

    def list_emails(self, recipient: str | None) -> list[ReceivedEmail]:
        """Return the emails to `recipient`, or all of them, newest first."""
        return [email for email in self._emails if recipient in (None, email.recipient)]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd looks up this name.
        for recipient in envelope.rcpt_tos:
            self._emails.appendleft(parse_email(recipient, envelope.original_content or b""))
        return "250 OK"
