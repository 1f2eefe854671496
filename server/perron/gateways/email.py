"""Email delivery over SMTP."""

import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib
import structlog

from perron.core.errors import ServiceUnavailableError
from perron.settings import Settings

logger = structlog.stdlib.get_logger(__name__)


class EmailUnavailableError(ServiceUnavailableError):
    code = "email_unavailable"


@dataclass(frozen=True)
class OutgoingEmail:
    recipient: str
    subject: str
    text: str


class EmailSender(Protocol):
    async def send(self, email: OutgoingEmail) -> None:
        """Raise `EmailUnavailableError` unless the mail server accepts `email`."""


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, email: OutgoingEmail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(settings.smtp_timeout_seconds):
                await aiosmtplib.send(
                    self._build_message(email),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's text is omitted, because it can quote the recipient.
            logger.warning(
                "smtp_delivery_failed",
                error_type=type(error).__name__,
                smtp_status=getattr(error, "code", None),
            )
            raise EmailUnavailableError("SMTP delivery failed") from error

    def _build_message(self, email: OutgoingEmail) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.email_sender)
        message = EmailMessage()
        message["From"] = self._settings.email_sender
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(email.text)
        return message
